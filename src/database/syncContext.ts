import type { DocumentKey } from '../domain/sync/writes';
import type { CallableClient } from '../services/firebase/callableClient';
import type { RemoteDatabase } from '../services/firebase/remoteDatabase';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import type { OfflineCopy } from './OfflineCopy';
import type { WriteQueue } from './WriteQueue';

/** The members of `Services` that the database uses. */
export interface DatabaseServices {
  storage: KeyValueStorage;
  remoteDatabase: RemoteDatabase;
  callables: CallableClient;
  clock: { getNowMs(): number };
  logger: { logError(error: unknown): void };
  createId(): string;
}

/** What sending and pulling work on. */
export interface SyncContext {
  userId: string;
  services: DatabaseServices;
  copy: OfflineCopy;
  queue: WriteQueue;
  /** Recomputes the visible documents at `keys` and publishes a snapshot. */
  publishChanges(keys: readonly DocumentKey[]): void;
}
