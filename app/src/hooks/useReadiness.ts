import { MINUTE_MS, PRESENCE_MAX_AGE_MS } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { useGetSuspensionQuery } from '../api/safetyApi';
import { formatDistance } from '../i18n/formatDistance';
import { formatDate } from '../i18n/formatTime';
import { getEntitlement } from '../services/billing/entitlement';
import { assessReadiness } from '../services/readiness/assessReadiness';
import { useAppSelector } from '../store/hooks';
import { selectConnectionStatus } from '../store/slices/connectionSlice';
import { selectIsPresenceStale } from '../store/slices/ownPositionSlice';
import { selectMember } from '../store/slices/sessionSlice';
import { useAcceptedContacts } from './useAcceptedContacts';
import { useServerTime } from './useServerTime';

/** The one source of Home's readiness card and of its screen. */
export function useReadiness() {
  const { t } = useTranslation();
  const nowMs = useServerTime(MINUTE_MS);
  const member = useAppSelector(selectMember);
  const permissions = useAppSelector(state => state.permissions.statuses);
  const connectionStatus = useAppSelector(selectConnectionStatus);
  const isPresenceStale = useAppSelector(selectIsPresenceStale);
  const hasRecentFix = useAppSelector(
    ({ ownPosition: { latestFix }, serverClock }) =>
      latestFix !== null &&
      nowMs - serverClock.offsetMs - latestFix.timestampMs <
        PRESENCE_MAX_AGE_MS,
  );
  const contactCount = useAcceptedContacts()?.length;
  const { data: suspension } = useGetSuspensionQuery();
  const entitlement = member ? getEntitlement(member, nowMs) : undefined;
  const radiusKm = member?.alertRadiusKm ?? 0;

  return {
    ...assessReadiness({
      permissions: permissions ?? undefined,
      entitlement,
      contactCount,
      isSuspended: suspension && suspension.suspendedAt !== null,
      connectionStatus,
      hasRecentFix,
      isPresenceStale,
      isRadiusOn: radiusKm > 0,
    }),
    /** Interpolation values for the `readiness` texts. */
    textValues: {
      radius: formatDistance(t, radiusKm * 1000),
      date: formatDate(t, entitlement?.periodEndMs ?? nowMs),
      contactCount,
    },
  };
}
