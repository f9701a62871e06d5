export interface HuntsTables {}
