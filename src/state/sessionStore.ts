import { create } from 'zustand';

import type { AppError } from '../domain/errors/AppError';
import type { AuthUser } from '../services/firebase/authService';

/**
 * - `restoring`: the app has just started; keep the splash screen.
 * - `opening`: signed in, waiting for the user document from the server.
 * - `failed`: that wait failed with `error`; offer `retryOpening` and `signOut`.
 * - `onboarding`: signed in, and the user document does not exist yet.
 * - `ready`: `useDataStore` holds the user.
 */
export type SessionStatus =
  'restoring' | 'signedOut' | 'opening' | 'failed' | 'onboarding' | 'ready';

export interface SessionState {
  status: SessionStatus;
  authUser: AuthUser | null;
  error: AppError | null;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  authUser: null,
  error: null,
}));
