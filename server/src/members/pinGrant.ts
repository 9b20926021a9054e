import type {
  AssertionRequest,
  PinGrant,
  PinGrantRequest,
} from '@bavn/protocol';
import { addMinutes } from 'date-fns/addMinutes';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { RequestError } from '../http/RequestError';
import { redeemAssertion } from '../identity/assertions';
import type { Caller } from '../identity/sessions';
import { verifyPin } from './verifyPin';

const PIN_GRANT_TTL_MINUTES = 5;

async function verifyIdentity(
  context: ServerContext,
  memberKey: number,
  request: AssertionRequest,
): Promise<void> {
  const { identity } = await redeemAssertion(context, request);
  await context.db
    .selectFrom('members')
    .select('key')
    .where('key', '=', memberKey)
    .where('issuer', '=', identity.issuer)
    .where('pseudonymId', '=', identity.pseudonymId)
    .executeTakeFirstOrThrow(
      () =>
        new RequestError(
          'identity_mismatch',
          'assertion identifies another person',
        ),
    );
}

export async function createPinGrant(
  context: ServerContext,
  caller: Caller,
  proof: PinGrantRequest,
): Promise<PinGrant> {
  if ('pin' in proof) {
    await verifyPin(context, caller.memberKey, proof.pin);
  } else {
    await verifyIdentity(context, caller.memberKey, proof);
  }
  const expiresAt = addMinutes(context.clock.now(), PIN_GRANT_TTL_MINUTES);
  await context.db
    .updateTable('sessions')
    .set({ pinGrantExpiresAt: expiresAt })
    .where('id', '=', caller.sessionId)
    .execute();
  return { expiresAt: expiresAt.toISOString() };
}

/** Resolves `false` if the session has no unexpired grant. */
export async function consumePinGrant(
  transaction: Database,
  caller: Caller,
  now: Date,
): Promise<boolean> {
  const grant = await transaction
    .updateTable('sessions')
    .set({ pinGrantExpiresAt: null })
    .where('id', '=', caller.sessionId)
    .where('pinGrantExpiresAt', '>', now)
    .returning('id')
    .executeTakeFirst();
  return grant !== undefined;
}
