import { MINUTE_MS } from '@bavn/protocol';
import {
  confirmContact,
  fetchOpenAlarms,
  respondToAlarm,
} from '../../../src/services/alarm/alarmCommands';
import { cancelAlarm } from '../../../src/services/alarm/sosCommands';
import { sessionEnded } from '../../../src/store/actions';
import {
  selectEndedAlarm,
  selectReceivedAlarms,
} from '../../../src/store/selectors/alarmSelectors';
import {
  createEndEvent,
  createHelper,
  createId,
  createOwnAlarm,
  createPosition,
  createReceivedAlarm,
  createResponse,
  launchScenario,
  RECEIVED_ALARM_ID,
} from '../../support/alarmScenario';
import { createErrorResponse } from '../../support/fakeHttpServer';
import { advanceTime } from '../../support/testDevice';

const ALARM_PATH = `/alarms/${RECEIVED_ALARM_ID}`;

let scenario;
const receiveAlarm = overrides =>
  scenario.receiveEvent({
    type: 'alarm.new',
    alarm: createReceivedAlarm(overrides),
  });

beforeEach(async () => {
  scenario = await launchScenario();
});

describe('the sender', () => {
  test('the right PIN ends the alarm', async () => {
    const id = await scenario.raiseActiveAlarm();
    scenario.http.setHandler(`POST /alarms/${id}/cancel`, () =>
      createOwnAlarm({ id, state: 'resolved_pin' }),
    );

    await scenario.dispatch(cancelAlarm(id, '0123'));

    expect(scenario.getState().sos).toMatchObject({
      attempt: null,
      result: { state: 'resolved_pin' },
    });
  });

  test('offline, the PIN is neither queued nor stored', async () => {
    const id = await scenario.raiseActiveAlarm();

    await expect(
      scenario.dispatch(cancelAlarm(id, '975310')),
    ).rejects.toMatchObject({ code: 'network' });
    scenario.restoreNetwork();
    await advanceTime(MINUTE_MS);

    expect(
      scenario.http.getRequestBodies(`POST /alarms/${id}/cancel`),
    ).toHaveLength(1);
    expect(JSON.stringify(scenario.getState())).not.toContain('"975310"');
  });

  test('the result of a safe contact names the helper', async () => {
    const id = await scenario.raiseActiveAlarm();
    const helper = createHelper();
    scenario.http.setHandler(`POST /alarms/${id}/contact`, () =>
      createOwnAlarm({
        id,
        state: 'resolved_contact',
        resolvedByHelperId: helper.id,
        helpers: [helper],
      }),
    );

    await scenario.dispatch(confirmContact(id, helper.id));

    expect(scenario.getState().sos.result.helper.displayName).toBe(
      'Mikkel Berg',
    );
  });

  test('the result names the helper also when the helper confirms last', async () => {
    const id = await scenario.raiseActiveAlarm();
    const helper = createHelper();
    const state = 'resolved_contact';
    scenario.http.setHandler(`GET /alarms/${id}`, () =>
      createOwnAlarm({
        id,
        state,
        resolvedByHelperId: helper.id,
        helpers: [helper],
      }),
    );

    await scenario.receiveEvent(createEndEvent({ alarmId: id, state }));

    expect(scenario.getState().sos.result.helper.id).toBe(helper.id);
  });
});

describe('a recipient', () => {
  test('sees alarms nearest first, and those without a position last', async () => {
    await scenario.deliverFix();
    await receiveAlarm({ id: createId(13), lastLocation: null });
    await receiveAlarm({
      id: createId(12),
      lastLocation: createPosition({ northM: 900 }),
    });
    await receiveAlarm({
      id: createId(11),
      lastLocation: createPosition({ northM: 100 }),
    });

    const alarmIds = selectReceivedAlarms(scenario.getState()).map(
      ({ id }) => id,
    );

    expect(alarmIds).toEqual([11, 12, 13].map(createId));
  });

  test('a response updates the alarm', async () => {
    await receiveAlarm();
    scenario.http.setHandler(`PUT ${ALARM_PATH}/response`, ({ state }) =>
      createReceivedAlarm({ response: createResponse(state) }),
    );

    await scenario.dispatch(respondToAlarm(RECEIVED_ALARM_ID, 'going'));

    expect(selectReceivedAlarms(scenario.getState())[0].response.state).toBe(
      'going',
    );
  });

  test('a response to an ended alarm shows how it ended', async () => {
    await receiveAlarm();
    scenario.http.setHandler(`PUT ${ALARM_PATH}/response`, () =>
      createErrorResponse('alarm_ended'),
    );
    scenario.http.setHandler(`GET ${ALARM_PATH}`, () =>
      createReceivedAlarm({ state: 'resolved_pin' }),
    );

    await scenario.dispatch(respondToAlarm(RECEIVED_ALARM_ID, 'going'));

    expect(selectEndedAlarm(scenario.getState(), RECEIVED_ALARM_ID).state).toBe(
      'resolved_pin',
    );
  });

  test('confirms receipt by socket', async () => {
    const connection = await scenario.openSocket();

    connection.emitFrame({ type: 'alarm.new', alarm: createReceivedAlarm() });

    expect(connection.sentFrames).toContainEqual({
      type: 'alarm.ack',
      alarmId: RECEIVED_ALARM_ID,
    });
  });

  test('confirms receipt once by HTTP without a socket', async () => {
    scenario.http.setHandler(`PUT ${ALARM_PATH}/receipt`, () => null);

    await receiveAlarm();
    await receiveAlarm();

    expect(
      scenario.http.getRequestBodies(`PUT ${ALARM_PATH}/receipt`),
    ).toHaveLength(1);
  });
});

describe('fetching open alarms', () => {
  test.each([
    ['has ended', () => createReceivedAlarm({ state: 'expired' }), 0],
    ['is no longer readable', () => createErrorResponse('not_found'), 0],
    ['is newer than the list', () => createReceivedAlarm(), 1],
  ])(
    'reads an unlisted alarm that %s',
    async (_name, handler, expectedCount) => {
      await receiveAlarm();
      scenario.http.setHandler('GET /alarms', () => ({ alarms: [] }));
      scenario.http.setHandler(`GET ${ALARM_PATH}`, handler);

      await scenario.dispatch(fetchOpenAlarms());

      expect(selectReceivedAlarms(scenario.getState())).toHaveLength(
        expectedCount,
      );
    },
  );

  test('ignores a response that arrives after sign-out', async () => {
    scenario.http.setHandler('GET /alarms', async () => {
      await scenario.dispatch(sessionEnded('signedOut'));
      return { alarms: [createReceivedAlarm()] };
    });

    await expect(scenario.dispatch(fetchOpenAlarms())).rejects.toMatchObject({
      code: 'unauthenticated',
    });

    expect(selectReceivedAlarms(scenario.getState())).toEqual([]);
  });
});
