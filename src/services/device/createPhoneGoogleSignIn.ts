import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { GoogleSignIn } from './googleSignIn';

export interface GoogleClientIds {
  webClientId: string;
  iosClientId: string;
}

/** Importing this module requires the native Google SDK, so only the production entry does. */
export function createPhoneGoogleSignIn(clientIds: GoogleClientIds): GoogleSignIn {
  GoogleSignin.configure(clientIds);

  return {
    async getIdToken() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      // Firebase holds the session. Ending Google's makes the next sign-in show the chooser again.
      await GoogleSignin.signOut();
      if (response.data.idToken === null) {
        throw new Error('Google returned no idToken: webClientId is not a web OAuth client id.');
      }
      return response.data.idToken;
    },
  };
}
