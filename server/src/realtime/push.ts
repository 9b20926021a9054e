import { SECOND_MS, type ServerEvent } from '@bavn/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { rejectAfterTimeout } from '../rejectAfterTimeout';
import type { Delivery } from './hub';

const PUSH_TIMEOUT_MS = 4 * SECOND_MS;
const REDELIVERY_DELAY_MS = 5 * SECOND_MS;

/** The deadline for acknowledging an event that is sent at `sentAt`. */
export function getRedeliveryTime(sentAt: Date): Date {
  return new Date(sentAt.getTime() + REDELIVERY_DELAY_MS);
}

/** Passes `event` to the push sender. Returns the keys of the members that it was sent to. */
export async function pushEvent(
  { db, pushSender }: ServerContext,
  { memberKeys, event }: Delivery<ServerEvent>,
  audience: 'disconnected' | 'all',
): Promise<number[]> {
  if (!pushSender || memberKeys.length === 0) {
    return [];
  }
  const members = await db
    .selectFrom('members')
    .select(['key', 'pushToken', 'language'])
    .where(sql<boolean>`key = ANY(${memberKeys})`)
    .where('pushToken', 'is not', null)
    .$narrowType<{ pushToken: string }>()
    .$if(audience === 'disconnected', query =>
      query.where(
        sql<boolean>`NOT EXISTS (SELECT FROM socket_connections WHERE member_key = members.key)`,
      ),
    )
    .execute();
  if (members.length > 0) {
    const messages = members.map(({ pushToken, language }) => ({
      pushToken,
      language,
      event,
    }));
    await Promise.race([
      pushSender.send(messages),
      rejectAfterTimeout('pushSender.send', PUSH_TIMEOUT_MS),
    ]);
  }
  return members.map(({ key }) => key);
}
