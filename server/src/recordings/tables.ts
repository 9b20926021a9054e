export interface RecordingTables {}
