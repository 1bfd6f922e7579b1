import type { TextStyle } from 'react-native';

const FONT_FAMILIES = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  800: 'BricolageGrotesque_800ExtraBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  /** Upper bound of the system font scale. Large text scales less than body text. */
  maxFontScale?: number;
}

const TEXT_VARIANTS = {
  hero: { fontSize: 44, lineHeight: 47, weight: 800, letterSpacing: -1.4, maxFontScale: 1.1 },
  display: { fontSize: 32, lineHeight: 38, weight: 800, letterSpacing: -0.9, maxFontScale: 1.3 },
  sheetTitle: { fontSize: 24, lineHeight: 30, weight: 800, letterSpacing: -0.5, maxFontScale: 1.4 },
  figure: { fontSize: 38, lineHeight: 46, weight: 700, letterSpacing: -1.2, maxFontScale: 1.2 },
  title: { fontSize: 22, lineHeight: 28, weight: 700, letterSpacing: -0.4, maxFontScale: 1.5 },
  heading: { fontSize: 18, lineHeight: 24, weight: 700, letterSpacing: -0.3, maxFontScale: 1.7 },
  button: { fontSize: 16, lineHeight: 22, weight: 600 },
  label: { fontSize: 15, lineHeight: 20, weight: 600 },
  body: { fontSize: 15, lineHeight: 22, weight: 400 },
  secondary: { fontSize: 13, lineHeight: 18, weight: 400 },
  secondaryStrong: { fontSize: 13, lineHeight: 18, weight: 600 },
  caption: { fontSize: 12, lineHeight: 16, weight: 500 },
} satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getTextMetrics(variant: TextVariant): TextMetrics {
  return TEXT_VARIANTS[variant];
}

/** Each bundled weight is its own font family, so `fontWeight` applies to the system font only. */
export function getFontStyle(weight: FontWeight, usesSystemFont: boolean): TextStyle {
  return usesSystemFont ? { fontWeight: `${weight}` } : { fontFamily: FONT_FAMILIES[weight] };
}
