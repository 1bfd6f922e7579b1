import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { createPhoneServices } from './createPhoneServices';
import { createPhoneGoogleSignIn } from './device/createPhoneGoogleSignIn';
import { createFirebaseServices } from './firebase/createFirebaseServices';
import { initializePhoneAuth } from './firebase/initializePhoneAuth';
import { readBuildSettings } from './readBuildSettings';
import type { Services } from './services';

export function createProductionServices(): Services {
  const settings = readBuildSettings();
  const app = initializeApp(settings.firebase);

  return {
    ...createPhoneServices(),
    ...createFirebaseServices({
      auth: initializePhoneAuth(app),
      firestore: getFirestore(app),
      functions: getFunctions(app),
    }),
    googleSignIn: createPhoneGoogleSignIn(settings.google),
  };
}
