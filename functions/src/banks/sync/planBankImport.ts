import { addDays, type Day } from '../../../../src/domain/dates/day';
import { matchEntries } from '../../../../src/domain/imports/matchEntries';
import type { Transaction } from '../../../../src/domain/transactions/transaction';
import { isUnmatchedEntry } from '../../imports/listNearbyTransactions';

/** How much earlier than the bank's posting date a statement may date the same transaction. */
const POSTING_DELAY_DAYS = 3;

export type ImportStep =
  | { kind: 'add'; row: Transaction }
  /** The bank corrected a row that it had already posted. */
  | { kind: 'correct'; row: Transaction }
  /** The row is the user's own entry `entryId`. */
  | { kind: 'match'; row: Transaction; entryId: string }
  /** An earlier import already brought the row in. */
  | { kind: 'skip'; row: Transaction };

export interface ImportState {
  /** The bank's rows, oldest first. */
  rows: Transaction[];
  /** By id, the rows that were synced before; `null` for a deleted, matched or skipped one. */
  storedRows: Map<string, Transaction | null>;
  /** The account's transactions that a row could duplicate. */
  nearbyTransactions: Transaction[];
  isFirstSync: boolean;
}

function hasChanged(row: Transaction, stored: Transaction): boolean {
  return (
    row.amountMinor !== stored.amountMinor ||
    row.date !== stored.date ||
    row.description !== stored.description
  );
}

/** A transaction from before the bank's first row has no counterpart, however similar a row is. */
function canHaveCounterpart({ date, source }: Transaction, firstRowDate: Day): boolean {
  return date >= (source === 'live' ? firstRowDate : addDays(firstRowDate, -POSTING_DELAY_DAYS));
}

/**
 * Finds the rows that a statement or an earlier connection already imported. Rows skipped by an
 * interrupted sync take part again, so that their counterparts are not paired a second time.
 */
function findImportedRows({
  rows,
  storedRows,
  nearbyTransactions,
}: ImportState): Map<Transaction, Transaction> {
  const firstRowDate = rows[0]?.date ?? '';
  const importedTransactions = nearbyTransactions.filter(
    (transaction) =>
      !isUnmatchedEntry(transaction) &&
      !storedRows.has(transaction.id) &&
      canHaveCounterpart(transaction, firstRowDate),
  );
  return matchEntries(
    rows.filter(({ id }) => !storedRows.get(id)),
    importedTransactions,
  );
}

/**
 * Decides what each row changes. Imported transactions are compared by amount and date only in an
 * account's first sync; after it, the bank's id alone identifies a row.
 */
export function planBankImport(state: ImportState): ImportStep[] {
  const { rows, storedRows, nearbyTransactions, isFirstSync } = state;
  const importedRows = isFirstSync ? findImportedRows(state) : new Map();
  const newRows = rows.filter((row) => !storedRows.has(row.id) && !importedRows.has(row));
  const entryByRow = matchEntries(newRows, nearbyTransactions.filter(isUnmatchedEntry));

  return rows.flatMap((row): ImportStep | [] => {
    if (storedRows.has(row.id)) {
      const stored = storedRows.get(row.id);
      return stored && hasChanged(row, stored) ? { kind: 'correct', row } : [];
    }
    if (importedRows.has(row)) return { kind: 'skip', row };
    const entry = entryByRow.get(row);
    return entry ? { kind: 'match', row, entryId: entry.id } : { kind: 'add', row };
  });
}
