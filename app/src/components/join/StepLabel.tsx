import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { Text } from '../common/Text';

const STEP_COUNT = 2;

export function StepLabel({ stepNumber }: { stepNumber: number }) {
  const { t } = useTranslation();
  return (
    <Text variant="overline" centered style={styles.label}>
      {t('join.step', { stepNumber, stepCount: STEP_COUNT })}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: space.xl } });
