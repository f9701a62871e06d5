export interface UnlistedTables {}
