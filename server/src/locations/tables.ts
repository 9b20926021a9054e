export interface LocationTables {}
