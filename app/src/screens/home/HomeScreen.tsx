import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSlot } from '../../components/home/BottomSlot';
import { HomeHeader } from '../../components/home/HomeHeader';
import { SLOT_CARD_HEIGHT } from '../../components/home/SlotCard';
import { SosPanel } from '../../components/home/SosPanel';
import { TopSlot } from '../../components/home/TopSlot';
import { FontScaleLimit } from '../../components/layout/FontScaleLimit';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import type { HoldSource } from '../../hooks/useSosHold';
import { useSosPaywall } from '../../hooks/useSosPaywall';
import { useLimitedFontScale } from '../../theme/fontScaleLimits';
import { space } from '../../theme/metrics';

const REGULAR_HEIGHTS = { header: 64, bottomSlot: 130 };
const COMPACT_HEIGHTS = { header: 48, bottomSlot: 66 };

/** Both slots have fixed heights, so SOS keeps its position whatever they show. */
function HomeLayout() {
  const heights = useIsCompactScreen() ? COMPACT_HEIGHTS : REGULAR_HEIGHTS;
  const fontScale = Math.max(useLimitedFontScale(), 1);
  const [holdSource, setHoldSource] = useState<HoldSource | null>(null);
  const openPaywall = useSosPaywall();
  const isHolding = holdSource !== null;
  const slotStyle = [styles.slot, isHolding && styles.dimmed];
  return (
    <View style={styles.screen}>
      <HomeHeader height={heights.header} />
      <View
        aria-disabled={isHolding}
        style={[slotStyle, { height: SLOT_CARD_HEIGHT * fontScale }]}
      >
        <TopSlot />
      </View>
      <SosPanel
        holdSource={holdSource}
        onHoldChange={setHoldSource}
        onBlockedTouch={openPaywall}
      />
      <View
        aria-disabled={isHolding}
        style={[slotStyle, { height: heights.bottomSlot }]}
      >
        <BottomSlot />
      </View>
    </View>
  );
}

export function HomeScreen() {
  return (
    <FontScaleLimit region="pinned">
      <HomeLayout />
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: space.lg, paddingBottom: space.md },
  slot: { justifyContent: 'flex-end' },
  dimmed: { opacity: 0.2, pointerEvents: 'none' },
});
