export interface WalkTables {}
