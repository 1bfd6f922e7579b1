import { diffDays, type Day } from '../dates/day';
import { groupBy } from '../lists/groupBy';

/** How far a bank's date may be from the date that the user entered. */
export const MATCH_WINDOW_DAYS = 7;

/** How much earlier than the bank's posting date a statement may date the same transaction. */
export const POSTING_DELAY_DAYS = 3;

interface DatedAmount {
  date: Day;
  amountMinor: number;
}

function pairClosestFirst<Row extends DatedAmount, Entry extends DatedAmount>(
  rows: readonly Row[],
  entries: readonly Entry[],
  windowDays: number,
): Map<Row, Entry> {
  const candidates = rows.flatMap((row) =>
    entries
      .map((entry) => ({ row, entry, delayDays: diffDays(row.date, entry.date) }))
      .filter(({ delayDays }) => Math.abs(delayDays) <= windowDays),
  );
  // At an equal distance the later row wins, because a bank posts after the purchase.
  candidates.sort(
    (first, second) =>
      Math.abs(first.delayDays) - Math.abs(second.delayDays) || second.delayDays - first.delayDays,
  );

  const entryByRow = new Map<Row, Entry>();
  const matchedEntries = new Set<Entry>();
  for (const { row, entry } of candidates) {
    if (entryByRow.has(row) || matchedEntries.has(entry)) continue;
    entryByRow.set(row, entry);
    matchedEntries.add(entry);
  }
  return entryByRow;
}

/** Gives each entry, oldest first, the oldest free row from its day on. A bank posts in that order. */
function pairInDateOrder<Row extends DatedAmount, Entry extends DatedAmount>(
  rows: readonly Row[],
  entries: readonly Entry[],
  windowDays: number,
): Map<Row, Entry> {
  const compareDates = (first: DatedAmount, second: DatedAmount): number =>
    diffDays(first.date, second.date);
  const sortedRows = [...rows].sort(compareDates);
  const entryByRow = new Map<Row, Entry>();
  for (const entry of [...entries].sort(compareDates)) {
    const row = sortedRows.find(
      (candidate) => candidate.date >= entry.date && !entryByRow.has(candidate),
    );
    if (row && compareDates(row, entry) <= windowDays) entryByRow.set(row, entry);
  }
  return entryByRow;
}

/**
 * Pairs bank rows with one account's manual entries, one to one, on an equal amount within
 * `windowDays`. The closest dates pair first, unless date order pairs more, as it does for a
 * daily fare that posts two days late. Returns the entry of each matched row.
 */
export function matchEntries<Row extends DatedAmount, Entry extends DatedAmount>(
  rows: readonly Row[],
  entries: readonly Entry[],
  windowDays: number = MATCH_WINDOW_DAYS,
): Map<Row, Entry> {
  const getAmount = ({ amountMinor }: DatedAmount): number => amountMinor;
  const rowsByAmount = groupBy(rows, getAmount);
  return new Map(
    [...groupBy(entries, getAmount)].flatMap(([amountMinor, equalEntries]) => {
      const equalRows = rowsByAmount.get(amountMinor) ?? [];
      const closestPairs = pairClosestFirst(equalRows, equalEntries, windowDays);
      const orderedPairs = pairInDateOrder(equalRows, equalEntries, windowDays);
      return [...(orderedPairs.size > closestPairs.size ? orderedPairs : closestPairs)];
    }),
  );
}
