import type { UserRecord } from 'firebase-admin/auth';

import { AppError } from '../../../src/domain/errors/AppError';
import type { User, UserPreferences } from '../../../src/domain/users/user';
import { deleteAuthUser, isAuthUserDeleting } from '../deletion/authUserDeletion';
import type { CoreServices } from '../core/serverServices';
import { getUserReference, readActiveUser, withUpdatedAt } from '../core/userDocuments';

/** An ID token outlives its deleted user, so the Auth record is what proves that the user exists. */
async function getAuthRecord({ auth }: CoreServices, userId: string): Promise<UserRecord> {
  const [record] = (await auth.getUsers([{ uid: userId }])).users;
  if (!record || record.disabled) throw new AppError('common/user-deleted');
  if (!isAuthUserDeleting(record)) return record;
  // A deletion was interrupted after removing the user document; this is its last step.
  await deleteAuthUser(auth, userId);
  throw new AppError('common/user-deleted');
}

/** Creates the user document on the Free plan. An existing one is left as it is. */
export async function createUser(
  services: CoreServices,
  userId: string,
  preferences: UserPreferences,
): Promise<void> {
  const reference = getUserReference(services.firestore, userId);
  await services.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists) {
      readActiveUser(snapshot);
      return;
    }

    // Read after the document, so that a deletion that has just removed it cannot be missed.
    const { email = '', providerData } = await getAuthRecord(services, userId);
    const isGoogleUser = providerData.some(({ providerId }) => providerId === 'google.com');
    const user: User = {
      ...preferences,
      id: userId,
      email,
      authProvider: isGoogleUser ? 'google' : 'password',
      plan: 'free',
      createdAtMs: services.getNowMs(),
    };
    transaction.create(reference, withUpdatedAt(user));
  });
}
