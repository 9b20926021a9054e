import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@bavn/protocol';
import fc from 'fast-check';
import {
  raiseAlarm,
  stopTrying,
} from '../../../src/services/alarm/sosCommands';
import { selectIsPresenceStale } from '../../../src/store/slices/ownPositionSlice';
import {
  createEndEvent,
  createId,
  createReceivedAlarm,
  createResponse,
  createTimestamp,
  launchScenario,
} from '../../support/alarmScenario';
import { createErrorResponse } from '../../support/fakeHttpServer';
import { member } from '../../support/fixtures';
import { advanceTime } from '../../support/testDevice';

const ROUTE = 'PUT /me/location';

let scenario;
const getReports = () => scenario.http.getRequestBodies(ROUTE);
const getSentPoints = () => getReports().flatMap(({ points }) => points);
const getQueue = () => scenario.getState().tracking.queue;

async function deliverFixes(count, intervalMs) {
  for (let index = 0; index < count; index++) {
    await advanceTime(intervalMs);
    await scenario.deliverFix();
  }
}

async function goOnline() {
  scenario.http.clearRequests();
  scenario.acceptPoints();
  scenario.restoreNetwork();
  await advanceTime();
}

beforeEach(async () => {
  scenario = await launchScenario();
});

describe('an idle member', () => {
  beforeEach(() => scenario.acceptPoints());

  test('a stationary phone reports every 5 minutes for 40 minutes', async () => {
    await deliverFixes(41, MINUTE_MS);

    expect(getSentPoints()).toHaveLength(9);
    expect(selectIsPresenceStale(scenario.getState())).toBe(false);
  });

  test('reports on each opening', async () => {
    await scenario.deliverFix();

    scenario.setForeground(true);
    await deliverFixes(1, SECOND_MS);

    expect(getSentPoints()).toHaveLength(2);
  });

  test('reports early after moving 250 m', async () => {
    await scenario.deliverFix();
    await advanceTime(15 * SECOND_MS);

    await scenario.deliverFix({ northM: 260 });

    expect(getSentPoints()).toHaveLength(2);
  });

  test('a cached fix does not delay the first fresh one', async () => {
    await scenario.deliverFix({ ageMs: 14 * MINUTE_MS });
    await scenario.deliverFix();

    expect(getSentPoints().at(-1).at).toBe(createTimestamp());
  });

  test('is stale 15 minutes after the last report', async () => {
    await scenario.deliverFix();

    await advanceTime(15 * MINUTE_MS - 1);
    expect(selectIsPresenceStale(scenario.getState())).toBe(false);
    await advanceTime(1);
    expect(selectIsPresenceStale(scenario.getState())).toBe(true);
  });

  test('neither sends nor stores a position with the radius off', async () => {
    scenario = await launchScenario({
      member: { ...member, alertRadiusKm: null },
    });

    await scenario.deliverFix();
    await scenario.restartApp();

    expect(getReports()).toEqual([]);
    expect([...scenario.storedItems.values()].join()).not.toContain('55.67');
  });
});

describe('in an alarm', () => {
  test('the sender reports every 5 s', async () => {
    scenario.acceptPoints();
    const parentId = await scenario.raiseActiveAlarm();

    await deliverFixes(30, SECOND_MS);

    expect(getSentPoints()).toMatchObject(Array(6).fill({ parentId }));
  });

  test('a going helper reports every 5 s, also with the radius off', async () => {
    scenario = await launchScenario({
      member: { ...member, alertRadiusKm: null },
    });
    scenario.acceptPoints();
    await scenario.receiveEvent({
      type: 'response.updated',
      alarm: createReceivedAlarm({ response: createResponse('going') }),
    });

    await deliverFixes(30, SECOND_MS);

    expect(getSentPoints()).toHaveLength(6);
  });

  test('a first fix after 20 s is sent at once', async () => {
    await scenario.raiseActiveAlarm();

    await deliverFixes(1, 20 * SECOND_MS);

    expect(getSentPoints()).toMatchObject([{ at: createTimestamp() }]);
  });

  test('reporting continues when the device clock is set back', async () => {
    scenario.acceptPoints();
    await scenario.raiseActiveAlarm();
    await scenario.deliverFix();

    jest.setSystemTime(Date.now() - HOUR_MS);
    await deliverFixes(2, 5 * SECOND_MS);

    expect(getSentPoints()).toHaveLength(3);
  });

  test('a point stays queued until the socket acknowledges it', async () => {
    const connection = await scenario.openSocket();
    await scenario.raiseActiveAlarm();
    await scenario.deliverFix();
    expect(getQueue()).toHaveLength(1);

    const [{ requestId }] = connection.sentFrames;
    connection.emitFrame({ type: 'location.ack', requestId });
    await advanceTime();

    expect(getQueue()).toEqual([]);
    expect(getReports()).toEqual([]);
  });

  test('an unacknowledged frame is resent by HTTP with a new sentAt', async () => {
    await scenario.openSocket();
    await scenario.raiseActiveAlarm();
    await scenario.deliverFix();

    await advanceTime(4 * SECOND_MS);

    expect(getReports()).toMatchObject([
      {
        sentAt: createTimestamp(),
        points: [{ at: createTimestamp(-4 * SECOND_MS) }],
      },
    ]);
  });
});

describe('the queue', () => {
  test('after ten minutes offline the newest point goes first, and all 120 go once', async () => {
    await scenario.raiseActiveAlarm();
    await deliverFixes(120, 5 * SECOND_MS);

    await goOnline();

    expect(getReports()[0].points).toMatchObject([{ at: createTimestamp() }]);
    expect(getSentPoints()).toHaveLength(120);
    expect(new Set(getSentPoints().map(({ at }) => at)).size).toBe(120);
  });

  test('points wait for the alarm, and go under the id that came back', async () => {
    await scenario.dispatch(raiseAlarm());
    await deliverFixes(2, 5 * SECOND_MS);
    expect(getReports()).toEqual([]);

    scenario.acceptAlarms({ id: createId(7) });
    await goOnline();

    expect(new Set(getSentPoints().map(({ parentId }) => parentId))).toEqual(
      new Set([createId(7)]),
    );
  });

  test('"Stop trying" discards the points of the attempt', async () => {
    await scenario.dispatch(raiseAlarm());
    await deliverFixes(3, 5 * SECOND_MS);

    await scenario.dispatch(stopTrying());
    await goOnline();

    expect(getSentPoints().filter(({ parentId }) => parentId)).toEqual([]);
  });

  test('points are sent after their alarm has ended', async () => {
    const alarmId = await scenario.raiseActiveAlarm();
    await deliverFixes(3, 5 * SECOND_MS);

    await scenario.receiveEvent(createEndEvent({ alarmId }));
    await goOnline();

    expect(
      getSentPoints().filter(({ parentId }) => parentId === alarmId),
    ).toHaveLength(3);
  });

  test('a refused batch does not block the queue', async () => {
    await scenario.raiseActiveAlarm();
    scenario.http.setHandler(ROUTE, () =>
      createErrorResponse('invalid_request'),
    );

    await scenario.deliverFix();

    expect(getQueue()).toEqual([]);
  });

  test('outlives a restart at which the keychain throws once', async () => {
    await scenario.raiseActiveAlarm();
    await deliverFixes(3, 5 * SECOND_MS);
    scenario.ports.crashReporter.reportError = jest.fn();
    jest
      .spyOn(scenario.ports.tokenStore, 'readToken')
      .mockRejectedValueOnce(new Error('Keychain locked'));

    await scenario.restartApp();
    await goOnline();
    await advanceTime(5 * SECOND_MS);

    expect(getSentPoints()).toHaveLength(3);
  });

  test('no sequence of failures and restarts loses a point', async () => {
    const stepArbitrary = fc.constantFrom(
      'online',
      'offline',
      'responseLost',
      'restart',
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 1 }),
        async steps => {
          jest.clearAllTimers();
          scenario = await launchScenario();
          await scenario.raiseActiveAlarm();
          const expectedTimestamps = new Set();
          const storedTimestamps = new Set();
          let currentStep;
          scenario.http.setHandler(ROUTE, ({ points }) => {
            if (currentStep === 'online' || currentStep === 'responseLost') {
              points.forEach(({ at }) => storedTimestamps.add(at));
            }
            return currentStep === 'online'
              ? { isAlarmActive: true }
              : createErrorResponse('unavailable');
          });

          for (currentStep of steps) {
            await deliverFixes(1, 5 * SECOND_MS);
            expectedTimestamps.add(createTimestamp());
            if (currentStep === 'restart') {
              await scenario.restartApp();
            }
          }
          currentStep = 'online';
          await advanceTime(10 * SECOND_MS);

          expect(storedTimestamps).toEqual(expectedTimestamps);
          expect(getQueue()).toEqual([]);
        },
      ),
      { numRuns: 15 },
    );
  });
});
