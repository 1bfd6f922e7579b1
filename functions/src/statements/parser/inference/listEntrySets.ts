import { isHoldCell } from '../vocabulary/directionTerms';
import type { Entry } from './readEntries';

const MAX_SINGLE_ADDITIONS = 20;

/** True when the file prints a date once a day: dated rows do not repeat a date, and undated ones lie between them or have a running balance. */
function isDatePrintedOnce(entries: Entry[], printed: Entry[]): boolean {
  const lastPrintedIndex = entries.findLastIndex(({ dateSource }) => dateSource === 'printed');
  const interleavedCount = entries.filter(
    ({ dateSource, balance }, index) =>
      dateSource === 'carried' && (index < lastPrintedIndex || balance !== undefined),
  ).length;
  const repeatCount = printed.filter(
    ({ epochDay }, index) => epochDay === printed[index - 1]?.epochDay,
  ).length;
  return printed.length === 0 || interleavedCount > 3 * repeatCount;
}

/** True for an authorization or a hold that leaves the running balance as it was. */
function isHold({ balance, row }: Entry, index: number, entries: Entry[]): boolean {
  const hasSameBalance = (offset: number): boolean =>
    balance !== undefined && entries[index + offset]?.balance?.amountMinor === balance.amountMinor;
  return (hasSameBalance(-1) || hasSameBalance(1)) && row.cells.some(isHoldCell);
}

/** The choices of which entries are transactions, the most likely first. Only the balances can prove a later one. */
export function listEntrySets(allEntries: Entry[]): Entry[][] {
  const entries = allEntries.filter(({ row }) => row.section.kind !== 'excluded');
  const printed = entries.filter(({ dateSource }) => dateSource === 'printed');
  const carried = entries.filter(({ dateSource }) => dateSource !== 'suspect');
  const entrySets = isDatePrintedOnce(entries, printed)
    ? [carried, printed, entries]
    : [printed, carried, entries];
  const distinctSets = entrySets.filter(
    (entrySet, index) => entrySets.findIndex(({ length }) => length === entrySet.length) === index,
  );

  // Cards print an interest charge without a date, among lines that are not transactions.
  const undated = entries.filter(
    ({ dateSource, amountMinor }) => dateSource !== 'printed' && amountMinor !== 0,
  );
  const singleAdditions =
    undated.length <= MAX_SINGLE_ADDITIONS
      ? undated.map((added) =>
          entries.filter((entry) => entry === added || entry.dateSource === 'printed'),
        )
      : [];
  const withExcluded =
    entries.length < allEntries.length
      ? [allEntries.filter(({ dateSource }) => dateSource !== 'suspect')]
      : [];
  const withoutBalances = printed.some(({ resemblesBalance }) => resemblesBalance)
    ? distinctSets.map((entrySet) => entrySet.filter(({ resemblesBalance }) => !resemblesBalance))
    : [];
  const withoutHolds = printed.some(isHold)
    ? [printed.filter((entry, index) => !isHold(entry, index, printed))]
    : [];
  return [
    ...distinctSets,
    ...withoutBalances,
    ...withoutHolds,
    ...singleAdditions,
    ...withExcluded,
  ];
}
