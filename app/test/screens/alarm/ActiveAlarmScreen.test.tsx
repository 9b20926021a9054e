import { MINUTE_MS, SECOND_MS } from '@bavn/protocol';
import { screen } from '@testing-library/react-native';
import { raiseAlarm } from '../../../src/services/alarm/sosCommands';
import { alarmFetched } from '../../../src/store/actions';
import { sosRestored } from '../../../src/store/slices/sosSlice';
import {
  createHelper,
  createOwnAlarm,
  createPosition,
} from '../../support/alarmScenario';
import {
  advanceRenderedTime,
  pressButton,
  renderSignedIn,
} from '../../support/renderSignedIn';

async function renderActiveAlarm(overrides = {}) {
  const app = await renderSignedIn();
  await app.dispatch(alarmFetched(createOwnAlarm(overrides)));
  return app;
}

function renderWithHelper(overrides = {}) {
  return renderActiveAlarm({
    goingCount: 1,
    helpers: [createHelper(overrides)],
  });
}

function queryCallButton() {
  return screen.queryByLabelText('Call 112');
}

test('with nobody alerted, it offers 112 at once', async () => {
  await renderActiveAlarm({ alertedCount: 0 });
  expect(queryCallButton()).toBeVisible();
});

test('without a position, it does not claim to look for members nearby', async () => {
  const app = await renderSignedIn({ hasFix: false });
  await app.dispatch(
    alarmFetched(createOwnAlarm({ alertedCount: 0, lastLocation: null })),
  );
  expect(screen.getByText(/needs your position/)).toBeVisible();
});

test('with nobody coming, it offers 112 after 30 s', async () => {
  await renderActiveAlarm();
  await advanceRenderedTime(29 * SECOND_MS);
  expect(queryCallButton()).toBeNull();
  await advanceRenderedTime(SECOND_MS);
  expect(queryCallButton()).toBeVisible();
});

test("a helper's stale position shows its age in place of a travel time", async () => {
  await renderWithHelper({ location: createPosition({ northM: 150 }) });
  expect(screen.getByText('150 m away · about 2 min')).toBeVisible();
  await advanceRenderedTime(MINUTE_MS);
  expect(screen.getByText('150 m away · 1 min ago')).toBeVisible();
});

test('a name-protected helper is identified by a code', async () => {
  await renderWithHelper({ displayName: null, helperCode: '4821' });
  expect(screen.getByText('Ask for the code 4821')).toBeVisible();
});

test('a confirmation that fails says that the alarm is still active', async () => {
  await renderWithHelper();
  await pressButton(/^Confirm safe with helper/);
  await pressButton('Yes, I am safe');
  expect(screen.getByText(/^The alarm is still active/)).toBeVisible();
});

test('"Stop trying" asks before it returns to Home', async () => {
  const app = await renderSignedIn();
  await app.dispatch(raiseAlarm());
  await advanceRenderedTime(10 * SECOND_MS);
  await pressButton('Stop trying');
  await pressButton('Yes, stop trying');
  expect(screen.getByText('Hold for 3 seconds')).toBeVisible();
});

test('a late success closes the "Stop trying" question', async () => {
  const app = await renderSignedIn();
  await app.dispatch(raiseAlarm());
  await advanceRenderedTime(10 * SECOND_MS);
  await pressButton('Stop trying');
  app.http.setHandler('POST /alarms', ({ id }) => createOwnAlarm({ id }));
  await advanceRenderedTime(10 * SECOND_MS);
  expect(screen.getByText(/^Alarm active/)).toBeVisible();
});

test('an old attempt is sent after she says that she still needs help', async () => {
  const app = await renderSignedIn();
  await app.dispatch(raiseAlarm());
  await app.dispatch(sosRestored({ nowMs: Date.now() + 16 * MINUTE_MS }));
  app.http.setHandler('POST /alarms', ({ id }) => createOwnAlarm({ id }));
  await pressButton('Send the alarm now');
  expect(screen.getByText(/^Alarm active/)).toBeVisible();
});
