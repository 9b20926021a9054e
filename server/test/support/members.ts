import { randomUUID } from 'node:crypto';
import { createSession } from '../../src/identity/sessions';
import { hashPin } from '../../src/members/pinHash';
import { upsertMember } from '../../src/members/upsertMember';
import { createHttpClient } from './httpClient';
import type { TestServer } from './testServer';

/** bcrypt is slow by design, and most scenarios share one PIN. */
const pinHashCache = new Map<string, Promise<string>>();

function getPinHash({ keys, settings }: TestServer['context'], pin: string) {
  const cacheKey = `${settings.SERVER_SECRET}/${pin}`;
  const pinHash = pinHashCache.get(cacheKey) ?? hashPin(keys, pin);
  pinHashCache.set(cacheKey, pinHash);
  return pinHash;
}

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
    const pinHash = await getPinHash(context, pin);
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
