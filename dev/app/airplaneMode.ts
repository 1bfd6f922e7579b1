import type { Connectivity } from '../../src/services/device/connectivity';
import { useDevStore } from './devStore';

/** Makes `fetch` reject while the airplane mode setting is on. The app's own files still load. */
export function blockFetchInAirplaneMode(): void {
  const originalFetch = globalThis.fetch;
  globalThis.fetch = (...parameters) =>
    useDevStore.getState().isAirplaneMode
      ? Promise.reject(new TypeError('Network request failed: isAirplaneMode is on.'))
      : originalFetch(...parameters);
}

/** Reports offline while the device is offline or the airplane mode setting is on. */
export function addAirplaneMode(connectivity: Connectivity): Connectivity {
  return {
    subscribe(listener) {
      let isDeviceOnline = true;
      const notify = (): void => listener(isDeviceOnline && !useDevStore.getState().isAirplaneMode);

      const unsubscribeFromDevice = connectivity.subscribe((isOnline) => {
        isDeviceOnline = isOnline;
        notify();
      });
      const unsubscribeFromSettings = useDevStore.subscribe((settings, previousSettings) => {
        if (settings.isAirplaneMode !== previousSettings.isAirplaneMode) notify();
      });
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromSettings();
      };
    },
  };
}
