import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/usePalette';
import { FontScaleLimit } from './FontScaleLimit';
import { ScrollingBody } from './ScrollingBody';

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
      <FontScaleLimit region="pinned">{header}</FontScaleLimit>
      <ScrollingBody footer={footer}>{children}</ScrollingBody>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
