import { offsetCoordinates, SECOND_MS } from '@bavn/protocol';
import { expect, test } from 'vitest';
import { removeRecipient } from '../../src/alarms/removeRecipient';
import {
  createMemberAt,
  reportPosition,
  setAlertRadius,
} from '../support/alarms';
import { createAlarmScenario } from '../support/alarmScenario';
import type { TestMember } from '../support/members';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Returns a function that reads the alarm of the member's newest `response.updated`. */
async function watchAlarmUpdates(member: TestMember) {
  const socket = await connectSocket(server, member);
  return async () =>
    (await socket.readFrames('response.updated')).at(-1)?.alarm;
}

test('the sender gets the name and position of going helpers only', async () => {
  const { origin, sender, helper, bystander, putResponse } =
    await createAlarmScenario(server);
  const readLastUpdate = await watchAlarmUpdates(sender);

  await putResponse(bystander, 'declined');
  await putResponse(helper, 'going');

  const location = offsetCoordinates(origin, { northM: 400 });
  await expect.poll(readLastUpdate).toMatchObject({
    alertedCount: 3,
    reachedCount: 2,
    goingCount: 1,
    helpers: [
      {
        id: helper.id,
        displayName: 'Mads Holm',
        helperCode: null,
        state: 'going',
        location,
      },
    ],
  });
});

test("the sender gets a helper's live position, also with the helper's radius off", async () => {
  const { origin, sender, contact, putResponse } =
    await createAlarmScenario(server);
  await setAlertRadius(server, contact, null);
  await putResponse(contact, 'going');
  const readLastUpdate = await watchAlarmUpdates(sender);

  await reportPosition(server, contact, origin);

  await expect
    .poll(readLastUpdate)
    .toMatchObject({ helpers: [{ location: origin }] });
});

test("a helper's late point does not replace a newer one", async () => {
  const { origin, sender, helper, putResponse, readAlarm } =
    await createAlarmScenario(server);
  await putResponse(helper, 'going');

  await reportPosition(server, helper, {
    ...origin,
    at: server.getTimestamp(-SECOND_MS),
  });

  expect((await readAlarm(sender)).helpers).toMatchObject([
    { location: { at: server.getTimestamp() } },
  ]);
});

test('the other recipients get the count of going helpers', async () => {
  const { alarm, helper, bystander, putResponse } =
    await createAlarmScenario(server);
  const socket = await connectSocket(server, bystander);

  await putResponse(helper, 'going');

  expect(await socket.waitForFrame('alarm.updated')).toMatchObject({
    alarmId: alarm.id,
    progress: { goingCount: 1 },
  });
});

test('a helper who withdraws leaves the list', async () => {
  const { sender, helper, putResponse, readAlarm } =
    await createAlarmScenario(server);
  await putResponse(helper, 'going');

  await putResponse(helper, 'declined');

  expect(await readAlarm(sender)).toMatchObject({ goingCount: 0, helpers: [] });
});

test('changing declined to going restores the position', async () => {
  const { origin, helper, putResponse } = await createAlarmScenario(server);
  await putResponse(helper, 'declined');

  const { body } = await putResponse(helper, 'going');

  expect(body).toMatchObject({
    goingCount: 1,
    lastLocation: origin,
    response: { state: 'going' },
  });
});

test('concurrent repeats of going count once', async () => {
  const { sender, helper, putResponse, readAlarm } =
    await createAlarmScenario(server);

  await Promise.all(
    Array.from({ length: 5 }, () => putResponse(helper, 'going')),
  );

  expect((await readAlarm(sender)).goingCount).toBe(1);
});

test('a late repeat of going leaves arrived as it is', async () => {
  const { helper, putResponse, confirmContact } =
    await createAlarmScenario(server);
  await putResponse(helper, 'going');
  await confirmContact(helper);

  expect((await putResponse(helper, 'going')).body.response.state).toBe(
    'arrived',
  );
});

test('a name-protected helper keeps one code, which both sides read', async () => {
  const { origin, sender, putResponse, readAlarm } =
    await createAlarmScenario(server);
  const helper = await createMemberAt(server, origin, { name: null });
  const { helperCode } = (await putResponse(helper, 'going')).body.response;

  await putResponse(helper, 'declined');
  await putResponse(helper, 'going');

  expect(helperCode).toMatch(/^[A-Z0-9]{3}$/);
  expect((await readAlarm(sender)).helpers).toMatchObject([
    { displayName: null, helperCode },
  ]);
});

test('the list holds the 20 nearest helpers, after those who have arrived', async () => {
  const { origin, sender, helper, putResponse, confirmContact, readAlarm } =
    await createAlarmScenario(server);
  const nearerHelpers = await Promise.all(
    Array.from({ length: 21 }, (_, index) =>
      createMemberAt(server, offsetCoordinates(origin, { northM: index * 10 })),
    ),
  );
  await Promise.all(
    [helper, ...nearerHelpers].map(member => putResponse(member, 'going')),
  );
  await confirmContact(helper);

  expect(await readAlarm(sender)).toMatchObject({
    goingCount: 22,
    helpers: [helper, ...nearerHelpers.slice(0, 19)].map(({ id }) => ({ id })),
  });
});

test('the sender cannot respond to her own alarm', async () => {
  const { sender, putResponse } = await createAlarmScenario(server);

  expect((await putResponse(sender, 'going')).body.error.code).toBe(
    'forbidden',
  );
});

test('a response to an ended alarm is refused', async () => {
  const { helper, putResponse, cancelAlarm } =
    await createAlarmScenario(server);
  await cancelAlarm();

  expect((await putResponse(helper, 'going')).body.error.code).toBe(
    'alarm_ended',
  );
});

test('removeRecipient withdraws the helper and erases her from the recipients', async () => {
  const { sender, contact, path, putResponse, readAlarm } =
    await createAlarmScenario(server);
  await putResponse(contact, 'going');

  await removeRecipient(server.context, contact.key);

  expect(await readAlarm(sender)).toMatchObject({
    alertedCount: 2,
    reachedCount: 0,
    goingCount: 0,
    helpers: [],
  });
  expect((await contact.get(path)).status).toBe(404);
});
