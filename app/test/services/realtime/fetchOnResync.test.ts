import { MINUTE_MS, SECOND_MS } from '@bavn/protocol';
import { sessionEnded } from '../../../src/store/actions';
import { selectOpenAlarmIds } from '../../../src/store/selectors/alarmSelectors';
import {
  createEndEvent,
  createId,
  createReceivedAlarm,
  createTimestamp,
  launchScenario,
  RECEIVED_ALARM_ID,
} from '../../support/alarmScenario';
import { advanceTime } from '../../support/testDevice';

/** The socket is open, and every fetch of its resync has failed. */
async function launchWithFailedResync() {
  const scenario = await launchScenario();
  const connection = await scenario.openSocket();
  return { ...scenario, connection };
}

test('retries the alarm fetch without another resync', async () => {
  const { http, getState } = await launchWithFailedResync();
  http.setHandler('GET /alarms', () => ({ alarms: [createReceivedAlarm()] }));

  await advanceTime(SECOND_MS);

  expect(selectOpenAlarmIds(getState())).toEqual([RECEIVED_ALARM_ID]);
});

test('retries the notice fetch without another resync', async () => {
  const { http, spies } = await launchWithFailedResync();
  http.setHandler('GET /notices', () => ({
    notices: [createEndEvent({ noticeId: createId(7) })],
  }));

  await advanceTime(SECOND_MS);

  expect(spies.showNotification).toHaveBeenCalledTimes(1);
});

test('stops retrying when the session ends', async () => {
  const { http, dispatch } = await launchWithFailedResync();
  await dispatch(sessionEnded('signedOut'));
  http.clearRequests();

  await advanceTime(MINUTE_MS);

  expect(http.requests).toEqual([]);
});

test('clears an alarm whose end event was lost while the socket stayed open', async () => {
  const { http, connection, getState } = await launchWithFailedResync();
  http.setHandler('GET /alarms', () => ({ alarms: [createReceivedAlarm()] }));
  await advanceTime(SECOND_MS);
  http.setHandler('GET /alarms', () => ({ alarms: [] }));
  http.setHandler(`GET /alarms/${RECEIVED_ALARM_ID}`, () =>
    createReceivedAlarm({ state: 'resolved_pin', endedAt: createTimestamp() }),
  );

  for (let elapsedS = 0; elapsedS < 60; elapsedS += 10) {
    connection.emitFrame({ type: 'pong', now: createTimestamp() });
    await advanceTime(10 * SECOND_MS);
  }

  expect(selectOpenAlarmIds(getState())).toEqual([]);
});
