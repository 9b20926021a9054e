import {
  HELPER_SIGNAL_KINDS,
  type HelperSignal,
  type SignalKind,
  type SignalTotal,
} from '@bavn/protocol';
import { type RawBuilder, sql } from 'kysely';
import { formatTimestamp } from '../db/formatTimestamp';

const MAX_LISTED_HELPER_SIGNALS = 20;

const sentAtText = formatTimestamp('sent_at');

// SQL expressions on `alarms`. Each is null without signals, and after the alarm's end.

export const signalTotals = sql<SignalTotal[] | null>`(
  SELECT json_agg(
    json_build_object('kind', kind, 'count', count, 'sentAt', ${sentAtText}) ORDER BY sent_at DESC, kind
  )
  FROM signal_totals WHERE alarm_id = alarms.id AND alarms.state = 'active' AND count > 0
)`;

export function selectSentSignalKinds(memberKey: RawBuilder<number>) {
  return sql<SignalKind[] | null>`(
    SELECT array_agg(kind ORDER BY kind) FROM signals
    WHERE member_key = ${memberKey} AND alarm_id = alarms.id
      AND alarms.state = 'active' AND NOT is_retracted
  )`;
}

/** Newest first. Leaves out a helper who withdrew, since "I'm close" is then untrue. */
export const helperSignals = sql<HelperSignal[] | null>`(
  SELECT json_agg(json_build_object(
    'kind', kind, 'sentAt', ${sentAtText}, 'helperCode', helper_code,
    'member', json_build_object('id', author.id, 'displayName', author.display_name)
  ) ORDER BY sent_at DESC, kind)
  FROM (
    SELECT kind, sent_at, member_key, helper_code
    FROM signals LEFT JOIN alarm_responses AS response
      ON response.alarm_id = signals.alarm_id AND helper_key = member_key
    WHERE signals.alarm_id = alarms.id AND alarms.state = 'active' AND NOT is_retracted
      AND kind = ANY(${HELPER_SIGNAL_KINDS})
      AND (kind = 'called_112' OR response.state <> 'declined')
    ORDER BY sent_at DESC LIMIT ${MAX_LISTED_HELPER_SIGNALS}
  ) AS signal
  JOIN members AS author ON author.key = signal.member_key
)`;
