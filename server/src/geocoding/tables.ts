export interface GeocodingTables {}
