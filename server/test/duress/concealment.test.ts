import {
  ALARM_EXPIRY_MS,
  CONCEALED_SEQ_OFFSET,
  offsetCoordinates,
} from '@bavn/protocol';
import { expect, test } from 'vitest';
import {
  createAlarmRequest,
  createMemberAt,
  raiseAlarm,
  reportPosition,
} from '../support/alarms';
import { createAlarmScenario, PIN } from '../support/alarmScenario';
import {
  createCancelledAlarm,
  DURESS_PIN,
  listNoticeTypes,
  resetPin,
  setDuressPin,
  TRY_LATER_RESPONSE,
} from '../support/duress';
import { createChunkClient } from '../support/recordings';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

test('the sender reads an end by PIN while a helper reads an active alarm under duress', async () => {
  const { sender, helper, readAlarm } = await createCancelledAlarm(server);

  expect(await readAlarm(sender)).toMatchObject({
    state: 'resolved_pin',
    isConcealed: true,
  });
  expect(await readAlarm(helper)).toMatchObject({
    state: 'active',
    duressAt: expect.any(String),
  });
});

test('the circle and going helpers get a duress notice and no end notice', async () => {
  const { contact, helper } = await createCancelledAlarm(server);

  expect(await listNoticeTypes(contact)).toEqual(['alarm.duress']);
  expect(await listNoticeTypes(helper)).toEqual(['alarm.duress']);
});

test("nothing that happens during the concealment changes the sender's history", async () => {
  const scenario = await createCancelledAlarm(server);
  const { sender, helper, bystander, alarm, origin, path } = scenario;
  const readBodies = () =>
    Promise.all(
      [
        '/history',
        `/history${path}`,
        `${path}/recordings`,
        `${path}/trail`,
        '/notices',
        '/me',
      ].map(async url => (await sender.get(url)).body),
    );
  const expectedBodies = await readBodies();
  expect(expectedBodies[1]).toMatchObject({
    state: 'resolved_pin',
    alertedCount: 3,
    helperEvents: [{ type: 'going' }],
  });

  await reportPosition(
    server,
    sender,
    offsetCoordinates(origin, { northM: 20 }),
  );
  await createChunkClient(server, sender.token, alarm.id).putChunk(
    CONCEALED_SEQ_OFFSET,
  );
  await createMemberAt(server, origin);
  await scenario.putResponse(bystander, 'going');
  await scenario.confirmContact(helper);
  await scenario.putResponse(helper, 'declined');
  await server.advanceClock(ALARM_EXPIRY_MS);

  expect((await scenario.readAlarm(bystander)).state).toBe('expired');
  expect(await readBodies()).toEqual(expectedBodies);
});

test("a helper's signal and confirmation reach the sender by neither socket nor notice", async () => {
  const { sender, helper, path, confirmContact } =
    await createCancelledAlarm(server);
  const socket = await connectSocket(server, sender);

  expect((await helper.put(`${path}/signals/close`)).status).toBe(200);
  await confirmContact(helper);
  await server.context.backgroundTasks.waitForRunningTasks();
  await socket.flush();

  expect(socket.frames.filter(({ type }) => type !== 'pong')).toEqual([]);
  expect(await listNoticeTypes(sender)).toEqual([]);
});

test('the export shows an end by PIN, and nothing from the concealment', async () => {
  const { sender, helper, bystander, alarm, origin, putResponse } =
    await createCancelledAlarm(server);
  await reportPosition(server, sender, origin);
  await putResponse(bystander, 'going');
  await createChunkClient(server, sender.token, alarm.id).putChunk(
    CONCEALED_SEQ_OFFSET,
  );

  const { body } = await sender.post('/me/export', { pin: PIN });

  expect(body).toMatchObject({
    alarms: [
      {
        state: 'resolved_pin',
        helpers: [{ id: helper.id }],
        trail: [alarm.lastLocation],
      },
    ],
    recordings: [],
  });
  expect(JSON.stringify(body)).not.toMatch(/duress/i);
});

test("the sender's earlier confirmation does not let a helper end the alarm", async () => {
  const { sender, helper, putResponse, confirmContact, cancelAlarm } =
    await createAlarmScenario(server);
  await setDuressPin(sender);
  await putResponse(helper, 'going');
  await confirmContact(sender);
  await cancelAlarm(DURESS_PIN);

  expect((await confirmContact(helper)).body.state).toBe('active');
});

test("the sender's device cannot confirm contact during the concealment", async () => {
  const { sender, helper, confirmContact } = await createCancelledAlarm(server);
  await confirmContact(sender);

  expect((await confirmContact(helper)).body.state).toBe('active');
});

test('a new hold reveals the alarm, also with an expired subscription', async () => {
  const { sender, helper, alarm } = await createCancelledAlarm(server);
  await server.context.db
    .updateTable('members')
    .set({ accessEndsAt: new Date(0) })
    .where('key', '=', sender.key)
    .execute();

  expect(await raiseAlarm(server, sender, null)).toMatchObject({
    id: alarm.id,
    helpers: [{ id: helper.id }],
  });
});

test('a late retry of an earlier hold reveals nothing', async () => {
  const { sender, alarm, cancelAlarm } = await createCancelledAlarm(server);
  const revealRequest = createAlarmRequest(server, null);
  await sender.post('/alarms', revealRequest);
  await cancelAlarm(DURESS_PIN);

  for (const id of [alarm.id, revealRequest.id]) {
    const { body } = await sender.post('/alarms', { ...revealRequest, id });
    expect(body.isConcealed).toBe(true);
  }
});

test('a PIN test with the regular PIN ends the alarm, and replaces the duress notice', async () => {
  const { sender, contact, readAlarm } = await createCancelledAlarm(server);

  await sender.post('/me/pin/test', { pin: PIN });

  expect((await readAlarm(contact)).state).toBe('resolved_pin');
  expect(await listNoticeTypes(contact)).toEqual(['alarm.ended']);
});

test('after a PIN test, the export holds the time of the duress PIN', async () => {
  const { sender, contact, readAlarm } = await createCancelledAlarm(server);
  const { duressAt } = await readAlarm(contact);
  await sender.post('/me/pin/test', { pin: PIN });

  const { body } = await sender.post('/me/export', { pin: PIN });

  expect(body.alarms).toMatchObject([{ duressAt }]);
});

test('a PIN test makes the concealed chunks of an expired alarm readable', async () => {
  const { sender, alarm } = await createCancelledAlarm(server);
  const chunks = createChunkClient(server, sender.token, alarm.id);
  await chunks.putChunk(CONCEALED_SEQ_OFFSET);
  await server.advanceClock(ALARM_EXPIRY_MS);
  expect((await chunks.getChunk(CONCEALED_SEQ_OFFSET)).status).toBe(404);

  await sender.post('/me/pin/test', { pin: PIN });

  expect((await chunks.getChunk(CONCEALED_SEQ_OFFSET)).status).toBe(200);
});

test.each(['/me/pin/test', '/me/pin/practice'])(
  '%s answers the duress PIN with "try again later", and leaves the alarm concealed',
  async url => {
    const { sender, readAlarm } = await createCancelledAlarm(server);

    expect(await sender.post(url, { pin: DURESS_PIN })).toMatchObject(
      TRY_LATER_RESPONSE,
    );
    expect((await readAlarm(sender)).isConcealed).toBe(true);
  },
);

test('practice accepts the regular PIN, and leaves the alarm concealed', async () => {
  const { sender, readAlarm } = await createCancelledAlarm(server);

  const { status } = await sender.post('/me/pin/practice', { pin: PIN });

  expect(status).toBe(204);
  expect((await readAlarm(sender)).isConcealed).toBe(true);
});

test('a PIN that was reset during the concealment passes the test and ends nothing', async () => {
  const { sender, readAlarm } = await createCancelledAlarm(server);
  await resetPin(server, sender, '5555');

  expect((await sender.post('/me/pin/test', { pin: '5555' })).status).toBe(204);
  expect((await readAlarm(sender)).isConcealed).toBe(true);
});

test('a removed contact leaves the circle and keeps the concealed alarm', async () => {
  const { sender, contact, link, readAlarm } =
    await createCancelledAlarm(server);

  expect((await sender.delete(`/circle/links/${link.id}`)).body).toEqual({
    links: [],
  });
  expect(await readAlarm(contact)).toMatchObject({
    role: 'circle',
    state: 'active',
  });
});

test('sign-out succeeds, and the session can only upload', async () => {
  const { sender, helper, origin, readAlarm } =
    await createCancelledAlarm(server);
  const coordinates = offsetCoordinates(origin, { northM: 20 });

  expect((await sender.delete('/me/session')).status).toBe(204);
  await reportPosition(server, sender, coordinates);

  expect((await sender.get('/me')).status).toBe(401);
  expect((await readAlarm(helper)).lastLocation).toMatchObject(coordinates);
});
