import { Linking } from 'react-native';

export interface SystemSettings {
  /** Opens the system's page for this app, where the user changes its permissions. */
  openAppSettings(): Promise<void>;
}

export const phoneSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
