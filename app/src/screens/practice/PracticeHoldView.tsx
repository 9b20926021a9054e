import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SosButton } from '../../components/alarm/SosButton';
import { Text } from '../../components/common/Text';
import { FontScaleLimit } from '../../components/layout/FontScaleLimit';
import { PracticeHeader } from '../../components/practice/PracticeHeader';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import type { HoldSource } from '../../hooks/useSosHold';
import { space } from '../../theme/metrics';

const REGULAR_DIAMETER = 244;
const COMPACT_DIAMETER = 180;

export function PracticeHoldView({ onCompleted }: { onCompleted: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactScreen();
  const [holdSource, setHoldSource] = useState<HoldSource | null>(null);
  return (
    <FontScaleLimit region="pinned">
      <PracticeHeader />
      <View style={styles.panel}>
        <SosButton
          isPractice
          diameter={isCompact ? COMPACT_DIAMETER : REGULAR_DIAMETER}
          onHoldChange={setHoldSource}
          onHoldCompleted={onCompleted}
        />
        <Text variant="heading" centered numberOfLines={1}>
          {t(`home.hold.${holdSource ?? 'idle'}.title`)}
        </Text>
      </View>
      <Text
        variant="detail"
        centered
        style={[styles.note, { marginBottom: insets.bottom }]}
      >
        {t('practice.closesByItself')}
      </Text>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  note: { padding: space.xl },
});
