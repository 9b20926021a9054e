import { randomUUID } from 'node:crypto';
import {
  type Coordinates,
  offsetCoordinates,
  ownAlarmSchema,
  type ReportedPoint,
} from '@bavn/protocol';
import { expect } from 'vitest';
import { applyRadiusChange } from '../../src/locations/applyRadiusChange';
import { createMember, type TestMember } from './members';
import type { TestServer } from './testServer';

export const COPENHAGEN = { lat: 55.6761, lng: 12.5683 };

let originCount = 0;

/** A location 30 km from the previous one, so that tests on one database do not alert each other. */
export function createOrigin(): Coordinates {
  originCount += 1;
  return offsetCoordinates(COPENHAGEN, { northM: -30_000 * originCount });
}

/** Reports one point, dated now by default. In a trail, a second point with the same `at` is a replay. */
export async function reportPosition(
  server: TestServer,
  member: TestMember,
  point: Coordinates & Partial<ReportedPoint>,
) {
  const sentAt = server.getTimestamp();
  const response = await member.put('/me/location', {
    sentAt,
    points: [{ accuracyM: 10, at: sentAt, ...point }],
  });
  expect(response.status).toBe(200);
}

export async function setAlertRadius(
  { context }: TestServer,
  member: TestMember,
  alertRadiusKm: number | null,
) {
  await context.db
    .updateTable('members')
    .set({ alertRadiusKm })
    .where('key', '=', member.key)
    .execute();
  await applyRadiusChange(context, member.key);
}

/** Creates a member with a fresh position at `coordinates`. */
export async function createMemberAt(
  server: TestServer,
  coordinates: Coordinates,
  {
    radiusKm,
    ...options
  }: Parameters<typeof createMember>[1] & { radiusKm?: number | null } = {},
) {
  const member = await createMember(server, options);
  if (radiusKm !== undefined) {
    await setAlertRadius(server, member, radiusKm);
  }
  await reportPosition(server, member, coordinates);
  return member;
}

export function createAlarmRequest(
  server: TestServer,
  coordinates: Coordinates | null,
) {
  const sentAt = server.getTimestamp();
  return {
    id: randomUUID(),
    sentAt,
    location: coordinates && { ...coordinates, accuracyM: 10, at: sentAt },
  };
}

export async function raiseAlarm(
  server: TestServer,
  sender: TestMember,
  coordinates: Coordinates | null = COPENHAGEN,
) {
  const response = await sender.post(
    '/alarms',
    createAlarmRequest(server, coordinates),
  );
  expect(response.body).toMatchObject({ state: 'active' });
  return ownAlarmSchema.parse(response.body);
}
