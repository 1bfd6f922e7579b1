import type { CollectionName, StoredDocument } from '../../domain/sync/collections';
import type { DocumentKey, Write } from '../../domain/sync/writes';

/** A position in a collection ordered by `(updatedAt, documentId)`. */
export interface Cursor {
  seconds: number;
  nanoseconds: number;
  /** Absent to include every document with this timestamp. */
  id?: string;
}

export interface RemoteDocument {
  id: string;
  /** Not yet validated; `null` for a tombstone. */
  document: StoredDocument | null;
  cursor: Cursor;
}

/** The last batch that the server accepted from a device. */
export interface DeviceState {
  /** The server refuses a batch whose `sequence` does not exceed the device's last one. */
  sequence: number;
  operationId: string;
}

export interface WriteBatch extends DeviceState {
  deviceId: string;
  writes: readonly Write[];
}

/** Every method rejects with an `AppError`; `common/offline` stands for any network failure. */
export interface RemoteDatabase {
  commitBatch(userId: string, batch: WriteBatch): Promise<void>;
  /** Returns `undefined` for a device that has committed nothing. */
  getDeviceState(userId: string, deviceId: string): Promise<DeviceState | undefined>;
  /** Returns `undefined` for a document that never existed. */
  getDocument(userId: string, key: DocumentKey): Promise<RemoteDocument | undefined>;
  listChanges(
    userId: string,
    collection: CollectionName,
    after: Cursor | undefined,
    maxCount: number,
  ): Promise<RemoteDocument[]>;
  listLatestTransactions(userId: string, maxCount: number): Promise<RemoteDocument[]>;
  countTransactions(userId: string): Promise<number>;
  /** Returns the unvalidated `fxRates` documents of at least `codes`; all of them by default. */
  listRates(codes?: readonly string[]): Promise<unknown[]>;
}
