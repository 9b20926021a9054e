import type { AssertionRequest } from '@bavn/protocol';
import type { ServerContext } from '../../context';
import { RequestError } from '../../http/RequestError';
import { readAssertion } from '../../identity/assertions';

/**
 * The account of the person whom `proof` identifies. Unlike a sign-in in the app, it
 * creates no account and ends no session.
 * @throws RequestError `assertion_invalid` or `not_found`.
 */
export async function getAccount(
  context: ServerContext,
  proof: AssertionRequest,
) {
  const identity = await readAssertion(context, proof);
  return context.db
    .selectFrom('members')
    .select(['id as memberId', 'key as memberKey', 'displayName'])
    .where(eb => eb.and(identity))
    .executeTakeFirstOrThrow(
      () => new RequestError('not_found', 'The identity has no account'),
    );
}

export type Account = Awaited<ReturnType<typeof getAccount>>;
