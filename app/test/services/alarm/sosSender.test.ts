import { MINUTE_MS, SECOND_MS } from '@bavn/protocol';
import { selectAppPhase } from '../../../src/navigation/selectAppPhase';
import {
  confirmOldAttempt,
  raiseAlarm,
  stopTrying,
} from '../../../src/services/alarm/sosCommands';
import { resyncRequested } from '../../../src/store/actions';
import { selectSosPhase } from '../../../src/store/slices/sosSlice';
import {
  createId,
  createOwnAlarm,
  createPosition,
  launchScenario,
} from '../../support/alarmScenario';
import { createErrorResponse } from '../../support/fakeHttpServer';
import { member } from '../../support/fixtures';
import { advanceTime } from '../../support/testDevice';

const neverSettle = () => new Promise(() => undefined);

let scenario;
const getAlarmRequests = () => scenario.http.getRequestBodies('POST /alarms');
const getPhase = () => selectSosPhase(scenario.getState());

beforeEach(async () => {
  scenario = await launchScenario({
    ports: { crashReporter: { reportError: jest.fn() } },
  });
});

describe('raising', () => {
  test('sends at once without a fix', async () => {
    await scenario.raiseActiveAlarm();

    expect(getAlarmRequests()).toMatchObject([{ location: null }]);
    expect(getPhase()).toBe('active');
  });

  test('sends the latest fix with its own timestamp', async () => {
    await scenario.deliverFix({ ageMs: MINUTE_MS });
    await scenario.raiseActiveAlarm();

    expect(getAlarmRequests()[0].location).toEqual(
      createPosition({ offsetMs: -MINUTE_MS }),
    );
  });

  test('stores the id before sending it', async () => {
    let wasStored = false;
    scenario.http.setHandler('POST /alarms', ({ id }) => {
      wasStored = [...scenario.storedItems.values()].join().includes(id);
      return createOwnAlarm({ id });
    });

    await scenario.dispatch(raiseAlarm());

    expect(wasStored).toBe(true);
  });

  test('sends within 250 ms when storage hangs', async () => {
    scenario.ports.storage.setItem = neverSettle;
    scenario.acceptAlarms();

    await scenario.dispatch(raiseAlarm());
    await advanceTime(250);

    expect(getPhase()).toBe('active');
  });

  test('sends when the disk is full', async () => {
    // redux-persist logs each failed write.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    scenario.ports.storage.setItem = () =>
      Promise.reject(new Error('Disk full'));

    await scenario.raiseActiveAlarm();

    expect(getPhase()).toBe('active');
    consoleError.mockRestore();
  });

  test('sends although the feedback, location and background ports throw', async () => {
    const throwError = () => {
      throw new Error('Port failure');
    };
    Object.values(scenario.spies).forEach(spy =>
      spy.mockImplementation(throwError),
    );

    await scenario.raiseActiveAlarm();

    expect(getPhase()).toBe('active');
  });

  test('a second hold raises no second alarm', async () => {
    await scenario.raiseActiveAlarm();
    await scenario.dispatch(raiseAlarm());
    await advanceTime(MINUTE_MS);

    expect(getAlarmRequests()).toHaveLength(1);
  });

  test('adopts the id of an alarm that was already active', async () => {
    scenario.acceptAlarms({ id: createId(7) });

    await scenario.dispatch(raiseAlarm());

    expect(scenario.getState().sos.attempt).toMatchObject({
      alarmId: createId(7),
      isRaisedHere: true,
    });
  });
});

describe('without a response', () => {
  test('shows "not sent" at exactly 10 s', async () => {
    await scenario.dispatch(raiseAlarm());

    await advanceTime(10 * SECOND_MS - 1);
    expect(getPhase()).toBe('sending');
    await advanceTime(1);
    expect(getPhase()).toBe('notSent');
  });

  test.each([
    ['a stalled request', neverSettle],
    ['a captive portal', () => new Response('<html>Sign in</html>')],
    ['a server error', () => createErrorResponse('internal')],
  ])('retries within 4 s after %s', async (_name, handler) => {
    scenario.http.setHandler('POST /alarms', handler);
    await scenario.dispatch(raiseAlarm());
    await advanceTime(MINUTE_MS);

    scenario.acceptAlarms();
    await advanceTime(4 * SECOND_MS);

    expect(getPhase()).toBe('active');
  });

  test('retries at once when the network is restored', async () => {
    await scenario.dispatch(raiseAlarm());
    scenario.acceptAlarms();

    scenario.restoreNetwork();
    await advanceTime();

    expect(getPhase()).toBe('active');
  });

  test('retries and restarts use one id', async () => {
    await scenario.dispatch(raiseAlarm());
    await advanceTime(10 * SECOND_MS);
    scenario.acceptAlarms();

    await scenario.restartApp();

    expect(getPhase()).toBe('active');
    expect(new Set(getAlarmRequests().map(({ id }) => id)).size).toBe(1);
  });
});

describe('stop trying', () => {
  test('sends nothing more', async () => {
    await scenario.dispatch(raiseAlarm());

    await scenario.dispatch(stopTrying());
    await advanceTime(MINUTE_MS);

    expect(getAlarmRequests()).toHaveLength(1);
    expect(selectAppPhase(scenario.getState())).toBe('main');
  });

  test('shows the alarm again if it had reached the server', async () => {
    await scenario.dispatch(raiseAlarm());
    const [{ id }] = getAlarmRequests();
    scenario.http.setHandler('GET /alarms', () => ({
      alarms: [createOwnAlarm({ id })],
    }));

    await scenario.dispatch(stopTrying());

    expect(scenario.getState().sos.attempt).toMatchObject({
      phase: 'active',
      wasStopped: true,
      isRaisedHere: true,
    });
  });

  test('cannot end an acknowledged alarm', async () => {
    await scenario.raiseActiveAlarm();

    await scenario.dispatch(stopTrying());

    expect(getPhase()).toBe('active');
  });
});

describe('at launch', () => {
  async function restartWithOldAttempt() {
    await scenario.dispatch(raiseAlarm());
    jest.setSystemTime(Date.now() + 15 * MINUTE_MS + 1);
    scenario.http.clearRequests();
    await scenario.restartApp();
  }

  test('returns to an active alarm while offline', async () => {
    await scenario.raiseActiveAlarm();

    await scenario.restartApp();

    expect(selectAppPhase(scenario.getState())).toBe('ownAlarm');
  });

  test('shows an alarm that she raised on another device', async () => {
    scenario.http.setHandler('GET /alarms', () => ({
      alarms: [createOwnAlarm()],
    }));

    await scenario.dispatch(resyncRequested());

    expect(scenario.getState().sos.attempt).toMatchObject({
      phase: 'active',
      isRaisedHere: false,
    });
  });

  test('asks before sending an attempt that is over 15 minutes old', async () => {
    await restartWithOldAttempt();
    await advanceTime(MINUTE_MS);

    expect(getPhase()).toBe('needsConfirmation');
    expect(getAlarmRequests()).toEqual([]);
  });

  test('sends an old attempt once she confirms it', async () => {
    await restartWithOldAttempt();
    scenario.acceptAlarms();

    await scenario.dispatch(confirmOldAttempt());

    expect(getPhase()).toBe('active');
  });

  test('raises a new alarm when the confirmed attempt has expired on the server', async () => {
    await restartWithOldAttempt();
    const { localId } = scenario.getState().sos.attempt;
    scenario.http.setHandler('POST /alarms', ({ id }) =>
      createOwnAlarm({ id, state: id === localId ? 'expired' : 'active' }),
    );

    await scenario.dispatch(confirmOldAttempt());

    expect(getPhase()).toBe('active');
    expect(scenario.spies.speak.mock.calls).toEqual([['Alarm sent.', 'en']]);
  });
});

describe('an expired subscription', () => {
  async function raiseRefusedAlarm() {
    scenario.http.setHandler('POST /alarms', () =>
      createErrorResponse('subscription_expired'),
    );
    await scenario.dispatch(raiseAlarm());
  }

  test('a refusal ends the attempt and requests the paywall', async () => {
    await raiseRefusedAlarm();

    expect(scenario.getState().sos).toMatchObject({
      attempt: null,
      isPaywallRequested: true,
      isExpiryConfirmed: true,
    });
  });

  test('a confirmed expiry does not outlive a restart', async () => {
    await raiseRefusedAlarm();

    await scenario.restartApp();

    expect(scenario.getState().sos.isExpiryConfirmed).toBe(false);
  });

  test('a remembered status stops no alarm', async () => {
    const subscription = { ...member.subscription, status: 'expired' };
    scenario = await launchScenario({ member: { ...member, subscription } });
    await scenario.restartApp();

    await scenario.raiseActiveAlarm();

    expect(getPhase()).toBe('active');
  });
});
