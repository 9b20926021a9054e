import type { Walk } from '@bavn/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { serverEventReceived } from '../actions';
import { pickNewerPosition } from './alarmSnapshots';

interface WalksState {
  /** The member's own walks and those she follows. */
  byId: Record<string, Walk>;
}

const initialState: WalksState = { byId: {} };

/** The end of a walk is final, whatever the order of the responses. */
function isOutdated(snapshot: Walk, stored: Walk): boolean {
  return stored.endedAt !== null || snapshot.readAt < stored.readAt;
}

export const walksSlice = createSlice({
  name: 'walks',
  initialState,
  reducers: {
    walkFetched({ byId }, { payload: walk }: PayloadAction<Walk>) {
      const stored = byId[walk.id];
      if (!stored || walk.endedAt) {
        byId[walk.id] = walk;
      } else if (!isOutdated(walk, stored)) {
        byId[walk.id] = {
          ...walk,
          lastLocation: pickNewerPosition(
            stored.lastLocation,
            walk.lastLocation,
          ),
        };
      }
    },
    walkRemoved({ byId }, { payload: walkId }: PayloadAction<string>) {
      delete byId[walkId];
    },
    finishedWalksCleared({ byId }) {
      Object.values(byId)
        .filter(walk => walk.endedAt)
        .forEach(walk => delete byId[walk.id]);
    },
  },
  extraReducers: builder => {
    builder.addCase(serverEventReceived, ({ byId }, { payload: event }) => {
      if (event.type !== 'location.updated') {
        return;
      }
      const walk = byId[event.parentId];
      if (walk && !walk.endedAt) {
        walk.lastLocation = pickNewerPosition(
          walk.lastLocation,
          event.location,
        );
        walk.batteryLevel = event.batteryLevel ?? walk.batteryLevel;
      }
    });
  },
});

export const { walkFetched, walkRemoved, finishedWalksCleared } =
  walksSlice.actions;
