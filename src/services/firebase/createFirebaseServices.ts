import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

import { createAuthService, type AuthService } from './authService';
import { createCallableClient, type CallableClient } from './callableClient';
import { createRemoteDatabase } from './createRemoteDatabase';
import type { RemoteDatabase } from './remoteDatabase';

export interface FirebaseServices {
  auth: AuthService;
  remoteDatabase: RemoteDatabase;
  callables: CallableClient;
}

export function createFirebaseServices(sdk: {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}): FirebaseServices {
  return {
    auth: createAuthService(sdk.auth),
    remoteDatabase: createRemoteDatabase(sdk.firestore),
    callables: createCallableClient(sdk.functions),
  };
}
