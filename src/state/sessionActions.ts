import type { Language, UserPreferences } from '../domain/users/user';
import { createUserCallable } from '../domain/users/userCallables';
import { getActiveDatabase } from './activeDatabase';
import { callServer } from './dataActions';
import { useDataStore } from './dataStore';
import { useDeviceStore } from './deviceStore';
import { getServices } from './serviceRegistry';
import { endSession, reopenSession } from './sessionLifecycle';

export function signUpWithEmail(email: string, password: string): Promise<void> {
  return getServices().auth.signUpWithEmail(email.trim(), password);
}

export function signInWithEmail(email: string, password: string): Promise<void> {
  return getServices().auth.signInWithEmail(email.trim(), password);
}

/** Resolves without signing in when the user closes Google's account chooser. */
export async function signInWithGoogle(): Promise<void> {
  const { auth, googleSignIn } = getServices();
  const idToken = await googleSignIn.getIdToken();
  if (idToken) await auth.signInWithGoogle(idToken);
}

export function sendPasswordReset(email: string, language: Language): Promise<void> {
  return getServices().auth.sendPasswordReset(email.trim(), language);
}

/** Creates the user document; the session becomes `ready` when it has been pulled. */
export async function completeOnboarding(
  preferences: Pick<UserPreferences, 'language' | 'homeCountry' | 'displayCurrency'>,
): Promise<void> {
  await callServer(createUserCallable, {
    ...preferences,
    timeZone: useDeviceStore.getState().timeZone,
  });
  // callServer ignores a failed pull, but onboarding cannot end without the document.
  if (!useDataStore.getState().user) await getActiveDatabase().sync.pull();
}

export function retryOpening(): Promise<void> {
  return reopenSession();
}

/** Also discards unsent changes, so confirm first when there are pending or failed operations. */
export function signOut(): Promise<void> {
  return endSession();
}
