import { rm, writeFile } from 'node:fs/promises';
import { MINUTE_MS, RECORDING_RETENTION_MS } from '@bavn/protocol';
import { beforeEach, expect, test } from 'vitest';
import { registerGauges } from '../../src/metrics/gauges';
import { createAlarmScenario } from '../support/alarmScenario';
import { raiseAlarm } from '../support/alarms';
import { createMember } from '../support/members';
import { createRecordingAlarm } from '../support/recordings';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { registry } = server.context.metrics;
registerGauges(server.context);

async function readMetric(name: string) {
  const lines = (await registry.metrics()).split('\n');
  return Number(lines.find(line => line.startsWith(`${name} `)).split(' ')[1]);
}

beforeEach(async () => {
  // Ends the previous test's alarms, and deletes their recordings.
  await server.advanceClock(RECORDING_RETENTION_MS);
  registry.resetMetrics();
});

test('times the fan-out of a new alarm, but not a repeated request', async () => {
  const { sender, origin } = await createAlarmScenario(server);
  await raiseAlarm(server, sender, origin);
  expect(await readMetric('bavn_alarm_fan_out_seconds_count')).toBe(1);
});

test('counts the alarms that matched nobody', async () => {
  await createAlarmScenario(server);
  await raiseAlarm(server, await createMember(server), null);
  expect(await readMetric('bavn_alarms_without_recipients_total')).toBe(1);
});

test('counts an alarm as unreached until a device acknowledges it', async () => {
  const { helper, path } = await createAlarmScenario(server);
  await server.advanceClock(MINUTE_MS);
  expect(await readMetric('bavn_unreached_alarms')).toBe(1);

  await helper.put(`${path}/receipt`);
  expect(await readMetric('bavn_unreached_alarms')).toBe(0);
});

test('reports a chunk past its deadline until the sweep deletes it', async () => {
  const { putChunk } = await createRecordingAlarm(server);
  await putChunk(1);
  await server.advanceClock(RECORDING_RETENTION_MS + MINUTE_MS, {
    shouldSweep: false,
  });
  expect(await readMetric('bavn_oldest_chunk_overdue_seconds')).toBe(60);

  await server.advanceClock(0);
  expect(await readMetric('bavn_oldest_chunk_overdue_seconds')).toBe(0);
});

test('a failing media directory hides no other metric', async ({
  onTestFinished,
}) => {
  const { MEDIA_DIRECTORY } = server.context.settings;
  await rm(MEDIA_DIRECTORY, { recursive: true });
  await writeFile(MEDIA_DIRECTORY, '');
  onTestFinished(() => rm(MEDIA_DIRECTORY));

  expect(await readMetric('bavn_oldest_chunk_overdue_seconds')).toBeNaN();
  expect(await readMetric('bavn_unreached_alarms')).toBe(0);
});
