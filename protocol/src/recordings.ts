import { z } from 'zod';
import {
  HOUR_MS,
  idParamsSchema,
  MINUTE_MS,
  SECOND_MS,
  timestampSchema,
} from './common';

export const CHUNK_DURATION_MS = 10 * SECOND_MS;
/** Counted from the start of the alarm. */
export const RECORDING_RETENTION_MS = 48 * HOUR_MS;
export const MAX_CHUNK_BYTES = 8 * 1024 ** 2;
export const MAX_CHUNK_DURATION_MS = 10 * MINUTE_MS;
/** The quota of one alarm. Either limit holds over 14 hours of audio and video. */
export const MAX_RECORDING_BYTES = 4 * 1024 ** 3;
export const MAX_RECORDING_CHUNKS = 20_000;
/** Added to the `seq` of a chunk that is captured while its alarm is concealed. */
export const CONCEALED_SEQ_OFFSET = 500_000_000;

/** In upload order. */
export const MEDIA_KINDS = ['audio', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const chunkParamsSchema = idParamsSchema.extend({
  seq: z.coerce.number().int().min(0).max(999_999_999),
});
export type ChunkParams = z.infer<typeof chunkParamsSchema>;

export function getChunkUrlPath({ id, seq }: ChunkParams): string {
  return `/alarms/${id}/recordings/${seq}`;
}

export const CHUNK_START_HEADER = 'bavn-chunk-started-at';
export const CHUNK_DURATION_HEADER = 'bavn-chunk-duration-ms';

export const chunkHeadersSchema = z.looseObject({
  /** Server time of the first sample. Defaults to one duration before the upload. */
  [CHUNK_START_HEADER]: timestampSchema.optional(),
  [CHUNK_DURATION_HEADER]: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_CHUNK_DURATION_MS)
    .default(CHUNK_DURATION_MS),
});

const storedChunkSchema = z.object({
  seq: z.int(),
  kind: z.enum(MEDIA_KINDS),
  mimeType: z.string(),
  startedAt: timestampSchema,
  durationMs: z.int(),
  sizeBytes: z.int(),
  /** Digest of the uploaded bytes, in lowercase hex. */
  sha256: z.string(),
  uploadedAt: timestampSchema,
  deleteAt: timestampSchema,
});
export type StoredChunk = z.infer<typeof storedChunkSchema>;

export const chunkReceiptSchema = storedChunkSchema.extend({
  /** Tells a device with an upload-only session when to stop recording. */
  isAlarmActive: z.boolean(),
});
export type ChunkReceipt = z.infer<typeof chunkReceiptSchema>;

/** Ordered by `seq`. Empty from `deleteAt` on. */
export const chunkListSchema = z.object({ chunks: z.array(storedChunkSchema) });
export type ChunkList = z.infer<typeof chunkListSchema>;
