import { DAY_MS, HOUR_MS, MINUTE_MS } from '@bavn/protocol';
import fc from 'fast-check';
import { deleteAccount } from '../../../src/services/account/deleteAccount';
import {
  raiseAlarm,
  stopTrying,
} from '../../../src/services/alarm/sosCommands';
import { getReminderTimeMs } from '../../../src/services/recording/reminders';
import { alarmFetched, sessionEnded } from '../../../src/store/actions';
import { discreetModeChanged } from '../../../src/store/slices/safetySlice';
import { createEndEvent, createOwnAlarm } from '../../support/alarmScenario';
import {
  createAlarmHistory,
  createUploadError,
  launchRecordingScenario,
} from '../../support/recordingScenario';
import { advanceTime } from '../../support/testDevice';

let scenario;
beforeEach(async () => {
  scenario = await launchRecordingScenario();
});

async function recordUnsentAlarm() {
  await scenario.dispatch(raiseAlarm());
  await advanceTime(10_000);
  await scenario.dispatch(stopTrying());
}

async function recordAlarmWithoutUploads() {
  scenario.failUploads();
  const alarmId = await scenario.raiseActiveAlarm();
  await advanceTime(10_000);
  await scenario.receiveEvent(createEndEvent({ alarmId }));
}

test.each([
  ['an unsent', recordUnsentAlarm],
  ['an acknowledged', recordAlarmWithoutUploads],
])(
  'the queue of %s alarm is purged at 48 hours',
  async (_name, recordAlarm) => {
    await recordAlarm();
    jest.setSystemTime(Date.now() + 48 * HOUR_MS - 2 * MINUTE_MS);
    await advanceTime(MINUTE_MS);
    expect(scenario.contents.size).toBe(2);

    await advanceTime(2 * MINUTE_MS);
    expect(scenario.contents.size).toBe(0);
    expect(scenario.getRecording()).toBeUndefined();
  },
);

test.each([
  ['deleted', 0],
  ['signedOut', 2],
])(
  'a session that ends as %s leaves %i files',
  async (reason, expectedCount) => {
    await recordUnsentAlarm();
    await scenario.dispatch(sessionEnded(reason));
    expect(scenario.contents.size).toBe(expectedCount);
  },
);

test("a chunk's 401 after an unconfirmed account deletion removes the files", async () => {
  await recordAlarmWithoutUploads();
  await scenario.dispatch(deleteAccount('1234')).catch(() => undefined);

  scenario.chunkServer.intercept.mockResolvedValue(
    createUploadError('unauthenticated'),
  );
  await advanceTime(MINUTE_MS);

  expect(scenario.contents.size).toBe(0);
});

test('a launch removes old archives and directories without a recording', async () => {
  scenario.contents.set('archives/old/copy.zip', 'bytes');
  scenario.contents.set('recordings/unknown/1.wav', 'bytes');
  await scenario.restartApp();
  expect(scenario.contents.size).toBe(0);
});

describe('the deletion reminder', () => {
  test('is scheduled once per recording', async () => {
    const schedule = jest.spyOn(scenario.ports.notifier, 'schedule');
    const id = await scenario.raiseActiveAlarm();
    await advanceTime(25_000);
    expect(schedule.mock.calls).toMatchObject([
      [{ target: { kind: 'alarmHistory', id } }, expect.any(Number)],
    ]);
  });

  test('is scheduled on another device that ends the alarm', async () => {
    const schedule = jest.spyOn(scenario.ports.notifier, 'schedule');
    const alarm = createOwnAlarm();
    scenario.http.setHandler('GET /history', () => ({
      entries: [createAlarmHistory(alarm.id)],
      nextCursor: null,
    }));
    await scenario.dispatch(alarmFetched(alarm));
    await scenario.receiveEvent(createEndEvent({ alarmId: alarm.id }));
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('is replaced by a silent one when discreet mode is turned on', async () => {
    const schedule = jest.spyOn(scenario.ports.notifier, 'schedule');
    const alarmId = await scenario.raiseActiveAlarm();
    await advanceTime(25_000);
    scenario.http.setHandler('GET /history', () => ({
      entries: [createAlarmHistory(alarmId)],
      nextCursor: null,
    }));

    await scenario.dispatch(discreetModeChanged(true));

    expect(
      schedule.mock.calls.map(([{ id, channel }]) => [id, channel]),
    ).toEqual([
      [`recording-${alarmId}`, 'update'],
      [`recording-${alarmId}`, 'silent'],
    ]);
  });

  test('comes between 09:00 and 21:00, 6 to 19 hours before the deletion', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 365 * DAY_MS }), offsetMs => {
        const deleteAtMs = Date.now() + offsetMs;
        const reminder = new Date(getReminderTimeMs(deleteAtMs));
        expect(reminder.getHours()).toBeGreaterThanOrEqual(9);
        expect(
          reminder.getHours() + reminder.getMinutes() / 60,
        ).toBeLessThanOrEqual(21);
        expect(deleteAtMs - reminder.getTime()).toBeGreaterThanOrEqual(
          6 * HOUR_MS,
        );
        expect(deleteAtMs - reminder.getTime()).toBeLessThanOrEqual(
          19 * HOUR_MS,
        );
      }),
    );
  });
});
