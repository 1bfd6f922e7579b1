import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getServices } from './serviceRegistry';

export type ThemePreference = 'system' | 'light' | 'dark';
export type RecentCodeList = 'recentCurrencies' | 'recentCountries';

interface DisplayPreferences extends Record<RecentCodeList, string[]> {
  themePreference: ThemePreference;
  isAppLockEnabled: boolean;
  /** How long the app may stay in the background before it locks. */
  appLockDelayMinutes: number;
}

const MAX_RECENT_COUNT = 4;

/** Preferences of this device, which are not synced. `App` loads them once services are registered. */
export const useDisplayPreferencesStore = create<DisplayPreferences>()(
  persist(
    (): DisplayPreferences => ({
      themePreference: 'system',
      isAppLockEnabled: false,
      appLockDelayMinutes: 0,
      recentCurrencies: [],
      recentCountries: [],
    }),
    {
      name: 'displayPreferences',
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) => getServices().storage.getItem(key),
        setItem: (key, value) =>
          getServices().storage.setItem(key, value).catch(getServices().logger.logError),
        removeItem: (key) => getServices().storage.removeItem(key),
      })),
    },
  ),
);

export function setThemePreference(themePreference: ThemePreference): void {
  useDisplayPreferencesStore.setState({ themePreference });
}

export function addRecentCode(list: RecentCodeList, code: string): void {
  useDisplayPreferencesStore.setState((state) => ({
    [list]: [...new Set([code, ...state[list]])].slice(0, MAX_RECENT_COUNT),
  }));
}
