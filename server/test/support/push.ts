import type { TestMember } from './members';
import type { TestServer } from './testServer';

/** Registers the member's id as her push token. */
export async function registerPushToken(member: TestMember) {
  await member.put('/me/push-token', { pushToken: member.id });
}

export function getPushedEvents(
  { pushMessages }: TestServer,
  member: TestMember,
) {
  return pushMessages
    .filter(({ pushToken }) => pushToken === member.id)
    .map(({ event }) => event);
}
