import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import {
  createFirebaseServices,
  type FirebaseServices,
} from '../../src/services/firebase/createFirebaseServices';
import { initializePhoneAuth } from '../../src/services/firebase/initializePhoneAuth';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../stack/addresses';
import { IS_BROWSER } from './devStore';

/** The emulators run on the machine that serves the bundle. */
function getEmulatorHost(): string {
  const host = IS_BROWSER ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return host === undefined || host === 'localhost' ? LOOPBACK_HOST : host;
}

export function connectToEmulators(): FirebaseServices {
  const host = getEmulatorHost();
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' });

  const auth = IS_BROWSER
    ? initializeAuth(app, { persistence: browserLocalPersistence })
    : initializePhoneAuth(app);
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });

  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, PORTS.firestore);

  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, host, PORTS.functions);

  return createFirebaseServices({ auth, firestore, functions });
}
