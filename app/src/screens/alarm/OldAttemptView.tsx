import { useTranslation } from 'react-i18next';
import { UnsentHeadline } from '../../components/alarm/UnsentHeadline';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/layout/Screen';
import { formatDate } from '../../i18n/formatTime';
import {
  confirmOldAttempt,
  stopTrying,
} from '../../services/alarm/sosCommands';
import { useAppDispatch } from '../../store/hooks';

export function OldAttemptView({ startedAtMs }: { startedAtMs: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen
      footer={
        <>
          <Button
            variant="danger"
            icon="campaign"
            label={t('alarm.oldAttempt.send')}
            onPress={() => dispatch(confirmOldAttempt())}
          />
          <Button
            variant="outlined"
            label={t('alarm.oldAttempt.discard')}
            onPress={() => dispatch(stopTrying())}
          />
        </>
      }
    >
      <UnsentHeadline
        icon="history"
        title={t('alarm.oldAttempt.title')}
        message={t('alarm.oldAttempt.message', {
          time: formatDate(t, startedAtMs, 'dateTime'),
        })}
      />
    </Screen>
  );
}
