import firebaseConfig from '../../firebase.dev.json';

/** The `demo-` prefix makes the Firebase CLI refuse every connection to a hosted service. */
export const PROJECT_ID = 'demo-kalends';

export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  app: 8081,
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  /** The local banks' control API. The banks themselves use the next three ports. */
  banks: 9410,
  checkout: 9420,
};

export const APP_URL = `http://localhost:${PORTS.app}`;

export const BANK_CONTROL_URL = `http://${LOOPBACK_HOST}:${PORTS.banks}`;

/** The variables that point the Admin SDK and the rules test library at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};

export function getFunctionUrl(functionName: string, host: string = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1/${functionName}`;
}
