import { type Helper, isSenderSignal, type OwnAlarm } from '@bavn/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { helperSignals } from '../safety/readSignals';
import { selectSnapshots, toSnapshot } from './alarmSnapshot';
import { countRecipients } from './recipients';

const MAX_LISTED_HELPERS = 20;

/** Half-confirmed pairings come first, so that the limit never hides one; then the nearest. */
const listedHelpers = sql<Helper[]>`to_json(ARRAY(
  SELECT json_build_object(
    'id', helper.id, 'displayName', helper.display_name, 'state', response.state,
    'helperCode', helper_code, 'isConfirmedBySender', is_confirmed_by_sender, 'location', location
  )
  FROM (
    SELECT *, state = 'arrived' OR is_confirmed_by_sender AS is_half_confirmed,
      get_distance_m(location, trails.last_location) AS distance_m
    FROM alarm_responses WHERE alarm_id = alarms.id AND state <> 'declined'
    ORDER BY is_half_confirmed DESC, distance_m, helper_key LIMIT ${MAX_LISTED_HELPERS}
  ) AS response
  JOIN members AS helper ON helper.key = helper_key
  ORDER BY is_half_confirmed DESC, distance_m, helper_key
))`;

function toConcealedAlarm(alarm: OwnAlarm, concealedAt: Date): OwnAlarm {
  return {
    ...alarm,
    state: 'resolved_pin',
    endedAt: concealedAt.toISOString(),
    duressAt: undefined,
    helpers: [],
    signals: undefined,
    helperSignals: undefined,
    sentSignalKinds: undefined,
    isConcealed: alarm.state === 'active',
  };
}

/** The alarm as its sender reads it. The caller checks access. */
export async function readOwnAlarm(
  { db, clock }: ServerContext,
  alarmId: string,
): Promise<OwnAlarm | undefined> {
  const now = clock.now();
  const row = await selectSnapshots(db, now)
    .select([
      countRecipients('memberKeys').as('alertedCount'),
      countRecipients('reachedKeys').as('reachedCount'),
      listedHelpers.as('helpers'),
      helperSignals.as('helperSignals'),
      'alarms.concealedAt',
    ])
    .where('alarms.id', '=', alarmId)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  const { alertedCount, reachedCount, helpers } = row;
  const alarm: OwnAlarm = {
    ...toSnapshot(row, now),
    role: 'sender',
    alertedCount,
    reachedCount,
    helpers,
    helperSignals: row.helperSignals ?? undefined,
    sentSignalKinds: row.signals
      ?.map(({ kind }) => kind)
      .filter(isSenderSignal),
  };
  return row.concealedAt ? toConcealedAlarm(alarm, row.concealedAt) : alarm;
}
