import type { ChunkReceipt, MediaKind, Position } from '@bavn/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CapturedChunk } from '../../ports/media';

export interface QueuedChunk extends CapturedChunk {
  kind: MediaKind;
  /** Counts from 1 across audio and video. */
  index: number;
}

export interface UploadTarget {
  alarmId: string;
  /** Server time. */
  deleteAtMs: number;
  /** Server time minus device time. Fixed once, so that adjacent chunks stay adjacent. */
  clockOffsetMs: number;
}

/** What this device captured for one SOS attempt. */
export interface LocalRecording {
  localId: string;
  memberId: string;
  /** Device time. */
  startedAtMs: number;
  /** Captured during a concealed alarm. No screen or reminder may refer to it. */
  isConcealed?: boolean;
  /** `null` until the server has acknowledged the alarm. */
  target: UploadTarget | null;
  chunkCount: number;
  queue: QueuedChunk[];
  storedDurationMs: Record<MediaKind, number>;
  hasDroppedChunks: boolean;
  /** A receipt reported the alarm's end. */
  hasAlarmEnded: boolean;
  /** The positions of an attempt that ended without reaching the server. */
  unsentTrail: Position[];
}

interface UploadsState {
  recordings: Record<string, LocalRecording>;
}

type RecordingAction<Payload> = PayloadAction<{ localId: string } & Payload>;

const initialState: UploadsState = { recordings: {} };

function dequeueChunk(recording: LocalRecording, chunk: QueuedChunk): void {
  recording.queue = recording.queue.filter(
    ({ index }) => index !== chunk.index,
  );
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    recordingStarted(
      state,
      {
        payload,
      }: RecordingAction<
        Pick<LocalRecording, 'memberId' | 'startedAtMs' | 'isConcealed'>
      >,
    ) {
      state.recordings[payload.localId] = {
        ...payload,
        target: null,
        chunkCount: 0,
        queue: [],
        storedDurationMs: { audio: 0, video: 0 },
        hasDroppedChunks: false,
        hasAlarmEnded: false,
        unsentTrail: [],
      };
    },
    uploadTargetAssigned(
      state,
      { payload }: RecordingAction<{ target: UploadTarget }>,
    ) {
      const recording = state.recordings[payload.localId];
      if (recording && !recording.target) {
        recording.target = payload.target;
        recording.unsentTrail = [];
      }
    },
    unsentTrailRetained(
      state,
      { payload }: RecordingAction<{ trail: Position[] }>,
    ) {
      const recording = state.recordings[payload.localId];
      if (recording && !recording.target) {
        recording.unsentTrail = payload.trail;
      }
    },
    chunkCaptured(
      state,
      { payload }: RecordingAction<{ kind: MediaKind; chunk: CapturedChunk }>,
    ) {
      const recording = state.recordings[payload.localId];
      if (recording) {
        recording.chunkCount += 1;
        recording.queue.push({
          ...payload.chunk,
          kind: payload.kind,
          index: recording.chunkCount,
        });
      }
    },
    chunkStored(
      state,
      {
        payload,
      }: RecordingAction<{ chunk: QueuedChunk; receipt: ChunkReceipt }>,
    ) {
      const { localId, chunk, receipt } = payload;
      const recording = state.recordings[localId];
      if (recording) {
        dequeueChunk(recording, chunk);
        recording.storedDurationMs[chunk.kind] += chunk.durationMs;
        recording.hasAlarmEnded = !receipt.isAlarmActive;
      }
    },
    chunkRefused(state, { payload }: RecordingAction<{ chunk: QueuedChunk }>) {
      const recording = state.recordings[payload.localId];
      if (recording) {
        dequeueChunk(recording, payload.chunk);
        recording.hasDroppedChunks = true;
      }
    },
    recordingPurged(state, { payload: localId }: PayloadAction<string>) {
      delete state.recordings[localId];
    },
  },
});

export const {
  recordingStarted,
  uploadTargetAssigned,
  unsentTrailRetained,
  chunkCaptured,
  chunkStored,
  chunkRefused,
  recordingPurged,
} = uploadsSlice.actions;
