import { joinCells, type TableRow } from '../statementTable';
import { findDatesInText } from '../values/dateCell';
import { type Direction, parseDirectionCell } from '../vocabulary/directionTerms';
import type { SummaryLabel } from '../vocabulary/summaryLabels';
import type { RowAmount } from './amountPlans';
import { joinDescriptionParts } from './describeRow';
import { type EntrySource, isPendingRow, readRowContent, type RowContent } from './readRowContent';
import {
  createStatedBalance,
  findStatedBalances,
  parseBalanceCell,
  type PrintedBalance,
  type StatedBalance,
} from './statedBalances';

/** A row with an amount, before its sign is settled. */
export interface Entry extends RowAmount {
  row: TableRow;
  epochDay: number;
  /** `carried` takes the date of the row above. `suspect` does too, but reads like a total or follows one. */
  dateSource: 'printed' | 'carried' | 'suspect';
  description: string;
  /** True for a dated row whose description contains a balance label among other words. */
  resemblesBalance: boolean;
  /** From the direction column: undefined for an empty cell. */
  statedDirection?: Direction | 'unknown';
  feeMinor: number;
  balance?: PrintedBalance;
}

export interface TableEntries {
  entries: Entry[];
  statedBalances: StatedBalance[];
  unreadableLines: string[];
  /** Lines with an amount that no date applies to; usually summaries. */
  undatedLines: string[];
  pendingRowCount: number;
}

function readStatedBalance(
  cells: string[],
  label: SummaryLabel,
  epochDay: number | undefined,
  { layout, resolveDate }: EntrySource,
): StatedBalance[] {
  const { balanceColumn, directionColumn, plan, numberFormat } = layout;
  const indexes = [balanceColumn?.index ?? -1, ...plan.terms.map(({ column }) => column.index)];
  const index = indexes.find((candidate) => parseBalanceCell(cells[candidate], numberFormat)) ?? -1;
  const balance = parseBalanceCell(cells[index], numberFormat);
  if (!balance) return findStatedBalances(joinCells(cells), numberFormat, resolveDate);
  const isMarkedDebit =
    directionColumn && parseDirectionCell(cells[directionColumn.index] ?? '', false) === -1;
  const isOverdrawn =
    label.isOverdrawn ||
    isMarkedDebit ||
    plan.terms.some(({ column, role }) => column.index === index && role === 'debit');
  return createStatedBalance(
    { ...label, isOverdrawn },
    balance,
    epochDay ?? resolveDate(findDatesInText(cells.join(' ')).at(-1)),
  );
}

/** An unquoted "-12,50" in a comma-separated file arrives as the cells "-12" and "50", one more than the header has. */
function isAmountSplit(cells: string[], { table, layout }: EntrySource): boolean {
  return (
    table.headerCells.length > 0 &&
    cells.length > table.headerCells.length &&
    layout.plan.terms.some(
      ({ column: { index } }) =>
        /^\D*\d+$/.test(cells[index] ?? '') &&
        /^(?:\d\d?|\d{3}(?:\.\d+)?)$/.test(cells[index + 1] ?? ''),
    )
  );
}

/** The fields are listed one by one, because objects that are built by spreading are several times slower to read. */
function createEntry(
  content: RowContent,
  amount: RowAmount,
  date: Pick<Entry, 'epochDay' | 'dateSource'>,
  { layout, isLiability }: EntrySource,
): Entry {
  const directionCell = layout.directionColumn && content.row.cells[layout.directionColumn.index];
  return {
    row: content.row,
    epochDay: date.epochDay,
    dateSource: date.dateSource,
    description: content.description,
    resemblesBalance:
      date.dateSource === 'printed' &&
      content.label !== undefined &&
      content.label.kind !== 'total',
    amountMinor: amount.amountMinor,
    marker: amount.marker,
    hasPlusSign: amount.hasPlusSign,
    statedDirection: directionCell
      ? (parseDirectionCell(directionCell, isLiability) ?? 'unknown')
      : undefined,
    feeMinor: content.feeMinor,
    balance: content.balance,
  };
}

/** Sorts the table's rows into entries, stated balances, pending rows, continuation lines and unreadable rows. */
export function readEntries(source: EntrySource): TableEntries {
  const { table, layout, isForeignRow } = source;
  const result: TableEntries = {
    entries: [],
    statedBalances: [],
    unreadableLines: [],
    undatedLines: [],
    pendingRowCount: 0,
  };
  let carriedDay: number | undefined;
  let isAfterTotal = false;
  let previousEntry: Entry | undefined;

  table.rows.forEach((row, rowIndex) => {
    const { cells } = row;
    const content = readRowContent(row, rowIndex, source);
    const { printedDay, hasDateText, description, amount, label } = content;
    const isDated = printedDay !== undefined;
    const continuedEntry = previousEntry;
    previousEntry = undefined;
    carriedDay = printedDay ?? carriedDay;
    isAfterTotal &&= !isDated;

    if (label && (label.isExact || !isDated || amount === 'empty')) {
      result.statedBalances.push(...readStatedBalance(cells, label, printedDay, source));
      isAfterTotal ||=
        label.isExact && !isDated && (label.kind === 'closing' || label.kind === 'total');
      const isContinuation = !label.isExact && amount === 'empty' && !content.balance;
      if (label.isExact || hasDateText || (typeof amount === 'string' && !isContinuation)) return;
    }
    if (amount === 'empty') {
      if (continuedEntry && !hasDateText) {
        continuedEntry.description = joinDescriptionParts([
          continuedEntry.description,
          description,
        ]);
        continuedEntry.balance ??= content.balance;
        previousEntry = continuedEntry;
      } else if (isDated && description !== '' && !isPendingRow(content, layout)) {
        result.unreadableLines.push(joinCells(cells));
      }
    } else if (isPendingRow(content, layout)) {
      result.pendingRowCount += 1;
    } else if (
      continuedEntry &&
      !hasDateText &&
      amount !== 'unreadable' &&
      amount.currency &&
      isForeignRow(cells, amount)
    ) {
      // The line repeats the amount of the row above in its original currency.
      previousEntry = continuedEntry;
    } else if (
      amount === 'unreadable' ||
      (hasDateText && !isDated) ||
      isAmountSplit(cells, source) ||
      isForeignRow(cells, amount)
    ) {
      if (/\d/.test(cells.join(''))) result.unreadableLines.push(joinCells(cells));
    } else if (carriedDay === undefined) {
      if (!label) result.undatedLines.push(joinCells(cells));
    } else {
      const undatedSource = label || isAfterTotal ? 'suspect' : 'carried';
      previousEntry = createEntry(
        content,
        amount,
        { epochDay: carriedDay, dateSource: isDated ? 'printed' : undatedSource },
        source,
      );
      result.entries.push(previousEntry);
      // Undated and interim, this balance can only serve as proof; it is never reported on its own.
      if (previousEntry.resemblesBalance)
        result.statedBalances.push({
          kind: 'interim',
          amountMinor: amount.amountMinor,
          isDirected: false,
        });
    }
  });
  return result;
}
