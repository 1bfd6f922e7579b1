import { create } from 'zustand';

import { MS_PER_MINUTE } from '../../domain/dates/day';
import { AppError } from '../../domain/errors/AppError';
import { i18n } from '../../i18n/i18n';
import type { AuthenticationOutcome } from '../../services/device/biometrics';
import { useDeviceStore } from '../deviceStore';
import { useDisplayPreferencesStore } from '../displayPreferencesStore';
import { getServices } from '../serviceRegistry';
import { useSessionStore } from '../sessionStore';

export const APP_LOCK_DELAYS_MINUTES = [0, 1, 5, 15];

interface AppLockState {
  /** Has no effect while the preference `isAppLockEnabled` is off. */
  isLocked: boolean;
  /** True until the lock screen has shown the system prompt, once per return to the app. */
  isPromptDue: boolean;
  isAuthenticating: boolean;
  backgroundedAtMs: number | null;
}

export const useAppLockStore = create<AppLockState>(() => ({
  isLocked: true,
  isPromptDue: true,
  isAuthenticating: false,
  backgroundedAtMs: null,
}));

function lockIfDue(): void {
  const { backgroundedAtMs } = useAppLockStore.getState();
  if (backgroundedAtMs === null || useSessionStore.getState().status === 'signedOut') return;
  const elapsedMs = getServices().clock.getNowMs() - backgroundedAtMs;
  const delayMs = useDisplayPreferencesStore.getState().appLockDelayMinutes * MS_PER_MINUTE;
  // A negative `elapsedMs` means that the clock was set back.
  if (elapsedMs >= delayMs || elapsedMs < 0)
    useAppLockStore.setState({ isLocked: true, isPromptDue: true });
}

function handleBackground(): void {
  // Android's passcode prompt is another activity, which must not lock the app again.
  if (useAppLockStore.getState().isAuthenticating) return;
  useAppLockStore.setState({ backgroundedAtMs: getServices().clock.getNowMs() });
  lockIfDue();
}

function handleForeground(): void {
  lockIfDue();
  useAppLockStore.setState({ backgroundedAtMs: null });
}

/** Throws `settings/unlock-failed` when the system rejects the user. */
async function authenticateUser(): Promise<Exclude<AuthenticationOutcome, 'failed'>> {
  useAppLockStore.setState({ isAuthenticating: true, isPromptDue: false });
  const outcome = await getServices()
    .biometrics.authenticate(i18n.t('settings.lock.prompt'))
    .finally(() => useAppLockStore.setState({ isAuthenticating: false }));

  // Leaving the app cancels the prompt, and `handleBackground` ignored that transition.
  const hasLeftApp = outcome !== 'success' && !useDeviceStore.getState().isForeground;
  if (hasLeftApp && !useAppLockStore.getState().isLocked) handleBackground();
  if (outcome === 'failed') throw new AppError('settings/unlock-failed');
  return outcome;
}

/** Removing the phone's passcode requires knowing it, so a phone without one turns the lock off. */
export async function unlockApp(): Promise<void> {
  const outcome = await authenticateUser();
  if (outcome === 'no-passcode') useDisplayPreferencesStore.setState({ isAppLockEnabled: false });
  if (outcome !== 'cancelled') useAppLockStore.setState({ isLocked: false });
}

/** Authenticates first, in either direction. Cancelling changes nothing. */
export async function setAppLockEnabled(isAppLockEnabled: boolean): Promise<void> {
  const outcome = await authenticateUser();
  if (outcome === 'cancelled') return;
  if (outcome === 'no-passcode' && isAppLockEnabled) throw new AppError('settings/no-passcode');
  useAppLockStore.setState({ isLocked: false });
  useDisplayPreferencesStore.setState({ isAppLockEnabled });
}

export function setAppLockDelay(appLockDelayMinutes: number): void {
  useDisplayPreferencesStore.setState({ appLockDelayMinutes });
}

/** Runs while the lock is enabled, until the returned function is called. */
export function startAppLock(): () => void {
  const { appSwitcher, logger } = getServices();

  appSwitcher.hideContent().catch(logger.logError);
  const subscriptions = [
    // After a sign-out there is no data to cover, and signing in is itself an authentication.
    useSessionStore.subscribe(({ status }, previous) => {
      if (status === 'signedOut' && previous.status !== status)
        useAppLockStore.setState({ isLocked: false });
    }),
    useDeviceStore.subscribe(({ isForeground }, previous) => {
      if (isForeground === previous.isForeground) return;
      if (isForeground) handleForeground();
      else handleBackground();
    }),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    // Android can destroy the activity and keep this module's state for the next launch.
    useAppLockStore.setState({ isLocked: true, isPromptDue: true });
    appSwitcher.showContent().catch(logger.logError);
  };
}
