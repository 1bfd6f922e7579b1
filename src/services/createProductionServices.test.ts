import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { deleteApp, getApp, getApps } from 'firebase/app';

import { createProductionServices } from './createProductionServices';

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn() },
}));

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-project',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  });
});

afterEach(() => Promise.all(getApps().map(deleteApp)));

test('Firebase is initialized from the build settings', () => {
  createProductionServices();

  expect(getApp().options).toEqual({
    apiKey: 'api-key',
    projectId: 'demo-project',
    appId: 'app-id',
  });
});

test('Google Sign-In is configured from the build settings', () => {
  createProductionServices();

  expect(GoogleSignin.configure).toHaveBeenLastCalledWith({
    webClientId: 'web-client',
    iosClientId: 'ios-client',
  });
});

test('a first launch reports that nobody is signed in', async () => {
  const { auth } = createProductionServices();

  expect(await new Promise((resolve) => auth.subscribe(resolve))).toBeNull();
});

test('a missing build setting is named in the error', () => {
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = '';

  expect(createProductionServices).toThrow('EXPO_PUBLIC_FIREBASE_APP_ID was not set');
});
