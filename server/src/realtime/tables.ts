export interface RealtimeTables {}
