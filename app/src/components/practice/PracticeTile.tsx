import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../home/ActionTile';

export function PracticeTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionTile
      icon="school"
      tone="safe"
      title={t('practice.title')}
      detail={t('practice.tileDetail')}
      onPress={() => navigation.navigate('Practice')}
    />
  );
}
