import type { Day } from '../../../../src/domain/dates/day';
import type { StatementRow } from './prepareRows';

export interface KeyedRow extends StatementRow {
  /** `day|amountMinor|descriptionHash|ordinal`, where `ordinal` counts identical rows in the file. */
  importKey: string;
}

export function getDayAmountKey(day: Day, amountMinor: number): string {
  return `${day}|${amountMinor}`;
}

/** Two identical coffees get two keys, and the same file gives the same keys again. */
export function assignImportKeys(rows: readonly StatementRow[], isFlipped: boolean): KeyedRow[] {
  const counts = new Map<string, number>();
  return rows.map((row) => {
    const amountMinor = isFlipped ? -row.amountMinor : row.amountMinor;
    const identity = `${getDayAmountKey(row.printedDate ?? row.date, amountMinor)}|${row.descriptionHash}`;
    const ordinal = (counts.get(identity) ?? 0) + 1;
    counts.set(identity, ordinal);
    return { ...row, amountMinor, importKey: `${identity}|${ordinal}` };
  });
}

/**
 * Returns the rows that are not exact duplicates but share a day and an amount with a bank row that
 * the account already has. Each existing row accounts for at most one row of the file.
 */
export function findProbableDuplicates(
  rows: readonly KeyedRow[],
  importedKeys: ReadonlySet<string>,
  liveTransactions: readonly { date: Day; amountMinor: number }[],
): Set<KeyedRow> {
  const getKeyPrefix = (importKey: string): string => importKey.split('|', 2).join('|');
  const fileKeys = new Set(rows.map(({ importKey }) => importKey));
  const unclaimedCounts = new Map<string, number>();
  for (const prefix of [
    ...[...importedKeys].filter((importKey) => !fileKeys.has(importKey)).map(getKeyPrefix),
    ...liveTransactions.map(({ date, amountMinor }) => getDayAmountKey(date, amountMinor)),
  ]) {
    unclaimedCounts.set(prefix, (unclaimedCounts.get(prefix) ?? 0) + 1);
  }

  const probableDuplicates = new Set<KeyedRow>();
  for (const row of rows) {
    const prefix = getKeyPrefix(row.importKey);
    const unclaimedCount = unclaimedCounts.get(prefix) ?? 0;
    if (unclaimedCount === 0 || importedKeys.has(row.importKey)) continue;
    unclaimedCounts.set(prefix, unclaimedCount - 1);
    probableDuplicates.add(row);
  }
  return probableDuplicates;
}
