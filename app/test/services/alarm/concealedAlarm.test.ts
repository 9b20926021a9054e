import { SECOND_MS } from '@bavn/protocol';
import { selectAppPhase } from '../../../src/navigation/selectAppPhase';
import { raiseAlarm } from '../../../src/services/alarm/sosCommands';
import { signOut } from '../../../src/services/session/signOut';
import { selectTrackingPlan } from '../../../src/services/tracking/selectTrackingPlan';
import { sessionStarted } from '../../../src/store/actions';
import { capturePaused } from '../../../src/store/slices/captureSlice';
import { memberReceived } from '../../../src/store/slices/sessionSlice';
import { selectIsExpiryConfirmed } from '../../../src/store/slices/sosSlice';
import {
  createEndEvent,
  createOwnAlarm,
  createTimestamp,
  launchScenario,
} from '../../support/alarmScenario';
import { member } from '../../support/fixtures';
import { advanceTime } from '../../support/testDevice';

let scenario;
let alarmId;
const getPhase = () => selectAppPhase(scenario.getState());
const getTrackingPlan = () => selectTrackingPlan(scenario.getState());

async function submitSignOut() {
  scenario.http.setHandler('DELETE /me/session', () => ({}));
  await scenario.dispatch(signOut());
}

beforeEach(async () => {
  scenario = await launchScenario();
  alarmId = await scenario.raiseActiveAlarm();
  await scenario.receiveEvent({
    type: 'response.updated',
    alarm: createOwnAlarm({
      id: alarmId,
      state: 'resolved_pin',
      isConcealed: true,
    }),
  });
  await advanceTime(SECOND_MS);
});

test('a restart shows Home and keeps reporting to the alarm', async () => {
  await scenario.restartApp();

  expect(getPhase()).toBe('main');
  expect(getTrackingPlan()).toEqual({
    purpose: 'presence',
    mode: 'alarm',
    parentId: alarmId,
  });
});

test('a late snapshot of the active alarm does not reveal it', async () => {
  await scenario.receiveEvent({
    type: 'response.updated',
    alarm: createOwnAlarm({
      id: alarmId,
      readAt: createTimestamp(-2 * SECOND_MS),
    }),
  });

  expect(getPhase()).toBe('main');
});

test('a new hold reveals the alarm', async () => {
  scenario.acceptAlarms({ id: alarmId });

  await scenario.dispatch(raiseAlarm());

  expect(scenario.getState().sos.attempt).toMatchObject({
    alarmId,
    phase: 'active',
  });
});

test('an expired subscription does not replace the hold with the paywall', async () => {
  const subscription = { ...member.subscription, status: 'expired' };

  await scenario.dispatch(memberReceived({ ...member, subscription }));

  expect(selectIsExpiryConfirmed(scenario.getState())).toBe(false);
});

test('expiry stops the reports with no prompt or vibration', async () => {
  jest.clearAllMocks();

  await scenario.receiveEvent(createEndEvent({ alarmId, state: 'expired' }));

  expect(getTrackingPlan().mode).toBe('idle');
  expect(scenario.getState().sos.result.state).toBe('resolved_pin');
  expect(scenario.spies.speak).not.toHaveBeenCalled();
  expect(scenario.spies.vibrate).not.toHaveBeenCalled();
});

test('sign-out shows Welcome and keeps reporting to the alarm', async () => {
  await submitSignOut();

  expect(getPhase()).toBe('signedOut');
  expect(getTrackingPlan().parentId).toBe(alarmId);
});

test('after sign-out, the end of the alarm ends the session without a message', async () => {
  await submitSignOut();
  scenario.http.setHandler('PUT /me/location', () => ({
    isAlarmActive: false,
  }));
  await scenario.dispatch(capturePaused('audio'));

  await scenario.deliverFix();

  expect(scenario.getState().session).toMatchObject({
    member: null,
    endReason: 'signedOut',
  });
});

test('signing in after a sign-out shows Home', async () => {
  await submitSignOut();

  await scenario.dispatch(sessionStarted({ token: 'new-token', member }));

  expect(getPhase()).toBe('main');
});
