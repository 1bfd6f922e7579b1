export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FAF9F6',
  surface: '#F5F4F1',
  text: '#121212',
  textSecondary: '#646464',
  border: '#D8D8D8',
  positive: '#166F37',
  negative: '#B91C1C',
  caution: '#92400E',
  blue: '#1D4ED8',
  teal: '#0E6D66',
  orange: '#B03A0A',
  violet: '#6D28D9',
  rose: '#BE123C',
  fuchsia: '#A21CAF',
  grey: '#57534E',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#121212',
  surface: '#1A1A1A',
  text: '#FAF9F6',
  textSecondary: '#B0B0B0',
  border: '#2E2E2E',
  positive: '#4ADE80',
  negative: '#F87171',
  caution: '#FBBF24',
  blue: '#60A5FA',
  teal: '#2DD4BF',
  orange: '#FB923C',
  violet: '#A78BFA',
  rose: '#FB7185',
  fuchsia: '#E879F9',
  grey: '#A8A29E',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Colours that are the same in both schemes. */
export const FIXED_COLORS = {
  ink: '#121212',
  paper: '#FAF9F6',
  gold: '#F5B83D',
  backdrop: '#00000080',
  transparent: '#00000000',
};

export const FLOATING_SHADOW = '0px 6px 18px #00000024';

/** Returns `hexColor` (`#RRGGBB`) at `opacity` (0 to 1). The default is the tint behind icons. */
export function getTint(hexColor: string, opacity = 0.12): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, '0');
}
