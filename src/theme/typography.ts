import type { TextStyle } from 'react-native';

/** Each weight is its own family. Android ignores a loaded font when `fontWeight` is also set. */
export const fontFamilies = {
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
  bold: 'SourceSans3_700Bold',
  brand: 'Poppins_600SemiBold',
} as const;

const { regular, semibold, bold, brand } = fontFamilies;

export const typography = {
  wordmark: { fontFamily: brand, fontSize: 32, lineHeight: 42, letterSpacing: -0.5 },
  tabTitle: { fontFamily: brand, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  detailTitle: { fontFamily: bold, fontSize: 26, lineHeight: 30 },
  featuredTitle: { fontFamily: bold, fontSize: 22, lineHeight: 28 },
  rowTitle: { fontFamily: semibold, fontSize: 18, lineHeight: 23 },
  agendaTitle: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  detailBody: { fontFamily: regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  excerpt: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  footnote: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 16 },
  chip: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  fieldLabel: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
