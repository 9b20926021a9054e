import { randomUUID } from 'node:crypto';
import {
  offsetCoordinates,
  type WalkRequest,
  walkSchema,
} from '@bavn/protocol';
import { COPENHAGEN, reportPosition } from './alarms';
import { addCircleContact, createMember } from './members';
import type { TestServer } from './testServer';

export function createWalkRequest(overrides: Partial<WalkRequest> = {}) {
  return {
    id: randomUUID(),
    path: [offsetCoordinates(COPENHAGEN, { northM: 800 }), COPENHAGEN],
    destination: { ...COPENHAGEN, label: 'Elmegade 14' },
    durationMin: 10,
    ...overrides,
  };
}

/** A 10-minute walk to `COPENHAGEN` with the default buffer and one follower. */
export async function startFollowedWalk(
  server: TestServer,
  { pin }: { pin?: string } = {},
) {
  const walker = await createMember(server, { pin });
  const follower = await createMember(server, { name: 'Ida Skov' });
  const link = await addCircleContact(server, walker, follower);
  const request = createWalkRequest();
  const walk = walkSchema.parse((await walker.post('/walks', request)).body);
  const path = `/walks/${walk.id}`;
  return {
    walker,
    follower,
    link,
    request,
    walk,
    path,
    readWalk: async (reader = walker) => (await reader.get(path)).body,
    readNoticeTypes: async (reader = follower) =>
      (await reader.get('/notices')).body.notices.map(({ type }) => type),
    /** Reports a fix `distanceM` north of the destination, 15 s after the previous one. */
    async reportFix(distanceM: number, fields = {}) {
      await server.advanceClock(15_000, { shouldSweep: false });
      await reportPosition(server, walker, {
        ...offsetCoordinates(COPENHAGEN, { northM: distanceM }),
        parentId: walk.id,
        ...fields,
      });
    },
  };
}
