import { Platform } from 'react-native';
import { create } from 'zustand';

import { DEFAULT_DEV_SETTINGS, DEV_SETTINGS_STORAGE_KEY, type DevSettings } from './devSettings';

export const IS_BROWSER = Platform.OS === 'web';

export const useDevStore = create<DevSettings>(() => DEFAULT_DEV_SETTINGS);

// In a browser the simulated device outlives a reload, as a real one outlives an app restart.
if (IS_BROWSER) {
  useDevStore.setState(JSON.parse(localStorage.getItem(DEV_SETTINGS_STORAGE_KEY) ?? '{}'));
  useDevStore.subscribe((settings) =>
    localStorage.setItem(DEV_SETTINGS_STORAGE_KEY, JSON.stringify(settings)),
  );
}
