import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useFocusProps } from '../../hooks/useFocusProps';
import { useFocusReturnTarget } from '../../hooks/useFocusReturn';
import { opacities, sizes } from '../../theme/metrics';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with a button role, the minimum touch target and pressed feedback. */
export function Touchable({ style, onPress, ...pressableProps }: Props) {
  const focusProps = useFocusProps();
  const { viewRef, registerPress } = useFocusReturnTarget();
  return (
    <Pressable
      ref={viewRef}
      role="button"
      // Android's touch sound would be audible in discreet mode.
      android_disableSound
      {...pressableProps}
      {...focusProps}
      onPress={event => {
        registerPress();
        onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
});
