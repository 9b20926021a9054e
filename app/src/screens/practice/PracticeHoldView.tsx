import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SosButton } from '../../components/alarm/SosButton';
import { MaxFontScaleContext, Text } from '../../components/common/Text';
import { PracticeHeader } from '../../components/practice/PracticeHeader';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import type { HoldSource } from '../../hooks/useSosHold';
import { space } from '../../theme/metrics';

/** The button must not be in a scroll view, so larger text would crowd it out. */
const MAX_FONT_SCALE = 1.3;
const REGULAR_DIAMETER = 244;
const COMPACT_DIAMETER = 180;

export function PracticeHoldView({ onCompleted }: { onCompleted: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactScreen();
  const [holdSource, setHoldSource] = useState<HoldSource | null>(null);
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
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
    </MaxFontScaleContext>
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
