import { offsetCoordinates } from '@bavn/protocol';
import type { Ports } from '../../src/ports';
import { raiseAlarm } from '../../src/services/alarm/sosCommands';
import { serverEventReceived } from '../../src/store/actions';
import { member as defaultMember } from './fixtures';
import { advanceTime, createTestDevice } from './testDevice';

export const ORIGIN = { lat: 55.6761, lng: 12.5683 };

export function createId(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const RECEIVED_ALARM_ID = createId(100);
const otherMember = { id: createId(2), displayName: 'Sofie Holm' };

export function createTimestamp(offsetMs = 0) {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function createPosition({ northM = 0, offsetMs = 0 } = {}) {
  return {
    ...offsetCoordinates(ORIGIN, { northM }),
    accuracyM: 10,
    at: createTimestamp(offsetMs),
  };
}

function createAlarmBase() {
  return {
    state: 'active',
    startedAt: createTimestamp(),
    readAt: createTimestamp(),
    endedAt: null,
    resolvedByHelperId: null,
    lastLocation: createPosition(),
    goingCount: 0,
  };
}

export function createOwnAlarm(overrides = {}) {
  return {
    ...createAlarmBase(),
    id: createId(200),
    role: 'sender',
    sender: { id: defaultMember.id, displayName: defaultMember.displayName },
    alertedCount: 3,
    reachedCount: 0,
    helpers: [],
    ...overrides,
  };
}

export function createResponse(state: string) {
  return { state, helperCode: null, isConfirmedBySender: false };
}

export function createHelper(overrides = {}) {
  return {
    id: createId(3),
    displayName: 'Mikkel Berg',
    location: null,
    ...createResponse('going'),
    ...overrides,
  };
}

export function createReceivedAlarm(overrides = {}) {
  return {
    ...createAlarmBase(),
    id: RECEIVED_ALARM_ID,
    role: 'nearby',
    sender: otherMember,
    response: createResponse('notified'),
    ...overrides,
  };
}

export function createEndEvent(overrides = {}) {
  return {
    type: 'alarm.ended',
    alarmId: RECEIVED_ALARM_ID,
    sender: otherMember,
    state: 'resolved_pin',
    endedAt: createTimestamp(),
    ...overrides,
  };
}

/** A signed-in device with spies on its output ports. It is offline until a test sets handlers. */
export async function launchScenario({
  member = defaultMember,
  ports = {} as Partial<Ports>,
} = {}) {
  const device = createTestDevice(ports);
  const spies = {
    speak: jest.spyOn(device.ports.speech, 'speak'),
    stopSpeech: jest.spyOn(device.ports.speech, 'stop'),
    vibrate: jest.spyOn(device.ports.haptics, 'vibrate'),
    showNotification: jest.spyOn(device.ports.notifier, 'show'),
    cancelNotification: jest.spyOn(device.ports.notifier, 'cancel'),
    watchPosition: jest.spyOn(device.ports.location, 'watchPosition'),
    setTask: jest.spyOn(device.ports.backgroundService, 'setTask'),
    setKeepAwake: jest.spyOn(device.ports.display, 'setKeepAwake'),
  };
  let runtime = await device.launchSignedIn(member);

  async function dispatch(action) {
    const result = await runtime.store.dispatch(action);
    await advanceTime();
    return result;
  }

  function acceptAlarms(overrides = {}) {
    device.http.setHandler('POST /alarms', ({ id }) =>
      createOwnAlarm({ id, ...overrides }),
    );
  }

  return {
    ...device,
    spies,
    dispatch,
    acceptAlarms,
    getState: () => runtime.store.getState(),
    receiveEvent: event => dispatch(serverEventReceived(event)),
    acceptPoints: () =>
      device.http.setHandler('PUT /me/location', () => ({
        isAlarmActive: true,
      })),
    async restartApp() {
      runtime = await device.launchApp();
    },
    /** Resolves with the id of the acknowledged alarm. */
    async raiseActiveAlarm() {
      acceptAlarms();
      await dispatch(raiseAlarm());
      return runtime.store.getState().sos.attempt.alarmId;
    },
    async openSocket() {
      device.restoreNetwork();
      const connection = device.socket.connections.at(-1);
      connection.options.onOpen();
      await advanceTime();
      return connection;
    },
    async deliverFix({ northM = 0, ageMs = 0, accuracyM = 10 } = {}) {
      device.emitFix({
        ...offsetCoordinates(ORIGIN, { northM }),
        accuracyM,
        timestampMs: Date.now() - ageMs,
      });
      await advanceTime();
    },
  };
}
