import { diffDays, type Day } from '../dates/day';

/** How far a bank's date may be from the date that the user entered. */
export const MATCH_WINDOW_DAYS = 7;

interface DatedAmount {
  date: Day;
  amountMinor: number;
}

/**
 * Pairs bank rows with one account's manual entries, one to one, on an equal amount within
 * `MATCH_WINDOW_DAYS`. The closest dates pair first. Returns the entry of each matched row.
 */
export function matchEntries<Row extends DatedAmount, Entry extends DatedAmount>(
  rows: readonly Row[],
  entries: readonly Entry[],
): Map<Row, Entry> {
  const entriesByAmount = new Map<number, Entry[]>();
  for (const entry of entries) {
    const group = entriesByAmount.get(entry.amountMinor) ?? [];
    entriesByAmount.set(entry.amountMinor, group);
    group.push(entry);
  }

  const candidates = rows.flatMap((row) =>
    (entriesByAmount.get(row.amountMinor) ?? [])
      .map((entry) => ({ row, entry, delayDays: diffDays(row.date, entry.date) }))
      .filter(({ delayDays }) => Math.abs(delayDays) <= MATCH_WINDOW_DAYS),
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
