import { type ReactNode, useState } from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useFocusProps } from '../../hooks/useFocusProps';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { FontScaleLimit } from './FontScaleLimit';

interface Props {
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolling content above a pinned footer. A divider shows that content continues under the footer. */
export function ScrollingBody({ footer, contentStyle, children }: Props) {
  const palette = usePalette();
  const focusProps = useFocusProps();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > space.sm;
  return (
    <>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          Boolean(footer) && styles.aboveFooter,
          contentStyle,
        ]}
        // A hardware keyboard scrolls only what it can focus.
        tabIndex={contentHeight > viewportHeight ? 0 : undefined}
        {...focusProps}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height)
        }
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View
          style={[
            styles.footer,
            { borderColor: isOverflowing ? palette.line : palette.page },
          ]}
        >
          <FontScaleLimit region="pinned">{footer}</FontScaleLimit>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  aboveFooter: { paddingBottom: space.sm },
  footer: {
    gap: space.md,
    padding: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
  },
});
