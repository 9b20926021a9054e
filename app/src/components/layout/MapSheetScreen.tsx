import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { elevations, radii } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { ScrollingBody } from './ScrollingBody';

interface Props {
  header?: ReactNode;
  /** A `LiveMap`, followed by any controls that float over it. */
  map: ReactNode;
  /** The main actions, pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A map under a sheet. The sheet grows with its content, then scrolls. */
export function MapSheetScreen({ header, map, footer, children }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: palette.page }]}>
      {header}
      <View style={styles.map}>{map}</View>
      <View
        style={[
          styles.sheet,
          { backgroundColor: palette.page, paddingBottom: insets.bottom },
        ]}
      >
        <ScrollingBody footer={footer}>{children}</ScrollingBody>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  map: { flexGrow: 1, minHeight: '30%', overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: elevations.sheet,
    overflow: 'hidden',
  },
});
