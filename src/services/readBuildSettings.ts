import type { FirebaseOptions } from 'firebase/app';

import type { GoogleClientIds } from './device/createPhoneGoogleSignIn';

interface BuildSettings {
  firebase: FirebaseOptions;
  google: GoogleClientIds;
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`EXPO_PUBLIC_${name} was not set at build time. See .env.example.`);
  return value;
}

/** Expo inlines a variable only where it is written in full as `process.env.EXPO_PUBLIC_NAME`. */
export function readBuildSettings(): BuildSettings {
  return {
    firebase: {
      apiKey: requireSetting('FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: requireSetting('FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
      appId: requireSetting('FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    google: {
      webClientId: requireSetting(
        'GOOGLE_WEB_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      ),
      iosClientId: requireSetting(
        'GOOGLE_IOS_CLIENT_ID',
        process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      ),
    },
  };
}
