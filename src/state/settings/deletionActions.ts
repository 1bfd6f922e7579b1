import { deleteUserCallable, DELETION_CONFIRMATION } from '../../domain/privacy/privacyCallables';
import { pullChanges } from '../dataActions';
import { getServices } from '../serviceRegistry';
import { endSession } from '../sessionLifecycle';
import { useSessionStore } from '../sessionStore';

const deletionsByUserId = new Map<string | undefined, Promise<void>>();

async function runDeletion(userId: string | undefined): Promise<void> {
  const { callables } = getServices();
  const { name, timeoutMs } = deleteUserCallable;
  try {
    // Not `callServer`: sending the queue first would only delay the deletion.
    await callables.call({ name, timeoutMs, input: { confirmation: DELETION_CONFIRMATION } });
  } catch (error) {
    // Shows whether the deletion has started, in which case `user.isDeleting` takes over the app.
    await pullChanges();
    throw error;
  }
  // A pull may have ended the session already, and another user may have signed in since.
  if (useSessionStore.getState().authUser?.id === userId) await endSession();
}

/** Starts or finishes the user's deletion, then clears the device. Concurrent calls share one run. */
export function deleteSignedInUser(): Promise<void> {
  const userId = useSessionStore.getState().authUser?.id;
  const deletion =
    deletionsByUserId.get(userId) ??
    runDeletion(userId).finally(() => deletionsByUserId.delete(userId));
  deletionsByUserId.set(userId, deletion);
  return deletion;
}
