import { CommonActions } from '@react-navigation/native';

import { i18n } from '../../src/i18n/i18n';
import type { Services } from '../../src/services/services';
import { pullChanges } from '../../src/state/dataActions';
import { useDataStore } from '../../src/state/dataStore';
import { navigationRef } from '../../src/state/navigationRef';
import { tapNotification } from './browser/browserNotifications';
import type { DevSettings } from './devSettings';
import { useDevStore } from './devStore';

/** What browser tests call through `page.evaluate`. */
export interface DevControls {
  getSettings(): DevSettings;
  updateSettings(changes: Partial<DevSettings>): void;
  signIn(email: string, password: string): Promise<void>;
  /** Whether a signed-in user's screens are mounted and all of their data is loaded. */
  isReady(): boolean;
  navigate(route: string, params?: object): void;
  /** Changes the displayed language without saving it as the user's preference. */
  previewLanguage(language: string): void;
  pullChanges(): Promise<void>;
  tapNotification: typeof tapNotification;
}

declare global {
  var kalendsDevControls: DevControls;
}

export function exposeDevControls(services: Services): void {
  globalThis.kalendsDevControls = {
    getSettings: useDevStore.getState,
    updateSettings: useDevStore.setState,
    signIn: services.auth.signInWithEmail,
    isReady() {
      const { user, isHistoryLoaded } = useDataStore.getState();
      // A user who is being deleted has no navigator.
      return (navigationRef.isReady() || !!user?.isDeleting) && isHistoryLoaded;
    },
    navigate: (route, params) => navigationRef.dispatch(CommonActions.navigate(route, params)),
    previewLanguage: (language) => void i18n.changeLanguage(language),
    pullChanges,
    tapNotification,
  };
}
