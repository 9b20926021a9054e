import { useTranslation } from 'react-i18next';
import { useGetAlarmHelpersQuery } from '../../api/safetyApi';
import { DoneButton } from '../../components/common/DoneButton';
import { QueryStatus } from '../../components/common/QueryStatus';
import { StatusMessage } from '../../components/common/StatusMessage';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { MisuseForm } from '../../components/safety/MisuseForm';
import type { ScreenProps } from '../../navigation/routes';

function HelperReport({ alarmId }: { alarmId: string }) {
  const { t } = useTranslation();
  const query = useGetAlarmHelpersQuery(alarmId);
  const helpers = query.currentData?.helpers;
  if (helpers && helpers.length > 0) {
    return (
      <MisuseForm alarmId={alarmId} reportedRole="helper" members={helpers} />
    );
  }
  return (
    <Screen
      header={<TitleBar title={t('safety.misuse.title')} />}
      footer={helpers && <DoneButton />}
    >
      {helpers ? (
        <StatusMessage
          icon="person-off"
          tone="neutral"
          title={t('safety.misuse.noHelpersTitle')}
          message={t('safety.misuse.noHelpersMessage')}
        />
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}

export function ReportAlarmScreen({ route }: ScreenProps<'ReportAlarm'>) {
  const { alarmId, sender } = route.params;
  return sender ? (
    <MisuseForm alarmId={alarmId} reportedRole="sender" members={[sender]} />
  ) : (
    <HelperReport alarmId={alarmId} />
  );
}
