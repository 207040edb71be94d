import type { Rating } from '@pilas/core/scoring';

export const themePreferences = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof themePreferences)[number];
export type ColorScheme = Exclude<ThemePreference, 'system'>;

/** Colors that are the same in both themes. They are backgrounds and decoration, never text on a surface. */
export const fills = {
  primary: '#d81b60',
  onPrimary: '#ffffff',
  decoration: '#ff3e7f',
  highlight: '#ffd23f',
  selected: '#2fe6b8',
  /** Text on `highlight`, `selected` and the rating fills. */
  onBright: '#241933',
  excellent: '#2fe6b8',
  good: '#a8e85c',
  mediocre: '#ffb03f',
  poor: '#ff5a5a',
  danger: '#c42b2b',
  seal: '#000000',
  onSeal: '#ffffff',
  scrim: '#0b0716b3',
} as const;

const darkColors = {
  background: '#1b1330',
  surface: '#241a3d',
  surfaceRaised: '#2f2350',
  border: '#ffffff17',
  text: '#fff6e9',
  textSecondary: '#b9aec9',
  primary: '#ff7aa6',
  highlight: '#ffd23f',
  ratingExcellent: '#2fe6b8',
  ratingGood: '#a8e85c',
  ratingMediocre: '#ffb03f',
  ratingPoor: '#ff7070',
  selected: '#2fe6b8',
  warning: '#ffb03f',
  danger: '#ff7070',
};

export type Colors = typeof darkColors;
export type TextColor = Exclude<keyof Colors, 'background' | 'surface' | 'surfaceRaised' | 'border'>;

const lightColors: Colors = {
  background: '#fdf8f0',
  surface: '#ffffff',
  surfaceRaised: '#f3ecf9',
  border: '#2419331a',
  text: '#241933',
  textSecondary: '#665a78',
  primary: '#c2185b',
  highlight: '#7d5e00',
  ratingExcellent: '#08745b',
  ratingGood: '#467008',
  ratingMediocre: '#955400',
  ratingPoor: '#c42b2b',
  selected: '#08745b',
  warning: '#955400',
  danger: '#c42b2b',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

export const ratingColors: Record<Rating, TextColor> = {
  excellent: 'ratingExcellent',
  good: 'ratingGood',
  mediocre: 'ratingMediocre',
  poor: 'ratingPoor',
};

/** The opacity of a text color behind text of the same color. A higher value lowers the contrast below 4.5. */
export const tintOpacity = 0.1;

/** Adds an alpha channel to a six-digit hexadecimal `color`. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
