import { MEDIA_KINDS, type MediaKind } from '@bavn/protocol';
import { MAX_CHUNK_SPACING_MS, type Segment, type Timeline } from './timeline';

export interface PlaybackState {
  isPlaying: boolean;
  positionMs: number;
  /** The target of the last seek. */
  seekMs: number;
  /** Each seek loads the segments anew. */
  seekCount: number;
  /** Since the last seek. */
  endedSeqs: number[];
  failedSeqs: number[];
}

export type PlaybackAction =
  | { type: 'played' | 'paused' }
  | { type: 'seeked'; positionMs: number }
  | { type: 'stepped'; deltaMs: number }
  | { type: 'progressed'; segment: Segment; offsetMs: number }
  | { type: 'ended' | 'failed'; segment: Segment };

/** The current or upcoming segment of a track, and its successor for preloading. */
export function getLoadedSegments(
  timeline: Timeline,
  state: PlaybackState,
  kind: MediaKind,
): Segment[] {
  const track = timeline.tracks[kind];
  const index = track.findIndex(
    ({ seq, endMs }) =>
      endMs > state.positionMs && !state.endedSeqs.includes(seq),
  );
  return index === -1 ? [] : track.slice(index, index + 2);
}

/** The segment to present. It bridges the spacing between chunks, so that nothing flickers there. */
export function getPresentSegment(
  timeline: Timeline,
  state: PlaybackState,
  kind: MediaKind,
): Segment | undefined {
  return getLoadedSegments(timeline, state, kind).find(
    ({ startMs }) => startMs - state.positionMs <= MAX_CHUNK_SPACING_MS,
  );
}

function getNextSegments(timeline: Timeline, state: PlaybackState): Segment[] {
  return MEDIA_KINDS.flatMap(kind =>
    getLoadedSegments(timeline, state, kind).slice(0, 1),
  );
}

/** The segments at the position. The first one drives the position, so audio is never cut short. */
export function getActiveSegments(
  timeline: Timeline,
  state: PlaybackState,
): Segment[] {
  return getNextSegments(timeline, state).filter(
    ({ startMs }) => startMs <= state.positionMs,
  );
}

/** Moves a position without media to the next segment, or stops at the end. */
function skipToMedia(timeline: Timeline, state: PlaybackState): PlaybackState {
  const nextStartMs = Math.min(
    ...getNextSegments(timeline, state).map(({ startMs }) => startMs),
  );
  return nextStartMs === Infinity
    ? { ...state, isPlaying: false, positionMs: timeline.endMs }
    : { ...state, positionMs: Math.max(state.positionMs, nextStartMs) };
}

function seekTo(
  timeline: Timeline,
  state: PlaybackState,
  positionMs: number,
): PlaybackState {
  return skipToMedia(timeline, {
    ...createPlaybackState(positionMs),
    isPlaying: state.isPlaying,
    seekCount: state.seekCount + 1,
  });
}

/** A step back into a gap continues before it, since a seek into a gap moves forwards. */
function getStepTarget(
  timeline: Timeline,
  positionMs: number,
  deltaMs: number,
): number {
  const targetMs = positionMs + deltaMs;
  const gap = timeline.gaps.find(
    ({ startMs, endMs }) => startMs <= targetMs && targetMs < endMs,
  );
  return gap && deltaMs < 0 ? gap.startMs + deltaMs : targetMs;
}

export function createPlaybackState(positionMs: number): PlaybackState {
  return {
    isPlaying: false,
    positionMs,
    seekMs: positionMs,
    seekCount: 0,
    endedSeqs: [],
    failedSeqs: [],
  };
}

export function reducePlayback(
  timeline: Timeline,
  state: PlaybackState,
  action: PlaybackAction,
): PlaybackState {
  switch (action.type) {
    case 'paused':
      return { ...state, isPlaying: false };
    case 'played': {
      const playingState = { ...state, isPlaying: true };
      return state.positionMs >= timeline.endMs
        ? seekTo(timeline, playingState, timeline.startMs)
        : skipToMedia(timeline, playingState);
    }
    case 'seeked':
      return seekTo(timeline, state, action.positionMs);
    case 'stepped':
      return seekTo(
        timeline,
        state,
        getStepTarget(timeline, state.positionMs, action.deltaMs),
      );
    case 'progressed': {
      const { segment, offsetMs } = action;
      if (getActiveSegments(timeline, state)[0]?.seq !== segment.seq) {
        return state;
      }
      // Only `ended` leaves the segment, since a file can be longer than its stated duration.
      const positionMs = Math.min(
        segment.startMs + offsetMs,
        segment.endMs - 1,
      );
      return { ...state, positionMs: Math.max(state.positionMs, positionMs) };
    }
    case 'ended': {
      const { segment } = action;
      const isDriving =
        getActiveSegments(timeline, state)[0]?.seq === segment.seq;
      return skipToMedia(timeline, {
        ...state,
        positionMs: isDriving ? segment.endMs : state.positionMs,
        endedSeqs: [...state.endedSeqs, segment.seq],
      });
    }
    case 'failed':
      return {
        ...state,
        failedSeqs: [...state.failedSeqs, action.segment.seq],
      };
  }
}
