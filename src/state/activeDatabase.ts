import { createEmptySnapshot } from '../database/dataSnapshot';
import { UserDatabase } from '../database/UserDatabase';
import { AppError } from '../domain/errors/AppError';
import { useDataStore } from './dataStore';
import { useDeviceStore } from './deviceStore';
import { getServices } from './serviceRegistry';

let activeDatabase: UserDatabase | undefined;

/** Opens the user's stored data and publishes it to `useDataStore`. */
export async function openActiveDatabase(userId: string, onUserDeleted: () => void): Promise<void> {
  activeDatabase = await UserDatabase.open({
    userId,
    today: useDeviceStore.getState().today,
    services: getServices(),
    onChange: (snapshot) => useDataStore.setState(snapshot),
    onUserDeleted,
  });
}

/** Empties `useDataStore` at once, and resolves when nothing more will be written to storage. */
export async function closeActiveDatabase(): Promise<void> {
  const closing = activeDatabase?.close();
  activeDatabase = undefined;
  useDataStore.setState(createEmptySnapshot());
  await closing;
}

export function findActiveDatabase(): UserDatabase | undefined {
  return activeDatabase;
}

export function getActiveDatabase(): UserDatabase {
  if (!activeDatabase) throw new AppError('common/unauthenticated');
  return activeDatabase;
}
