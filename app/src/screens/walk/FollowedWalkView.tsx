import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmergencyCallButton } from '../../components/common/EmergencyCallButton';
import { MemberHeadline } from '../../components/common/MemberHeadline';
import { OfflineCallout } from '../../components/common/OfflineCallout';
import { Pill } from '../../components/common/Pill';
import { Text } from '../../components/common/Text';
import { MapSheetScreen } from '../../components/layout/MapSheetScreen';
import { TitleBar } from '../../components/layout/TitleBar';
import { FollowerAdvice } from '../../components/walk/FollowerAdvice';
import { TrailMap } from '../../components/walk/TrailMap';
import { WalkerFacts } from '../../components/walk/WalkerFacts';
import { TONE_BY_WALK_STATUS } from '../../components/walk/walkStatusTones';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatClockTime, formatDate } from '../../i18n/formatTime';
import { useAppSelector } from '../../store/hooks';
import {
  selectWalkerAlarmId,
  selectWalkStatus,
  type WalkSummary,
} from '../../store/selectors/walkSelectors';

/** A running walk, or one that ended without being confirmed safe. */
export function FollowedWalkView({ walk }: { walk: WalkSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = walk.walker;
  const status = useAppSelector(state => selectWalkStatus(state, walk));
  const alarmId = useAppSelector(state => selectWalkerAlarmId(state, walk));
  const tone = TONE_BY_WALK_STATUS[status];
  const statusLabel = t(`walk.status.${status}`);
  const needsAttention = status !== 'active' && status !== 'arrived';
  useAnnouncement(statusLabel);
  return (
    <MapSheetScreen
      header={<TitleBar title={t('walk.follow.title')} />}
      map={<TrailMap walk={walk} />}
      footer={
        alarmId ? (
          <Button
            variant="danger"
            icon="campaign"
            label={t('walk.follow.openAlarm')}
            onPress={() => navigation.navigate('AlarmDetail', { alarmId })}
          />
        ) : (
          needsAttention && <EmergencyCallButton />
        )
      }
    >
      <MemberHeadline
        displayName={displayName}
        tone={tone}
        status={<Pill tone={tone} label={statusLabel} />}
      >
        <Text variant="detail">
          {walk.endedAt
            ? t('walk.expectedOn', {
                time: formatDate(t, walk.etaAt, 'dateTime'),
              })
            : t('walk.expectedAt', { time: formatClockTime(t, walk.etaAt) })}
        </Text>
      </MemberHeadline>
      <OfflineCallout message={t('walk.follow.offline')} />
      <WalkerFacts walk={walk} />
      {needsAttention && status !== 'alarm' && (
        <FollowerAdvice walkId={walk.id} status={status} />
      )}
    </MapSheetScreen>
  );
}
