import type { TextStyle } from 'react-native';

/** One family per weight: the file name resolves on Android, the PostScript name on iOS. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typeScale = {
  display: {
    fontFamily: extraBold,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: bold,
    fontSize: 24,
    lineHeight: 31,
    letterSpacing: -0.5,
  },
  heading: {
    fontFamily: semiBold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  label: {
    fontFamily: semiBold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
