import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Appearance } from 'react-native';

import { useDisplayPreferencesStore } from '../state/displayPreferencesStore';
import type { ColorScheme } from '../theme/colors';
import { getTheme, ThemeContext } from '../theme/theme';

const SYSTEM_FONT_LANGUAGES = ['ja', 'zh'];

function getSystemScheme(): ColorScheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

function subscribeToSystemScheme(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { i18n } = useTranslation();
  const systemScheme = useSyncExternalStore(subscribeToSystemScheme, getSystemScheme);
  const preference = useDisplayPreferencesStore((state) => state.themePreference);
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemeContext value={getTheme(scheme, SYSTEM_FONT_LANGUAGES.includes(i18n.language))}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
