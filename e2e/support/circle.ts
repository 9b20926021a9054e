import type { Circle, InviteCode } from '@bavn/protocol';
import type { TestMember } from './members';

/** Makes `contact` an accepted contact of `owner`, through the API. */
export async function addCircleContact(
  owner: TestMember,
  contact: TestMember,
): Promise<void> {
  const { code } = await contact.request<InviteCode>('POST', '/circle/code');
  const { links } = await owner.request<Circle>('POST', '/circle/links', {
    code,
  });
  const link = links.find(
    ({ role, member }) => role === 'owner' && member.id === contact.id,
  );
  await contact.request('POST', `/circle/links/${link?.id}/accept`);
}
