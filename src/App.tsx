import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { ThemeProvider } from './components/ThemeProvider';
import { SessionGate } from './navigation/SessionGate';
import { AppLockGate } from './screens/lock/AppLockGate';
import type { Services } from './services/services';
import { useDisplayPreferencesStore } from './state/displayPreferencesStore';
import { startLanguageSync } from './state/languageSync';
import { registerServices } from './state/serviceRegistry';
import { startSession } from './state/sessionLifecycle';
import { useSessionStore } from './state/sessionStore';
import { SESSION_TASKS } from './state/sessionTasks';
import { FONT_ASSETS } from './theme/fonts';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);
  const themePreference = useDisplayPreferencesStore((state) => state.themePreference);
  const isRestoring = useSessionStore((state) => state.status === 'restoring');
  // Text falls back to the system font when loading fails.
  const isReady = (areFontsLoaded || !!fontError) && arePreferencesLoaded && !isRestoring;

  useEffect(() => {
    registerServices(services);
    void Promise.resolve(useDisplayPreferencesStore.persist.rehydrate()).then(() =>
      setArePreferencesLoaded(true),
    );
    // The language is synced first, because session tasks translate notifications when they start.
    const stopLanguageSync = startLanguageSync();
    const stopSession = startSession(SESSION_TASKS);
    return () => {
      stopSession();
      stopLanguageSync();
    };
  }, [services]);

  useEffect(() => services.appearance.setColorScheme(themePreference), [services, themePreference]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <AppLockGate>
              <ErrorBoundary>
                <SessionGate />
              </ErrorBoundary>
            </AppLockGate>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
