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

export interface WriteBatch {
  deviceId: string;
  /** The server refuses a batch whose `sequence` does not exceed the device's last one. */
  sequence: number;
  writes: readonly Write[];
}

/** Every method rejects with an `AppError`; `common/offline` stands for any network failure. */
export interface RemoteDatabase {
  commitBatch(userId: string, batch: WriteBatch): Promise<void>;
  /** Returns 0 for a device that has committed nothing. */
  getDeviceSequence(userId: string, deviceId: string): Promise<number>;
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
