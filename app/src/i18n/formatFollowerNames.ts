import type { MemberSummary } from '@bavn/protocol';
import type { TFunction } from 'i18next';
import { formatList } from './formatList';
import { formatFirstName } from './formatName';

const MAX_NAME_COUNT = 3;

/** "Karen and Ida", or "5 in your circle" when the names are many or protected. */
export function formatFollowerNames(
  t: TFunction,
  followers: MemberSummary[],
): string {
  if (
    followers.length > MAX_NAME_COUNT ||
    followers.some(({ displayName }) => displayName === null)
  ) {
    return t('walk.followerCount', { count: followers.length });
  }
  return formatList(
    t,
    followers.map(({ displayName }) => formatFirstName(t, displayName)),
  );
}
