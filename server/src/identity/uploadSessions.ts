import { RECORDING_RETENTION_MS } from '@bavn/protocol';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { expressionBuilder } from 'kysely';
import type { Tables } from '../db/database';

/** A condition on `sessions`: it raised an alarm that still accepts points or chunks. */
export function hasOpenUploads(now: Date) {
  const expression = expressionBuilder<Tables, 'sessions'>();
  return expression.exists(
    expression
      .selectFrom('alarms')
      .select('alarms.id')
      .whereRef('alarms.sessionId', '=', 'sessions.id')
      .where(condition =>
        condition('alarms.state', '=', 'active').or(
          'alarms.startedAt',
          '>',
          subMilliseconds(now, RECORDING_RETENTION_MS),
        ),
      ),
  );
}
