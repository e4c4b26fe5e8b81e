import type { TextStyle } from 'react-native';

/** Each weight is its own family: Android can't pick among a loaded family's weights. */
export const fonts = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  semibold: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const textVariants = {
  display: { fontFamily: fonts.heavy, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  title: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  numeral: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.heavy, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.heavy,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export const FONT_STEPS = [1, 2, 3, 4, 5] as const;
type FontStep = (typeof FONT_STEPS)[number];

export interface ReadingSize {
  fontSize: number;
  lineHeight: number;
}

/** Sizes passages, stems, choices, explanations and tutor replies. */
export const readingSizes: Record<FontStep, ReadingSize> = {
  1: { fontSize: 14, lineHeight: 22 },
  2: { fontSize: 16, lineHeight: 25 },
  3: { fontSize: 18, lineHeight: 28 },
  4: { fontSize: 21, lineHeight: 33 },
  5: { fontSize: 24, lineHeight: 37 },
};
