import { createContext, useContext } from 'react';
import { type ColorScheme, type Palette, palettes } from './palette';

/** The root provides the system scheme; the sender's alarm screens override it with `dark`. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function usePalette(): Palette {
  return palettes[useContext(ColorSchemeContext)];
}
