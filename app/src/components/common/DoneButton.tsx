import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

/** The main action of a screen with nothing left to do: it goes back. */
export function DoneButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  );
}
