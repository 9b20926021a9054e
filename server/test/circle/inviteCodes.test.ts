import { DAY_MS, HOUR_MS } from '@bavn/protocol';
import { expect, test } from 'vitest';
import { createMember, type TestMember } from '../support/members';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createInvitation() {
  const owner = await createMember(server);
  const contact = await createMember(server, { name: 'Ida Skov' });
  const { code } = (await contact.post('/circle/code')).body;
  return { owner, contact, code };
}

function lookUpCode(member: TestMember, code: string) {
  return member.post('/circle/lookup', { code });
}

function sendWrongGuesses(member: TestMember, count: number) {
  return Promise.all(
    Array.from({ length: count }, () => lookUpCode(member, '00000000')),
  );
}

test('a code has 8 characters without look-alikes', async () => {
  expect((await createInvitation()).code).toMatch(/^[^0O1IL2Z5S8B]{8}$/);
});

test('an unused code is returned again', async () => {
  const { contact, code } = await createInvitation();
  expect((await contact.post('/circle/code')).body.code).toBe(code);
});

test('a lookup returns only the id and the verified name', async () => {
  const { owner, contact, code } = await createInvitation();
  expect((await lookUpCode(owner, code)).body).toEqual({
    id: contact.id,
    displayName: 'Ida Skov',
  });
});

test.each(['-', ' ', ' – ', '\u00a0'])(
  'letter case and the separator %j are ignored',
  async separator => {
    const { owner, code } = await createInvitation();
    const typedCode = ` ${code.slice(0, 4).toLowerCase()}${separator}${code.slice(4)}\n`;
    expect((await lookUpCode(owner, typedCode)).status).toBe(200);
  },
);

test('the code is found in a pasted share message', async () => {
  const { owner, code } = await createInvitation();
  const message = `Føj mig til din kreds i Bavn med koden ${code.slice(0, 4)}-${code.slice(4)}`;
  expect((await lookUpCode(owner, message)).status).toBe(200);
});

test('a code works once, also for concurrent requests', async () => {
  const { owner, code } = await createInvitation();
  const owners = [owner, await createMember(server)];
  const responses = await Promise.all(
    owners.map(member => member.post('/circle/links', { code })),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
});

test.each([
  [DAY_MS - 1, 200],
  [DAY_MS, 404],
])(
  'a lookup after %i ms returns %i without a sweep',
  async (ageMs, expectedStatus) => {
    const { owner, code } = await createInvitation();
    await server.advanceClock(ageMs, { shouldSweep: false });
    expect((await lookUpCode(owner, code)).status).toBe(expectedStatus);
  },
);

test("the caller's own code is refused", async () => {
  const { contact, code } = await createInvitation();
  expect((await lookUpCode(contact, code)).body.error.code).toBe(
    'invite_code_own',
  );
});

test('only 10 of 20 concurrent wrong guesses are evaluated', async () => {
  const responses = await sendWrongGuesses(await createMember(server), 20);
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(10);
});

test('the guess limit resets after one hour', async () => {
  const { owner, code } = await createInvitation();
  await sendWrongGuesses(owner, 10);
  expect((await lookUpCode(owner, code)).status).toBe(429);
  await server.advanceClock(HOUR_MS);
  expect((await lookUpCode(owner, code)).status).toBe(200);
});
