import { SECOND_MS } from '@bavn/protocol';
import { raiseAlarm } from '../../../src/services/alarm/sosCommands';
import { selectReceivedAlarm } from '../../../src/store/selectors/alarmSelectors';
import {
  createReceivedAlarm,
  createResponse,
  launchScenario,
  RECEIVED_ALARM_ID,
} from '../../support/alarmScenario';
import { advanceTime } from '../../support/testDevice';

let scenario;
const getResponseState = () =>
  selectReceivedAlarm(scenario.getState(), RECEIVED_ALARM_ID).response.state;
const receiveAlarm = state =>
  scenario.receiveEvent({
    type: 'alarm.new',
    alarm: createReceivedAlarm({ response: createResponse(state) }),
  });
const acceptResponses = () =>
  scenario.http.setHandler(
    `PUT /alarms/${RECEIVED_ALARM_ID}/response`,
    ({ state }) => createReceivedAlarm({ response: createResponse(state) }),
  );

beforeEach(async () => {
  scenario = await launchScenario();
});

test.each([
  ['going', 'declined'],
  ['arrived', 'arrived'],
  ['notified', 'notified'],
])('her own alarm leaves the response %s as %s', async (state, expected) => {
  acceptResponses();
  await receiveAlarm(state);

  await scenario.raiseActiveAlarm();

  expect(getResponseState()).toBe(expected);
});

test('an unsent alarm withdraws nothing', async () => {
  acceptResponses();
  await receiveAlarm('going');

  await scenario.dispatch(raiseAlarm());

  expect(getResponseState()).toBe('going');
});

test('a failed withdrawal is retried', async () => {
  await receiveAlarm('going');
  await scenario.raiseActiveAlarm();

  acceptResponses();
  await advanceTime(2 * SECOND_MS);

  expect(getResponseState()).toBe('declined');
});
