import { AppError } from '../../../../src/domain/errors/AppError';
import { isInProgress } from '../../../../src/domain/statements/statement';
import { logError } from '../../core/logError';
import { lockActiveUser, withUpdatedAt } from '../../core/userDocuments';
import type { StatementStore, StoredStatement } from './storedStatement';

export interface LockedStatement {
  statement: StoredStatement;
  accountStatements: StoredStatement[];
}

/**
 * Runs `doWork` while the statement has the status that `getLockFields` returns. Only one statement
 * of an account is imported or undone at a time, or two overlapping files would both add a row.
 * The lock ends with the final status, with a failure, or with the function's timeout.
 */
export async function withStatementLock<Result>(
  store: StatementStore,
  {
    statementId,
    nowMs,
    getLockFields,
  }: {
    statementId: string;
    nowMs: number;
    getLockFields(statement: StoredStatement): Partial<StoredStatement>;
  },
  doWork: (locked: LockedStatement) => Promise<Result>,
): Promise<Result> {
  const reference = store.getStatementReference(statementId);
  const locked = await store.firestore.runTransaction(async (transaction) => {
    await lockActiveUser(transaction, store.firestore, store.userId);
    const statement = await store.getStatement(statementId, transaction);
    const accountStatements = await store.listAccountStatements(statement.accountId, transaction);
    if (
      accountStatements.some((other) => other.status !== 'pending' && isInProgress(other, nowMs))
    ) {
      throw new AppError('statements/import-in-progress');
    }
    const fields = { ...getLockFields(statement), statusAtMs: nowMs };
    transaction.update(reference, withUpdatedAt(fields));
    return { statement: { ...statement, ...fields }, accountStatements };
  });

  try {
    return await doWork(locked);
  } catch (error) {
    await reference
      .update(withUpdatedAt({ statusAtMs: 0 }))
      .catch((releaseError) => logError('releaseStatementLock', releaseError));
    throw error;
  }
}
