import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs, { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { syncBuiltinESMExports } from 'node:module';
import { Readable } from 'node:stream';
import {
  CHUNK_DURATION_HEADER,
  CHUNK_START_HEADER,
  HOUR_MS,
  MAX_CHUNK_BYTES,
  MAX_RECORDING_BYTES,
} from '@bavn/protocol';
import { expect, test, vi } from 'vitest';
import { raiseAlarm } from '../support/alarms';
import { createMember } from '../support/members';
import { createRecordingAlarm } from '../support/recordings';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Sends the headers and leaves the body open. */
function beginUpload({ getChunkUrl, authorization }, contentLength: number) {
  const upload = request(getChunkUrl(1), {
    method: 'PUT',
    headers: {
      authorization,
      'content-type': 'video/mp4',
      'content-length': contentLength,
    },
  });
  upload.on('error', () => {});
  upload.flushHeaders();
  return upload;
}

test('the receipt describes the chunk, with deletion 48 hours after the alarm began', async () => {
  const { putChunk } = await createRecordingAlarm(server);
  const startedAt = server.getTimestamp();
  const deleteAt = server.getTimestamp(48 * HOUR_MS);
  const bytes = randomBytes(5000);
  await server.advanceClock(HOUR_MS);

  const response = await putChunk(1, bytes, {
    'content-type': 'Video/MP4; codecs=avc1',
    [CHUNK_START_HEADER]: startedAt,
    [CHUNK_DURATION_HEADER]: '9800',
  });

  expect(response.body).toEqual({
    seq: 1,
    kind: 'video',
    mimeType: 'video/mp4',
    startedAt,
    durationMs: 9800,
    sizeBytes: 5000,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    uploadedAt: server.getTimestamp(),
    deleteAt,
    isAlarmActive: true,
  });
});

test.each([
  ['video/webm;codecs=vp8,opus', 'video/webm'],
  ['video/mp4 ; codecs="avc1.42E01E, mp4a.40.2"', 'video/mp4'],
  ['audio/*', 'audio/*'],
])('Content-Type: %s is stored as %s', async (contentType, mimeType) => {
  const { putChunk } = await createRecordingAlarm(server);
  const response = await putChunk(0, 'bytes', { 'content-type': contentType });
  expect(response.body).toMatchObject({ seq: 0, mimeType });
});

test('the stored file holds no plaintext', async () => {
  const { putChunk, listFilePaths } = await createRecordingAlarm(server);
  await putChunk(1, Buffer.alloc(200_000, 'RIFFWAVE'));
  const storedBytes = await readFile(listFilePaths()[0]);
  expect(storedBytes.length).toBeGreaterThan(200_000);
  expect(storedBytes.includes('RIFFWAVE')).toBe(false);
});

test('concurrent uploads of the same bytes all succeed and store one file', async () => {
  const { putChunk, listFilePaths } = await createRecordingAlarm(server);
  const bytes = randomBytes(100_000);
  const responses = await Promise.all([1, 2, 3].map(() => putChunk(1, bytes)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(listFilePaths()).toHaveLength(1);
});

test('other bytes for a stored number get 409 and change nothing', async () => {
  const { putChunk, getChunk, listFilePaths } =
    await createRecordingAlarm(server);
  await putChunk(1, 'first');
  expect((await putChunk(1, 'second')).status).toBe(409);
  expect(String((await getChunk(1)).bytes)).toBe('first');
  expect(listFilePaths()).toHaveLength(1);
});

test('a chunk is stored after the alarm has ended', async () => {
  const { putChunk } = await createRecordingAlarm(server);
  await server.advanceClock(3 * HOUR_MS);
  expect((await putChunk(1)).body).toMatchObject({
    seq: 1,
    isAlarmActive: false,
  });
});

test('a chunk postpones the expiry of the alarm', async () => {
  const { putChunk, sender, alarm } = await createRecordingAlarm(server);
  await server.advanceClock(1.5 * HOUR_MS);
  await putChunk(1);
  await server.advanceClock(1.5 * HOUR_MS);
  expect((await sender.get(`/alarms/${alarm.id}`)).body.state).toBe('active');
});

test('a chunk of the maximum size is stored', async () => {
  const { putChunk } = await createRecordingAlarm(server);
  expect((await putChunk(1, Buffer.alloc(MAX_CHUNK_BYTES))).status).toBe(200);
});

test('an oversized Content-Length gets 413 before any of the body is sent', async () => {
  const upload = beginUpload(
    await createRecordingAlarm(server),
    MAX_CHUNK_BYTES + 1,
  );
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

test('an oversized body without Content-Length gets 413 and leaves no file', async () => {
  const { putChunk, listFilePaths } = await createRecordingAlarm(server);
  const body = Readable.from([
    Buffer.alloc(MAX_CHUNK_BYTES),
    Buffer.alloc(1_000_000),
  ]);
  expect((await putChunk(1, body)).body.error.code).toBe('payload_too_large');
  expect(listFilePaths()).toEqual([]);
});

test('an aborted upload leaves no file', async () => {
  const client = await createRecordingAlarm(server);
  const upload = beginUpload(client, 100_000);
  upload.write(randomBytes(50_000));
  await expect.poll(client.listFilePaths).toHaveLength(1);
  upload.destroy();
  await expect.poll(client.listFilePaths).toEqual([]);
});

test('an aborted upload logs no warning', async () => {
  const client = await createRecordingAlarm(server);
  const upload = beginUpload(client, 100_000);
  upload.write(randomBytes(50_000));
  await expect.poll(client.listFilePaths).toHaveLength(1);
  server.logLines.splice(0);

  upload.destroy();
  await expect.poll(client.listFilePaths).toEqual([]);
  await client.putChunk(1);

  expect(server.logLines.join()).not.toMatch(/"level":[45]0/);
});

test('an exhausted quota refuses a new chunk but not a replay', async () => {
  const { putChunk, alarm } = await createRecordingAlarm(server);
  await Promise.all([1, 2, 3, 4].map(seq => putChunk(seq, 'bytes')));
  await server.context.db
    .updateTable('recordings')
    .set({ sizeBytes: MAX_RECORDING_BYTES / 4 })
    .where('alarmId', '=', alarm.id)
    .execute();

  expect((await putChunk(5)).body.error.code).toBe('recording_quota_exceeded');
  expect((await putChunk(4, 'bytes')).status).toBe(200);
});

test('a full disk answers 503 with Retry-After, and stops no alarm', async ({
  onTestFinished,
}) => {
  const { putChunk } = await createRecordingAlarm(server);
  const statfs = vi
    .spyOn(fs, 'statfs')
    .mockResolvedValue({ bavail: 10, bsize: 4096 });
  syncBuiltinESMExports();
  onTestFinished(() => {
    statfs.mockRestore();
    syncBuiltinESMExports();
  });

  const response = await putChunk(1);

  expect(response.status).toBe(503);
  expect(response.headers.get('retry-after')).toBe('5');
  expect((await raiseAlarm(server, await createMember(server))).state).toBe(
    'active',
  );
});

test.each(['0001-01-01T00:00:00Z', '9999-12-31T23:59:59Z'])(
  'a start time of %s is clamped',
  async startedAt => {
    const { putChunk } = await createRecordingAlarm(server);
    const { body } = await putChunk(1, 'bytes', {
      [CHUNK_START_HEADER]: startedAt,
    });
    expect([
      server.getTimestamp(-48 * HOUR_MS),
      server.getTimestamp(),
    ]).toContain(body.startedAt);
  },
);

test.each([
  ['an HTML body', 415, 1, 'bytes', { 'content-type': 'text/html' }],
  ['a JSON body', 415, 1, '{}', { 'content-type': 'application/json' }],
  ['an empty body', 400, 1, '', {}],
  ['a negative seq', 400, -1, 'bytes', {}],
  ['a seq above the integer range', 400, 2 ** 31, 'bytes', {}],
  ['a path as seq', 400, '..%2F..%2Fx', 'bytes', {}],
  [
    'a malformed start time',
    400,
    1,
    'bytes',
    { [CHUNK_START_HEADER]: 'yesterday' },
  ],
])('%s gets %i', async (_name, expectedStatus, seq, body, headers) => {
  const { putChunk, listFilePaths } = await createRecordingAlarm(server);
  expect((await putChunk(seq, body, headers)).status).toBe(expectedStatus);
  expect(listFilePaths()).toEqual([]);
});

test('a database failure during authentication answers 503', async () => {
  const { putChunk } = await createRecordingAlarm(server);
  const selectFrom = vi
    .spyOn(server.context.db, 'selectFrom')
    .mockImplementation(() => {
      throw new Error('Connection terminated');
    });
  const response = await putChunk(1);
  selectFrom.mockRestore();
  expect(response.status).toBe(503);
});
