import { MINUTE_MS } from '@bavn/protocol';
import { raiseAlarm } from '../../../src/services/alarm/sosCommands';
import { dialEmergencyNumber } from '../../../src/services/emergencyCall';
import { buildTimeline } from '../../../src/services/recording/timeline';
import { alarmFetched } from '../../../src/store/actions';
import { permissionsChecked } from '../../../src/store/slices/permissionsSlice';
import { chunkCaptured } from '../../../src/store/slices/uploadsSlice';
import { createEndEvent, createOwnAlarm } from '../../support/alarmScenario';
import { launchRecordingScenario } from '../../support/recordingScenario';
import { advanceTime } from '../../support/testDevice';

let scenario;
beforeEach(async () => {
  scenario = await launchRecordingScenario();
});

test('capture starts when the hold completes, without a network', async () => {
  await scenario.dispatch(raiseAlarm());
  expect(scenario.getState().capture).toMatchObject({
    audio: 'recording',
    video: 'recording',
  });
});

test.each([
  ['camera', 'audio'],
  ['microphone', 'video'],
])('with the %s denied, %s is still recorded', async (permission, kind) => {
  const statuses = await scenario.ports.permissions.checkAll();
  await scenario.dispatch(
    permissionsChecked({ ...statuses, [permission]: 'blocked' }),
  );
  await scenario.raiseActiveAlarm();
  await advanceTime(11_000);
  expect(scenario.chunkServer.chunks).toMatchObject([{ kind }]);
});

test("the alarm's end stops capture and uploads the partial chunks", async () => {
  const alarmId = await scenario.raiseActiveAlarm();
  await advanceTime(4000);
  await scenario.receiveEvent(createEndEvent({ alarmId }));
  await advanceTime(MINUTE_MS);
  expect(scenario.chunkServer.chunks).toMatchObject([
    { durationMs: 4000 },
    { durationMs: 4000 },
  ]);
});

test('a 112 call from 25 s to 85 s keeps the first chunks, pauses, resumes and leaves one gap', async () => {
  const startMs = Date.now();
  await scenario.raiseActiveAlarm();
  await advanceTime(25_000);
  await scenario.dispatch(dialEmergencyNumber());
  scenario.setForeground(false);
  await advanceTime(60_000);

  expect(scenario.getRecording().storedDurationMs).toEqual({
    audio: 25_000,
    video: 25_000,
  });
  expect(scenario.getState().capture).toMatchObject({
    audio: 'paused',
    video: 'paused',
  });

  scenario.setForeground(true);
  await advanceTime(11_000);

  expect(buildTimeline(scenario.chunkServer.chunks).gaps).toEqual([
    { startMs: startMs + 25_000, endMs: startMs + 85_000 },
  ]);
});

test('capture resumes after a 112 call even if she never returns to the app', async () => {
  await scenario.raiseActiveAlarm();
  await scenario.dispatch(dialEmergencyNumber());
  scenario.setForeground(false);
  await advanceTime(2 * MINUTE_MS);
  expect(scenario.audioCapture.isRunning).toBe(true);
});

test('an interrupted camera pauses video alone, and resumes by itself', async () => {
  await scenario.raiseActiveAlarm();
  scenario.videoCapture.isAvailable = false;
  scenario.videoCapture.interrupt();
  await advanceTime(30_000);
  expect(scenario.getState().capture).toMatchObject({
    audio: 'recording',
    video: 'paused',
  });

  scenario.videoCapture.isAvailable = true;
  await advanceTime(5000);
  expect(scenario.getState().capture.video).toBe('recording');
});

test('an alarm that was raised on another device is not recorded', async () => {
  await scenario.dispatch(alarmFetched(createOwnAlarm()));
  expect(scenario.getState().sos.attempt.phase).toBe('active');
  expect(scenario.audioCapture.isRunning).toBe(false);
});

test('an old attempt is not recorded while it awaits confirmation', async () => {
  await scenario.dispatch(raiseAlarm());
  jest.setSystemTime(Date.now() + 16 * MINUTE_MS);
  await scenario.restartApp();
  await advanceTime(10_000);
  expect(scenario.audioCapture.isRunning).toBe(false);
});

test('a queue of 1,500 chunks pauses video but not audio', async () => {
  await scenario.dispatch(raiseAlarm());
  await advanceTime(10_000);
  const { localId, queue } = scenario.getRecording();
  await scenario.dispatch(dispatch => {
    for (let count = queue.length; count < 1500; count += 1) {
      dispatch(chunkCaptured({ localId, kind: 'audio', chunk: queue[0] }));
    }
  });
  expect(scenario.getState().capture).toMatchObject({
    audio: 'recording',
    video: 'paused',
  });
});
