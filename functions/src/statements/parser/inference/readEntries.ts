import {
  joinCells,
  type ParseContext,
  type StatementTable,
  type TableRow,
} from '../statementTable';
import { type DateReadings, findDatesInText } from '../values/dateCell';
import {
  type Direction,
  isPendingCell,
  isUnbookedStatus,
  parseDirectionCell,
} from '../vocabulary/directionTerms';
import { findSummaryLabel, type SummaryLabel } from '../vocabulary/summaryLabels';
import { readRowAmount, type RowAmount } from './amountPlans';
import { joinDescriptionParts, readDescription } from './describeRow';
import type { Layout } from './inferLayout';
import type { DateResolver } from './resolveDates';
import {
  createStatedBalance,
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

export interface EntrySource {
  table: StatementTable;
  layout: Layout;
  rowDates: (DateReadings | undefined)[];
  resolveDate: DateResolver;
  isForeignRow: (cells: string[], amount: RowAmount) => boolean;
}

function isPendingRow(
  { cells, section }: TableRow,
  { dateColumns, statusColumns }: Layout,
): boolean {
  return (
    section.kind === 'pending' ||
    statusColumns.some(({ index }) => isUnbookedStatus(cells[index] ?? '')) ||
    dateColumns.some(
      ({ index }) => /^\D+$/.test(cells[index] ?? '') && isPendingCell(cells[index] ?? ''),
    )
  );
}

/** A summary without a date or a description puts its label in any column. */
function findRowLabel(
  cells: string[],
  description: string,
  isDated: boolean,
): SummaryLabel | undefined {
  const texts = cells.filter((cell) => /\p{L}/u.test(cell));
  if (!isDated) return findSummaryLabel(texts.join(' '));
  return description === ''
    ? texts.map(findSummaryLabel).find((label) => label?.isExact)
    : findSummaryLabel(description);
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
  if (!balance) return [];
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

function readRowDetails(
  cells: string[],
  layout: Layout,
  isLiability: boolean,
): Pick<Entry, 'statedDirection' | 'feeMinor' | 'balance'> {
  const { directionColumn, feeColumn, balanceColumn, numberFormat } = layout;
  const directionCell = directionColumn && cells[directionColumn.index];
  return {
    statedDirection: directionCell
      ? (parseDirectionCell(directionCell, isLiability) ?? 'unknown')
      : undefined,
    feeMinor: Math.abs(
      (feeColumn && parseBalanceCell(cells[feeColumn.index], numberFormat)?.amountMinor) ?? 0,
    ),
    balance: balanceColumn && parseBalanceCell(cells[balanceColumn.index], numberFormat),
  };
}

/** Sorts the table's rows into entries, stated balances, pending rows, continuation lines and unreadable rows. */
export function readEntries(source: EntrySource, { isLiability }: ParseContext): TableEntries {
  const { table, layout, rowDates, resolveDate, isForeignRow } = source;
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
    const continuedEntry = previousEntry;
    previousEntry = undefined;

    const printedDay = resolveDate(rowDates[rowIndex]);
    const hasDateText = layout.dateColumns.some(({ index }) => cells[index]);
    const description = readDescription(cells, layout);
    const details = readRowDetails(cells, layout, isLiability);
    let amount = readRowAmount(cells, layout.plan, layout.numberFormat);
    if (amount === 'empty' && details.feeMinor > 0) amount = { amountMinor: 0, hasPlusSign: false };
    const label = findRowLabel(cells, description, printedDay !== undefined);
    carriedDay = printedDay ?? carriedDay;
    isAfterTotal &&= printedDay === undefined;

    if (label && (label.isExact || printedDay === undefined || amount === 'empty')) {
      result.statedBalances.push(...readStatedBalance(cells, label, printedDay, source));
      isAfterTotal ||=
        label.isExact &&
        printedDay === undefined &&
        (label.kind === 'closing' || label.kind === 'total');
      if (label.isExact || hasDateText || typeof amount === 'string') return;
    }
    if (amount === 'empty') {
      if (continuedEntry && !hasDateText) {
        continuedEntry.description = joinDescriptionParts([
          continuedEntry.description,
          description,
        ]);
        continuedEntry.balance ??= details.balance;
        previousEntry = continuedEntry;
      } else if (printedDay !== undefined && description !== '' && !isPendingRow(row, layout)) {
        result.unreadableLines.push(joinCells(cells));
      }
    } else if (isPendingRow(row, layout)) {
      result.pendingRowCount += 1;
    } else if (
      amount === 'unreadable' ||
      isAmountSplit(cells, source) ||
      isForeignRow(cells, amount) ||
      (hasDateText && printedDay === undefined)
    ) {
      if (/\d/.test(cells.join(''))) result.unreadableLines.push(joinCells(cells));
    } else if (carriedDay === undefined) {
      if (!label) result.undatedLines.push(joinCells(cells));
    } else {
      const undatedSource = label || isAfterTotal ? 'suspect' : 'carried';
      previousEntry = {
        ...amount,
        ...details,
        row,
        description,
        epochDay: carriedDay,
        dateSource: printedDay === undefined ? undatedSource : 'printed',
      };
      result.entries.push(previousEntry);
    }
  });
  return result;
}
