import { addDays, type Day } from '../../../../src/domain/dates/day';
import { matchEntries, POSTING_DELAY_DAYS } from '../../../../src/domain/imports/matchEntries';
import type { Transaction } from '../../../../src/domain/transactions/transaction';
import { isUnmatchedEntry } from '../../imports/listNearbyTransactions';

/** A statement and a bank can date the same instalment up to one billing cycle apart. */
const INSTALMENT_WINDOW_DAYS = 35;

export type ImportStep =
  | { kind: 'add'; row: Transaction }
  /** The bank corrected a row that it had already posted. */
  | { kind: 'correct'; row: Transaction }
  /** The row is the user's own entry `entryId`. */
  | { kind: 'match'; row: Transaction; entryId: string }
  /** An earlier import already brought the row in, as `counterpart`. */
  | { kind: 'skip'; row: Transaction; counterpart: Transaction };

export interface ImportState {
  /** The bank's rows, oldest first. */
  rows: Transaction[];
  /** By id, the rows that were synced before; `null` for a deleted, matched or skipped one. */
  storedRows: Map<string, Transaction | null>;
  /** The account's transactions that a row could duplicate. */
  nearbyTransactions: Transaction[];
  /** The ids of the rows that are an instalment after the first. */
  instalmentIds: Set<string>;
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
  instalmentIds,
}: ImportState): Map<Transaction, Transaction> {
  const firstRowDate = rows[0]?.date ?? '';
  const importedTransactions = nearbyTransactions.filter(
    (transaction) =>
      !isUnmatchedEntry(transaction) &&
      !storedRows.has(transaction.id) &&
      canHaveCounterpart(transaction, firstRowDate),
  );
  const unstoredRows = rows.filter(({ id }) => !storedRows.get(id));
  const pairs = matchEntries(
    unstoredRows.filter(({ id }) => !instalmentIds.has(id)),
    importedTransactions,
  );
  const pairedTransactions = new Set(pairs.values());
  const instalmentPairs = matchEntries(
    unstoredRows.filter(({ id }) => instalmentIds.has(id)),
    importedTransactions.filter((transaction) => !pairedTransactions.has(transaction)),
    INSTALMENT_WINDOW_DAYS,
  );
  return new Map([...pairs, ...instalmentPairs]);
}

/**
 * Decides what each row changes. Imported transactions are compared by amount and date only in an
 * account's first sync; after it, the bank's id alone identifies a row.
 */
export function planBankImport(state: ImportState): ImportStep[] {
  const { rows, storedRows, nearbyTransactions, isFirstSync } = state;
  const importedRows = isFirstSync ? findImportedRows(state) : new Map<Transaction, Transaction>();
  const newRows = rows.filter((row) => !storedRows.has(row.id) && !importedRows.has(row));
  const entryByRow = matchEntries(newRows, nearbyTransactions.filter(isUnmatchedEntry));

  return rows.flatMap((row): ImportStep | [] => {
    if (storedRows.has(row.id)) {
      const stored = storedRows.get(row.id);
      return stored && hasChanged(row, stored) ? { kind: 'correct', row } : [];
    }
    const counterpart = importedRows.get(row);
    if (counterpart) return { kind: 'skip', row, counterpart };
    const entry = entryByRow.get(row);
    return entry ? { kind: 'match', row, entryId: entry.id } : { kind: 'add', row };
  });
}
