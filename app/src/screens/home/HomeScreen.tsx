import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MaxFontScaleContext } from '../../components/common/Text';
import { BottomSlot } from '../../components/home/BottomSlot';
import { HomeHeader } from '../../components/home/HomeHeader';
import { SLOT_CARD_HEIGHT } from '../../components/home/SlotCard';
import { SosPanel } from '../../components/home/SosPanel';
import { TopSlot } from '../../components/home/TopSlot';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import type { HoldSource } from '../../hooks/useSosHold';
import { useSosPaywall } from '../../hooks/useSosPaywall';
import { space } from '../../theme/metrics';
import { useFontScale } from '../../theme/textRenderer';

/** Home does not scroll, so larger text would crowd out SOS. */
const MAX_FONT_SCALE = 1.3;

const REGULAR_HEIGHTS = { header: 64, bottomSlot: 130 };
const COMPACT_HEIGHTS = { header: 48, bottomSlot: 66 };

/** Both slots have fixed heights, so SOS keeps its position whatever they show. */
export function HomeScreen() {
  const heights = useIsCompactScreen() ? COMPACT_HEIGHTS : REGULAR_HEIGHTS;
  const systemFontScale = useFontScale();
  const fontScale = Math.min(Math.max(systemFontScale, 1), MAX_FONT_SCALE);
  const [holdSource, setHoldSource] = useState<HoldSource | null>(null);
  const openPaywall = useSosPaywall();
  const slotStyle = [styles.slot, holdSource !== null && styles.dimmed];
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={styles.screen}>
        <HomeHeader height={heights.header} />
        <View style={[slotStyle, { height: SLOT_CARD_HEIGHT * fontScale }]}>
          <TopSlot />
        </View>
        <SosPanel
          fontScale={fontScale}
          holdSource={holdSource}
          onHoldChange={setHoldSource}
          onBlockedTouch={openPaywall}
        />
        <View style={[slotStyle, { height: heights.bottomSlot * fontScale }]}>
          <BottomSlot />
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: space.lg, paddingBottom: space.md },
  slot: { justifyContent: 'flex-end' },
  dimmed: { opacity: 0.2, pointerEvents: 'none' },
});
