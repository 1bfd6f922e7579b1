import { Appearance } from 'react-native';

export interface NativeAppearance {
  /** Sets the scheme of what the system draws for the app: pickers, share sheets and system bars. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
}

export const phoneAppearance: NativeAppearance = {
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
