import type { ReactElement } from 'react';

import { OverlayProvider } from '../components/sheets/OverlayProvider';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { OpeningScreen } from '../screens/auth/OpeningScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { useSessionStore } from '../state/sessionStore';
import { AppNavigator } from './AppNavigator';

/** Renders the app for a ready session, and otherwise the screen that leads to one. */
export function SessionGate(): ReactElement {
  const status = useSessionStore((state) => state.status);

  if (status === 'ready') return <AppNavigator />;
  return (
    <OverlayProvider>
      {status === 'signedOut' && <WelcomeScreen />}
      {status === 'onboarding' && <OnboardingScreen />}
      {(status === 'opening' || status === 'failed') && <OpeningScreen />}
    </OverlayProvider>
  );
}
