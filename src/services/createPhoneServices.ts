import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { phoneAppearance } from './device/appearance';
import { phoneAppState } from './device/appState';
import { phoneAppSwitcher } from './device/appSwitcher';
import { phoneBiometrics } from './device/biometrics';
import { phoneBrowser } from './device/browser';
import { systemClock } from './device/clock';
import { createPhoneConnectivity } from './device/connectivity';
import { PhoneDateTimePicker } from './device/DateTimePicker';
import { phoneFiles } from './device/files';
import { phoneHaptics } from './device/haptics';
import { phoneLocale } from './device/locale';
import { consoleLogger } from './device/logger';
import { phoneMicrophone } from './device/microphone';
import { createPhoneNotifications } from './device/notifications';
import { phonePrinter } from './device/printer';
import { phoneSystemSettings } from './device/systemSettings';
import type { DeviceServices } from './services';

export function createPhoneServices(): DeviceServices {
  return {
    appearance: phoneAppearance,
    appState: phoneAppState,
    appSwitcher: phoneAppSwitcher,
    biometrics: phoneBiometrics,
    browser: phoneBrowser,
    clock: systemClock,
    connectivity: createPhoneConnectivity(),
    createId: randomUUID,
    DateTimePicker: PhoneDateTimePicker,
    files: phoneFiles,
    haptics: phoneHaptics,
    locale: phoneLocale,
    logger: consoleLogger,
    microphone: phoneMicrophone,
    notifications: createPhoneNotifications(),
    printer: phonePrinter,
    storage: AsyncStorage,
    systemSettings: phoneSystemSettings,
  };
}
