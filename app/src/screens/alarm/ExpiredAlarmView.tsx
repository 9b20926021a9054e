import { useTranslation } from 'react-i18next';
import { useGetAlarmTrailQuery } from '../../api/alarmTrailApi';
import { toRequestFailure } from '../../api/requestFailure';
import { EmergencyLocationCard } from '../../components/alarm/EmergencyLocationCard';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { EmergencyCallButton } from '../../components/common/EmergencyCallButton';
import { StatusMessage } from '../../components/common/StatusMessage';
import { MapSheetScreen } from '../../components/layout/MapSheetScreen';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { LiveMap } from '../../components/map/LiveMap';
import { DuressWarning } from '../../components/safety/DuressWarning';
import { ReportButton } from '../../components/safety/ReportButton';
import { formatShortName } from '../../i18n/formatName';
import type { EndedAlarm } from '../../store/slices/alarmsSlice';

interface Props {
  alarm: EndedAlarm;
  message: string;
}

/** The server gives the trail to the circle only. */
export function ExpiredAlarmView({ alarm, message }: Props) {
  const { t } = useTranslation();
  const trailQuery = useGetAlarmTrailQuery(alarm.id, {
    refetchOnMountOrArgChange: true,
  });
  const { code } = toRequestFailure(trailQuery.error);
  const isDenied = code === 'forbidden' || code === 'not_found';
  const trail = isDenied ? [] : (trailQuery.data?.points ?? []);
  const position = trail.at(-1);
  const { displayName } = alarm.sender;
  const title = t('alarm.end.expiredTitle');
  const layout = {
    header: <TitleBar title={formatShortName(t, displayName)} />,
    footer: <EmergencyCallButton />,
  };

  if (position) {
    return (
      <MapSheetScreen
        {...layout}
        map={
          <LiveMap
            markers={[
              {
                id: 'sender',
                kind: 'sender',
                position,
                displayName,
                isStale: true,
              },
            ]}
            lines={[{ id: 'trail', path: trail }]}
          />
        }
      >
        <DuressWarning alarm={alarm} />
        <Callout icon="timer-off" title={title} message={message} />
        <EmergencyLocationCard position={position} />
        <ReportButton alarmId={alarm.id} sender={alarm.sender} />
      </MapSheetScreen>
    );
  }
  return (
    <Screen {...layout}>
      <DuressWarning alarm={alarm} />
      <StatusMessage
        icon="timer-off"
        tone="caution"
        title={title}
        message={message}
      />
      {trailQuery.isError && !isDenied && (
        <Callout icon="cloud-off" message={t('alarm.end.trailFailed')}>
          <Button
            variant="outlined"
            size="small"
            label={t('common.retry')}
            onPress={() => void trailQuery.refetch()}
          />
        </Callout>
      )}
      <ReportButton alarmId={alarm.id} sender={alarm.sender} />
    </Screen>
  );
}
