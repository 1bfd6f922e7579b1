import type { PropsWithChildren, ReactElement } from 'react';

import { getTheme, ThemeContext, useTheme } from './theme';

/** Renders `children` in the opposite colour scheme, for content on an inverted fill. */
export function InvertedTheme({ children }: PropsWithChildren): ReactElement {
  const { scheme, usesSystemFont } = useTheme();
  const theme = getTheme(scheme === 'light' ? 'dark' : 'light', usesSystemFont);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
