import type { MediaKind } from '@bavn/protocol';

/** One row per chunk. */
export interface RecordingsTable {
  alarmId: string;
  seq: number;
  kind: MediaKind;
  mimeType: string;
  /** The file's path, relative to `MEDIA_DIRECTORY`. */
  storageKey: string;
  sizeBytes: number;
  sha256: string;
  startedAt: Date;
  durationMs: number;
  uploadedAt: Date;
  deleteAt: Date;
}

export interface RecordingTables {
  recordings: RecordingsTable;
  /** Deleted alarms whose directory is yet to be removed. A trigger fills it. */
  mediaDeletions: { alarmId: string };
}
