import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatName } from '../../i18n/formatName';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';

export function VerifiedName({ displayName }: { displayName: string | null }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.name}>
        {formatName(t, displayName)}
      </Text>
      <View accessible role="img" aria-label={t('common.verified')}>
        <Icon name="verified" color={palette.action} size={16} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
});
