import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../../theme/metrics';

const PULSE_DURATION_MS = 900;
const MIN_PULSE_SCALE = 0.7;

interface Props {
  color: string;
  isPulsing: boolean;
}

export function MarkerHalo({ color, isPulsing }: Props) {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  useEffect(() => {
    if (!isPulsing || isMotionReduced) {
      return;
    }
    const shrink = withTiming(MIN_PULSE_SCALE, { duration: PULSE_DURATION_MS });
    scale.set(withRepeat(shrink, -1, true));
    return () => {
      cancelAnimation(scale);
      scale.set(1);
    };
  }, [isPulsing, isMotionReduced, scale]);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.halo,
        { backgroundColor: color },
        pulseStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: radii.round, opacity: 0.25 },
});
