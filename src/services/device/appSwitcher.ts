import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface AppSwitcher {
  /** iOS blurs the app's preview. Android blanks it, which also blocks screenshots. */
  hideContent(): Promise<void>;
  showContent(): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export const phoneAppSwitcher: AppSwitcher = {
  hideContent: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(),
  showContent: () =>
    Platform.OS === 'ios' ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync(),
};
