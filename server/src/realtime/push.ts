import { SECOND_MS, type ServerEvent } from '@bavn/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { PushMessage } from '../dependencies';
import { rejectAfterTimeout } from '../rejectAfterTimeout';
import type { Delivery } from './hub';

const PUSH_TIMEOUT_MS = 4 * SECOND_MS;
const REDELIVERY_DELAY_MS = 5 * SECOND_MS;

type PushAudience = 'disconnected' | 'all';

interface MemberPush {
  memberKey: number;
  messages: PushMessage[];
}

/** The deadline for acknowledging an event that is sent at `sentAt`. */
export function getRedeliveryTime(sentAt: Date): Date {
  return new Date(sentAt.getTime() + REDELIVERY_DELAY_MS);
}

/** Groups `deliveries` by member, in order. Omits members without a push token. */
export async function preparePushes(
  { db, hub, pushSender }: ServerContext,
  deliveries: Delivery<ServerEvent>[],
  audience: PushAudience,
): Promise<MemberPush[]> {
  // The query is needed only for the sockets of the other servers.
  const isCandidate = (key: number) =>
    audience === 'all' || !hub.sockets.hasMember(key);
  const candidateKeys = deliveries.flatMap(({ memberKeys }) =>
    memberKeys.filter(isCandidate),
  );
  if (!pushSender || candidateKeys.length === 0) {
    return [];
  }
  const members = await db
    .selectFrom('members')
    .select(['key', 'pushToken', 'language'])
    .where(sql<boolean>`key = ANY(${candidateKeys})`)
    .where('pushToken', 'is not', null)
    .$narrowType<{ pushToken: string }>()
    .$if(audience === 'disconnected', query =>
      query.where(
        sql<boolean>`NOT EXISTS (SELECT FROM socket_connections WHERE member_key = members.key)`,
      ),
    )
    .execute();
  const eventsByKey = new Map<number, ServerEvent[]>(
    members.map(({ key }) => [key, []]),
  );
  for (const { memberKeys, event } of deliveries) {
    memberKeys.forEach(key => eventsByKey.get(key)?.push(event));
  }
  return members.map(({ key, pushToken, language }) => ({
    memberKey: key,
    messages: eventsByKey
      .get(key)!
      .map(event => ({ pushToken, language, event })),
  }));
}

/** Makes one concurrent call per member, so that a failure affects only that member. Never rejects. */
export async function sendPushes(
  { pushSender, log }: ServerContext,
  pushes: MemberPush[],
): Promise<{ pushedKeys: number[]; failedKeys: Set<number> }> {
  const errorsByKey = new Map<number, unknown>();
  if (pushSender && pushes.length > 0) {
    const timeout = rejectAfterTimeout('pushSender.send', PUSH_TIMEOUT_MS);
    // `async` turns a synchronous throw into a rejection, so `timeout` always has a handler.
    const sendMessages = async (messages: PushMessage[]) =>
      pushSender.send(messages);
    await Promise.all(
      pushes.map(({ memberKey, messages }) =>
        Promise.race([sendMessages(messages), timeout]).catch(
          (error: unknown) => errorsByKey.set(memberKey, error),
        ),
      ),
    );
  }
  if (errorsByKey.size > 0) {
    const [err] = errorsByKey.values();
    log.error({ err, failureCount: errorsByKey.size }, 'push failed');
  }
  return {
    pushedKeys: pushes
      .map(({ memberKey }) => memberKey)
      .filter(key => !errorsByKey.has(key)),
    failedKeys: new Set(errorsByKey.keys()),
  };
}

/** Returns the keys of the members whose push succeeded. It waits for the sender, so run it as a background task. */
export async function pushEvent(
  context: ServerContext,
  delivery: Delivery<ServerEvent>,
  audience: PushAudience,
): Promise<number[]> {
  const pushes = await preparePushes(context, [delivery], audience);
  const { pushedKeys } = await sendPushes(context, pushes);
  return pushedKeys;
}
