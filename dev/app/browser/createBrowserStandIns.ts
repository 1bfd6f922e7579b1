import type { DeviceServices } from '../../../src/services/services';
import { openDevPanel } from '../../panel/panelStore';
import { useDevStore } from '../devStore';
import { browserConnectivity } from './browserConnectivity';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { browserMicrophone } from './browserMicrophone';
import { createBrowserNotifications } from './browserNotifications';
import { browserPrinter } from './browserPrinter';
import { popupBrowser } from './popupBrowser';

/** Replacements for the phone services that do not work in a browser. */
export function createBrowserStandIns(): Partial<DeviceServices> {
  return {
    appearance: { setColorScheme: () => undefined },
    appSwitcher: { hideContent: async () => undefined, showContent: async () => undefined },
    biometrics: { authenticate: async () => useDevStore.getState().authenticationOutcome },
    browser: popupBrowser,
    connectivity: browserConnectivity,
    DateTimePicker: BrowserDateTimePicker,
    files: browserFiles,
    haptics: { play: () => undefined },
    microphone: browserMicrophone,
    notifications: createBrowserNotifications(),
    printer: browserPrinter,
    // The dev panel holds the simulated device's permissions.
    systemSettings: { openAppSettings: async () => openDevPanel() },
  };
}
