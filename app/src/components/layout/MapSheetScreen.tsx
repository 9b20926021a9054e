import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useHasLargeText } from '../../theme/fontScaleLimits';
import { elevations, radii } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { FontScaleLimit } from './FontScaleLimit';
import { ScrollingBody } from './ScrollingBody';

const MIN_MAP_HEIGHT_RATIO = 0.27;

interface Props {
  header?: ReactNode;
  /** A `LiveMap`, followed by any controls that float over it. */
  map: ReactNode;
  /** Height of a control over the top of the map. It is added to the map's minimum height. */
  mapTopInset?: number;
  /** The main actions, pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A map under a sheet. The sheet grows with its content, then scrolls. */
export function MapSheetScreen({
  header,
  map,
  mapTopInset = 0,
  footer,
  children,
}: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const minHeight =
    useWindowDimensions().height * MIN_MAP_HEIGHT_RATIO + mapTopInset;
  const isCompact = useIsCompactScreen();
  const hasLargeText = useHasLargeText();
  // A pinned map would leave room for two lines, so it follows the text.
  const isMapInline = isCompact && hasLargeText;
  return (
    <View style={[styles.screen, { backgroundColor: palette.page }]}>
      <FontScaleLimit region="pinned">{header}</FontScaleLimit>
      {!isMapInline && <View style={[styles.map, { minHeight }]}>{map}</View>}
      <View
        style={[
          isMapInline
            ? [styles.screen, { marginTop: mapTopInset }]
            : styles.sheet,
          { backgroundColor: palette.page, paddingBottom: insets.bottom },
        ]}
      >
        <ScrollingBody footer={footer}>
          {children}
          {isMapInline && <View style={styles.inlineMap}>{map}</View>}
        </ScrollingBody>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  map: { flexGrow: 1, overflow: 'hidden' },
  inlineMap: { height: 220, borderRadius: radii.card, overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: elevations.sheet,
    overflow: 'hidden',
  },
});
