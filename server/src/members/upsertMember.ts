import { createHmac } from 'node:crypto';
import { DEFAULT_ALERT_RADIUS_KM, type Language } from '@bavn/protocol';
import { getTrialEnd } from '../billing/trial';
import type { ServerContext } from '../context';
import type { Keys } from '../secrets';

/** The only broker claims that are kept. */
export interface VerifiedIdentity {
  issuer: string;
  pseudonymId: string;
  /** `null` for a member with name protection. */
  displayName: string | null;
}

function hashIdentity(keys: Keys, { issuer, pseudonymId }: VerifiedIdentity) {
  return createHmac('sha256', keys.identity)
    .update(JSON.stringify([issuer, pseudonymId]))
    .digest();
}

/** Creates the member on first sign-in; later sign-ins refresh the name. */
export function upsertMember(
  { db, clock, keys }: ServerContext,
  identity: VerifiedIdentity,
  language: Language,
) {
  const createdAt = clock.now();
  const trialEndsAt = getTrialEnd(createdAt);
  return db
    .insertInto('members')
    .values({
      ...identity,
      identityHash: hashIdentity(keys, identity),
      language,
      alertRadiusKm: DEFAULT_ALERT_RADIUS_KM,
      trialEndsAt,
      accessEndsAt: trialEndsAt,
      createdAt,
    })
    .onConflict(conflict =>
      conflict
        .columns(['issuer', 'pseudonymId'])
        .doUpdateSet({ displayName: identity.displayName }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}
