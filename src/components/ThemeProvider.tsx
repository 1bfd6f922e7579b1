import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useDisplayPreferencesStore } from '../state/displayPreferencesStore';
import { getTheme, ThemeContext } from '../theme/theme';

const SYSTEM_FONT_LANGUAGES = ['ja', 'zh'];

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { i18n } = useTranslation();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useDisplayPreferencesStore((state) => state.themePreference);
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemeContext value={getTheme(scheme, SYSTEM_FONT_LANGUAGES.includes(i18n.language))}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
