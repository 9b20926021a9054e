import { RECORDING_RETENTION_MS, SECOND_MS } from '@bavn/protocol';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { sql } from 'kysely';
import { Gauge } from 'prom-client';
import type { ServerContext } from '../context';
import { listAlarmDirectories } from '../recordings/mediaFiles';

const RECEIPT_TIMEOUT_MS = 30 * SECOND_MS;

async function countUnreachedAlarms({
  db,
  clock,
}: ServerContext): Promise<number> {
  const alarms = await db
    .selectFrom('alarms')
    .select('id')
    .where('state', '=', 'active')
    .where('startedAt', '<=', subMilliseconds(clock.now(), RECEIPT_TIMEOUT_MS))
    .where(
      sql<boolean>`NOT EXISTS (
        SELECT FROM alarm_recipients WHERE alarm_id = alarms.id AND reached_keys <> '{}'
      )`,
    )
    .execute();
  return alarms.length;
}

/** Reads the media directory, because a chunk's row is deleted before its file. */
async function getChunkOverdueSeconds(context: ServerContext): Promise<number> {
  const alarmIds = await listAlarmDirectories(context);
  const cutoff = subMilliseconds(context.clock.now(), RECORDING_RETENTION_MS);
  const oldestAlarm = await context.db
    .selectFrom('alarms')
    .select('startedAt')
    .where(sql<boolean>`id = ANY(${alarmIds})`)
    .where('startedAt', '<', cutoff)
    .orderBy('startedAt')
    .limit(1)
    .executeTakeFirst();
  return oldestAlarm ? differenceInSeconds(cutoff, oldestAlarm.startedAt) : 0;
}

const GAUGES = [
  {
    name: 'bavn_unreached_alarms',
    help: 'Active alarms that no device has acknowledged after 30 seconds',
    readValue: countUnreachedAlarms,
  },
  {
    name: 'bavn_oldest_chunk_overdue_seconds',
    help: 'Time since the deletion deadline of the oldest recording on disk',
    readValue: getChunkOverdueSeconds,
  },
  {
    name: 'bavn_open_sockets',
    help: 'Open sockets on this server',
    readValue: ({ hub }: ServerContext) => hub.sockets.listConnections().length,
  },
];

/** Each gauge is read at a scrape. A failed read gives NaN, so that an outage hides no other metric. */
export function registerGauges(context: ServerContext): void {
  for (const { name, help, readValue } of GAUGES) {
    new Gauge({
      name,
      help,
      registers: [context.metrics.registry],
      async collect() {
        try {
          this.set(await readValue(context));
        } catch (err) {
          context.log.warn({ err, metric: name }, 'metric read failed');
          this.set(NaN);
        }
      },
    });
  }
}
