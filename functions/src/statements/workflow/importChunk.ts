import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';

import type { Account } from '../../../../src/domain/accounts/account';
import type { RowSelection } from '../../../../src/domain/statements/statementReview';
import type { Transaction } from '../../../../src/domain/transactions/transaction';
import { isUnmatchedEntry } from '../../imports/listNearbyTransactions';
import { withUpdatedAt } from '../../core/userDocuments';
import type { KeyedRow } from './importKeys';
import {
  encodeImportRecords,
  getChunkCollection,
  readImportRecords,
  type ImportRecord,
} from './statementChunks';
import type { StatementStore } from './storedStatement';

export type SelectedRow = KeyedRow & RowSelection;

export interface ChunkImport {
  statementId: string;
  chunkId: string;
  account: Account;
  rows: SelectedRow[];
  nowMs: number;
}

/** Writes a chunk's transactions together with their import records, so that a retry adds only the rest. */
export async function importChunk(
  store: StatementStore,
  transaction: FirestoreTransaction,
  { statementId, chunkId, account, rows, nowMs }: ChunkImport,
): Promise<void> {
  const chunkReference = getChunkCollection(store, statementId).doc(chunkId);
  const importRecords = readImportRecords(await transaction.get(chunkReference));
  const importedIndexes = new Set(importRecords.map(({ index }) => index));
  const entriesById = await store.findTransactions(
    rows.flatMap(({ matchId }) => matchId ?? []),
    transaction,
  );

  function importRow(row: SelectedRow): ImportRecord {
    const { index, importKey, date, amountMinor, description, category } = row;
    const entry = row.matchId === undefined ? undefined : entriesById.get(row.matchId);
    // An entry that was changed or deleted since the review no longer stands for the row.
    if (
      entry?.accountId === account.id &&
      entry.amountMinor === amountMinor &&
      isUnmatchedEntry(entry)
    ) {
      entriesById.delete(entry.id);
      transaction.update(
        store.getTransactionReference(entry.id),
        withUpdatedAt({ importId: statementId, date }),
      );
      return {
        index,
        importKey,
        transactionId: entry.id,
        dateChange: { previous: entry.date, next: date },
      };
    }

    const created: Transaction = {
      id: `${statementId}-${index}`,
      accountId: account.id,
      date,
      amountMinor,
      currency: account.currency,
      description,
      category,
      source: 'statement',
      createdAtMs: nowMs,
      cardLast4: row.cardLast4 ?? account.cardLast4,
      importId: statementId,
    };
    transaction.set(store.getTransactionReference(created.id), withUpdatedAt(created));
    return { index, importKey, transactionId: created.id };
  }

  const newRecords = rows.filter(({ index }) => !importedIndexes.has(index)).map(importRow);
  transaction.update(chunkReference, encodeImportRecords([...importRecords, ...newRecords]));
}
