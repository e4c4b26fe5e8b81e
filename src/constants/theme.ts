import type { Section } from '@stemlark/domain/blueprint';
import { darkColors, lightColors, type Colors } from './colors';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = {
  sm: 8,
  segment: 10,
  md: 12,
  button: 14,
  lg: 16,
  xl: 20,
  pill: 999,
} as const;

export const size = {
  /** The least that anything tappable measures. */
  target: 44,
  button: 50,
  /** How far the Tutor disc rises above the tab bar. */
  tabOverhang: 14,
  /** The window width from which the rail replaces the tab bar. */
  wideFrom: 900,
  formWidth: 440,
  sheetWidth: 560,
  readingWidth: 720,
  pageWidth: 1080,
} as const;

export type Scheme = 'light' | 'dark';

/** A meaning or a section, drawn as an ink on its wash. */
export type Tone = 'neutral' | 'brand' | 'good' | 'bad' | 'warn' | Section;

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  tones: Record<Tone, { ink: string; wash: string }>;
}

function themeOf(scheme: Scheme, colors: Colors): Theme {
  return {
    scheme,
    colors,
    tones: {
      neutral: { ink: colors.inkSoft, wash: colors.raised },
      brand: { ink: colors.brandInk, wash: colors.brandWash },
      good: { ink: colors.goodInk, wash: colors.goodWash },
      bad: { ink: colors.badInk, wash: colors.badWash },
      warn: { ink: colors.warnInk, wash: colors.warnWash },
      ChemPhys: { ink: colors.chemPhys, wash: colors.chemPhysWash },
      CARS: { ink: colors.cars, wash: colors.carsWash },
      BioBiochem: { ink: colors.bioBiochem, wash: colors.bioBiochemWash },
      PsychSoc: { ink: colors.psychSoc, wash: colors.psychSocWash },
    },
  };
}

export const themes: Record<Scheme, Theme> = {
  light: themeOf('light', lightColors),
  dark: themeOf('dark', darkColors),
};
