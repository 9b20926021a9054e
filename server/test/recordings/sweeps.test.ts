import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS, MINUTE_MS } from '@bavn/protocol';
import { expect, test } from 'vitest';
import { createRecordingAlarm } from '../support/recordings';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** A directory as another database's server leaves it, last written `ageMs` ago. */
async function createUnknownDirectory(ageMs: number) {
  const path = join(server.context.settings.MEDIA_DIRECTORY, randomUUID());
  const modifiedAt = new Date(Date.now() - ageMs);
  await mkdir(path);
  await utimes(path, modifiedAt, modifiedAt);
  return path;
}

test('acceptance 7: the cleanup job removes the file and the row after 48 hours', async () => {
  const { putChunk, listFilePaths, listRows, directory } =
    await createRecordingAlarm(server);
  await putChunk(1);
  expect(listFilePaths()).toHaveLength(1);
  expect(await listRows()).toHaveLength(1);

  await server.advanceClock(48 * HOUR_MS + MINUTE_MS);

  expect(existsSync(directory)).toBe(false);
  expect(await listRows()).toEqual([]);
});

test('a chunk is readable until the millisecond before deleteAt', async () => {
  const { putChunk, getChunk } = await createRecordingAlarm(server);
  await putChunk(1);
  await server.advanceClock(48 * HOUR_MS - 1);
  expect((await getChunk(1)).status).toBe(200);
});

test('from deleteAt on, reads and uploads are refused before the sweep has run', async () => {
  const { putChunk, getChunk, sender, alarm } =
    await createRecordingAlarm(server);
  await putChunk(1);
  await server.advanceClock(48 * HOUR_MS, { shouldSweep: false });

  expect((await getChunk(1)).status).toBe(404);
  expect(
    (await sender.get(`/alarms/${alarm.id}/recordings`)).body.chunks,
  ).toEqual([]);
  expect((await putChunk(2)).body.error.code).toBe('recording_expired');
});

test('a file that a crash left without a row is removed at deleteAt', async () => {
  const { directory } = await createRecordingAlarm(server);
  await mkdir(directory);
  await writeFile(join(directory, 'partial'), 'bytes');
  await server.advanceClock(48 * HOUR_MS);
  expect(existsSync(directory)).toBe(false);
});

test("the next sweep removes a deleted member's media, and nobody else's", async () => {
  const deleted = await createRecordingAlarm(server);
  const retained = await createRecordingAlarm(server);
  await Promise.all([deleted.putChunk(1), retained.putChunk(1)]);
  await server.context.db
    .deleteFrom('members')
    .where('key', '=', deleted.sender.key)
    .execute();

  await server.advanceClock(0);

  expect(existsSync(deleted.directory)).toBe(false);
  expect(retained.listFilePaths()).toHaveLength(1);
});

test('an unknown directory under 48 hours old is kept, also by a server whose clock is ahead', async () => {
  const directory = await createUnknownDirectory(47 * HOUR_MS);
  await server.advanceClock(49 * HOUR_MS);
  expect(existsSync(directory)).toBe(true);
});

test('an unknown directory is removed 48 hours after its last write', async () => {
  const directory = await createUnknownDirectory(48 * HOUR_MS + MINUTE_MS);
  await server.advanceClock(0);
  expect(existsSync(directory)).toBe(false);
});

test('the sweep leaves entries that are not alarm directories', async () => {
  const path = join(server.context.settings.MEDIA_DIRECTORY, 'lost+found');
  await mkdir(path);
  await server.advanceClock(0);
  expect(existsSync(path)).toBe(true);
});
