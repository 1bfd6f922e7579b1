import type { TableRow } from '../statementTable';
import { isPlaceholder } from '../values/amountCell';
import { isUnbookedStatus } from '../vocabulary/directionTerms';
import type { Column } from './profileColumns';

export interface BookedStatus {
  columnIndex: number;
  status: string;
}

/** One row with a balance can be the last row of a day, whose status proves nothing about the others. */
const MIN_BOOKED_ROW_COUNT = 2;

/** The status that every row with a running balance has, and no row without one. It needs no vocabulary. */
export function findBookedStatus(
  rows: TableRow[],
  [statusColumn]: Column[],
  balanceColumn?: Column,
): BookedStatus | undefined {
  if (!statusColumn || !balanceColumn) return undefined;
  const columnIndex = statusColumn.index;
  const hasBalance = ({ cells }: TableRow): boolean =>
    !isPlaceholder(cells[balanceColumn.index] ?? '');
  const statusRows = rows.filter(({ cells }) => cells[columnIndex]);
  const bookedRows = statusRows.filter(hasBalance);
  const status = bookedRows[0]?.cells[columnIndex];
  if (!status || bookedRows.length < MIN_BOOKED_ROW_COUNT || isUnbookedStatus(status))
    return undefined;
  return statusRows.every((row) => hasBalance(row) === (row.cells[columnIndex] === status))
    ? { columnIndex, status }
    : undefined;
}

export function hasOtherStatus(cells: string[], { columnIndex, status }: BookedStatus): boolean {
  return Boolean(cells[columnIndex]) && cells[columnIndex] !== status;
}
