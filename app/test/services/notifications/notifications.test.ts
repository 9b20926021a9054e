import { MINUTE_MS, SECOND_MS } from '@bavn/protocol';
import { createEmitter } from '../../../../dev/inMemory/createEmitter';
import { resyncRequested, sessionEnded } from '../../../src/store/actions';
import {
  selectReceivedAlarms,
  selectUnreadEndNotices,
} from '../../../src/store/selectors/alarmSelectors';
import { endNoticeRead } from '../../../src/store/slices/alarmsSlice';
import { selectPendingTarget } from '../../../src/store/slices/noticesSlice';
import { discreetModeChanged } from '../../../src/store/slices/safetySlice';
import {
  createEndEvent,
  createId,
  createPosition,
  createReceivedAlarm,
  createTimestamp,
  launchScenario,
  RECEIVED_ALARM_ID,
} from '../../support/alarmScenario';
import { member } from '../../support/fixtures';
import { advanceTime } from '../../support/testDevice';

const NOTICE_ID = createId(300);
const ALARM_TARGET = { kind: 'alarm', id: RECEIVED_ALARM_ID };

let scenario;
let pushMessages;
let pushTaps;
const getNotifications = () =>
  scenario.spies.showNotification.mock.calls.flat();
const createAlarmEvent = overrides => ({
  type: 'alarm.new',
  alarm: createReceivedAlarm(overrides),
});

beforeEach(async () => {
  pushMessages = createEmitter();
  pushTaps = createEmitter();
  const pushChannel = {
    register: () => Promise.resolve('push-token'),
    onMessage: pushMessages.subscribe,
    onOpen: pushTaps.subscribe,
  };
  scenario = await launchScenario({ ports: { pushChannel } });
});

describe('a new alarm', () => {
  test('is announced with the name and the distance', async () => {
    await scenario.deliverFix();

    await scenario.receiveEvent(
      createAlarmEvent({ lastLocation: createPosition({ northM: 400 }) }),
    );

    expect(getNotifications()).toMatchObject([
      {
        channel: 'urgent',
        title: 'Sofie Holm needs help',
        body: expect.stringMatching(/400\sm from you/),
        target: ALARM_TARGET,
      },
    ]);
  });

  test('rings at its next delivery when the notification failed', async () => {
    jest.spyOn(scenario.ports.crashReporter, 'reportError').mockReturnValue();
    scenario.spies.showNotification.mockRejectedValueOnce(
      new Error('Notifier unavailable'),
    );

    await scenario.receiveEvent(createAlarmEvent());
    await scenario.receiveEvent(createAlarmEvent());
    await scenario.receiveEvent(createAlarmEvent());

    expect(getNotifications()).toHaveLength(2);
  });

  test('rings once across socket, push, fetch and restart', async () => {
    const event = createAlarmEvent();
    const connection = await scenario.openSocket();
    scenario.http.setHandler('GET /alarms', () => ({ alarms: [event.alarm] }));

    connection.emitFrame(event);
    connection.emitFrame(event);
    pushMessages.emit(event);
    await scenario.dispatch(resyncRequested());
    await scenario.restartApp();

    expect(getNotifications()).toHaveLength(1);
    expect(selectReceivedAlarms(scenario.getState())).toHaveLength(1);
  });

  test('rings when a fetch is its first delivery', async () => {
    scenario.http.setHandler('GET /alarms', () => ({
      alarms: [createReceivedAlarm()],
    }));

    await scenario.dispatch(resyncRequested());

    expect(getNotifications()).toHaveLength(1);
  });

  test('neither rings nor shows after its end, also after a restart', async () => {
    await scenario.receiveEvent(createEndEvent());
    await scenario.restartApp();

    await scenario.receiveEvent(createAlarmEvent());

    expect(getNotifications()).toEqual([]);
    expect(selectReceivedAlarms(scenario.getState())).toEqual([]);
  });

  test.each([
    [
      'stays silent if the alarm has ended',
      () => createReceivedAlarm({ state: 'resolved_pin' }),
      0,
    ],
    ['rings if the alarm is active', () => createReceivedAlarm(), 1],
    [
      'rings if the server does not answer',
      () => new Promise(() => undefined),
      1,
    ],
  ])('a delayed push %s', async (_name, handler, expectedCount) => {
    scenario.http.setHandler(`GET /alarms/${RECEIVED_ALARM_ID}`, handler);

    pushMessages.emit(
      createAlarmEvent({ readAt: createTimestamp(-MINUTE_MS) }),
    );
    await advanceTime(3 * SECOND_MS);

    expect(getNotifications()).toHaveLength(expectedCount);
  });
});

describe('the end of an alarm', () => {
  test('removes the notification quietly when no notice is owed', async () => {
    await scenario.receiveEvent(createAlarmEvent());

    await scenario.receiveEvent(createEndEvent());

    expect(getNotifications()).toHaveLength(1);
    expect(scenario.spies.cancelNotification).toHaveBeenCalledWith(
      getNotifications()[0].id,
    );
    expect(selectUnreadEndNotices(scenario.getState())).toEqual([]);
  });

  test('an expiry reads "not confirmed safe"', async () => {
    await scenario.receiveEvent(
      createEndEvent({ noticeId: NOTICE_ID, state: 'expired' }),
    );

    expect(getNotifications()[0].body).toContain(
      'No contact for 2 hours, not confirmed safe',
    );
  });

  test('a missed notice is announced once, and acknowledged until that succeeds', async () => {
    const notices = [createEndEvent({ noticeId: NOTICE_ID })];
    scenario.http.setHandler('GET /notices', () => ({ notices }));

    await scenario.dispatch(resyncRequested());
    await scenario.restartApp();

    expect(getNotifications()).toMatchObject([
      { title: 'Sofie Holm has ended the alarm' },
    ]);
    expect(
      scenario.http.getRequestBodies(`DELETE /notices/${NOTICE_ID}`),
    ).toHaveLength(2);
  });

  test("the sender's next alarm removes the notice", async () => {
    await scenario.receiveEvent(createEndEvent({ noticeId: NOTICE_ID }));
    const [{ id }] = getNotifications();

    await scenario.receiveEvent(createAlarmEvent({ id: createId(101) }));

    expect(scenario.spies.cancelNotification).toHaveBeenCalledWith(id);
    expect(selectUnreadEndNotices(scenario.getState())).toEqual([]);
  });

  test("a notice that arrives after the sender's next alarm is silent", async () => {
    await scenario.receiveEvent(createAlarmEvent({ id: createId(101) }));

    await scenario.receiveEvent(createEndEvent({ noticeId: NOTICE_ID }));

    expect(getNotifications()).toMatchObject([
      { title: 'Sofie Holm needs help' },
    ]);
  });

  test('a read notice stays read when it is repeated', async () => {
    const event = createEndEvent({ noticeId: NOTICE_ID });
    await scenario.receiveEvent(event);
    expect(selectUnreadEndNotices(scenario.getState())).toHaveLength(1);

    await scenario.dispatch(endNoticeRead(RECEIVED_ALARM_ID));
    await scenario.receiveEvent(event);

    expect(selectUnreadEndNotices(scenario.getState())).toEqual([]);
  });
});

describe('taps', () => {
  test('a tapped notification becomes the pending target', () => {
    scenario.tapNotification(ALARM_TARGET);

    expect(selectPendingTarget(scenario.getState())).toEqual(ALARM_TARGET);
  });

  test('a tapped push opens its alarm without ringing again', async () => {
    pushTaps.emit(createAlarmEvent());
    await advanceTime();

    expect(selectPendingTarget(scenario.getState())).toEqual(ALARM_TARGET);
    expect(getNotifications()).toEqual([]);
  });
});

describe('the push channel', () => {
  test('registration is retried until the server has the token', async () => {
    scenario.http.clearRequests();
    scenario.http.setHandler('PUT /me/push-token', () => null);

    await advanceTime(MINUTE_MS);

    expect(scenario.http.getRequestBodies('PUT /me/push-token')).toEqual([
      { pushToken: 'push-token' },
    ]);
  });

  test('a push after sign-out is ignored', async () => {
    await scenario.dispatch(sessionEnded('signedOut'));

    pushMessages.emit(createAlarmEvent());
    await advanceTime();

    expect(getNotifications()).toEqual([]);
  });
});

test.each([
  { owner: 'her own', walkerId: member.id, channel: 'silent' },
  { owner: "a contact's", walkerId: createId(301), channel: 'urgent' },
])(
  'in discreet mode, $owner overdue walk is $channel',
  async ({ walkerId, channel }) => {
    await scenario.dispatch(discreetModeChanged(true));

    await scenario.receiveEvent({
      type: 'walk.overdue',
      noticeId: NOTICE_ID,
      walkId: createId(302),
      walker: { id: walkerId, displayName: 'Freja Lund' },
      occurredAt: createTimestamp(),
    });

    expect(getNotifications()).toMatchObject([{ channel }]);
  },
);

describe('a notification about a running alarm', () => {
  const signalEvent = { type: 'alarm.signal', kind: 'call_112' };

  /** Resolves with the id of the notification. */
  async function receiveNotice(event, signals = []) {
    const alarm = createReceivedAlarm({ signals });
    await scenario.receiveEvent({ type: 'alarm.new', alarm });
    await scenario.receiveEvent({
      ...event,
      noticeId: NOTICE_ID,
      alarmId: alarm.id,
      sender: alarm.sender,
    });
    expect(scenario.spies.cancelNotification).not.toHaveBeenCalled();
    return getNotifications()[1].id;
  }

  test.each([{ type: 'alarm.duress' }, signalEvent])(
    'of type $type is removed when the alarm ends',
    async event => {
      const id = await receiveNotice(event);

      await scenario.receiveEvent(createEndEvent());

      expect(scenario.spies.cancelNotification).toHaveBeenCalledWith(id);
    },
  );

  test('is removed after the end if the system displayed it for a closed app', async () => {
    const outdatedIds = [
      `alarm.new/${RECEIVED_ALARM_ID}`,
      `alarm/${RECEIVED_ALARM_ID}/duress/${NOTICE_ID}`,
    ];
    jest
      .spyOn(scenario.ports.notifier, 'listDisplayedIds')
      .mockResolvedValue([
        ...outdatedIds,
        `alarm.ended/${RECEIVED_ALARM_ID}`,
        `alarm.new/${createId(101)}`,
      ]);

    await scenario.receiveEvent(createEndEvent());

    expect(scenario.spies.cancelNotification.mock.calls.flat()).toEqual(
      outdatedIds,
    );
  });

  test('is removed when its signal is retracted', async () => {
    const id = await receiveNotice(signalEvent, [
      { kind: 'call_112', count: 1, sentAt: createTimestamp() },
    ]);

    await scenario.receiveEvent(createAlarmEvent({ signals: [] }));

    expect(scenario.spies.cancelNotification.mock.calls).toEqual([[id]]);
  });
});
