import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { elevations, radii, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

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
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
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
  content: { gap: space.md, padding: space.lg, paddingBottom: space.sm },
  footer: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
