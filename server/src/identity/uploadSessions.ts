import { RECORDING_RETENTION_MS } from '@bavn/protocol';
import { subMilliseconds } from 'date-fns';
import { expressionBuilder } from 'kysely';
import type { Tables } from '../db/database';

/** A condition on `sessions`: it raised an alarm that still accepts points or chunks. */
export function hasOpenUploads(now: Date) {
  const { exists, selectFrom } = expressionBuilder<Tables, 'sessions'>();
  return exists(
    selectFrom('alarms')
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
