import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePorts } from '../../hooks/usePorts';
import { radii, space } from '../../theme/metrics';
import { brandColors, palettes } from '../../theme/palette';
import { ColorSchemeContext } from '../../theme/usePalette';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { FontScaleLimit } from './FontScaleLimit';
import { ScrollingBody } from './ScrollingBody';
import { SetOpenSheetCountContext } from './SheetHost';

const ENTERING_DURATION_MS = 150;
const ENTERING_ANIMATION = FadeInDown.duration(ENTERING_DURATION_MS);

interface Props {
  title: string;
  onClose: () => void;
  /** The main actions, pinned below the scrolling content. */
  footer?: ReactNode;
  /** Rendered in `SheetHost`, outside the navigator's context. */
  children: ReactNode;
}

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const { t } = useTranslation();
  const colorScheme = useContext(ColorSchemeContext);
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  const navigation = useContext(NavigationContext);
  const insets = useSafeAreaInsets();
  const { screenReader } = usePorts();
  const titleRef = useRef<View>(null);

  // A screen reader cannot focus the title while it is transparent.
  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current) {
        screenReader.focusView(titleRef.current);
      }
    }, ENTERING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [screenReader]);

  // It would otherwise cover the next screen, such as one that a notification opens.
  useEffect(
    () => navigation?.addListener('blur', () => onClose()),
    [navigation, onClose],
  );

  useEffect(() => {
    setOpenSheetCount?.(count => count + 1);
    return () => setOpenSheetCount?.(count => count - 1);
  }, [setOpenSheetCount]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <ColorSchemeContext value={colorScheme}>
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          <Pressable
            aria-hidden
            android_disableSound
            tabIndex={-1}
            onPress={onClose}
            style={styles.backdrop}
          />
          <Animated.View
            entering={ENTERING_ANIMATION}
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              {
                backgroundColor: palettes[colorScheme].page,
                borderColor: palettes[colorScheme].line,
                paddingBottom: insets.bottom,
              },
            ]}
          >
            <View style={styles.header}>
              <View
                ref={titleRef}
                accessible
                role="heading"
                style={styles.title}
              >
                <FontScaleLimit region="pinned">
                  <Text variant="heading">{title}</Text>
                </FontScaleLimit>
              </View>
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            <ScrollingBody footer={footer} contentStyle={styles.content}>
              {children}
            </ScrollingBody>
          </Animated.View>
        </View>
      </ColorSchemeContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: brandColors.scrim },
  backdrop: { flexGrow: 1, minHeight: space.xl },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
  content: { paddingTop: space.xs },
});
