import { expect, onTestFinished, test, vi } from 'vitest';
import { MAX_REQUESTS_PER_MINUTE } from '../../src/http/rateLimits';
import { createSession } from '../../src/identity/sessions';
import { createAlarmRequest, raiseAlarm } from '../support/alarms';
import { createHttpClient } from '../support/httpClient';
import { createMember, type TestMember } from '../support/members';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { db, sosDb } = server.context;

async function createCachedMember() {
  const member = await createMember(server);
  await member.get('/me');
  return member;
}

/** Changes only the database, as a sign-in on another server does. Returns the new session's client. */
async function replaceSession({ key }: TestMember) {
  await db
    .updateTable('sessions')
    .set({ isUploadOnly: true })
    .where('memberKey', '=', key)
    .execute();
  return createHttpClient(server.url, await createSession(server.context, key));
}

function postAlarm(client: Pick<TestMember, 'post'>) {
  return client.post('/alarms', createAlarmRequest(server, null));
}

test('an SOS with a known token runs one statement', async () => {
  const member = await createCachedMember();
  const executeQuery = vi.spyOn(sosDb.getExecutor(), 'executeQuery');
  onTestFinished(() => executeQuery.mockRestore());

  await raiseAlarm(server, member);

  expect(executeQuery).toHaveBeenCalledTimes(1);
});

test('a signed-out session raises no alarm', async () => {
  const member = await createCachedMember();
  await member.delete('/me/session');

  const response = await postAlarm(member);

  expect(response.status).toBe(401);
  const successor = await replaceSession(member);
  expect((await successor.get('/alarms')).body.alarms).toEqual([]);
});

test('a replaced session cannot read the active alarm by repeating it', async () => {
  const member = await createCachedMember();
  await raiseAlarm(server, member);
  await replaceSession(member);

  expect((await postAlarm(member)).status).toBe(401);
});

test("a replaced session does not use up its successor's rate limit", async () => {
  const member = await createCachedMember();
  const successor = await replaceSession(member);
  await postAlarm(member);

  const { headers } = await postAlarm(successor);

  expect(Number(headers.get('x-ratelimit-remaining'))).toBe(
    MAX_REQUESTS_PER_MINUTE - 1,
  );
});
