import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { raiseAlarm } from './alarms';
import { createMember } from './members';
import type { TestServer } from './testServer';

/** Reads and writes the chunks of one alarm with one token. */
export function createChunkClient(
  server: TestServer,
  token: string,
  alarmId: string,
) {
  const authorization = `Bearer ${token}`;
  const directory = join(server.context.settings.MEDIA_DIRECTORY, alarmId);
  const getChunkUrl = (seq: number | string) =>
    `${server.url}/alarms/${alarmId}/recordings/${seq}`;
  return {
    authorization,
    directory,
    getChunkUrl,
    async putChunk(
      seq: number | string,
      body: RequestInit['body'] = randomBytes(1000),
      headers = {},
    ) {
      const response = await fetch(getChunkUrl(seq), {
        method: 'PUT',
        headers: { authorization, 'content-type': 'audio/wav', ...headers },
        body,
        duplex: 'half',
      });
      return {
        status: response.status,
        headers: response.headers,
        body: await response.json(),
      };
    },
    async getChunk(seq: number, headers = {}) {
      const response = await fetch(getChunkUrl(seq), {
        headers: { authorization, ...headers },
      });
      return {
        status: response.status,
        headers: response.headers,
        bytes: Buffer.from(await response.arrayBuffer()),
      };
    },
    listFilePaths: () =>
      existsSync(directory)
        ? readdirSync(directory).map(name => join(directory, name))
        : [],
    listRows: () =>
      server.context.db
        .selectFrom('recordings')
        .selectAll()
        .where('alarmId', '=', alarmId)
        .execute(),
  };
}

export async function createRecordingAlarm(server: TestServer) {
  const sender = await createMember(server);
  const alarm = await raiseAlarm(server, sender, null);
  return {
    sender,
    alarm,
    ...createChunkClient(server, sender.token, alarm.id),
  };
}
