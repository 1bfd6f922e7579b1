import type { Month } from '../domain/dates/day';
import { COLLECTION_NAMES, type CollectionName, type DocumentOf } from '../domain/sync/collections';
import type { AccountTotals } from '../domain/transactions/sumByAccount';
import type { Transaction } from '../domain/transactions/transaction';
import type { User } from '../domain/users/user';
import type { FailedOperation } from './operation';

export type RecordCollectionName = Exclude<CollectionName, 'users' | 'transactions'>;
export type DocumentRecords = { [Name in RecordCollectionName]: Record<string, DocumentOf<Name>> };

/** `retrying` follows any failed attempt other than a lost connection or sign-in. */
export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'unauthenticated' | 'retrying';

/** The confirmed documents with the pending operations applied. */
export interface VisibleData extends DocumentRecords {
  user: User | null;
  /** Newest first. A month's array is replaced, never mutated; a month with none is absent. */
  transactionsByMonth: Record<Month, readonly Transaction[]>;
  /** Also covers the months that are not loaded yet. */
  accountTotalsByMonth: Record<Month, AccountTotals>;
}

export interface DataSnapshot extends VisibleData {
  /** False until this device holds all of the user's data; balances are partial until then. */
  isDownloadComplete: boolean;
  /** From 0 to 1, while `isDownloadComplete` is false. */
  downloadProgress: number;
  /** Whether `transactionsByMonth` holds every month; implies `isDownloadComplete`. */
  isHistoryLoaded: boolean;
  /** Whether a pull has finished since the data was opened. */
  hasPulled: boolean;
  pendingCount: number;
  failedOperations: FailedOperation[];
  syncStatus: SyncStatus;
}

export function createEmptyRecords(): DocumentRecords {
  const names = COLLECTION_NAMES.filter((name) => name !== 'users' && name !== 'transactions');
  return Object.fromEntries(names.map((name) => [name, {}])) as DocumentRecords;
}

export function createEmptySnapshot(): DataSnapshot {
  return {
    ...createEmptyRecords(),
    user: null,
    transactionsByMonth: {},
    accountTotalsByMonth: {},
    isDownloadComplete: false,
    downloadProgress: 0,
    isHistoryLoaded: false,
    hasPulled: false,
    pendingCount: 0,
    failedOperations: [],
    syncStatus: 'idle',
  };
}
