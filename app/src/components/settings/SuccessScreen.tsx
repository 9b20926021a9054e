import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../common/Button';
import { StatusMessage } from '../common/StatusMessage';
import { Screen } from '../layout/Screen';

export function SuccessScreen({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(title);
  return (
    <Screen
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <StatusMessage icon="check" tone="safe" title={title} message={message} />
    </Screen>
  );
}
