import type { ReactElement } from 'react';

import { OverlayProvider } from '../components/sheets/OverlayProvider';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { OpeningScreen } from '../screens/auth/OpeningScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { FinishDeletionScreen } from '../screens/settings/FinishDeletionScreen';
import { useDataStore } from '../state/dataStore';
import { useSessionStore } from '../state/sessionStore';
import { AppNavigator } from './AppNavigator';

/** Renders the app for a ready session, and otherwise the screen that leads to one. */
export function SessionGate(): ReactElement {
  const status = useSessionStore((state) => state.status);
  const isDeleting = useDataStore((state) => state.user?.isDeleting);

  if (status === 'ready' && !isDeleting) return <AppNavigator />;
  return (
    <OverlayProvider>
      {status === 'ready' && <FinishDeletionScreen />}
      {status === 'signedOut' && <WelcomeScreen />}
      {status === 'onboarding' && <OnboardingScreen />}
      {(status === 'opening' || status === 'failed') && <OpeningScreen />}
    </OverlayProvider>
  );
}
