import { useAppSelector } from '../../store/hooks';
import {
  selectEndedAlarm,
  selectReceivedAlarm,
} from '../../store/selectors/alarmSelectors';
import { selectSosResult } from '../../store/slices/sosSlice';
import { ActiveAlarmCard } from './ActiveAlarmCard';
import { EndNoticeCard } from './EndNoticeCard';
import { OwnResultCard } from './OwnResultCard';
import type { SlotCardLayout } from './SlotCard';

export type AlarmRouteName = 'AlarmDetail' | 'AlarmHistory';

interface Props extends SlotCardLayout {
  alarmId: string;
  announced?: boolean;
  onOpen: (routeName: AlarmRouteName, alarmId: string) => void;
}

/** The card for an id from `selectHomeAlarmIds`. */
export function HomeAlarmCard({ alarmId, announced, isNarrow, onOpen }: Props) {
  const active = useAppSelector(state => selectReceivedAlarm(state, alarmId));
  const ended = useAppSelector(state => selectEndedAlarm(state, alarmId));
  const ownResult = useAppSelector(selectSosResult);
  if (ownResult?.alarmId === alarmId) {
    return (
      <OwnResultCard
        result={ownResult}
        isNarrow={isNarrow}
        onPress={() => onOpen('AlarmHistory', alarmId)}
      />
    );
  }
  const cardProps = { isNarrow, onPress: () => onOpen('AlarmDetail', alarmId) };
  if (active) {
    return (
      <ActiveAlarmCard announced={announced} alarm={active} {...cardProps} />
    );
  }
  return ended && <EndNoticeCard alarm={ended} {...cardProps} />;
}
