import { BLOCK_CANDIDATE_RETENTION_MS, MINUTE_MS } from '@bavn/protocol';
import { describe, expect, test } from 'vitest';
import { createAlarmScenario, PIN } from '../support/alarmScenario';
import {
  createMemberAt,
  createOrigin,
  raiseAlarm,
  reportPosition,
} from '../support/alarms';
import { dumpDatabase } from '../support/dumpDatabase';
import {
  addCircleContact,
  createMember,
  type TestMember,
} from '../support/members';
import { getPushedEvents, registerPushToken } from '../support/push';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';
import { startFollowedWalk } from '../support/walks';

const server = await startTestServer();

function postBlock(blocker: TestMember, blocked: TestMember, pin = PIN) {
  return blocker.post('/blocks', { memberId: blocked.id, pin });
}

/** Two members at one location, of whom `blocker` has blocked her former contact. */
async function createBlockedPair({ blockedName = 'Mads Holm' } = {}) {
  const origin = createOrigin();
  const [blocker, blocked] = await Promise.all([
    createMemberAt(server, origin, { pin: PIN }),
    createMemberAt(server, origin, { name: blockedName, pin: PIN }),
  ]);
  await addCircleContact(server, blocker, blocked);
  const [block] = (await postBlock(blocker, blocked)).body.blocks;
  return { origin, blocker, blocked, block };
}

async function listCandidates(member: TestMember) {
  return (await member.get('/blocks')).body.candidates;
}

describe('a blocked member', () => {
  test.each(['helper', 'contact'] as const)(
    'gets nothing of a running alarm by socket, push or fetch as a %s',
    async role => {
      const scenario = await createAlarmScenario(server);
      const { sender, origin, path, [role]: blocked } = scenario;
      await scenario.putResponse(blocked, 'going');
      const socket = await connectSocket(server, blocked);
      await registerPushToken(blocked);
      await postBlock(sender, blocked);
      await socket.waitForFrame('resync');
      await server.context.backgroundTasks.waitForRunningTasks();
      await socket.flush();
      socket.frames.length = 0;

      await server.advanceClock(MINUTE_MS);
      await reportPosition(server, sender, origin);
      await reportPosition(server, blocked, origin);
      await sender.put(`${path}/signals/hurt`);
      expect((await blocked.get(path)).status).toBe(404);
      expect((await blocked.get('/alarms')).body.alarms).toEqual([]);
      await sender.post(`${path}/cancel`, { pin: PIN });
      await server.advanceClock(MINUTE_MS);

      await socket.flush();
      expect(socket.frames.map(({ type }) => type)).toEqual(['pong']);
      expect(getPushedEvents(server, blocked)).toEqual([]);
      expect((await blocked.get('/notices')).body.notices).toEqual([]);
    },
  );

  test('leaves the list of helpers, and his signals are retracted', async () => {
    const { sender, helper, path, putResponse, readAlarm } =
      await createAlarmScenario(server);
    await putResponse(helper, 'going');
    await helper.put(`${path}/signals/called_112`);

    await postBlock(sender, helper);

    const alarm = await readAlarm(sender);
    expect(alarm).toMatchObject({ goingCount: 0, helpers: [] });
    expect(alarm.signals).toBeUndefined();
  });

  test('loses a running walk and its stored notices', async () => {
    const { walker, follower, path, reportFix, readNoticeTypes } =
      await startFollowedWalk(server, { pin: PIN });
    const socket = await connectSocket(server, follower);

    await postBlock(walker, follower);
    await reportFix(500);

    expect(await socket.readFrames('location.updated')).toEqual([]);
    expect((await follower.get(path)).status).toBe(404);
    expect(await readNoticeTypes()).toEqual([]);
  });

  test('is not alerted to a new alarm, at its start or by a later position', async () => {
    const { origin, blocker, blocked } = await createBlockedPair();

    const { id } = await raiseAlarm(server, blocker, origin);
    await reportPosition(server, blocked, origin);
    await reportPosition(server, blocker, origin);

    expect((await blocker.get(`/alarms/${id}`)).body.alertedCount).toBe(0);
  });

  test('cannot reach the blocker with his own alarm', async () => {
    const { origin, blocked } = await createBlockedPair();

    expect((await raiseAlarm(server, blocked, origin)).alertedCount).toBe(0);
  });

  test('stays blocked after deleting his account and joining again', async () => {
    const { origin, blocker, blocked } = await createBlockedPair();
    expect((await blocked.delete('/me', { pin: PIN })).status).toBe(204);

    await createMemberAt(server, origin, {
      pseudonymId: blocked.identity.pseudonymId,
    });

    expect((await raiseAlarm(server, blocker, origin)).alertedCount).toBe(0);
  });

  test('leaves no name or pseudonym after deleting his account', async () => {
    const { blocked } = await createBlockedPair({ blockedName: 'Troels Vang' });

    await blocked.delete('/me', { pin: PIN });

    const dump = await dumpDatabase(server.context.db);
    expect(dump).not.toContain('Troels Vang');
    expect(dump).not.toContain(blocked.identity.pseudonymId);
    expect(dump).not.toContain(blocked.id);
  });

  test('is not named in the block list under his next account', async () => {
    const { blocker, blocked, block } = await createBlockedPair();
    await blocked.delete('/me', { pin: PIN });
    await server.advanceClock(MINUTE_MS);

    await createMember(server, { pseudonymId: blocked.identity.pseudonymId });

    expect((await blocker.get('/blocks')).body.blocks).toEqual([
      { ...block, member: null },
    ]);
  });

  test.each(['/circle/lookup', '/circle/links'])(
    "gets the response of an unknown code for the blocker's code at %s",
    async path => {
      const { blocker, blocked } = await createBlockedPair();
      const { code } = (await blocker.post('/circle/code')).body;

      const response = await blocked.post(path, { code });

      expect(response.body).toEqual(
        (await blocked.post(path, { code: 'AAAAAAAA' })).body,
      );
    },
  );

  test("cannot be added to the blocker's circle by his code", async () => {
    const { blocker, blocked } = await createBlockedPair();
    const { code } = (await blocked.post('/circle/code')).body;

    const response = await blocker.post('/circle/links', { code });

    expect(response.body.error.code).toBe('member_blocked');
  });
});

describe('POST /blocks', () => {
  test('changes nothing with a wrong PIN', async () => {
    const { sender, contact, path } = await createAlarmScenario(server);

    expect((await postBlock(sender, contact, '9999')).status).toBe(403);
    expect((await contact.get(path)).status).toBe(200);
  });

  test('does not disclose a recipient who has not responded', async () => {
    const { sender, bystander } = await createAlarmScenario(server);

    expect((await postBlock(sender, bystander)).status).toBe(404);
  });

  test('accepts the sender of a received alarm', async () => {
    const { sender, origin } = await createAlarmScenario(server);
    const recipient = await createMemberAt(server, origin, { pin: PIN });

    await postBlock(recipient, sender);

    expect((await recipient.get('/alarms')).body.alarms).toEqual([]);
  });

  test('stores one block for a repeated request', async () => {
    const { blocker, blocked, block } = await createBlockedPair();

    expect((await postBlock(blocker, blocked)).body).toEqual({
      blocks: [block],
      candidates: [],
    });
  });
});

test('an account that is deleted before a block leaves no hash to block', async () => {
  const { sender, contact } = await createAlarmScenario(server);
  const { identityHash } = await server.context.db
    .selectFrom('members')
    .select('identityHash')
    .where('key', '=', contact.key)
    .executeTakeFirstOrThrow();
  const encodedHash = identityHash.toString('base64');
  expect(await dumpDatabase(server.context.db)).toContain(encodedHash);
  await contact.put('/me/pin', { pin: PIN });

  await contact.delete('/me', { pin: PIN });

  expect(await dumpDatabase(server.context.db)).not.toContain(encodedHash);
  expect((await postBlock(sender, contact)).status).toBe(404);
});

describe('DELETE /blocks/:id', () => {
  test('lets the member receive alarms again', async () => {
    const { origin, blocker, block } = await createBlockedPair();

    await blocker.delete(`/blocks/${block.id}`, { pin: PIN });

    expect((await raiseAlarm(server, blocker, origin)).alertedCount).toBe(1);
  });

  test.each([
    { caller: 'blocker', pin: '9999', status: 403 },
    { caller: 'blocked', pin: PIN, status: 404 },
  ] as const)(
    'returns $status to $caller with pin $pin',
    async ({ caller, pin, status }) => {
      const pair = await createBlockedPair();

      const response = await pair[caller].delete(`/blocks/${pair.block.id}`, {
        pin,
      });

      expect(response.status).toBe(status);
      expect((await pair.blocker.get('/blocks')).body.blocks).toEqual([
        pair.block,
      ]);
    },
  );
});

describe('block candidates', () => {
  test('include a helper who withdrew', async () => {
    const { sender, helper, putResponse } = await createAlarmScenario(server);
    await putResponse(helper, 'going');
    await putResponse(helper, 'declined');

    expect(await listCandidates(sender)).toContainEqual(
      expect.objectContaining({ id: helper.id, relation: 'helper' }),
    );
  });

  test('exclude the sender of a received alarm', async () => {
    const { helper, putResponse } = await createAlarmScenario(server);
    await putResponse(helper, 'going');

    expect(await listCandidates(helper)).toEqual([]);
  });

  test('include a contact who left, until the retention period ends', async () => {
    const owner = await createMember(server);
    const contact = await createMember(server);
    const link = await addCircleContact(server, owner, contact);

    await contact.delete(`/circle/links/${link.id}`);
    expect(await listCandidates(owner)).toMatchObject([
      { id: contact.id, relation: 'former_circle' },
    ]);

    await server.advanceClock(BLOCK_CANDIDATE_RETENTION_MS);
    expect(await listCandidates(owner)).toEqual([]);
  });
});
