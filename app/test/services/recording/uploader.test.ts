import { HOUR_MS, MINUTE_MS } from '@bavn/protocol';
import {
  raiseAlarm,
  stopTrying,
} from '../../../src/services/alarm/sosCommands';
import { hasMissingChunks } from '../../../src/services/recording/sequence';
import { alarmFetched, sessionStarted } from '../../../src/store/actions';
import { handleRevokedToken } from '../../../src/store/handleRevokedToken';
import {
  createId,
  createOwnAlarm,
  createTimestamp,
} from '../../support/alarmScenario';
import { member } from '../../support/fixtures';
import {
  createUploadError,
  launchRecordingScenario,
} from '../../support/recordingScenario';
import { advanceTime } from '../../support/testDevice';

let scenario;
beforeEach(async () => {
  scenario = await launchRecordingScenario();
});

test('nothing is uploaded before the server has acknowledged the alarm', async () => {
  await scenario.dispatch(raiseAlarm());
  await advanceTime(25_000);
  expect(scenario.chunkServer.intercept).not.toHaveBeenCalled();
});

test('a backlog is uploaded audio first, and its files are removed', async () => {
  scenario.failUploads();
  await scenario.raiseActiveAlarm();
  await advanceTime(25_000);
  scenario.restoreUploads();
  await advanceTime(100);
  expect(scenario.chunkServer.chunks.map(({ kind }) => kind)).toEqual([
    'audio',
    'audio',
    'video',
    'video',
  ]);
  expect(scenario.contents.size).toBe(0);
});

test('a chunk waits for a pending position, but not indefinitely', async () => {
  await scenario.raiseActiveAlarm();
  await scenario.deliverFix();
  await advanceTime(12_000);
  expect(scenario.getStoredSeqs()).toEqual([]);
  await advanceTime(5000);
  expect(scenario.getStoredSeqs()).toEqual([1, 2]);
});

test('of chunks 1 to 4, a 413 drops 2 and flags the recording, and a 503 only delays 3', async () => {
  scenario.videoCapture.isAvailable = false;
  scenario.chunkServer.intercept
    .mockReturnValueOnce(undefined)
    .mockReturnValueOnce(createUploadError('payload_too_large'))
    .mockReturnValueOnce(createUploadError('unavailable'));
  await scenario.raiseActiveAlarm();
  await advanceTime(45_000);
  expect(scenario.getStoredSeqs()).toEqual([1, 3, 4]);
  expect(scenario.getRecording()).toMatchObject({
    hasDroppedChunks: true,
    queue: [],
  });
  expect(hasMissingChunks(scenario.chunkServer.chunks)).toBe(true);
});

test.each([
  [200, '<html>Log in to the hotel network</html>'],
  [200, '{"ok":true}'],
  [403, '{"error":"blocked"}'],
  [413, '<html>Request Entity Too Large</html>'],
])(
  "a proxy's %i with %s is neither a receipt nor a refusal",
  async (status, body) => {
    scenario.chunkServer.intercept.mockReturnValue({ status, body });
    await scenario.raiseActiveAlarm();
    await advanceTime(19_000);
    expect(scenario.chunkServer.intercept).toHaveBeenCalled();
    expect(scenario.getRecording().queue).toHaveLength(2);
  },
);

test('retries back off', async () => {
  scenario.failUploads();
  await scenario.raiseActiveAlarm();
  await advanceTime(2 * MINUTE_MS);
  expect(scenario.chunkServer.intercept.mock.calls.length).toBeLessThanOrEqual(
    12,
  );
});

test('an unreadable file blocks no other chunk', async () => {
  scenario.failUploads();
  await scenario.raiseActiveAlarm();
  await advanceTime(10_500);
  scenario.contents.delete(scenario.getRecording().queue[0].path);
  scenario.restoreUploads();
  await advanceTime(MINUTE_MS);
  expect(scenario.getStoredSeqs()).toEqual(
    expect.arrayContaining([2, 3, 4, 5, 6]),
  );
});

test('the queue and its numbering outlive a restart', async () => {
  scenario.failUploads();
  await scenario.raiseActiveAlarm();
  await advanceTime(20_000);
  await scenario.restartApp();
  scenario.restoreUploads();
  await advanceTime(15_000);
  expect(scenario.getStoredSeqs().sort()).toEqual([1, 2, 3, 4, 5, 6]);
});

test("chunks for an alarm that was already running use its id, and none of its first attempt's numbers", async () => {
  const alarmId = createId(300);
  scenario.acceptAlarms({ id: alarmId });
  await scenario.dispatch(raiseAlarm());
  await advanceTime(11_000);
  const [chunk] = scenario.chunkServer.chunks;
  expect(chunk.url).toContain(`/alarms/${alarmId}/`);
  expect(chunk.seq).toBeGreaterThan(100_000);
  expect(hasMissingChunks(scenario.chunkServer.chunks)).toBe(false);
});

test('the chunks of a stopped attempt are uploaded if its alarm did reach the server', async () => {
  await scenario.dispatch(raiseAlarm());
  await advanceTime(10_000);
  await scenario.dispatch(stopTrying());
  await scenario.dispatch(
    alarmFetched(createOwnAlarm({ id: scenario.getRecording().localId })),
  );
  await advanceTime(100);
  expect(scenario.getStoredSeqs()).toEqual([1, 2]);
});

test("a chunk's start time is corrected by the server's clock offset", async () => {
  const expectedStart = createTimestamp(HOUR_MS);
  jest
    .spyOn(scenario.ports.clock, 'now')
    .mockImplementation(() => Date.now() - HOUR_MS);
  await scenario.raiseActiveAlarm();
  await advanceTime(11_000);
  expect(scenario.chunkServer.chunks[0].startedAt).toBe(expectedStart);
});

describe('after a 401', () => {
  beforeEach(async () => {
    scenario.chunkServer.intercept.mockReturnValueOnce(
      createUploadError('unauthenticated'),
    );
    await scenario.raiseActiveAlarm();
    await advanceTime(MINUTE_MS);
  });

  test('the queue waits for her next sign-in', async () => {
    expect(scenario.getStoredSeqs()).toEqual([]);
    await scenario.dispatch(sessionStarted({ token: 'new-token', member }));
    await advanceTime(100);
    expect(scenario.getStoredSeqs().sort()).toEqual([1, 2]);
  });

  test("another member's sign-in uploads nothing", async () => {
    await scenario.dispatch(
      sessionStarted({
        token: 'other-token',
        member: { ...member, id: createId(9) },
      }),
    );
    await advanceTime(MINUTE_MS);
    expect(scenario.getStoredSeqs()).toEqual([]);
  });
});

describe('a device whose session was replaced during its alarm', () => {
  beforeEach(async () => {
    await scenario.raiseActiveAlarm();
    await scenario.dispatch(handleRevokedToken());
  });

  test('keeps recording and uploading', async () => {
    await advanceTime(21_000);
    expect(scenario.getStoredSeqs()).toEqual([1, 2, 3, 4]);
  });

  test("signs out after the alarm's end, with every chunk stored", async () => {
    scenario.failUploads();
    await advanceTime(25_000);
    scenario.chunkServer.isAlarmActive = false;
    scenario.restoreUploads();
    await advanceTime(1000);
    expect(scenario.getStoredSeqs()).toHaveLength(6);
    expect(scenario.getState().session.endReason).toBe('revoked');
  });
});
