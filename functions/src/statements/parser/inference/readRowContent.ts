import type { StatementTable, TableRow } from '../statementTable';
import type { DateReadings } from '../values/dateCell';
import { isAffirmativeCell, isPendingCell, isUnbookedStatus } from '../vocabulary/directionTerms';
import { findSummaryLabel, type SummaryLabel } from '../vocabulary/summaryLabels';
import { readRowAmount, type RowAmount } from './amountPlans';
import { readDescription } from './describeRow';
import { hasOtherStatus } from './findBookedStatus';
import type { Layout } from './inferLayout';
import type { DateResolver } from './resolveDates';
import { parseBalanceCell, type PrintedBalance } from './statedBalances';

export interface EntrySource {
  table: StatementTable;
  layout: Layout;
  rowDates: (DateReadings | undefined)[];
  resolveDate: DateResolver;
  isLiability: boolean;
  isForeignRow: (cells: string[], amount: RowAmount) => boolean;
}

/** A row's cells, read by the layout. */
export interface RowContent {
  row: TableRow;
  printedDay?: number;
  hasDateText: boolean;
  description: string;
  amount: RowAmount | 'empty' | 'unreadable';
  feeMinor: number;
  balance?: PrintedBalance;
  label?: SummaryLabel;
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

/** The running balance, with the CR or DR that some files give it in the next column. */
function readBalance(
  cells: string[],
  { balanceColumn, directionColumn, numberFormat }: Layout,
): PrintedBalance | undefined {
  if (!balanceColumn) return undefined;
  const [cell = '', marker = ''] = cells.slice(balanceColumn.index, balanceColumn.index + 2);
  const isMarked =
    /^(?:CR|DR)$/i.test(marker) && directionColumn?.index !== balanceColumn.index + 1;
  return parseBalanceCell(isMarked ? `${cell} ${marker}` : cell, numberFormat);
}

export function readRowContent(row: TableRow, rowIndex: number, source: EntrySource): RowContent {
  const { cells } = row;
  const { layout } = source;
  const { dateColumns, feeColumn, plan, numberFormat } = layout;
  const printedDay = source.resolveDate(source.rowDates[rowIndex]);
  const description = readDescription(cells, layout);
  const feeMinor = Math.abs(
    (feeColumn && parseBalanceCell(cells[feeColumn.index], numberFormat)?.amountMinor) ?? 0,
  );
  const amount = readRowAmount(cells, plan, numberFormat);
  return {
    row,
    printedDay,
    hasDateText: dateColumns.some(({ index }) => cells[index]),
    description,
    amount: amount === 'empty' && feeMinor > 0 ? { amountMinor: 0, hasPlusSign: false } : amount,
    feeMinor,
    balance: readBalance(cells, layout),
    label: findRowLabel(cells, description, printedDay !== undefined),
  };
}

export function isPendingRow(
  { row: { cells, section }, description }: RowContent,
  { dateColumns, statusColumns, unbookedFlagColumns, bookedStatus }: Layout,
): boolean {
  return (
    section.kind === 'pending' ||
    /^pending ?[:-]/i.test(description) ||
    statusColumns.some(({ index }) => isUnbookedStatus(cells[index] ?? '')) ||
    unbookedFlagColumns.some(({ index }) => isAffirmativeCell(cells[index] ?? '')) ||
    (bookedStatus !== undefined && hasOtherStatus(cells, bookedStatus)) ||
    dateColumns.some(
      ({ index }) =>
        /^\D{3}/.test(cells[index] ?? '') && isPendingCell(cells[index]?.replace(/\d/g, '') ?? ''),
    )
  );
}
