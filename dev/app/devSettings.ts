import type { AuthenticationOutcome } from '../../src/services/device/biometrics';
import type { MicrophonePermission } from '../../src/services/device/microphone';
import type {
  LocalNotification,
  NotificationPermission,
  ScheduledNotification,
} from '../../src/services/device/notifications';
import type { SpeechScript } from '../speech/speechScript';

export interface FiredNotification extends LocalNotification {
  firedAtMs: number;
}

/** The state of the simulated device. The dev panel and the browser tests change it. */
export interface DevSettings {
  clockOffsetMs: number;
  isAirplaneMode: boolean;
  /** The account that the Google sign-in stand-in returns. */
  googleEmail: string;
  /** What the biometrics stand-in reports. */
  authenticationOutcome: AuthenticationOutcome;
  microphonePermission: MicrophonePermission;
  speechScript: SpeechScript;
  notificationPermission: NotificationPermission;
  scheduledNotifications: ScheduledNotification[];
  firedNotifications: FiredNotification[];
  /** Whether the panel's handle and the notification banners are rendered. */
  isOverlayVisible: boolean;
}

export const DEV_SETTINGS_STORAGE_KEY = 'kalends-dev-settings';

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  clockOffsetMs: 0,
  isAirplaneMode: false,
  googleEmail: 'google@example.com',
  authenticationOutcome: 'success',
  microphonePermission: 'undetermined',
  speechScript: { outcome: 'transcript', transcript: 'Spent 12 euros on lunch' },
  notificationPermission: 'undetermined',
  scheduledNotifications: [],
  firedNotifications: [],
  isOverlayVisible: true,
};
