import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import {
  MAX_FONT_SCALE,
  MaxFontScaleContext,
} from '../../theme/fontScaleLimits';

/** Window width, divided by the font scale, that fits the longest Danish word. */
const MIN_SCALED_WIDTH = 180;
const MAX_PINNED_FONT_SCALES = { compact: 1.2, regular: 1.4 };

interface Props {
  /** A `pinned` region does not scroll, so its text must leave room for the rest. */
  region: 'scrolling' | 'pinned';
  children: ReactNode;
}

export function FontScaleLimit({ region, children }: Props) {
  const { width } = useWindowDimensions();
  const screenSize = useIsCompactScreen() ? 'compact' : 'regular';
  const maxFontScale =
    region === 'pinned'
      ? MAX_PINNED_FONT_SCALES[screenSize]
      : Math.min(MAX_FONT_SCALE, Math.max(width / MIN_SCALED_WIDTH, 1));
  return (
    <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>
  );
}
