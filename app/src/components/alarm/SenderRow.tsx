import { MINUTE_MS } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useServerTime } from '../../hooks/useServerTime';
import { formatFacts } from '../../i18n/formatList';
import { formatAge } from '../../i18n/formatTime';
import {
  type AlarmSummary,
  selectAlarmPosition,
} from '../../store/helperSelectors';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme/metrics';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';
import { VerifiedName } from '../common/VerifiedName';
import { PositionAgePill } from '../map/PositionAge';

function AlarmProgress({ alarm }: { alarm: AlarmSummary }) {
  const { t } = useTranslation();
  const ageMs = useServerTime() - Date.parse(alarm.startedAt);
  const wholeMinutesMs = ageMs - (ageMs % MINUTE_MS);
  return (
    <Text variant="detail">
      {formatFacts(
        t('alarm.detail.raised', { age: formatAge(t, wholeMinutesMs) }),
        alarm.goingCount === 0
          ? t('alarm.detail.nobodyGoing')
          : t('alarm.goingCount', { count: alarm.goingCount }),
      )}
    </Text>
  );
}

function SenderPositionPill({ alarmId }: { alarmId: string }) {
  const position = useAppSelector(state => selectAlarmPosition(state, alarmId));
  return position && <PositionAgePill position={position} mode="alarm" />;
}

export function SenderRow({ alarm }: { alarm: AlarmSummary }) {
  const isCompact = useIsCompactScreen();
  const { displayName } = alarm.sender;
  return (
    <View style={styles.row}>
      {!isCompact && <Avatar displayName={displayName} tone="danger" />}
      <View style={styles.texts}>
        <VerifiedName displayName={displayName} />
        <AlarmProgress alarm={alarm} />
      </View>
      <SenderPositionPill alarmId={alarm.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
