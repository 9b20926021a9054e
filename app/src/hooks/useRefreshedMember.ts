import type { Member } from '@bavn/protocol';
import { memberApi } from '../api/memberApi';
import { useAppSelector } from '../store/hooks';
import { selectMember } from '../store/slices/sessionSlice';

/** The stored member, which is fetched again on mount. */
export function useRefreshedMember(): Member | null {
  memberApi.useGetMemberQuery(undefined, { refetchOnMountOrArgChange: true });
  return useAppSelector(selectMember);
}
