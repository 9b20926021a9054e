import { randomUUID } from 'node:crypto';
import { DISTRICT_CENTER } from '@bavn/dev/web/device/deviceState';
import {
  offsetCoordinates,
  type Walk,
  type WalkingRoute,
  type WalkRequest,
} from '@bavn/protocol';
import type { TestMember } from './members';

/** Starts a walk of about 1 km through the API. */
export async function startWalk(
  walker: TestMember,
  overrides: Partial<WalkRequest> = {},
): Promise<Walk> {
  const to = offsetCoordinates(DISTRICT_CENTER, { northM: -800, eastM: 400 });
  const route = await walker.request<WalkingRoute>('POST', '/routes', {
    from: DISTRICT_CENTER,
    to,
  });
  return walker.request<Walk>('POST', '/walks', {
    id: randomUUID(),
    destination: { ...to, label: 'Elmegade 14' },
    path: route.path,
    isPathEstimated: route.estimated,
    durationMin: 16,
    ...overrides,
  });
}
