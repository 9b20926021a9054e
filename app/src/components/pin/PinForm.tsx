import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@bavn/protocol';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../../theme/metrics';
import { useFontScale } from '../../theme/textRenderer';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { FontScaleLimit } from '../layout/FontScaleLimit';
import { Keypad, type KeypadAction } from './Keypad';
import { PinDots } from './PinDots';

/** Window heights from which each part fits. */
const MIN_HEIGHT_FOR_TITLE_AND_NOTICE = 500;
const MIN_HEIGHT_FOR_LARGE_KEYS = 720;
const MIN_HEIGHT_FOR_ICON = 800;
const LARGE_KEY_HEIGHT = 60;

interface Props {
  header: ReactNode;
  title: string;
  message: string;
  /** Replaces `message`, so that the keypad never moves. */
  notice: ReactNode;
  pin: string;
  submitLabel: string;
  busy: boolean;
  locked?: boolean;
  keypadAction?: KeypadAction;
  onChange: (pin: string) => void;
  onSubmit: () => void;
}

/** A whole screen. The keypad and the button are pinned; the texts above them scroll. */
export function PinForm({
  header,
  title,
  message,
  notice,
  pin,
  submitLabel,
  busy,
  locked = false,
  keypadAction,
  onChange,
  onSubmit,
}: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const hasLargeKeys = height >= MIN_HEIGHT_FOR_LARGE_KEYS;
  const hasIcon = height / fontScale >= MIN_HEIGHT_FOR_ICON;
  // Where both do not fit, the notice is the heading.
  const hasTitle =
    !notice ||
    hasLargeKeys ||
    height / fontScale >= MIN_HEIGHT_FOR_TITLE_AND_NOTICE;

  function changePin(nextPin: string): void {
    if (!busy && nextPin.length <= MAX_PIN_LENGTH) {
      onChange(nextPin);
    }
  }

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: palette.page, paddingBottom: insets.bottom },
      ]}
    >
      <FontScaleLimit region="pinned">
        {header}
        <ScrollView style={styles.texts} contentContainerStyle={styles.content}>
          {hasIcon && <IconTile hero icon="lock" />}
          {hasTitle && (
            <Text
              role="heading"
              variant={hasLargeKeys ? 'title' : 'heading'}
              centered
            >
              {title}
            </Text>
          )}
          <View
            role={hasTitle ? undefined : 'heading'}
            style={hasLargeKeys && styles.message}
          >
            {notice ?? (
              <Text variant="detail" centered>
                {message}
              </Text>
            )}
          </View>
        </ScrollView>
        <View style={styles.dots}>
          <PinDots digitCount={pin.length} />
        </View>
        <View style={styles.controls}>
          <Keypad
            keyHeight={hasLargeKeys ? LARGE_KEY_HEIGHT : sizes.touchTarget}
            disabled={locked}
            action={keypadAction}
            onDigit={digit => changePin(pin + digit)}
            onDelete={() => changePin(pin.slice(0, -1))}
          />
          <Button
            label={submitLabel}
            disabled={locked || pin.length < MIN_PIN_LENGTH}
            busy={busy}
            onPress={onSubmit}
          />
        </View>
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  texts: { flexGrow: 0 },
  content: { gap: space.sm, paddingHorizontal: space.lg },
  message: { minHeight: 64 },
  dots: { flexGrow: 1, minHeight: space.xl, justifyContent: 'center' },
  controls: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
