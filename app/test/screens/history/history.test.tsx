import { HOUR_MS } from '@bavn/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { raiseAlarm } from '../../../src/services/alarm/sosCommands';
import { createId, createTimestamp } from '../../support/alarmScenario';
import {
  createAlarmHistory,
  createStoredChunk,
  launchRecordingScenario,
} from '../../support/recordingScenario';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/testDevice';

const ALARM_ID = createId(400);

let scenario;
let runtime;
beforeEach(async () => {
  scenario = await launchRecordingScenario({
    MediaPlayer: props => <View testID="player" {...props} />,
  });
  runtime = await scenario.launchApp();
  await renderApp(runtime);
});

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => advanceTime(100));
}

async function openAlarm(chunks, overrides = {}) {
  const alarm = createAlarmHistory(ALARM_ID, overrides);
  scenario.http.setHandler('GET /history', () => ({
    entries: [alarm],
    nextCursor: null,
  }));
  scenario.http.setHandler(`GET /history/alarms/${ALARM_ID}`, () => alarm);
  scenario.http.setHandler(`GET /alarms/${ALARM_ID}/recordings`, () => ({
    chunks,
  }));
  await pressControl('History', 'tab');
  await pressControl(/^Alarm, /);
}

test('"Show older" appends the next page', async () => {
  scenario.http.setHandler('GET /history', () => ({
    entries: [createAlarmHistory(createId(1))],
    nextCursor: 'cursor',
  }));
  await pressControl('History', 'tab');
  scenario.http.setHandler('GET /history', () => ({
    entries: [createAlarmHistory(createId(2))],
    nextCursor: null,
  }));
  await pressControl('Show older');
  expect(screen.getAllByText('Ended with PIN')).toHaveLength(2);
  expect(screen.queryByText('Show older')).toBeNull();
});

test('the player and the save button disappear at the deadline', async () => {
  await openAlarm([createStoredChunk()], {
    startedAt: createTimestamp(5000 - 48 * HOUR_MS),
  });
  expect(screen.getByText('Deleted in 4 seconds')).toBeOnTheScreen();
  await act(() => advanceTime(6000));
  expect(screen.queryByLabelText('Play the recording')).toBeNull();
  expect(screen.queryByText('Save a copy')).toBeNull();
});

test('a missing chunk is reported', async () => {
  await openAlarm([
    createStoredChunk({ seq: 1 }),
    createStoredChunk({ seq: 3, offsetMs: 20_000 }),
  ]);
  expect(
    screen.getByText('Part of the recording has not reached Bavn.'),
  ).toBeOnTheScreen();
});

test('a chunk that cannot be played can be skipped', async () => {
  await openAlarm([
    createStoredChunk({ seq: 1 }),
    createStoredChunk({ seq: 2, offsetMs: 10_000 }),
  ]);
  const getPlayers = () =>
    screen.getAllByTestId('player', { includeHiddenElements: true });
  await pressControl('Play the recording');
  act(() => getPlayers()[0].props.onError());
  await pressControl('Skip it');
  expect(getPlayers()[0].props).toMatchObject({
    url: expect.stringMatching(/\/2$/),
    isPlaying: true,
  });
});

test('the recording of a stopped alarm can be saved from History', async () => {
  await act(async () => {
    runtime.store.dispatch(raiseAlarm());
    await advanceTime(11_000);
  });
  await pressControl('Stop trying');
  expect(screen.getByText('Save the recording')).toBeOnTheScreen();
  await pressControl('Yes, stop trying');
  await pressControl('History', 'tab');
  await pressControl(/^Alarm, /);
  await pressControl('Save the recording');
  expect(scenario.files.share).toHaveBeenCalledWith(
    expect.stringMatching(/bavn-alarm-20270107T011400Z\.zip$/),
    'application/zip',
  );
});
