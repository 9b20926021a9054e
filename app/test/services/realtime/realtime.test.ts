import {
  HEARTBEAT_INTERVAL_MS,
  MINUTE_MS,
  SECOND_MS,
  SESSION_REVOKED_CLOSE_CODE,
} from '@bavn/protocol';
import { bavnApi } from '../../../src/api/bavnApi';
import { raiseAlarm } from '../../../src/services/alarm/sosCommands';
import { sessionEnded } from '../../../src/store/actions';
import { selectReceivedAlarms } from '../../../src/store/selectors/alarmSelectors';
import {
  createReceivedAlarm,
  createTimestamp,
  launchScenario,
} from '../../support/alarmScenario';
import { createErrorResponse } from '../../support/fakeHttpServer';
import { advanceTime } from '../../support/testDevice';

let scenario;
const getStatus = () => scenario.getState().connection.status;
const getAlarmCount = () => selectReceivedAlarms(scenario.getState()).length;
const serveOpenAlarm = () =>
  scenario.http.setHandler('GET /alarms', () => ({
    alarms: [createReceivedAlarm()],
  }));

beforeEach(async () => {
  scenario = await launchScenario();
});

describe('the socket', () => {
  test('keeps the token out of the URL', () => {
    expect(scenario.socket.connections).toMatchObject([
      { options: { url: 'ws://localhost/socket', token: 'session-token' } },
    ]);
  });

  test('stays open while pings are answered', async () => {
    const connection = await scenario.openSocket();

    for (let index = 0; index < 6; index++) {
      await advanceTime(HEARTBEAT_INTERVAL_MS);
      connection.emitFrame({ type: 'pong', now: createTimestamp() });
    }

    expect(connection.sentFrames).toEqual(Array(6).fill({ type: 'ping' }));
    expect(getStatus()).toBe('connected');
  });

  test('notices silently dropped traffic within two heartbeats', async () => {
    const connection = await scenario.openSocket();

    await advanceTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(getStatus()).toBe('disconnected');
    expect(connection.isClosedByClient).toBe(true);
  });

  test('notices a dead connection within 3 s of a return to the app', async () => {
    await scenario.openSocket();

    scenario.setForeground(false);
    scenario.setForeground(true);
    await advanceTime(3 * SECOND_MS);

    expect(getStatus()).toBe('disconnected');
  });

  test('replaces a connection attempt that hangs for 10 s', async () => {
    await advanceTime(11 * SECOND_MS);

    expect(scenario.socket.connections).toMatchObject([
      { isClosedByClient: true },
      { isClosedByClient: false },
    ]);
  });

  test('backs off from a server that closes each connection at once', async () => {
    for (let index = 0; index < 5; index++) {
      (await scenario.openSocket()).options.onClose(1011);
    }

    await advanceTime(7 * SECOND_MS);
    expect(scenario.socket.connections).toHaveLength(5);
    await advanceTime(8 * SECOND_MS);
    expect(scenario.socket.connections).toHaveLength(6);
  });

  test.each([
    ['the network is restored', () => scenario.restoreNetwork()],
    ['the app returns', () => scenario.setForeground(true)],
  ])('reconnects at once when %s', (_name, trigger) => {
    scenario.socket.connections[0].options.onClose(1006);

    trigger();

    expect(scenario.socket.connections).toHaveLength(2);
  });

  test('a connection attempt after a network restore gets the full timeout', async () => {
    scenario.socket.connections[0].options.onClose(1006);

    scenario.restoreNetwork();
    await advanceTime(9 * SECOND_MS);

    expect(scenario.socket.connections[1].isClosedByClient).toBe(false);
  });

  test('ignores malformed and unknown frames', async () => {
    const connection = await scenario.openSocket();

    ['{', 'null', '{"type":"alarm.new"}', '{"type":"unknown"}'].forEach(
      connection.options.onMessage,
    );
    connection.emitFrame({ type: 'alarm.new', alarm: createReceivedAlarm() });

    expect(getAlarmCount()).toBe(1);
  });

  test('closes at sign-out and does not reconnect', async () => {
    await scenario.openSocket();

    await scenario.dispatch(sessionEnded('signedOut'));
    await advanceTime(MINUTE_MS);

    expect(scenario.socket.connections).toMatchObject([
      { isClosedByClient: true },
    ]);
  });
});

describe('resync', () => {
  test('sends the alarm, then the newest point, then fetches', async () => {
    await scenario.dispatch(raiseAlarm());
    await scenario.deliverFix();
    scenario.acceptAlarms();
    scenario.acceptPoints();
    scenario.http.clearRequests();

    scenario.restoreNetwork();
    await advanceTime();

    const routes = scenario.http.requests.map(({ route }) => route);
    expect(routes.slice(0, 2)).toEqual(['POST /alarms', 'PUT /me/location']);
    expect(routes.slice(2)).toEqual(
      expect.arrayContaining(['GET /alarms', 'GET /notices']),
    );
  });

  test('fetches after 2 s when the point cannot be sent', async () => {
    await scenario.deliverFix();
    serveOpenAlarm();

    scenario.restoreNetwork();
    await advanceTime(2 * SECOND_MS);

    expect(getAlarmCount()).toBe(1);
  });

  test('shows an alarm that was raised while traffic was dropped', async () => {
    await scenario.openSocket();
    await advanceTime(2 * HEARTBEAT_INTERVAL_MS + SECOND_MS);
    serveOpenAlarm();

    scenario.socket.connections[1].options.onOpen();
    await advanceTime();

    expect(getAlarmCount()).toBe(1);
  });

  test('fetches on a resync frame', async () => {
    const connection = await scenario.openSocket();
    serveOpenAlarm();

    connection.emitFrame({ type: 'resync' });
    await advanceTime();

    expect(getAlarmCount()).toBe(1);
  });

  test('fetches at launch before the socket opens', async () => {
    serveOpenAlarm();

    await scenario.restartApp();

    expect(getAlarmCount()).toBe(1);
  });

  test('refetches subscribed queries on a return to the app', async () => {
    const { endpoints } = bavnApi.injectEndpoints({
      endpoints: build => ({
        getExample: build.query({ query: () => '/example' }),
      }),
    });
    scenario.http.setHandler('GET /example', () => ({}));
    await scenario.dispatch(endpoints.getExample.initiate());

    scenario.setForeground(true);
    await advanceTime();

    expect(scenario.http.getRequestBodies('GET /example')).toHaveLength(2);
  });

  test('polls while the socket cannot connect', async () => {
    serveOpenAlarm();

    await advanceTime(15 * SECOND_MS);

    expect(getAlarmCount()).toBe(1);
  });
});

describe('a revoked token', () => {
  async function revokeToken() {
    (await scenario.openSocket()).options.onClose(SESSION_REVOKED_CLOSE_CODE);
  }

  test('ends the session', async () => {
    await revokeToken();

    expect(scenario.getState().session.endReason).toBe('revoked');
  });

  test('still uploads the points of an alarm that this device raised', async () => {
    const parentId = await scenario.raiseActiveAlarm();
    scenario.acceptPoints();

    await revokeToken();
    await scenario.deliverFix();

    expect(scenario.http.getRequestBodies('PUT /me/location')).toMatchObject([
      { points: [{ parentId }] },
    ]);
    expect(scenario.getState().sos.isSessionReplaced).toBe(true);
  });

  test('an upload-only session sends its backlog before it ends', async () => {
    await scenario.raiseActiveAlarm();
    await revokeToken();
    await scenario.deliverFix();
    await advanceTime(5 * SECOND_MS);
    await scenario.deliverFix();
    scenario.http.clearRequests();

    scenario.http.setHandler('PUT /me/location', () => ({
      isAlarmActive: false,
    }));
    await advanceTime(10 * SECOND_MS);

    expect(scenario.http.getRequestBodies('PUT /me/location')).toHaveLength(2);
  });

  test.each([
    ['the alarm has ended', () => ({ isAlarmActive: false })],
    ['uploads are refused', () => createErrorResponse('unauthenticated')],
  ])('ends an upload-only session when %s', async (_name, handler) => {
    await scenario.raiseActiveAlarm();
    scenario.http.setHandler('PUT /me/location', handler);

    await revokeToken();
    await scenario.deliverFix();

    expect(scenario.getState().session.endReason).toBe('revoked');
  });
});
