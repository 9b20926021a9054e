import { MINUTE_MS } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import { formatFacts } from '../../i18n/formatList';
import { formatAge } from '../../i18n/formatTime';
import { useAppSelector } from '../../store/hooks';
import {
  type AlarmSummary,
  selectAlarmPosition,
} from '../../store/selectors/alarmSelectors';
import { MemberHeadline } from '../common/MemberHeadline';
import { Text } from '../common/Text';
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
  return (
    <MemberHeadline
      displayName={alarm.sender.displayName}
      tone="danger"
      status={<SenderPositionPill alarmId={alarm.id} />}
    >
      <AlarmProgress alarm={alarm} />
    </MemberHeadline>
  );
}
