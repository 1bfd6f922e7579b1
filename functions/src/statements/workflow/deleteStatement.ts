import { AppError } from '../../../../src/domain/errors/AppError';
import { writeInBatches } from '../../imports/writeInBatches';
import { createTombstone, lockActiveUser } from '../../core/userDocuments';
import { deleteChunks } from './statementChunks';
import { hasImportedRows, type StatementStore } from './storedStatement';

/** Removes a statement that is not imported; an imported one holds the keys that stop duplicates. */
export async function deleteStatement(store: StatementStore, statementId: string): Promise<void> {
  await store.firestore.runTransaction(async (transaction) => {
    await lockActiveUser(transaction, store.firestore, store.userId);
    const statement = await store.findStatement(statementId, transaction);
    if (statement && hasImportedRows(statement))
      throw new AppError('statements/import-in-progress');
    if (statement) transaction.set(store.getStatementReference(statementId), createTombstone());
  });
  await deleteChunks(store, statementId);
}

/** Removes every statement of a deleted account. The rows go first, so that a retry finds the rest. */
export async function deleteAccountStatements(
  store: StatementStore,
  accountId: string,
): Promise<void> {
  for (const { id } of await store.listAccountStatements(accountId)) {
    await deleteChunks(store, id);
    await writeInBatches(store.firestore, store.userId, [id], (batch) =>
      batch.set(store.getStatementReference(id), createTombstone()),
    );
  }
}
