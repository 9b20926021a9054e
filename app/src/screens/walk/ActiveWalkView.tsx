import { WALK_EXTENSION_MIN } from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SosButton } from '../../components/alarm/SosButton';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { ListGroup } from '../../components/common/ListGroup';
import { OfflineCallout } from '../../components/common/OfflineCallout';
import { MapSheetScreen } from '../../components/layout/MapSheetScreen';
import { TitleBar } from '../../components/layout/TitleBar';
import { RouteProgress } from '../../components/walk/RouteProgress';
import { SharingStatus } from '../../components/walk/SharingStatus';
import { WalkCountdown } from '../../components/walk/WalkCountdown';
import { WalkerMap } from '../../components/walk/WalkerMap';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import type { HoldSource } from '../../hooks/useSosHold';
import { formatClockTime } from '../../i18n/formatTime';
import { raiseAlarm } from '../../services/alarm/sosCommands';
import { useAppDispatch } from '../../store/hooks';
import type { WalkSummary } from '../../store/selectors/walkSelectors';
import { space } from '../../theme/metrics';

interface Props {
  walk: WalkSummary;
  onHoldChange: (source: HoldSource | null) => void;
}

export function ActiveWalkView({ walk, onHoldChange }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactScreen();
  const walkId = walk.id;
  useAnnouncement(
    walk.state === 'active'
      ? t('walk.active.announcement', { time: formatClockTime(t, walk.etaAt) })
      : null,
  );
  return (
    <MapSheetScreen
      header={<TitleBar title={t('walk.active.title')} />}
      map={<WalkerMap walk={walk} />}
      // In the footer, SOS keeps its position when callouts come and go.
      footer={
        <>
          <View style={styles.row}>
            <View style={styles.fill}>
              <WalkCountdown walk={walk} />
            </View>
            <SosButton
              onHoldChange={onHoldChange}
              onHoldCompleted={() => dispatch(raiseAlarm())}
            />
          </View>
          <RouteProgress path={walk.path} />
          <View style={styles.row}>
            <Button
              variant="outlined"
              label={t('walk.active.extend', { minutes: WALK_EXTENSION_MIN })}
              onPress={() =>
                navigation.navigate('WalkPin', { walkId, action: 'extend' })
              }
            />
            <Button
              icon={isCompact ? undefined : 'check'}
              label={t('walk.active.arrive')}
              onPress={() =>
                navigation.navigate('WalkPin', { walkId, action: 'arrive' })
              }
              style={styles.fill}
            />
          </View>
        </>
      }
    >
      {walk.state === 'overdue' && (
        <Callout
          announced
          icon="notifications-active"
          message={t(
            walk.followers.length > 0
              ? 'walk.active.overdue'
              : 'walk.active.overdueAlone',
          )}
        />
      )}
      <OfflineCallout message={t('walk.active.offline')} />
      <ListGroup>
        <SharingStatus walk={walk} />
      </ListGroup>
    </MapSheetScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  fill: { flex: 1, alignSelf: 'center' },
});
