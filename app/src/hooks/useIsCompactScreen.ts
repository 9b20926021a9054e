import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;

/** Whether the safe area is too short for the full-size layouts. */
export function useIsCompactScreen(): boolean {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < MIN_REGULAR_HEIGHT;
}
