import type { UserRecord } from 'firebase-admin/auth';

import { AppError } from '../../../src/domain/errors/AppError';
import type { User, UserPreferences } from '../../../src/domain/users/user';
import type { CoreServices } from '../shared/serverServices';
import { getUserReference, readActiveUser, withUpdatedAt } from '../shared/userDocuments';

/** An ID token outlives its deleted user, so the Auth record is what proves that the user exists. */
async function getAuthRecord({ auth }: CoreServices, userId: string): Promise<UserRecord> {
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (!users[0] || users[0].disabled) throw new AppError('common/user-deleted');
  return users[0];
}

/** Creates the user document on the Free plan. An existing one is left as it is. */
export async function createUser(
  services: CoreServices,
  userId: string,
  preferences: UserPreferences,
): Promise<void> {
  const reference = getUserReference(services.firestore, userId);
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

  await services.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists) readActiveUser(snapshot);
    else transaction.create(reference, withUpdatedAt(user));
  });
}
