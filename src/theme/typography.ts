import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof fonts;

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 60, lineHeight: 68, letterSpacing: -1.5 },
  title: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  metric: { fontFamily: fonts.semibold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  section: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  headline: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  secondary: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** Replaces the large sizes on screens narrower than `COMPACT_WIDTH`. */
export const compactTypography: Partial<Record<TextVariant, TextStyle>> = {
  hero: { fontSize: 48, lineHeight: 56 },
  title: { fontSize: 29, lineHeight: 35 },
  metric: { fontSize: 25, lineHeight: 31 },
  figure: { fontSize: 20, lineHeight: 26 },
  section: { fontSize: 18, lineHeight: 23 },
  headline: { fontSize: 16, lineHeight: 21 },
  body: { fontSize: 16, lineHeight: 22 },
  secondary: { fontSize: 14, lineHeight: 19 },
};

/** The largest factors by which the system text size scales figures and running text. */
export const MAX_FONT_SCALE = { figure: 1.1, text: 1.5 } as const;
