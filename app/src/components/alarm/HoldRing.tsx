import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { HOLD_DURATION_MS } from '../../hooks/useSosHold';
import { brandColors } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const REDUCED_MOTION_STEP_COUNT = 3;

interface Props {
  diameter: number;
  strokeWidth: number;
  isFilling: boolean;
  isPractice: boolean;
}

/** Under "reduce motion" the ring advances in one step per second. */
export function HoldRing({
  diameter,
  strokeWidth,
  isFilling,
  isPractice,
}: Props) {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;

  useEffect(() => {
    if (!isFilling) {
      return;
    }
    progress.set(
      withTiming(1, {
        duration: HOLD_DURATION_MS,
        easing: isMotionReduced
          ? Easing.steps(REDUCED_MOTION_STEP_COUNT, false)
          : Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => progress.set(0);
  }, [isFilling, isMotionReduced, progress]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));
  const progressColor = isPractice ? palette.action : brandColors.sosProgress;
  const circle = { cx: center, cy: center, r: radius, strokeWidth };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width={diameter} height={diameter} fill="none">
        <Circle
          {...circle}
          stroke={palette[isPractice ? 'info' : 'danger'].tint}
        />
        <AnimatedCircle
          {...circle}
          animatedProps={animatedProps}
          stroke={isFilling ? progressColor : 'none'}
          strokeDasharray={[circumference, circumference]}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
});
