import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../hooks/usePorts';
import { space } from '../../theme/metrics';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

export function VersionLabel() {
  const { t } = useTranslation();
  const { appVersion } = usePorts().deviceInfo;
  return (
    <View style={styles.row}>
      <Text variant="detail">{t('settings.version', { appVersion })}</Text>
      <Pill label={t('settings.beta')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});
