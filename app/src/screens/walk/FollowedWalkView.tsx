import { useTranslation } from 'react-i18next';
import { EmergencyCallButton } from '../../components/common/EmergencyCallButton';
import { MemberHeadline } from '../../components/common/MemberHeadline';
import { OfflineCallout } from '../../components/common/OfflineCallout';
import { Pill } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { MapSheetScreen } from '../../components/layout/MapSheetScreen';
import { TitleBar } from '../../components/layout/TitleBar';
import { TrailMap } from '../../components/walk/TrailMap';
import { WalkerFacts } from '../../components/walk/WalkerFacts';
import { TONE_BY_WALK_STATUS } from '../../components/walk/walkStatusTones';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatDate } from '../../i18n/formatTime';
import { getWalkStatus, type WalkSummary } from '../../store/walkSelectors';
import { space } from '../../theme/metrics';

/** A running walk, or one that ended without being confirmed safe. */
export function FollowedWalkView({ walk }: { walk: WalkSummary }) {
  const { t } = useTranslation();
  const { displayName } = walk.walker;
  const status = getWalkStatus(walk);
  const tone = TONE_BY_WALK_STATUS[status];
  const statusLabel = t(`walk.status.${status}`);
  const needsAttention = status !== 'active' && status !== 'arrived';
  useAnnouncement(statusLabel);
  return (
    <MapSheetScreen
      header={<TitleBar title={t('walk.follow.title')} />}
      map={<TrailMap walk={walk} />}
      footer={needsAttention && <EmergencyCallButton />}
    >
      <MemberHeadline
        displayName={displayName}
        tone={tone}
        status={<Pill tone={tone} label={statusLabel} />}
      >
        <Text variant="detail">
          {t('walk.expectedAt', {
            time: formatDate(
              t,
              walk.etaAt,
              walk.endedAt ? 'dateTime' : 'clockTime',
            ),
          })}
        </Text>
      </MemberHeadline>
      <OfflineCallout message={t('walk.follow.offline')} />
      <WalkerFacts walk={walk} />
      {needsAttention && (
        <Text variant="detail">{`${t(`walk.follow.${status}`)} ${t('walk.follow.advice')}`}</Text>
      )}
    </MapSheetScreen>
  );
}
