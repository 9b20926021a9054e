import { SECOND_MS } from '@bavn/protocol';
import { raiseAlarm } from '../../../src/services/alarm/sosCommands';
import { sessionEnded } from '../../../src/store/actions';
import { permissionsChecked } from '../../../src/store/slices/permissionsSlice';
import { languageSelected } from '../../../src/store/slices/preferencesSlice';
import { createEndEvent, launchScenario } from '../../support/alarmScenario';
import { member } from '../../support/fixtures';
import { advanceTime } from '../../support/testDevice';

const memberWithRadiusOff = { ...member, alertRadiusKm: null };

function changePermissions(scenario, changes) {
  return scenario.dispatch(
    permissionsChecked({
      ...scenario.getState().permissions.statuses,
      ...changes,
    }),
  );
}

describe('the location watch', () => {
  async function launchWithWatchLog(options = {}) {
    const watchLog = [];
    function watchPosition(mode) {
      watchLog.push(mode);
      return () => watchLog.push('stop');
    }
    const scenario = await launchScenario({
      ...options,
      ports: { location: { watchPosition } },
    });
    return { scenario, watchLog };
  }

  test('is stopped before each change of mode', async () => {
    const { scenario, watchLog } = await launchWithWatchLog();

    const alarmId = await scenario.raiseActiveAlarm();
    await scenario.receiveEvent(createEndEvent({ alarmId }));
    await scenario.dispatch(sessionEnded('signedOut'));

    expect(watchLog).toEqual(['idle', 'stop', 'alarm', 'stop', 'idle', 'stop']);
  });

  test('runs only in the foreground with the radius off', async () => {
    const { scenario, watchLog } = await launchWithWatchLog({
      member: memberWithRadiusOff,
    });

    scenario.setForeground(false);

    expect(watchLog).toEqual(['idle', 'stop']);
  });

  test.each([
    ['on a return to the app', scenario => scenario.setForeground(true)],
    [
      'on a permission change',
      scenario => changePermissions(scenario, { preciseLocation: 'blocked' }),
    ],
    ['when fixes stop', () => advanceTime(35 * SECOND_MS)],
  ])('restarts %s', async (_name, trigger) => {
    const { scenario, watchLog } = await launchWithWatchLog();
    await scenario.raiseActiveAlarm();
    watchLog.length = 0;

    await trigger(scenario);

    expect(watchLog).toEqual(['stop', 'alarm']);
  });

  test.each([
    ['an invalid accuracy', { accuracyM: -1 }],
    ['a NaN coordinate', { northM: NaN }],
    ['an older timestamp', { ageMs: SECOND_MS }],
  ])('ignores a fix with %s', async (_name, fixOptions) => {
    const scenario = await launchScenario();
    await scenario.deliverFix();
    const expectedFix = scenario.getState().ownPosition.latestFix;

    await scenario.deliverFix(fixOptions);

    expect(scenario.getState().ownPosition.latestFix).toBe(expectedFix);
  });
});

describe('the background task', () => {
  test('starts recording as the hold completes, before any response', async () => {
    const scenario = await launchScenario();

    await scenario.dispatch(raiseAlarm());

    expect(scenario.spies.setTask.mock.lastCall).toMatchObject([
      { isRecording: true },
    ]);
    expect(scenario.spies.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  test('stops after the alarm with the radius off', async () => {
    const scenario = await launchScenario({ member: memberWithRadiusOff });
    const alarmId = await scenario.raiseActiveAlarm();

    await scenario.receiveEvent(createEndEvent({ alarmId }));

    expect(scenario.spies.setTask).toHaveBeenLastCalledWith(null);
    expect(scenario.spies.setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  test('runs with the radius on, with text in the app language', async () => {
    const scenario = await launchScenario();

    await scenario.dispatch(languageSelected('da'));

    expect(scenario.spies.setTask.mock.lastCall).toMatchObject([
      { isRecording: false, title: 'Klar til at hjælpe' },
    ]);
  });

  test('is set again when a permission changes', async () => {
    const scenario = await launchScenario();
    scenario.spies.setTask.mockClear();

    await changePermissions(scenario, { camera: 'blocked' });

    expect(scenario.spies.setTask).toHaveBeenCalledTimes(1);
  });
});
