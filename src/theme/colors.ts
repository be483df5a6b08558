import palette from './palette.json';

export const COLORS_BY_SCHEME = {
  light: {...palette.shared, ...palette.light},
  dark: {...palette.shared, ...palette.dark},
};

export type ColorScheme = keyof typeof COLORS_BY_SCHEME;
export type ThemeColors = (typeof COLORS_BY_SCHEME)['light'];
export type ColorName = keyof ThemeColors;

/** An accent with three colours: `<tone>` for text, `<tone>Tint` behind it, and `<tone>Fill`. */
export type Tone = 'brand' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

/** Returns the `#RRGGBB` colour `hexColor` with `opacity`, from 0 to 1, as its alpha channel. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
