import type {
  Alarm,
  AlarmEndState,
  MemberSummary,
  ReceivedAlarm,
  ServerEvent,
  ServerEventOf,
} from '@bavn/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { alarmFetched, alarmRemoved, serverEventReceived } from '../actions';
import {
  hasLivePosition,
  isBefore,
  mergeSnapshots,
  pickNewerPosition,
} from './alarmSnapshots';

const MAX_ENDED_ALARM_COUNT = 100;

/** Holds no position: access to it ends with the alarm. */
export interface EndedAlarm {
  id: string;
  sender: MemberSummary;
  state: AlarmEndState;
  endedAt: string;
  /** When the sender last entered her duress PIN. `alarm.ended` lacks it, so it comes from a snapshot. */
  duressAt?: string;
  /** `none` when the member was owed no end notice, and the card clears quietly. */
  noticeStatus: 'none' | 'unread' | 'read';
}

interface AlarmsState {
  activeById: Record<string, ReceivedAlarm>;
  /** The newest `alarm.updated` of each active alarm; it overrides older snapshots. */
  progressById: Record<string, ServerEventOf<'alarm.updated'>>;
  /** Newest first. Also keeps a late event from reviving an alarm. */
  ended: EndedAlarm[];
}

const initialState: AlarmsState = {
  activeById: {},
  progressById: {},
  ended: [],
};

function removeActiveAlarm(state: AlarmsState, alarmId: string): void {
  delete state.activeById[alarmId];
  delete state.progressById[alarmId];
}

function applyEnd(state: AlarmsState, incoming: EndedAlarm): void {
  removeActiveAlarm(state, incoming.id);
  const stored = state.ended.find(({ id }) => id === incoming.id);
  if (!stored) {
    state.ended = [incoming, ...state.ended].slice(0, MAX_ENDED_ALARM_COUNT);
    return;
  }
  stored.duressAt ??= incoming.duressAt;
  if (stored.noticeStatus === 'none') {
    stored.noticeStatus = incoming.noticeStatus;
  }
}

function applyNewerProgress(state: AlarmsState, alarmId: string): void {
  const alarm = state.activeById[alarmId];
  const update = state.progressById[alarmId];
  if (alarm && update && !isBefore(update.readAt, alarm.readAt)) {
    state.activeById[alarmId] = { ...alarm, ...update.progress };
  }
}

function applySnapshot(state: AlarmsState, alarm: Alarm): void {
  const { id, sender } = alarm;
  if (alarm.role === 'sender') {
    return;
  }
  if (alarm.state !== 'active') {
    applyEnd(state, {
      id,
      sender,
      state: alarm.state,
      endedAt: alarm.endedAt ?? alarm.readAt,
      duressAt: alarm.duressAt,
      noticeStatus: 'none',
    });
  } else if (!state.ended.some(ended => ended.id === id)) {
    state.activeById[id] = mergeSnapshots(state.activeById[id], alarm);
    applyNewerProgress(state, id);
  }
}

function applyEvent(state: AlarmsState, event: ServerEvent): void {
  switch (event.type) {
    case 'alarm.new':
    case 'response.updated':
      applySnapshot(state, event.alarm);
      break;
    case 'alarm.updated': {
      const { alarmId } = event;
      const stored = state.progressById[alarmId] ?? state.activeById[alarmId];
      if (stored && !isBefore(event.readAt, stored.readAt)) {
        state.progressById[alarmId] = event;
        applyNewerProgress(state, alarmId);
      }
      break;
    }
    case 'location.updated': {
      const alarm = state.activeById[event.parentId];
      if (alarm && hasLivePosition(alarm)) {
        alarm.lastLocation = pickNewerPosition(
          alarm.lastLocation,
          event.location,
        );
      }
      break;
    }
    case 'alarm.ended':
      applyEnd(state, {
        id: event.alarmId,
        sender: event.sender,
        state: event.state,
        endedAt: event.endedAt,
        duressAt: state.activeById[event.alarmId]?.duressAt,
        noticeStatus: event.noticeId ? 'unread' : 'none',
      });
      break;
  }
}

/** Other members' alarms that this member was alerted to. */
export const alarmsSlice = createSlice({
  name: 'alarms',
  initialState,
  reducers: {
    endNoticeRead(state, { payload: alarmId }: PayloadAction<string>) {
      const alarm = state.ended.find(({ id }) => id === alarmId);
      if (alarm) {
        alarm.noticeStatus = 'read';
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(alarmFetched, (state, { payload }) =>
        applySnapshot(state, payload),
      )
      .addCase(alarmRemoved, (state, { payload }) =>
        removeActiveAlarm(state, payload),
      )
      .addCase(serverEventReceived, (state, { payload }) =>
        applyEvent(state, payload),
      );
  },
});

export const { endNoticeRead } = alarmsSlice.actions;
