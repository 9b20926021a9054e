import { randomUUID } from 'node:crypto';
import type { ServerContext } from '@bavn/server/src/context';
import { createSession } from '@bavn/server/src/identity/sessions';
import { hashPin } from '@bavn/server/src/members/pinHash';
import {
  upsertMember,
  type VerifiedIdentity,
} from '@bavn/server/src/members/upsertMember';
import { TEST_PIN, testIdentities } from '../broker/testIdentities';

/** bcrypt is slow by design, and a test process creates many members with one PIN. */
const pinHashCache = new Map<string, Promise<string>>();

function getPinHash({ keys, settings }: ServerContext, pin: string) {
  const cacheKey = `${settings.SERVER_SECRET}/${pin}`;
  const pinHash = pinHashCache.get(cacheKey) ?? hashPin(keys, pin);
  pinHashCache.set(cacheKey, pinHash);
  return pinHash;
}

/** An existing member keeps her PIN. */
async function upsertMemberWithPin(
  context: ServerContext,
  identity: Omit<VerifiedIdentity, 'issuer'>,
  pinHash: string,
) {
  const issuer = context.settings.OIDC_ISSUER;
  const member = await upsertMember(context, { issuer, ...identity }, 'en');
  await context.db
    .updateTable('members')
    .set({ pinHash })
    .where('key', '=', member.key)
    .where('pinHash', 'is', null)
    .execute();
  return member;
}

/** Creates the members whom the broker offers as already set up. */
export async function seedTestMembers(context: ServerContext): Promise<void> {
  const pinHash = await getPinHash(context, TEST_PIN);
  for (const identity of Object.values(testIdentities)) {
    await upsertMemberWithPin(context, identity, pinHash);
  }
}

export async function createSignedInMember(
  context: ServerContext,
  displayName: string | null,
  pin: string,
) {
  const identity = { pseudonymId: randomUUID(), displayName };
  const pinHash = await getPinHash(context, pin);
  const { id, key } = await upsertMemberWithPin(context, identity, pinHash);
  return { id, token: await createSession(context, key) };
}
