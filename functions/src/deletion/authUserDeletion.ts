import type { Auth, UserRecord } from 'firebase-admin/auth';

function ignoreMissingUser(error: { code?: string }): void {
  if (error.code !== 'auth/user-not-found') throw error;
}

/**
 * The claim outlasts the user document, and keeps `createUser` from recreating it. Disabling the
 * user would do so too, but would also block the sign-in that a retry needs.
 */
export function markAuthUserAsDeleting(auth: Auth, userId: string): Promise<void> {
  return auth.setCustomUserClaims(userId, { isDeleting: true }).catch(ignoreMissingUser);
}

export function isAuthUserDeleting({ customClaims }: UserRecord): boolean {
  return customClaims?.isDeleting === true;
}

export function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  return auth.deleteUser(userId).catch(ignoreMissingUser);
}
