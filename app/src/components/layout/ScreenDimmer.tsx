import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectIsScreenDimmed } from '../../store/selectors/discreetSelectors';
import { brandColors } from '../../theme/palette';

/** Darkens everything below it during a discreet alarm, and takes no touches. */
export function ScreenDimmer() {
  const isDimmed = useAppSelector(selectIsScreenDimmed);
  return isDimmed ? (
    <View
      aria-hidden
      testID="screen-dimmer"
      style={[StyleSheet.absoluteFill, styles.dimmer]}
    />
  ) : null;
}

const styles = StyleSheet.create({
  dimmer: { backgroundColor: brandColors.dimmer, pointerEvents: 'none' },
});
