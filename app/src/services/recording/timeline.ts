import { type MediaKind, SECOND_MS, type StoredChunk } from '@bavn/protocol';

/** A camera loses up to this much between two chunks. A longer break is a gap. */
export const MAX_CHUNK_SPACING_MS = 2 * SECOND_MS;

/** In server time, as epoch milliseconds. `endMs` is exclusive. */
interface Interval {
  startMs: number;
  endMs: number;
}

export interface Segment extends Interval {
  seq: number;
  kind: MediaKind;
  mimeType: string;
}

export interface Timeline extends Interval {
  tracks: Record<MediaKind, Segment[]>;
  /** Intervals with neither audio nor video. */
  gaps: Interval[];
}

export function buildTimeline(chunks: StoredChunk[]): Timeline {
  const segments = chunks
    .map(({ seq, kind, mimeType, startedAt, durationMs }) => {
      const startMs = Date.parse(startedAt);
      return { seq, kind, mimeType, startMs, endMs: startMs + durationMs };
    })
    .sort((left, right) => left.startMs - right.startMs);

  const startMs = segments[0]?.startMs ?? 0;
  const gaps: Interval[] = [];
  let endMs = startMs;
  for (const segment of segments) {
    if (segment.startMs - endMs > MAX_CHUNK_SPACING_MS) {
      gaps.push({ startMs: endMs, endMs: segment.startMs });
    }
    endMs = Math.max(endMs, segment.endMs);
  }

  const tracks = {
    audio: segments.filter(({ kind }) => kind === 'audio'),
    video: segments.filter(({ kind }) => kind === 'video'),
  };
  return { startMs, endMs, tracks, gaps };
}
