import { MINUTE_MS } from '@bavn/protocol';
import { member as defaultMember } from './fixtures';
import { createTestDevice } from './testDevice';

export const ASSERTION_LINK = 'bavn://sign-in?assertion=a.b.c';

/** A device on which the broker verifies `member`, and the server accepts every PIN request. */
export function createDeviceWithBroker(member = defaultMember) {
  const device = createTestDevice();
  const { setHandler } = device.http;
  setHandler('POST /sign-in', () => ({
    authorizationUrl: 'https://localhost/auth',
    instanceSecret: 'instance-secret',
  }));
  setHandler('POST /sessions', () => ({ token: 'new-token', member }));
  setHandler('POST /me/pin/grant', () => ({
    expiresAt: new Date(Date.now() + 5 * MINUTE_MS).toISOString(),
  }));
  setHandler('PUT /me/pin', () => ({ ...member, hasPin: true }));
  const authorize = jest
    .spyOn(device.ports.identityBroker, 'authorize')
    .mockResolvedValue(ASSERTION_LINK);
  return { ...device, authorize };
}
