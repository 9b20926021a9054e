import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { PracticeHeader } from '../../components/practice/PracticeHeader';
import { FactList } from '../../components/settings/FactList';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { playAlarmSound } from '../../services/practice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function PracticeAlarmView({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canNotify = useAppSelector(
    state => state.permissions.statuses?.notifications === 'granted',
  );
  useAnnouncement(t('practice.header.title'));
  return (
    <Screen
      header={<PracticeHeader />}
      footer={
        <Button
          variant="inverse"
          icon="dialpad"
          label={t('alarm.active.cancel')}
          onPress={onCancel}
        />
      }
    >
      <Text role="heading" variant="heading">
        {t('practice.alarm.title')}
      </Text>
      <FactList
        facts={[
          { icon: 'campaign', text: t('practice.alarm.alerted') },
          { icon: 'videocam', text: t('practice.alarm.recorded') },
          { icon: 'directions-run', text: t('practice.alarm.helpers') },
        ]}
      />
      {canNotify ? (
        <Button
          variant="tonal"
          icon="volume-up"
          label={t('practice.sound.play')}
          onPress={() => dispatch(playAlarmSound())}
        />
      ) : (
        <Callout
          icon="notifications-off"
          message={t('practice.sound.denied')}
        />
      )}
    </Screen>
  );
}
