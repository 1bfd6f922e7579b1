import { clearUserStorage, listStoredUserIds } from '../../database/storedFormat';
import { hasErrorCode } from '../../domain/errors/AppError';
import { useDeviceStore } from '../deviceStore';
import { getServices } from '../serviceRegistry';
import { useSessionStore } from '../sessionStore';

/** The rules let anyone read that a user document is absent, and refuse a stranger one that exists. */
async function isUserDeleted(userId: string): Promise<boolean> {
  try {
    const key = { collection: 'users', id: userId } as const;
    return (await getServices().remoteDatabase.getDocument(userId, key)) === undefined;
  } catch (error) {
    if (hasErrorCode(error, 'common/forbidden', 'common/offline')) return false;
    throw error;
  }
}

function isSignedIn(userId: string): boolean {
  return useSessionStore.getState().authUser?.id === userId;
}

async function clearDeletedUsers(): Promise<void> {
  const { files, notifications, storage } = getServices();
  for (const userId of await listStoredUserIds(storage)) {
    if (isSignedIn(userId) || !(await isUserDeleted(userId)) || isSignedIn(userId)) continue;
    // Once another user has signed in, the notifications and the cached files are theirs.
    if (useSessionStore.getState().status === 'signedOut') {
      await notifications.cancelAll();
      files.deleteCachedFiles();
    }
    await clearUserStorage(storage, userId);
  }
}

/**
 * A lost sign-in keeps its offline copy and reminders, and Firebase Auth reports a deleted user and
 * a changed password alike. Until the returned function is called, this asks Firestore which it was
 * and clears what belongs to a deleted user.
 */
export function startDeletedUserCleanup(): () => void {
  function runCleanup(): void {
    if (useSessionStore.getState().status === 'restoring') return;
    clearDeletedUsers().catch(getServices().logger.logError);
  }

  const subscriptions = [
    useSessionStore.subscribe(({ status }, previous) => {
      if (status !== previous.status) runCleanup();
    }),
    useDeviceStore.subscribe(({ isOnline, isForeground }, previous) => {
      if (isOnline && isForeground && !(previous.isOnline && previous.isForeground)) runCleanup();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
