import type { Connectivity } from '../../../src/services/device/connectivity';

/** NetInfo listens only to `navigator.connection` in Chromium, which can miss a reconnection. */
export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const notify = (): void => listener(navigator.onLine);
    window.addEventListener('online', notify, { signal: subscription.signal });
    window.addEventListener('offline', notify, { signal: subscription.signal });
    notify();
    return () => subscription.abort();
  },
};
