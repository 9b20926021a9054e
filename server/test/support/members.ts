import { randomUUID } from 'node:crypto';
import { createSession } from '../../src/identity/sessions';
import { upsertMember } from '../../src/members/upsertMember';
import { hashFixturePin } from './hashFixturePin';
import { createHttpClient } from './httpClient';
import type { TestServer } from './testServer';

/** Creates a signed-in member with an HTTP client. */
export async function createMember(
  { context, url }: TestServer,
  {
    name = 'Freja Lund',
    pin,
    pseudonymId = randomUUID(),
  }: { name?: string | null; pin?: string; pseudonymId?: string } = {},
) {
  const identity = {
    issuer: context.settings.OIDC_ISSUER,
    pseudonymId,
    displayName: name,
  };
  const { id, key } = await upsertMember(context, identity, 'en');
  if (pin) {
    const pinHash = hashFixturePin(context.keys, pin);
    await context.db
      .updateTable('members')
      .set({ pinHash })
      .where('key', '=', key)
      .execute();
  }
  const token = await createSession(context, key);
  return { id, key, identity, token, ...createHttpClient(url, token) };
}

export type TestMember = Awaited<ReturnType<typeof createMember>>;

export async function addCircleContact(
  { context }: TestServer,
  owner: TestMember,
  contact: TestMember,
) {
  return context.db
    .insertInto('circleLinks')
    .values({
      ownerKey: owner.key,
      contactKey: contact.key,
      status: 'accepted',
      createdAt: context.clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}
