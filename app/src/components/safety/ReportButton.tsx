import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StackParams } from '../../navigation/routes';
import { Button } from '../common/Button';

export function ReportButton(params: StackParams['ReportAlarm']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="quiet"
      size="small"
      icon="flag"
      label={t('safety.misuse.link')}
      onPress={() => navigation.navigate('ReportAlarm', params)}
    />
  );
}
