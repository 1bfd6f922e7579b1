import { z } from 'zod';

import { SerialRunner } from '../database/SerialRunner';
import { clearUserStorage, parseStoredValue } from '../database/storedFormat';
import { AppError, toAppError } from '../domain/errors/AppError';
import type { AuthUser } from '../services/firebase/authService';
import { closeActiveDatabase, findActiveDatabase, openActiveDatabase } from './activeDatabase';
import { useDataStore } from './dataStore';
import { startDeviceMonitor } from './deviceStore';
import { getServices } from './serviceRegistry';
import { useSessionStore } from './sessionStore';
import type { SessionTask } from './sessionTasks';

/** Firebase Auth waits for the network before it restores a sign-in, so the app keeps its own note. */
const SIGNED_IN_USER_KEY = 'kalends/signed-in-user';
const authUserSchema = z.object({ id: z.string(), email: z.string() });

const transitionRunner = new SerialRunner();
let sessionTasks: readonly SessionTask[] = [];
let stopTasks: (() => void)[] = [];

function logError(error: unknown): void {
  getServices().logger.logError(error);
}

/** A task that throws must not keep the others, or sync, from starting. */
function startTasks(userId: string): void {
  for (const startTask of sessionTasks) {
    try {
      stopTasks.push(startTask(userId));
    } catch (error) {
      logError(error);
    }
  }
}

/** Derives the status of a session whose data is open. */
function updateStatus(): void {
  const { status, authUser } = useSessionStore.getState();
  if (!authUser || !findActiveDatabase() || status === 'ready') return;

  const { user, hasPulled } = useDataStore.getState();
  if (user) {
    useSessionStore.setState({ status: 'ready', error: null });
    startTasks(authUser.id);
  } else if (hasPulled && status !== 'onboarding') {
    useSessionStore.setState({ status: 'onboarding', error: null });
  }
}

async function closeSession(): Promise<void> {
  stopTasks.forEach((stopTask) => stopTask());
  stopTasks = [];
  useSessionStore.setState({ status: 'signedOut', authUser: null, error: null });
  await closeActiveDatabase();
}

async function openSession(authUser: AuthUser): Promise<void> {
  useSessionStore.setState({ authUser, error: null });
  try {
    if (!findActiveDatabase()) {
      await openActiveDatabase(authUser.id, () => void endSession().catch(logError));
    }
  } catch (error) {
    useSessionStore.setState({
      status: 'failed',
      error: new AppError('common/storage-failed', {}, error),
    });
    return;
  }

  if (!useDataStore.getState().user) useSessionStore.setState({ status: 'opening' });
  updateStatus();
  const database = findActiveDatabase();
  database?.sync.pull().catch((error: unknown) => {
    if (database !== findActiveDatabase() || useSessionStore.getState().status !== 'opening')
      return;
    useSessionStore.setState({ status: 'failed', error: toAppError(error) });
  });
}

/** Losing the sign-in keeps the stored data and the queue, for when the user signs in again. */
async function switchUser(authUser: AuthUser | null): Promise<void> {
  const current = useSessionStore.getState().authUser;
  if (authUser && authUser.id === current?.id) return;

  const { notifications, storage } = getServices();
  if (current || !authUser) await closeSession();
  if (!authUser) return storage.removeItem(SIGNED_IN_USER_KEY);
  // Reminders outlive an expired sign-in, and must not reach whoever signs in next.
  await notifications.cancelAll().catch(logError);
  await openSession(authUser);
  await storage.setItem(SIGNED_IN_USER_KEY, JSON.stringify(authUser));
}

/** Follows the sign-in state until the returned function is called. `App` calls this once. */
export function startSession(tasks: readonly SessionTask[]): () => void {
  sessionTasks = tasks;
  const { auth, storage } = getServices();
  const stopDeviceMonitor = startDeviceMonitor();
  const unsubscribeFromData = useDataStore.subscribe(updateStatus);
  transitionRunner
    .run(async () => {
      const storedUser = parseStoredValue(
        await storage.getItem(SIGNED_IN_USER_KEY),
        authUserSchema,
      );
      if (storedUser) await openSession(storedUser);
    })
    .catch(logError);
  const unsubscribeFromAuth = auth.subscribe((authUser) => {
    transitionRunner.run(() => switchUser(authUser)).catch(logError);
  });

  return () => {
    unsubscribeFromAuth();
    unsubscribeFromData();
    stopDeviceMonitor();
    transitionRunner.run(closeSession).catch(logError);
  };
}

export function reopenSession(): Promise<void> {
  return transitionRunner.run(async () => {
    const { authUser, status } = useSessionStore.getState();
    if (authUser && status === 'failed') await openSession(authUser);
  });
}

/** Signs out and removes the user's data, queue, files and notifications from the device. */
export function endSession(): Promise<void> {
  return transitionRunner.run(async () => {
    const { auth, files, notifications, storage } = getServices();
    const { authUser } = useSessionStore.getState();
    await auth.signOut();
    const closing = closeSession();
    await storage.removeItem(SIGNED_IN_USER_KEY);
    await notifications.cancelAll().catch(logError);
    await closing;
    if (authUser) await clearUserStorage(storage, authUser.id);
    files.deleteCachedFiles();
  });
}
