import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { practiceStepChanged } from '../../store/slices/practiceSlice';
import { space } from '../../theme/metrics';
import { brandColors } from '../../theme/palette';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

/** Amber where a real alarm's header is red. */
export function PracticeHeader() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const color = brandColors.banner;
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" color={color}>
          {t('practice.header.title')}
        </Text>
        <Text variant="caption" color={color}>
          {t('practice.header.detail')}
        </Text>
      </View>
      <IconButton
        icon="close"
        label={t('practice.header.close')}
        color={color}
        onPress={() => dispatch(practiceStepChanged('closed'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
    marginBottom: space.md,
    backgroundColor: brandColors.flame,
  },
  texts: { flex: 1 },
});
