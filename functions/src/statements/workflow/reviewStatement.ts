import { AppError } from '../../../../src/domain/errors/AppError';
import { matchEntries } from '../../../../src/domain/imports/matchEntries';
import type { ReviewRow, StatementReview } from '../../../../src/domain/statements/statementReview';
import { createCategorizer } from '../../imports/createCategorizer';
import { isUnmatchedEntry, listNearbyTransactions } from '../../imports/listNearbyTransactions';
import { getStatementBalances } from './getStatementBalances';
import { findProbableDuplicates, type KeyedRow } from './importKeys';
import { loadStatementRows } from './loadStatementRows';
import { hasImportedRows, type StatementStore, type StoredStatement } from './storedStatement';

/** An identical file that was imported with reversed signs, and parsed the same way, starts reversed. */
function wasImportedFlipped(
  statement: StoredStatement,
  accountStatements: readonly StoredStatement[],
): boolean {
  return accountStatements.some(
    (other) =>
      hasImportedRows(other) &&
      other.isFlipped &&
      other.fileHash === statement.fileHash &&
      other.summary?.signConvention === statement.summary?.signConvention,
  );
}

/** Classifies the statement's rows against the account as it is now. */
export async function reviewStatement(
  store: StatementStore,
  input: { statementId: string; isFlipped?: boolean },
): Promise<StatementReview> {
  const statement = await store.getStatement(input.statementId);
  const { accountId, summary, period } = statement;
  if (!summary || !period) throw new AppError('common/not-found');

  const [account, accountStatements] = await Promise.all([
    store.getWritableAccount(accountId),
    store.listAccountStatements(accountId),
  ]);
  const isFlipped = hasImportedRows(statement)
    ? Boolean(statement.isFlipped)
    : (input.isFlipped ?? wasImportedFlipped(statement, accountStatements));
  const [{ chunks, rows, importedKeys }, nearbyTransactions, categorize] = await Promise.all([
    loadStatementRows(store, statement, accountStatements, isFlipped),
    listNearbyTransactions(store.firestore, store.userId, {
      accountId,
      range: period,
      sources: ['manual', 'voice', 'live'],
    }),
    createCategorizer(store.firestore, store.userId, account),
  ]);

  const liveTransactions = nearbyTransactions.filter(
    ({ source, importId }) =>
      source === 'live' ||
      (importId !== undefined && !accountStatements.some(({ id }) => id === importId)),
  );
  const probableDuplicates = findProbableDuplicates(rows, importedKeys, liveTransactions);
  const newRows = rows.filter(
    (row) => !importedKeys.has(row.importKey) && !probableDuplicates.has(row),
  );
  const entryByRow = matchEntries(newRows, nearbyTransactions.filter(isUnmatchedEntry));

  function classifyRow(row: KeyedRow): Pick<ReviewRow, 'status' | 'category' | 'match'> {
    const entry = entryByRow.get(row);
    if (entry)
      return {
        status: 'matched',
        category: entry.category,
        match: { transactionId: entry.id, description: entry.description },
      };
    const status = importedKeys.has(row.importKey)
      ? 'duplicate'
      : probableDuplicates.has(row)
        ? 'probable-duplicate'
        : 'new';
    return { status, category: categorize(row) };
  }

  return {
    rows: rows.map((row) => ({
      index: row.index,
      date: row.date,
      amountMinor: row.amountMinor,
      description: row.description,
      ...classifyRow(row),
    })),
    unreadableRows: chunks.flatMap((chunk) => chunk.unreadableRows),
    pendingRowCount: summary.pendingRowCount,
    ...getStatementBalances(summary, rows, isFlipped),
    isFlipped,
  };
}
