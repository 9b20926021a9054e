import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

interface Props {
  header?: ReactNode;
  /** The main actions, pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: palette.page,
          paddingBottom: hasTabBar ? 0 : insets.bottom,
        },
      ]}
    >
      {header}
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  footer: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
