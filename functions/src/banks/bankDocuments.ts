import {
  FieldValue,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import type { Account } from '../../../src/domain/accounts/account';
import type { BankConnection } from '../../../src/domain/banks/bankConnection';
import type { Day } from '../../../src/domain/dates/day';
import { AppError } from '../../../src/domain/errors/AppError';
import {
  getUserCollection,
  readDocument,
  readDocuments,
  withUpdatedAt,
} from '../core/userDocuments';
import type { SyncCursor } from './providers/bankProvider';

/** No client can read these collections, and an export leaves them out. */
export const CREDENTIALS_COLLECTION = 'bankCredentials';
const AUTHORIZATIONS_COLLECTION = 'bankAuthorizations';

/** The server's side of a connection, under the connection's id. */
export interface CredentialsDocument {
  id: string;
  institutionId: string;
  encryptedCredentials: string;
  /** By the app's account id. */
  cursors: Record<string, SyncCursor>;
  /** Absent while the connection is paused or needs a new authorization. */
  nextSyncAtMs?: number;
  /** Held by the one sync that may use and rotate the tokens. */
  lease?: { id: string; expiresAtMs: number };
  /** Syncs on request that were not yet due. */
  extraSyncs?: { day: Day; count: number };
}

/** The references of one user's bank data. */
export interface BankCollections {
  connections: CollectionReference;
  credentials: CollectionReference;
  authorizations: CollectionReference;
  accounts: CollectionReference;
}

export function getBankCollections(firestore: Firestore, userId: string): BankCollections {
  return {
    connections: getUserCollection(firestore, userId, 'bankConnections'),
    credentials: getUserCollection(firestore, userId, CREDENTIALS_COLLECTION),
    authorizations: getUserCollection(firestore, userId, AUTHORIZATIONS_COLLECTION),
    accounts: getUserCollection(firestore, userId, 'accounts'),
  };
}

/** Throws `common/not-found` when the connection is absent or revoked. */
export async function lockOpenConnection(
  transaction: Transaction,
  reference: DocumentReference,
): Promise<BankConnection> {
  const connection = readDocument<BankConnection>(await transaction.get(reference));
  if (!connection || connection.status === 'revoked') throw new AppError('common/not-found');
  return connection;
}

export async function lockConnectionAccounts(
  transaction: Transaction,
  { accounts }: BankCollections,
  connectionId: string,
): Promise<Account[]> {
  return readDocuments<Account>(
    await transaction.get(accounts.where('connectionId', '==', connectionId)),
  );
}

/** The account keeps its balance and transactions, and the user maintains it from then on. */
export function detachAccount(
  transaction: Transaction,
  { accounts }: BankCollections,
  accountId: string,
): void {
  transaction.update(
    accounts.doc(accountId),
    withUpdatedAt({ source: 'manual', connectionId: FieldValue.delete() }),
  );
}
