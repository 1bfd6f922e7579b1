import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** True for Japanese and Chinese, whose glyphs the bundled fonts lack. */
  usesSystemFont: boolean;
}

const themesByKey = new Map<string, Theme>();

/** Returns the same object for the same arguments, so that styles can be cached per theme. */
export function getTheme(scheme: ColorScheme, usesSystemFont: boolean): Theme {
  const key = `${scheme}:${usesSystemFont}`;
  const theme = themesByKey.get(key) ?? { scheme, colors: COLORS[scheme], usesSystemFont };
  themesByKey.set(key, theme);
  return theme;
}

export const ThemeContext = createContext(getTheme('light', false));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that `buildStyles` builds once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
