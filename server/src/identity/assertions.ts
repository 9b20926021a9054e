import type { AssertionRequest, Language } from '@bavn/protocol';
import { addMinutes } from 'date-fns/addMinutes';
import { jwtVerify, SignJWT } from 'jose';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import type { VerifiedIdentity } from '../members/upsertMember';
import type { SignInState } from './signInState';
import { hashToken } from './tokens';

const ASSERTION_TTL_MINUTES = 5;

/** The assertion travels in a deep link, so it names only a row, never the person. */
export async function issueAssertion(
  { db, keys, clock }: ServerContext,
  identity: VerifiedIdentity,
  state: SignInState,
): Promise<string> {
  const expiresAt = addMinutes(clock.now(), ASSERTION_TTL_MINUTES);
  const { id } = await db
    .insertInto('assertions')
    .values({
      ...identity,
      instanceSecretHash: Buffer.from(state.instanceSecretHash, 'base64'),
      language: state.language,
      expiresAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setJti(id)
    .setExpirationTime(expiresAt)
    .sign(keys.assertion);
}

function createInvalidAssertionError(): RequestError {
  return new RequestError(
    'assertion_invalid',
    'assertion is invalid, expired, used, or bound to another instanceSecret',
  );
}

/** Resolves with the column values that select the assertion's row. */
async function verifyAssertion(
  { keys, clock }: ServerContext,
  { assertion, instanceSecret }: AssertionRequest,
) {
  const { payload } = await jwtVerify<{ jti: string }>(
    assertion,
    keys.assertion,
    {
      algorithms: ['HS256'],
      currentDate: clock.now(),
    },
  ).catch(() => {
    throw createInvalidAssertionError();
  });
  return { id: payload.jti, instanceSecretHash: hashToken(instanceSecret) };
}

/** Deleting the row makes the assertion single-use. */
export async function redeemAssertion(
  context: ServerContext,
  request: AssertionRequest,
): Promise<{ identity: VerifiedIdentity; language: Language }> {
  const filter = await verifyAssertion(context, request);
  const { language, ...identity } = await context.db
    .deleteFrom('assertions')
    .where(eb => eb.and(filter))
    .returning(['issuer', 'pseudonymId', 'displayName', 'language'])
    .executeTakeFirstOrThrow(createInvalidAssertionError);
  return { identity, language };
}

/**
 * Leaves the assertion valid, so that the deletion page can repeat its form after a wrong PIN.
 * @throws RequestError `assertion_invalid`, or `not_found` if its row is gone, as after the account's deletion.
 */
export async function readAssertion(
  context: ServerContext,
  request: AssertionRequest,
): Promise<Pick<VerifiedIdentity, 'issuer' | 'pseudonymId'>> {
  const filter = await verifyAssertion(context, request);
  const { instanceSecretHash, ...identity } = await context.db
    .selectFrom('assertions')
    .select(['issuer', 'pseudonymId', 'instanceSecretHash'])
    .where('id', '=', filter.id)
    .executeTakeFirstOrThrow(
      () => new RequestError('not_found', 'assertion has no row'),
    );
  if (!instanceSecretHash.equals(filter.instanceSecretHash)) {
    throw createInvalidAssertionError();
  }
  return identity;
}
