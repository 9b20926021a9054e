import { SECOND_MS } from '@bavn/protocol';
import { launchRecordingScenario } from '../support/recordingScenario';
import { advanceTime } from '../support/testDevice';
// Installed apps hold this form, so a change of shape needs a migration, not an edited fixture.
import storedState from './storedStateV1.json';

const alarmId = storedState.sos.alarm.id;
const queuedChunks = storedState.uploads.recordings[alarmId].queue;

/** redux-persist serializes each slice, and then the object of all slices. */
const storedText = JSON.stringify(
  Object.fromEntries(
    Object.entries(storedState).map(([name, slice]) => [
      name,
      JSON.stringify(slice),
    ]),
  ),
);

let scenario;
let getItem;
beforeEach(async () => {
  scenario = await launchRecordingScenario();
  scenario.failUploads();
  queuedChunks.forEach(({ path }) => scenario.contents.set(path, path));
  getItem = jest
    .spyOn(scenario.ports.storage, 'getItem')
    .mockImplementation(async key =>
      key === 'persist:bavn' ? storedText : null,
    );
});

describe('a state stored by version 1 during an alarm', () => {
  beforeEach(() => scenario.restartApp());

  test('opens with every slice intact', () => {
    expect(scenario.getState()).toMatchObject({
      ...storedState,
      _persist: { rehydrated: true },
    });
  });

  test('keeps its ended alarm reportable', () => {
    const [{ id, sender, endedAt }] = storedState.alarms.ended;

    expect(scenario.getState().reportableAlarms).toEqual([
      { id, sender, occurredAt: endedAt },
    ]);
  });

  test('sends its queued points, newest first', async () => {
    scenario.http.clearRequests();
    scenario.acceptPoints();
    scenario.restoreNetwork();
    await advanceTime();

    const reports = scenario.http.getRequestBodies('PUT /me/location');
    expect(reports.flatMap(({ points }) => points)).toEqual(
      storedState.tracking.queue.toReversed(),
    );
  });

  test('uploads its queued chunks', async () => {
    scenario.acceptPoints();
    scenario.restoreUploads();
    await advanceTime(5 * SECOND_MS);

    expect(scenario.chunkServer.chunks).toMatchObject([
      { seq: 3, text: queuedChunks[0].path },
      { seq: 4, text: queuedChunks[1].path },
    ]);
  });

  test('resumes recording at the next sequence number', async () => {
    scenario.acceptPoints();
    scenario.restoreUploads();
    await advanceTime(15 * SECOND_MS);

    expect(scenario.getStoredSeqs()).toEqual([3, 4, 5, 6]);
  });
});

test('a storage read that fails once at launch does not lose the alarm', async () => {
  jest.spyOn(scenario.ports.crashReporter, 'reportError').mockReturnValue();
  getItem.mockRejectedValueOnce(new Error('database is locked'));

  await scenario.restartApp();
  await advanceTime(SECOND_MS);

  expect(scenario.getState().sos.attempt).toEqual(storedState.sos.attempt);
});

test('the app starts signed out when storage stays unreadable', async () => {
  jest.spyOn(scenario.ports.crashReporter, 'reportError').mockReturnValue();
  getItem.mockRejectedValue(new Error('database disk image is malformed'));

  await scenario.restartApp();
  await advanceTime(2 * SECOND_MS);

  expect(scenario.getState()).toMatchObject({
    _persist: { rehydrated: true },
    session: { member: null },
  });
});
