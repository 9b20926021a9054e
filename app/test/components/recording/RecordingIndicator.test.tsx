import { act, screen } from '@testing-library/react-native';
import { raiseAlarm } from '../../../src/services/alarm/sosCommands';
import { dialEmergencyNumber } from '../../../src/services/emergencyCall';
import { permissionsChecked } from '../../../src/store/slices/permissionsSlice';
import {
  createUploadError,
  launchRecordingScenario,
} from '../../support/recordingScenario';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/testDevice';

let scenario;
let runtime;
beforeEach(async () => {
  scenario = await launchRecordingScenario();
  scenario.acceptAlarms();
  runtime = await scenario.launchApp();
});

async function renderAlarmAfter(durationMs: number) {
  runtime.store.dispatch(raiseAlarm());
  await advanceTime(durationMs);
  await renderApp(runtime);
}

test('it shows "paused" during a 112 call, with what the server has', async () => {
  await renderAlarmAfter(25_000);
  await act(async () => {
    await runtime.store.dispatch(dialEmergencyNumber());
    await advanceTime(1000);
  });
  expect(screen.getByText('Recording paused · 00:25 saved')).toBeOnTheScreen();
});

test('it claims only the sound while video uploads lag', async () => {
  scenario.chunkServer.intercept.mockImplementation(({ headers }) =>
    headers['content-type'] === 'video/mp4'
      ? createUploadError('unavailable')
      : undefined,
  );
  await renderAlarmAfter(39_000);
  expect(screen.getByText(/· 00:\d0 of sound saved$/)).toBeOnTheScreen();
});

test('it reports a refused chunk', async () => {
  scenario.chunkServer.intercept.mockReturnValueOnce(
    createUploadError('payload_too_large'),
  );
  await renderAlarmAfter(11_000);
  expect(screen.getByText(/a part was lost$/)).toBeOnTheScreen();
});

test('it names the cause when both permissions are denied', async () => {
  const statuses = await scenario.ports.permissions.checkAll();
  runtime.store.dispatch(
    permissionsChecked({
      ...statuses,
      camera: 'blocked',
      microphone: 'blocked',
    }),
  );
  await renderAlarmAfter(1000);
  expect(
    screen.getByText('Not recording: no access to microphone or camera'),
  ).toBeOnTheScreen();
});
