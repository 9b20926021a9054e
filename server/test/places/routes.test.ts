import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { COPENHAGEN, raiseAlarm } from '../support/alarms';
import {
  createUnnamedStreet,
  getPosition,
  importElements,
} from '../support/mapData';
import { createMember } from '../support/members';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
await importElements(server, createUnnamedStreet());
const routeRequest = { from: getPosition(10, 0), to: getPosition(75, 0) };

async function countBlockedConnections() {
  const { rows } = await sql`
    SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(server.context.db);
  return rows.length;
}

test.each(['/places/search', '/places/nearest', '/routes'])(
  '%s requires a session',
  async path => {
    expect((await server.anonymous.post(path, {})).status).toBe(401);
  },
);

test('a worker thread answers POST /routes', async () => {
  const member = await createMember(server);
  const { body } = await member.post('/routes', routeRequest);
  expect(body).toMatchObject({
    distanceM: 65,
    durationS: 50,
    estimated: false,
  });
});

test('an alarm is raised while more map requests are blocked than the main pool has connections', async () => {
  const walker = await createMember(server);
  const sender = await createMember(server);
  const lock = await server.context.db.startTransaction().execute();
  await sql`LOCK maps.search_terms, maps.network_tiles`.execute(lock);
  const mapRequests = Array.from({ length: 12 }).flatMap(() => [
    walker.post('/routes', routeRequest),
    walker.post('/places/search', { text: 'Aarhus', near: COPENHAGEN }),
  ]);

  try {
    // Two connections for search, and one for each routing thread.
    await expect.poll(countBlockedConnections, { timeout: 40_000 }).toBe(4);
    const alarm = await raiseAlarm(server, sender);
    expect((await sender.get(`/alarms/${alarm.id}`)).status).toBe(200);
  } finally {
    await lock.rollback().execute();
    await Promise.all(mapRequests);
  }
});
