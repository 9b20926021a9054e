import type { ReportedPoint } from '@bavn/protocol';
import {
  createSlice,
  current,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { sosAcknowledged } from '../actions';
import { sosRefused, sosStopped } from './sosSlice';

/** Over 5 hours at the alarm rate; keeps the persisted state far below Android's 2 MB row limit. */
export const MAX_QUEUED_POINT_COUNT = 4000;

interface TrackingState {
  /** Unacknowledged points, oldest first. */
  queue: ReportedPoint[];
  /** Device time of the last point that the server acknowledged as the newest. */
  lastReportedAtMs: number | null;
  /** False from a new point until its acknowledgement; older points may still be queued. */
  isNewestPointSent: boolean;
}

const initialState: TrackingState = {
  queue: [],
  lastReportedAtMs: null,
  isNewestPointSent: true,
};

function getPointKey({ parentId, at }: ReportedPoint): string {
  return `${parentId ?? ''}/${at}`;
}

function removePoints(state: TrackingState, points: ReportedPoint[]): void {
  const keys = new Set(points.map(getPointKey));
  // `current` avoids creating an Immer draft for each point of a long queue.
  state.queue = current(state.queue).filter(
    point => !keys.has(getPointKey(point)),
  );
}

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    /** A point without `parentId` belongs to no trail, so any newer point replaces it. */
    pointQueued(state, { payload }: PayloadAction<ReportedPoint>) {
      const queue = current(state.queue);
      const trailPoints = queue.at(-1)?.parentId ? queue : queue.slice(0, -1);
      state.queue = [...trailPoints, payload].slice(-MAX_QUEUED_POINT_COUNT);
      state.isNewestPointSent = false;
    },
    pointsAcknowledged(state, { payload }: PayloadAction<ReportedPoint[]>) {
      const newestPoint = state.queue.at(-1);
      if (
        !state.isNewestPointSent &&
        newestPoint &&
        payload.map(getPointKey).includes(getPointKey(newestPoint))
      ) {
        state.isNewestPointSent = true;
        state.lastReportedAtMs = Date.parse(newestPoint.at);
      }
      removePoints(state, payload);
    },
    pointsDiscarded(state, { payload }: PayloadAction<ReportedPoint[]>) {
      removePoints(state, payload);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sosAcknowledged, (state, { payload }) => {
        for (const point of state.queue) {
          if (point.parentId === payload.localId) {
            point.parentId = payload.alarm.id;
          }
        }
      })
      .addMatcher(isAnyOf(sosStopped, sosRefused), (state, { payload }) => {
        state.queue = state.queue.filter(
          point => point.parentId !== payload.localId,
        );
      });
  },
  selectors: {
    selectIsNewestPointPending: state =>
      state.queue.length > 0 && !state.isNewestPointSent,
  },
});

export const { pointQueued, pointsAcknowledged, pointsDiscarded } =
  trackingSlice.actions;
export const { selectIsNewestPointPending } = trackingSlice.selectors;
