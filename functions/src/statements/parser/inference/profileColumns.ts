import type { StatementTable } from '../statementTable';
import { type AmountCell, isPlaceholder, parseAmountCell } from '../values/amountCell';
import { findCurrencyCode, findHeaderCurrency } from '../values/currencyMarks';
import { parseDateCell } from '../values/dateCell';
import { classifyHeader, type HeaderRoles, isRowDateHeader } from '../vocabulary/classifyHeader';

export interface Column {
  index: number;
  header: string;
  roles: HeaderRoles;
  kind: 'date' | 'number' | 'text' | 'empty';
  /** The first cells that are not placeholders. */
  sampleCells: string[];
  sampleAmounts: AmountCell[];
  /** The currencies that the header states or, failing that, that the next column lists. */
  currencies: string[];
}

const SAMPLE_CELL_COUNT = 300;
/** A header that names the kind of value lowers the share of cells that must be of that kind. */
const MIN_LABELLED_SHARE = 0.25;
const MIN_UNLABELLED_SHARE = 0.6;

function isUnlabelledDate(cell: string): boolean {
  return parseDateCell(cell) !== undefined && (!parseAmountCell(cell) || /^\d{8}$/.test(cell));
}

function getColumnKind(cells: string[], amountCount: number, roles: HeaderRoles): Column['kind'] {
  if (cells.length === 0) return 'empty';
  if (
    isRowDateHeader(roles) &&
    cells.filter((cell) => parseDateCell(cell, true)).length >= cells.length * MIN_LABELLED_SHARE
  ) {
    return 'date';
  }
  const isMoneyHeader = roles.money !== undefined && roles.money !== 'ignored';
  if (isMoneyHeader && amountCount >= cells.length * MIN_LABELLED_SHARE) return 'number';
  if (cells.filter(isUnlabelledDate).length >= cells.length * MIN_UNLABELLED_SHARE) return 'date';
  return amountCount >= cells.length * MIN_UNLABELLED_SHARE ? 'number' : 'text';
}

export function profileColumns({ headerCells, rows }: StatementTable): Column[] {
  const columnCount = rows.reduce(
    (count, { cells }) => Math.max(count, cells.findLastIndex(Boolean) + 1),
    headerCells.findLastIndex(Boolean) + 1,
  );
  const columns = Array.from({ length: columnCount }, (_, index) => {
    const header = headerCells[index] ?? '';
    const roles = classifyHeader(header);
    const sampleCells: string[] = [];
    for (const { cells } of rows) {
      const cell = cells[index] ?? '';
      if (!isPlaceholder(cell) && sampleCells.push(cell) === SAMPLE_CELL_COUNT) break;
    }
    const sampleAmounts = sampleCells.flatMap((cell) => parseAmountCell(cell) ?? []);
    return {
      index,
      header,
      roles,
      kind: getColumnKind(sampleCells, sampleAmounts.length, roles),
      sampleCells,
      sampleAmounts,
    };
  });
  return columns.map((column) => {
    const headerCurrency = findHeaderCurrency(column.header);
    const next = columns[column.index + 1];
    const listedCurrencies =
      next?.roles.text === 'currency'
        ? next.sampleCells.flatMap((cell) => findCurrencyCode(cell) ?? [])
        : [];
    return { ...column, currencies: headerCurrency ? [headerCurrency] : listedCurrencies };
  });
}
