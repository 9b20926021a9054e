import { SECOND_MS } from '@bavn/protocol';
import { act, screen } from '@testing-library/react-native';
import { socketClosed } from '../../../src/store/slices/connectionSlice';
import {
  createEndEvent,
  createId,
  createPosition,
  createReceivedAlarm,
  createResponse,
  createTimestamp,
  RECEIVED_ALARM_ID,
} from '../../support/alarmScenario';
import { createErrorResponse } from '../../support/fakeHttpServer';
import { renderApp } from '../../support/renderApp';
import {
  advanceRenderedTime,
  pressButton,
  renderSignedIn,
} from '../../support/renderSignedIn';
import { createTestDevice } from '../../support/testDevice';

const ALARM_PATH = `/alarms/${RECEIVED_ALARM_ID}`;
const ALARM_TARGET = { kind: 'alarm', id: RECEIVED_ALARM_ID } as const;

async function renderAlarmDetail(readAlarm = () => createReceivedAlarm()) {
  const app = await renderSignedIn();
  app.http.setHandler(`GET ${ALARM_PATH}`, readAlarm);
  act(() => app.tapNotification(ALARM_TARGET));
  await advanceRenderedTime();
  return app;
}

test('a notification that launches the app opens its alarm', async () => {
  const device = createTestDevice();
  device.http.setHandler(`GET ${ALARM_PATH}`, () => createReceivedAlarm());
  const runtime = await device.launchSignedIn();
  device.tapNotification(ALARM_TARGET);
  await renderApp(runtime);
  expect(await screen.findByText('Alarm nearby')).toBeVisible();
});

test('an alarm that the member may not read says so', async () => {
  await renderAlarmDetail(() => createErrorResponse('not_found'));
  expect(screen.getByText('This alarm is no longer available')).toBeVisible();
});

test('a new alarm of the same sender replaces the ended one', async () => {
  const app = await renderAlarmDetail(() =>
    createReceivedAlarm({ state: 'resolved_pin' }),
  );
  expect(screen.getByText(/You do not need to go/)).toBeVisible();

  await app.receiveEvent({
    type: 'alarm.new',
    alarm: createReceivedAlarm({ id: createId(101) }),
  });

  expect(screen.getByRole('button', { name: 'I’m going' })).toBeVisible();
});

test('the position stops being "Live" after three missed updates', async () => {
  await renderAlarmDetail();
  expect(screen.getByText('Live')).toBeVisible();
  await advanceRenderedTime(15 * SECOND_MS);
  expect(screen.queryByText('Live')).toBeNull();
  expect(screen.getByText(/^Last position 15 seconds ago/)).toBeVisible();
});

test('the position is not "Live" without a connection', async () => {
  const app = await renderAlarmDetail();
  await app.dispatch(socketClosed());
  expect(screen.queryByText('Live')).toBeNull();
});

test('a helper without a fix is told that the sender cannot see her', async () => {
  const app = await renderSignedIn({ hasFix: false });
  const alarm = createReceivedAlarm({ response: createResponse('going') });
  await app.receiveEvent({ type: 'alarm.new', alarm });
  await pressButton(/needs help/);
  expect(screen.getByText(/cannot see where you are/)).toBeVisible();
});

test('an answer that fails is shown, and can be given again', async () => {
  const app = await renderAlarmDetail();
  await pressButton('I’m going');
  expect(screen.getByText(/^Bavn cannot be reached/)).toBeVisible();
  app.http.setHandler(`PUT ${ALARM_PATH}/response`, ({ state }) =>
    createReceivedAlarm({ response: createResponse(state) }),
  );
  await pressButton('I’m going');
  expect(screen.getByText(/^You are on the way/)).toBeVisible();
});

test('a member who declined is told why there is no position', async () => {
  await renderAlarmDetail(() =>
    createReceivedAlarm({
      response: createResponse('declined'),
      lastLocation: null,
    }),
  );
  expect(screen.getByText(/^The position is hidden/)).toBeVisible();
});

test('without a map, the position opens in another app', async () => {
  const app = await renderAlarmDetail();
  const openUrl = jest.spyOn(app.ports.externalApps, 'openUrl');
  await pressButton('Open in maps');
  expect(openUrl).toHaveBeenCalledWith(
    expect.stringContaining('55.6761,12.5683'),
  );
});

test('an expired alarm shows the circle its last position', async () => {
  const app = await renderAlarmDetail();
  app.http.setHandler(`GET ${ALARM_PATH}/trail`, () => ({
    points: [createPosition()],
  }));
  await app.receiveEvent(createEndEvent({ state: 'expired' }));
  expect(await screen.findByText('Read this to 112')).toBeVisible();
});

test('an expired alarm warns of a duress PIN whose notice never arrived', async () => {
  const app = await renderSignedIn();
  app.http.setHandler(`GET ${ALARM_PATH}`, () =>
    createReceivedAlarm({ state: 'expired', duressAt: createTimestamp() }),
  );
  await app.receiveEvent(
    createEndEvent({ state: 'expired', noticeId: createId(1) }),
  );
  await pressButton(/not confirmed safe/);
  expect(screen.getByText('Sofie may be under threat')).toBeVisible();
});

test('an expired alarm is "not confirmed safe" for a member with no trail', async () => {
  const app = await renderAlarmDetail();
  app.http.setHandler(`GET ${ALARM_PATH}/trail`, () =>
    createErrorResponse('forbidden'),
  );
  await app.receiveEvent(createEndEvent({ state: 'expired' }));
  await advanceRenderedTime(SECOND_MS);
  expect(
    screen.getByText('No contact for 2 hours, not confirmed safe'),
  ).toBeVisible();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('a position update does not re-render the actions', async () => {
  const app = await renderAlarmDetail();
  const initialProps = screen.getByText('I’m going').props;
  await app.receiveEvent({
    type: 'location.updated',
    parentType: 'alarm',
    parentId: RECEIVED_ALARM_ID,
    location: createPosition({ northM: 200 }),
  });
  expect(screen.getByText('about 3 min')).toBeVisible();
  expect(screen.getByText('I’m going').props).toBe(initialProps);
});
