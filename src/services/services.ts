import type { NativeAppearance } from './device/appearance';
import type { AppStateMonitor } from './device/appState';
import type { AppSwitcher } from './device/appSwitcher';
import type { Biometrics } from './device/biometrics';
import type { Browser } from './device/browser';
import type { Clock } from './device/clock';
import type { Connectivity } from './device/connectivity';
import type { DateTimePickerComponent } from './device/DateTimePicker';
import type { Files } from './device/files';
import type { GoogleSignIn } from './device/googleSignIn';
import type { Haptics } from './device/haptics';
import type { DeviceLocale } from './device/locale';
import type { Logger } from './device/logger';
import type { Microphone } from './device/microphone';
import type { Notifications } from './device/notifications';
import type { Printer } from './device/printer';
import type { SystemSettings } from './device/systemSettings';
import type { FirebaseServices } from './firebase/createFirebaseServices';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** The capabilities of the device on which the app runs. */
export interface DeviceServices {
  appearance: NativeAppearance;
  appState: AppStateMonitor;
  appSwitcher: AppSwitcher;
  biometrics: Biometrics;
  browser: Browser;
  clock: Clock;
  connectivity: Connectivity;
  /** Returns a random UUID. */
  createId: () => string;
  DateTimePicker: DateTimePickerComponent;
  files: Files;
  haptics: Haptics;
  locale: DeviceLocale;
  logger: Logger;
  microphone: Microphone;
  notifications: Notifications;
  printer: Printer;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
}

/** Everything outside the JavaScript runtime that the app uses. The entry point passes it to `App`. */
export interface Services extends DeviceServices, FirebaseServices {
  googleSignIn: GoogleSignIn;
}
