import type { Services } from '../../src/services/services';
import { tapNotification } from './browser/browserNotifications';
import type { DevSettings } from './devSettings';
import { useDevStore } from './devStore';

/** What browser tests call through `page.evaluate`. */
export interface DevControls {
  getSettings(): DevSettings;
  updateSettings(changes: Partial<DevSettings>): void;
  signIn(email: string, password: string): Promise<void>;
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
    tapNotification,
  };
}
