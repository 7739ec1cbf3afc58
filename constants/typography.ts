import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  figures: 'BarlowSemiCondensed_600SemiBold',
} as const;

const { medium, semiBold, bold, figures } = FONT_FAMILIES;

export const TEXT_STYLES = {
  title: { fontFamily: semiBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.3 },
  heading: { fontFamily: semiBold, fontSize: 21, lineHeight: 26 },
  rowTitle: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: semiBold, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 17 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  button: {
    fontFamily: bold,
    fontSize: 15,
    lineHeight: 19,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: figures, fontSize: 18, lineHeight: 22 },
  readoutSmall: { fontFamily: figures, fontSize: 30, lineHeight: 36 },
  readoutMedium: { fontFamily: figures, fontSize: 40, lineHeight: 48 },
  readoutLarge: { fontFamily: figures, fontSize: 72, lineHeight: 84 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
