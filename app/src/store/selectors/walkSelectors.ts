import type { Position, ReceivedAlarm, Walk, WalkState } from '@bavn/protocol';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';

export type WalkStatus = WalkState | 'contactLost' | 'alarm';

type AlarmsById = Record<string, ReceivedAlarm>;

/** A walk without the fields that change with each position. */
export type WalkSummary = Omit<Walk, 'lastLocation' | 'batteryLevel'>;

const STATUSES_BY_URGENCY: WalkStatus[] = [
  'alarm',
  'ended',
  'overdue',
  'contactLost',
  'active',
];

function findWalkerAlarmId(
  { walker }: WalkSummary,
  alarmsById: AlarmsById,
): string | undefined {
  return Object.values(alarmsById).find(({ sender }) => sender.id === walker.id)
    ?.id;
}

function getWalkStatus(walk: WalkSummary, alarmsById: AlarmsById): WalkStatus {
  if (findWalkerAlarmId(walk, alarmsById)) {
    return 'alarm';
  }
  return walk.state === 'active' && walk.isContactLost
    ? 'contactLost'
    : walk.state;
}

export function selectWalkerAlarmId(
  state: RootState,
  walk: WalkSummary,
): string | undefined {
  return findWalkerAlarmId(walk, state.alarms.activeById);
}

/** The status that a follower sees. The walker's active alarm overrides the walk's own state. */
export function selectWalkStatus(
  state: RootState,
  walk: WalkSummary,
): WalkStatus {
  return getWalkStatus(walk, state.alarms.activeById);
}

/** Newest first. */
export const selectWalks = createSelector(
  (state: RootState) => state.walks.byId,
  byId =>
    Object.values(byId).sort((first, second) =>
      second.startedAt.localeCompare(first.startedAt),
    ),
);

export function selectWalk(
  state: RootState,
  walkId: string | undefined,
): Walk | undefined {
  return walkId === undefined ? undefined : state.walks.byId[walkId];
}

/** Compare results with `shallowEqual`, so that a position re-renders nothing. */
export function selectWalkSummary(
  state: RootState,
  walkId: string | undefined,
): WalkSummary | undefined {
  const walk = selectWalk(state, walkId);
  const positionFields = { lastLocation: undefined, batteryLevel: undefined };
  return walk && { ...walk, ...positionFields };
}

export function selectWalkPosition(
  state: RootState,
  walkId: string,
): Position | null {
  return selectWalk(state, walkId)?.lastLocation ?? null;
}

export function selectOwnRunningWalk(state: RootState): Walk | undefined {
  return selectWalks(state).find(
    walk => walk.role === 'walker' && !walk.endedAt,
  );
}

export function selectOwnRunningWalkId(state: RootState): string | undefined {
  return selectOwnRunningWalk(state)?.id;
}

function findLatestWalkOf(walks: Walk[], walkerId: string): Walk | undefined {
  return walks.find(({ walker }) => walker.id === walkerId);
}

export function selectLatestWalkOf(
  state: RootState,
  walkerId: string,
): Walk | undefined {
  return findLatestWalkOf(selectWalks(state), walkerId);
}

/** Each followed walker's latest walk unless it arrived, the most urgent first. */
export const selectFollowedWalks = createSelector(
  [selectWalks, (state: RootState) => state.alarms.activeById],
  (walks, alarmsById) => {
    const getUrgencyIndex = (walk: Walk) =>
      STATUSES_BY_URGENCY.indexOf(getWalkStatus(walk, alarmsById));
    return walks
      .filter(
        walk =>
          walk.role === 'follower' &&
          walk.state !== 'arrived' &&
          walk === findLatestWalkOf(walks, walk.walker.id),
      )
      .sort(
        (first, second) => getUrgencyIndex(first) - getUrgencyIndex(second),
      );
  },
);
