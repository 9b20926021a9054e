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

/** Deleting the row makes the assertion single-use. */
export async function redeemAssertion(
  { db, keys, clock }: ServerContext,
  { assertion, instanceSecret }: AssertionRequest,
): Promise<{ identity: VerifiedIdentity; language: Language }> {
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
  const { language, ...identity } = await db
    .deleteFrom('assertions')
    .where('id', '=', payload.jti)
    .where('instanceSecretHash', '=', hashToken(instanceSecret))
    .returning(['issuer', 'pseudonymId', 'displayName', 'language'])
    .executeTakeFirstOrThrow(createInvalidAssertionError);
  return { identity, language };
}
