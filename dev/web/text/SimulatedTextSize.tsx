import {
  TextRendererContext,
  useFontScale,
} from '@bavn/app/src/theme/textRenderer';
import { type ReactNode, useLayoutEffect, useMemo, useRef } from 'react';
import {
  StyleSheet,
  Text,
  TextInput,
  type TextInputProps,
  type TextProps,
} from 'react-native';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { useDeviceState } from '../device/useDeviceState';

function useScaledStyle({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: TextProps | TextInputProps) {
  const fontScale = useFontScale();
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    : 1;
  if (scale === 1) {
    return style;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    },
  ];
}

/** Shrinks a single line until it fits its width. */
function FittedText(props: TextProps) {
  const textRef = useRef<Text & HTMLElement>(null);
  const contentRef = useRef<HTMLSpanElement>(null);
  function fitContent() {
    const text = textRef.current;
    const content = contentRef.current;
    if (text && content) {
      content.style.fontSize = '';
      if (text.scrollWidth > text.clientWidth) {
        content.style.fontSize = `${(text.clientWidth - 2) / text.scrollWidth}em`;
      }
    }
  }
  useLayoutEffect(fitContent);
  return (
    <Text {...props} ref={textRef} onLayout={fitContent}>
      <span ref={contentRef}>{props.children}</span>
    </Text>
  );
}

function ScaledText(props: TextProps) {
  const Component = props.adjustsFontSizeToFit ? FittedText : Text;
  return <Component {...props} style={useScaledStyle(props)} />;
}

function ScaledTextInput(props: TextInputProps) {
  return <TextInput {...props} style={useScaledStyle(props)} />;
}

interface Props {
  device: SimulatedDevice;
  children: ReactNode;
}

/**
 * react-native-web has no font scale, and ignores `allowFontScaling`,
 * `maxFontSizeMultiplier` and `adjustsFontSizeToFit`. This applies all four.
 */
export function SimulatedTextSize({ device, children }: Props) {
  const { fontScale } = useDeviceState(device);
  const renderer = useMemo(
    () => ({ Text: ScaledText, TextInput: ScaledTextInput, fontScale }),
    [fontScale],
  );
  return <TextRendererContext value={renderer}>{children}</TextRendererContext>;
}
