import { addDays, diffDays, type Day } from '../../../../src/domain/dates/day';
import { POSTING_DELAY_DAYS } from '../../../../src/domain/imports/matchEntries';
import type { StatementRow } from './prepareRows';

export interface KeyedRow extends StatementRow {
  /** `day|amountMinor|descriptionHash|ordinal`, where `ordinal` counts identical rows in the file. */
  importKey: string;
}

function getDayAmountKey(day: Day, amountMinor: number): string {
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

/** Returns a function that consumes one occurrence of a key in `keys`, or returns false. */
function createKeyConsumer(keys: readonly string[]): (key: string) => boolean {
  const remainingCounts = new Map<string, number>();
  for (const key of keys) remainingCounts.set(key, (remainingCounts.get(key) ?? 0) + 1);
  return (key) => {
    const remainingCount = remainingCounts.get(key) ?? 0;
    if (remainingCount > 0) remainingCounts.set(key, remainingCount - 1);
    return remainingCount > 0;
  };
}

/**
 * Returns the rows that are not exact duplicates but share a day and an amount with another
 * statement's row, or an amount with a synced row that posted within `POSTING_DELAY_DAYS`. Each
 * existing row accounts for at most one row of the file.
 */
export function findProbableDuplicates(
  rows: readonly KeyedRow[],
  importedKeys: ReadonlySet<string>,
  liveTransactions: readonly { date: Day; amountMinor: number }[],
): Set<KeyedRow> {
  const getKeyPrefix = (importKey: string): string => importKey.split('|', 2).join('|');
  const fileKeys = new Set(rows.map(({ importKey }) => importKey));
  const consumeImportedKey = createKeyConsumer(
    [...importedKeys].filter((importKey) => !fileKeys.has(importKey)).map(getKeyPrefix),
  );
  const consumeLiveKey = createKeyConsumer(
    liveTransactions.map(({ date, amountMinor }) => getDayAmountKey(date, amountMinor)),
  );

  function consumeCounterpart({ importKey, date, amountMinor }: KeyedRow): boolean {
    if (consumeImportedKey(getKeyPrefix(importKey))) return true;
    if (liveTransactions.length === 0) return false;
    for (let delayDays = 0; delayDays <= POSTING_DELAY_DAYS; delayDays += 1) {
      if (consumeLiveKey(getDayAmountKey(addDays(date, delayDays), amountMinor))) return true;
    }
    return false;
  }

  // Oldest first, so that each row of a daily series takes the earliest posting that is left.
  return new Set(
    rows
      .filter(({ importKey }) => !importedKeys.has(importKey))
      .sort((first, second) => diffDays(first.date, second.date))
      .filter(consumeCounterpart),
  );
}
