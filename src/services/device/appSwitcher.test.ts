import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { phoneAppSwitcher } from './appSwitcher';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

test('hiding the content uses the protection that the platform has', async () => {
  await phoneAppSwitcher.hideContent();

  expect(
    Platform.select({
      ios: ScreenCapture.enableAppSwitcherProtectionAsync,
      android: ScreenCapture.preventScreenCaptureAsync,
    }),
  ).toHaveBeenCalled();
});

test('showing the content removes that protection', async () => {
  await phoneAppSwitcher.showContent();

  expect(
    Platform.select({
      ios: ScreenCapture.disableAppSwitcherProtectionAsync,
      android: ScreenCapture.allowScreenCaptureAsync,
    }),
  ).toHaveBeenCalled();
});
