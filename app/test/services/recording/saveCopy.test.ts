import { createHash } from 'node:crypto';
import {
  raiseAlarm,
  stopTrying,
} from '../../../src/services/alarm/sosCommands';
import { saveCopy } from '../../../src/services/recording/saveCopy';
import { createEndEvent } from '../../support/alarmScenario';
import {
  createAlarmHistory,
  launchRecordingScenario,
} from '../../support/recordingScenario';
import { advanceTime } from '../../support/testDevice';

let scenario;
beforeEach(async () => {
  scenario = await launchRecordingScenario();
});

/** Resolves with the entries of the shared archive. */
async function saveArchive(source, options = {}) {
  await scenario.dispatch(
    saveCopy(source, {
      signal: new AbortController().signal,
      onProgress: () => {},
      ...options,
    }),
  );
  const [archivePath] = scenario.files.share.mock.lastCall;
  return JSON.parse(scenario.contents.get(archivePath));
}

describe('an ended alarm with two stored and two queued chunks', () => {
  let alarmId;
  beforeEach(async () => {
    alarmId = await scenario.raiseActiveAlarm();
    await advanceTime(11_000);
    scenario.failUploads();
    await scenario.receiveEvent(createEndEvent({ alarmId }));
    scenario.http.setHandler(`GET /history/alarms/${alarmId}`, () =>
      createAlarmHistory(alarmId),
    );
    scenario.http.setHandler(`GET /alarms/${alarmId}/recordings`, () => ({
      chunks: scenario.chunkServer.chunks,
    }));
  });

  test('the archive holds all four chunks and the metadata', async () => {
    expect(Object.keys(await saveArchive({ alarmId })).sort()).toEqual([
      'README.txt',
      'SHA256SUMS',
      'alarm.json',
      'audio.m3u',
      'audio/20270107T011400Z-1.wav',
      'audio/20270107T011410Z-3.wav',
      'trail.csv',
      'video.m3u',
      'video/20270107T011400Z-2.mp4',
      'video/20270107T011410Z-4.mp4',
    ]);
  });

  test('SHA256SUMS covers every other file', async () => {
    const { SHA256SUMS, ...entries } = await saveArchive({ alarmId });
    const expectedLines = Object.entries(entries).map(
      ([name, text]) =>
        `${createHash('sha256').update(text).digest('hex')}  ${name}`,
    );
    expect(SHA256SUMS.trim().split('\n').sort()).toEqual(expectedLines.sort());
  });

  test('a corrupted download fails the copy and leaves no staged file', async () => {
    scenario.chunkServer.chunks[0].text = '<html>Log in</html>';
    await expect(saveArchive({ alarmId })).rejects.toMatchObject({
      code: 'network',
    });
    expect(await scenario.files.listFiles('archives')).toEqual([]);
  });

  test('one failed download is retried', async () => {
    jest
      .spyOn(scenario.files, 'download')
      .mockRejectedValueOnce(new Error('Network request failed'));
    expect(Object.keys(await saveArchive({ alarmId }))).toContain(
      'audio/20270107T011400Z-1.wav',
    );
  });

  test('a cancelled copy opens no share sheet', async () => {
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };
    await expect(saveArchive({ alarmId }, options)).rejects.toThrow('aborted');
    expect(scenario.files.share).not.toHaveBeenCalled();
  });
});

test('an alarm that was never sent is saved offline, with its trail', async () => {
  await scenario.dispatch(raiseAlarm());
  await scenario.deliverFix();
  await advanceTime(10_000);
  await scenario.dispatch(stopTrying());

  const entries = await saveArchive({
    unsentRecording: scenario.getRecording(),
  });

  expect(JSON.parse(entries['alarm.json'])).toMatchObject({
    state: 'not_sent',
    chunks: [{ kind: 'audio' }, { kind: 'video' }],
  });
  expect(entries['trail.csv']).toContain(
    '2027-01-07T01:14:00.000Z,55.6761,12.5683,10',
  );
});
