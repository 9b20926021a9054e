import { SECOND_MS } from '@bavn/protocol';
import { raiseAlarm } from '../../../src/services/alarm/sosCommands';
import { dialEmergencyNumber } from '../../../src/services/emergencyCall';
import { languageSelected } from '../../../src/store/slices/preferencesSlice';
import { muteToggled } from '../../../src/store/slices/sosSlice';
import {
  createEndEvent,
  createHelper,
  createId,
  createOwnAlarm,
  launchScenario,
} from '../../support/alarmScenario';
import { createErrorResponse } from '../../support/fakeHttpServer';
import { advanceTime } from '../../support/testDevice';

let scenario;
const getPrompts = () => scenario.spies.speak.mock.calls.map(([text]) => text);
const getVibrations = () => scenario.spies.vibrate.mock.calls.flat();

function updateHelpers(id, helpers) {
  return scenario.receiveEvent({
    type: 'response.updated',
    alarm: createOwnAlarm({ id, helpers, goingCount: helpers.length }),
  });
}

beforeEach(async () => {
  scenario = await launchScenario();
});

test('speaks each step of an alarm once', async () => {
  const alarmId = await scenario.raiseActiveAlarm();
  for (const state of ['going', 'going', 'arrived', 'arrived']) {
    await updateHelpers(alarmId, [createHelper({ state })]);
  }
  await scenario.receiveEvent(createEndEvent({ alarmId }));

  expect(scenario.spies.speak.mock.calls).toEqual([
    ['Alarm sent.', 'en'],
    ['Mikkel Berg is on the way.', 'en'],
    ['Mikkel Berg asks you to confirm that you are safe.', 'en'],
    ['The alarm has ended.', 'en'],
  ]);
});

test('speaks Danish when the app language is Danish', async () => {
  await scenario.dispatch(languageSelected('da'));

  await scenario.raiseActiveAlarm();

  expect(scenario.spies.speak.mock.calls).toEqual([
    ['Alarmen er sendt.', 'da'],
  ]);
});

test('announces "not sent", then the late success', async () => {
  await scenario.dispatch(raiseAlarm());
  await advanceTime(20 * SECOND_MS);
  scenario.acceptAlarms();
  await advanceTime(4 * SECOND_MS);

  expect(getPrompts()).toEqual([
    'Alarm not sent. Call 1 1 2.',
    'Your alarm has now been sent.',
  ]);
  expect(getVibrations()).toEqual(['notSent', 'sent']);
});

test.each(['subscription_expired', 'unauthenticated'])(
  'announces "not sent" on %s',
  async code => {
    scenario.http.setHandler('POST /alarms', () => createErrorResponse(code));

    await scenario.dispatch(raiseAlarm());

    expect(getPrompts()).toEqual(['Alarm not sent. Call 1 1 2.']);
  },
);

test('says to call 112 when nobody was alerted', async () => {
  scenario.acceptAlarms({ alertedCount: 0 });

  await scenario.dispatch(raiseAlarm());

  expect(getPrompts()).toEqual([
    'Alarm sent. Nobody has been alerted yet. Call 1 1 2.',
  ]);
});

test('says to call 112 when the last helper withdraws, and not before', async () => {
  const alarmId = await scenario.raiseActiveAlarm();
  const helpers = [11, 12].map(index => createHelper({ id: createId(index) }));
  await updateHelpers(alarmId, helpers);
  scenario.spies.speak.mockClear();

  await updateHelpers(alarmId, helpers.slice(1));
  expect(getPrompts()).toEqual([]);
  await updateHelpers(alarmId, []);

  expect(getPrompts()).toEqual(['Nobody is on the way any more. Call 1 1 2.']);
});

test('names only the first three helpers', async () => {
  const alarmId = await scenario.raiseActiveAlarm();
  const helpers = [11, 12, 13, 14, 15].map(index =>
    createHelper({ id: createId(index) }),
  );

  await updateHelpers(alarmId, helpers.slice(0, 2));
  await updateHelpers(alarmId, helpers);

  expect(getPrompts().filter(text => text.includes('on the way'))).toHaveLength(
    3,
  );
});

test('repeats nothing after a restart', async () => {
  const alarmId = await scenario.raiseActiveAlarm();
  await updateHelpers(alarmId, [createHelper()]);

  await scenario.restartApp();
  await updateHelpers(alarmId, [createHelper()]);

  expect(getPrompts()).toHaveLength(2);
});

test('muting stops speech and keeps vibration', async () => {
  const alarmId = await scenario.raiseActiveAlarm();

  await scenario.dispatch(muteToggled());
  await scenario.receiveEvent(createEndEvent({ alarmId }));

  expect(scenario.spies.stopSpeech).toHaveBeenCalledTimes(1);
  expect(getPrompts()).toEqual(['Alarm sent.']);
  expect(getVibrations()).toEqual(['sent', 'ended']);
});

test('never speaks over a screen reader', async () => {
  scenario.ports.screenReader.isEnabled = () => Promise.resolve(true);

  await scenario.raiseActiveAlarm();

  expect(getPrompts()).toEqual([]);
});

test('is silent from a tap on 112 until she returns', async () => {
  const alarmId = await scenario.raiseActiveAlarm();

  await scenario.dispatch(dialEmergencyNumber());
  scenario.setForeground(false);
  await updateHelpers(alarmId, [createHelper()]);
  scenario.setForeground(true);
  await scenario.receiveEvent(createEndEvent({ alarmId }));

  expect(getPrompts()).toEqual(['Alarm sent.', 'The alarm has ended.']);
});

test('is silent while a call holds the microphone', async () => {
  const captureSession = { stop: () => Promise.resolve() };
  const startCapture = jest
    .spyOn(scenario.ports.audioCapture, 'start')
    .mockResolvedValue(captureSession);
  const alarmId = await scenario.raiseActiveAlarm();

  startCapture.mockRejectedValue(new Error('Microphone busy'));
  startCapture.mock.lastCall[0].onInterrupted();
  await advanceTime(10 * SECOND_MS);
  await updateHelpers(alarmId, [createHelper()]);
  startCapture.mockResolvedValue(captureSession);
  await advanceTime(10 * SECOND_MS);
  await scenario.receiveEvent(createEndEvent({ alarmId }));

  expect(getPrompts()).toEqual(['Alarm sent.', 'The alarm has ended.']);
});
