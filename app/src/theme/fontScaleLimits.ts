import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from './textRenderer';
import type { TextVariant } from './typeScale';

export const MAX_FONT_SCALE = 2;

/** The limit for body text. `FontScaleLimit` lowers it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Large variants get a fraction of the growth of body text, as in the system's own text styles. */
const GROWTH_FRACTION_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 0.25,
  title: 0.45,
  heading: 0.75,
  label: 0.85,
};

/** Window width, divided by the font scale, below which text needs the whole row. */
const MIN_WIDTH_FOR_DECORATION = 250;

export function useMaxFontScale(variant: TextVariant): number {
  const maxGrowth = useContext(MaxFontScaleContext) - 1;
  return 1 + maxGrowth * (GROWTH_FRACTION_BY_VARIANT[variant] ?? 1);
}

/** The scale of body text at this point of the tree. */
export function useLimitedFontScale(): number {
  return Math.min(useFontScale(), useContext(MaxFontScaleContext));
}

/** When true, rows stack and decorative icons are left out. */
export function useHasLargeText(): boolean {
  const { width } = useWindowDimensions();
  return width / useLimitedFontScale() < MIN_WIDTH_FOR_DECORATION;
}
