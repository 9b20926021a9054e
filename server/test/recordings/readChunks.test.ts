import { randomBytes } from 'node:crypto';
import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { createSession } from '../../src/identity/sessions';
import { createAlarmScenario } from '../support/alarmScenario';
import { createMember } from '../support/members';
import { createChunkClient, createRecordingAlarm } from '../support/recordings';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { sender, helper, contact, alarm, path, putResponse } =
  await createAlarmScenario(server);
const stranger = await createMember(server);
const { putChunk, getChunk } = createChunkClient(
  server,
  sender.token,
  alarm.id,
);
const bytes = randomBytes(150_000);
await putResponse(helper, 'going');
await putChunk(2, 'bytes');
await putChunk(1, bytes, { 'content-type': 'video/mp4' });

test('the sender reads the bytes and type that she uploaded', async () => {
  const response = await getChunk(1);
  expect(response.headers.get('content-type')).toBe('video/mp4');
  expect(response.bytes.equals(bytes)).toBe(true);
});

test('the list is ordered by seq', async () => {
  const { body } = await sender.get(`${path}/recordings`);
  expect(body.chunks).toMatchObject([
    { seq: 1, kind: 'video' },
    { seq: 2, kind: 'audio' },
  ]);
});

test.each([
  ['bytes=0-1', 0, 1],
  ['bytes=65000-140000', 65_000, 140_000],
  ['bytes=100000-', 100_000, 149_999],
  ['bytes=-10', 149_990, 149_999],
  ['bytes=-999999', 0, 149_999],
  ['bytes=149999-999999', 149_999, 149_999],
])('Range: %s is served', async (range, start, end) => {
  const response = await getChunk(1, { range });
  expect(response.status).toBe(206);
  expect(response.headers.get('content-range')).toBe(
    `bytes ${start}-${end}/150000`,
  );
  expect(response.bytes.equals(bytes.subarray(start, end + 1))).toBe(true);
});

test('a range past the end gets 416', async () => {
  const response = await getChunk(1, { range: 'bytes=150000-' });
  expect(response.status).toBe(416);
  expect(response.headers.get('content-range')).toBe('bytes */150000');
});

test.each([
  ['a helper', helper],
  ['a circle contact', contact],
  ['a stranger', stranger],
])('%s can neither list, read nor add a chunk', async (_role, member) => {
  const client = createChunkClient(server, member.token, alarm.id);
  expect((await member.get(`${path}/recordings`)).status).toBe(404);
  expect((await client.getChunk(1)).status).toBe(404);
  expect((await client.putChunk(3)).status).toBe(404);
});

describe('an upload-only session', () => {
  function restrictSessions(memberKey: number) {
    return server.context.db
      .updateTable('sessions')
      .set({ isUploadOnly: true })
      .where('memberKey', '=', memberKey)
      .execute();
  }

  test('uploads to the alarm that it raised, and reads nothing', async () => {
    const client = await createRecordingAlarm(server);
    await restrictSessions(client.sender.key);
    expect((await client.putChunk(1)).status).toBe(200);
    expect((await client.getChunk(1)).status).toBe(401);
  });

  test("cannot upload to another session's alarm", async () => {
    const client = await createRecordingAlarm(server);
    const otherToken = await createSession(server.context, client.sender.key);
    await restrictSessions(client.sender.key);
    const response = await createChunkClient(
      server,
      otherToken,
      client.alarm.id,
    ).putChunk(1);
    expect(response.status).toBe(404);
  });
});

test('a modified file is not served', async () => {
  const client = await createRecordingAlarm(server);
  await client.putChunk(1);
  const [filePath] = client.listFilePaths();
  const storedBytes = await readFile(filePath);
  storedBytes[0] ^= 1;
  await writeFile(filePath, storedBytes);
  expect((await client.getChunk(1)).status).toBe(500);
});

test("a file copied from another member's alarm is not served", async () => {
  const source = await createRecordingAlarm(server);
  const target = await createRecordingAlarm(server);
  await Promise.all([source.putChunk(1), target.putChunk(1)]);
  await copyFile(source.listFilePaths()[0], target.listFilePaths()[0]);
  expect((await target.getChunk(1)).status).toBe(500);
});

test.each([
  ['a whole chunk', {}],
  ['a range', { range: 'bytes=0-9' }],
])(
  'reading %s from a failed media directory answers 503 with Retry-After',
  async (_name, headers) => {
    const client = await createRecordingAlarm(server);
    await client.putChunk(1);
    await rm(client.directory, { recursive: true });

    const response = await client.getChunk(1, headers);

    expect(response.status).toBe(503);
    expect(response.headers.get('retry-after')).toBe('5');
    expect(response.headers.has('content-range')).toBe(false);
    expect(JSON.parse(response.bytes.toString()).error.code).toBe(
      'unavailable',
    );
  },
);
