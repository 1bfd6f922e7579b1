import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';

import { AppError } from '../../domain/errors/AppError';
import type { ErrorCode } from '../../domain/errors/errorCodes';

export interface AuthUser {
  id: string;
  email: string;
}

export interface AuthService {
  /** Calls `listener` once the stored sign-in has been restored, then on every change. */
  subscribe(listener: (user: AuthUser | null) => void): () => void;
  signUpWithEmail(email: string, password: string): Promise<void>;
  signInWithEmail(email: string, password: string): Promise<void>;
  signInWithGoogle(idToken: string): Promise<void>;
  sendPasswordReset(email: string, language: string): Promise<void>;
  signOut(): Promise<void>;
}

const ERROR_CODE_BY_AUTH_CODE: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'auth/invalid-credentials',
  'auth/wrong-password': 'auth/invalid-credentials',
  'auth/user-not-found': 'auth/invalid-credentials',
  'auth/user-disabled': 'auth/invalid-credentials',
  'auth/invalid-email': 'auth/invalid-email',
  'auth/email-already-in-use': 'auth/email-in-use',
  'auth/account-exists-with-different-credential': 'auth/email-in-use',
  'auth/weak-password': 'auth/weak-password',
  'auth/password-does-not-meet-requirements': 'auth/weak-password',
  'auth/too-many-requests': 'common/rate-limited',
  'auth/network-request-failed': 'common/offline',
};

async function mapAuthError(request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (error) {
    const code = error instanceof FirebaseError ? ERROR_CODE_BY_AUTH_CODE[error.code] : undefined;
    throw new AppError(code ?? 'common/unknown', {}, error);
  }
}

export function createAuthService(auth: Auth): AuthService {
  return {
    subscribe: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user && { id: user.uid, email: user.email ?? '' }),
      ),
    signUpWithEmail: (email, password) =>
      mapAuthError(createUserWithEmailAndPassword(auth, email, password)),
    signInWithEmail: (email, password) =>
      mapAuthError(signInWithEmailAndPassword(auth, email, password)),
    signInWithGoogle: (idToken) =>
      mapAuthError(signInWithCredential(auth, GoogleAuthProvider.credential(idToken))),
    sendPasswordReset(email, language) {
      auth.languageCode = language;
      return mapAuthError(sendPasswordResetEmail(auth, email));
    },
    signOut: () => mapAuthError(signOut(auth)),
  };
}
