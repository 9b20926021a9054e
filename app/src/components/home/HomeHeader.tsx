import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { BrandMark } from '../common/BrandMark';
import { Text } from '../common/Text';
import { SubscriptionPill } from './SubscriptionPill';

export function HomeHeader({ height }: { height: number }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.header, { height }]}>
      <BrandMark size={38} color={palette.logo} />
      <Text role="heading" variant="title" allowFontScaling={false}>
        {t('common.appName')}
      </Text>
      <View style={styles.subscription}>
        <SubscriptionPill />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  subscription: { flex: 1, alignItems: 'flex-end' },
});
