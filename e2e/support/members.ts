import { randomUUID } from 'node:crypto';
import { DISTRICT_CENTER } from '@bavn/dev/web/device/deviceState';
import type { Coordinates, Member, MemberUpdate } from '@bavn/protocol';
import { createRequestSender } from './requestSender';
import type { TemporaryDevServer } from '@bavn/dev/test/support/temporaryDevServer';

export interface MemberOptions extends MemberUpdate {
  /** `null` creates a member with name protection. */
  name?: string | null;
  pin?: string;
}

/** Creates a member who acts through the API, which is far cheaper than a phone. */
export async function createMember(
  server: TemporaryDevServer,
  {
    name = 'Freja Lund',
    pin = '1234',
    language = 'en',
    alertRadiusKm,
  }: MemberOptions = {},
) {
  const { id, token } = await createRequestSender(server.url)<{
    id: string;
    token: string;
  }>('POST', '/dev/members', { name, pin });
  const request = createRequestSender(server.url, token);
  const profile = await request<Member>('PATCH', '/me', {
    language,
    alertRadiusKm,
  });

  function createPoint(position: Coordinates) {
    const at = server.context.clock.now().toISOString();
    return { ...position, accuracyM: 8, at };
  }

  return {
    id,
    token,
    profile,
    request,
    async reportPosition(position: Coordinates) {
      const point = createPoint(position);
      await request('PUT', '/me/location', {
        sentAt: point.at,
        points: [point],
      });
    },
    raiseAlarm(position = DISTRICT_CENTER) {
      const location = createPoint(position);
      const body = { id: randomUUID(), sentAt: location.at, location };
      return request<{ id: string }>('POST', '/alarms', body);
    },
  };
}

export type TestMember = Awaited<ReturnType<typeof createMember>>;
