import { isDeepStrictEqual } from 'node:util';

import {
  FieldValue,
  type DocumentReference,
  type Transaction as FirestoreTransaction,
} from 'firebase-admin/firestore';

import type { Account } from '../../../../src/domain/accounts/account';
import { releaseSkippedRows } from '../../imports/skippedRows';
import { runUserTransactions } from '../../imports/writeInBatches';
import {
  createTombstone,
  lockActiveUser,
  readDocument,
  withUpdatedAt,
} from '../../core/userDocuments';
import { encodeImportRecords, getChunkCollection, readImportRecords } from './statementChunks';
import { hasImportedRows, type StatementStore, type StoredStatement } from './storedStatement';
import { withStatementLock, type LockedStatement } from './withStatementLock';

/** Deletes the chunk's added transactions, releases its matched entries, and forgets its keys. */
async function undoChunk(
  store: StatementStore,
  transaction: FirestoreTransaction,
  chunkReference: DocumentReference,
): Promise<void> {
  const records = readImportRecords(await transaction.get(chunkReference));
  const transactionsById = await store.findTransactions(
    records.map(({ transactionId }) => transactionId),
    transaction,
  );
  const addedIds = new Set(
    records.flatMap(({ transactionId, dateChange }) => (dateChange ? [] : transactionId)),
  );
  const peersById = await store.findTransactions(
    [...addedIds].flatMap((id) => transactionsById.get(id)?.transferPeerId ?? []),
    transaction,
  );

  // The other side of a transfer is unlinked, so that it can be paired again.
  for (const { id, transferPeerId = '' } of peersById.values()) {
    if (addedIds.has(transferPeerId) && !addedIds.has(id))
      transaction.update(
        store.getTransactionReference(id),
        withUpdatedAt({ transferPeerId: FieldValue.delete() }),
      );
  }
  for (const { transactionId, dateChange } of records) {
    const reference = store.getTransactionReference(transactionId);
    const entry = transactionsById.get(transactionId);
    if (!dateChange) {
      transaction.set(reference, createTombstone());
    } else if (entry) {
      const date = entry.date === dateChange.next ? dateChange.previous : entry.date;
      transaction.update(reference, withUpdatedAt({ importId: FieldValue.delete(), date }));
    }
  }
  transaction.update(chunkReference, encodeImportRecords([]));
}

/** Puts the previous balance back wherever the one that the import set is still in use. */
async function restoreBalance(
  store: StatementStore,
  transaction: FirestoreTransaction,
  { statement, accountStatements }: LockedStatement,
): Promise<void> {
  if (!statement.balanceChange) return;
  const { previous = FieldValue.delete(), next } = statement.balanceChange;
  const accountReference = store.getAccountReference(statement.accountId);
  const account = readDocument<Account>(await transaction.get(accountReference));
  if (isDeepStrictEqual(account?.balance, next))
    transaction.update(accountReference, withUpdatedAt({ balance: previous }));

  for (const later of accountStatements) {
    if (later.id === statement.id || !isDeepStrictEqual(later.balanceChange?.previous, next))
      continue;
    transaction.update(
      store.getStatementReference(later.id),
      withUpdatedAt({ 'balanceChange.previous': previous }),
    );
  }
}

/** Reverses an import, finished or not, and returns the statement to review. It is resumable. */
export async function undoImport(
  store: StatementStore,
  statementId: string,
  nowMs: number,
): Promise<void> {
  const statement = await store.getStatement(statementId);
  if (!hasImportedRows(statement)) return;
  // A bank that is attached later skips the rows that the account has, so they would be lost.
  await store.getWritableAccount(statement.accountId);

  const getLockFields = (): Partial<StoredStatement> => ({ status: 'undoing' });
  await withStatementLock(store, { statementId, nowMs, getLockFields }, async (locked) => {
    const chunkReferences = await getChunkCollection(store, statementId).listDocuments();
    await runUserTransactions(
      store.firestore,
      store.userId,
      chunkReferences,
      (transaction, reference) => undoChunk(store, transaction, reference),
    );
    await releaseSkippedRows(store.firestore, store.userId, statementId);

    await store.firestore.runTransaction(async (transaction) => {
      await lockActiveUser(transaction, store.firestore, store.userId);
      await restoreBalance(store, transaction, locked);
      const removed = FieldValue.delete();
      const layoutHints = locked.statement.isFlipped ? removed : undefined;
      transaction.update(
        store.getStatementReference(statementId),
        withUpdatedAt({
          status: 'parsed',
          addedCount: removed,
          matchedCount: removed,
          balanceChange: removed,
          isFlipped: removed,
          layoutHints,
        }),
      );
    });
  });
}
