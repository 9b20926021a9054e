import type { MemberSummary } from '@bavn/protocol';
import { useGetCircleLinksQuery } from '../api/circleApi';

/** The members who get this member's alarms and walks; `undefined` until the circle is loaded. */
export function useAcceptedContacts(): MemberSummary[] | undefined {
  const { data: links } = useGetCircleLinksQuery();
  return links
    ?.filter(({ role, status }) => role === 'owner' && status === 'accepted')
    .map(({ member }) => member);
}
