import { type ComponentType, createContext, useContext } from 'react';
import {
  Text,
  TextInput,
  type TextInputProps,
  type TextProps,
  useWindowDimensions,
} from 'react-native';

interface TextRenderer {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps>;
  /** The scale that both components apply. Defaults to the window's. */
  fontScale?: number;
}

/** The components that apply the system's text size. An entry point may provide its own. */
export const TextRendererContext = createContext<TextRenderer>({
  Text,
  TextInput,
});

export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return useContext(TextRendererContext).fontScale ?? fontScale;
}
