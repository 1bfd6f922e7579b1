import type { ColumnRole } from '../../../../../src/domain/statements/parseResult';
import { StatementParseError } from '../StatementParseError';
import type { ParseContext, StatementTable, TableRow } from '../statementTable';
import type { NumberFormat } from '../values/amountCell';
import type { TextRole } from '../vocabulary/classifyHeader';
import { parseDirectionCell } from '../vocabulary/directionTerms';
import { findSummaryLabel } from '../vocabulary/summaryLabels';
import { createDirectedTerm, createSinglePlan } from './amountPlans';
import { type BookedStatus, findBookedStatus } from './findBookedStatus';
import { inferNumberFormat } from './inferNumberFormat';
import type { Column } from './profileColumns';
import { type MoneyColumns, selectMoneyColumns } from './selectMoneyColumns';

export interface Layout extends MoneyColumns {
  numberFormat: NumberFormat;
  /** The preferred column first; a row that leaves it empty takes its date from the next. */
  dateColumns: Column[];
  descriptionColumns: Column[];
  /** Describe a row whose description columns are empty. */
  typeColumns: Column[];
  statusColumns: Column[];
  unbookedFlagColumns: Column[];
  /** Set when the running balance shows which status means booked. */
  bookedStatus?: BookedStatus;
  directionColumn?: Column;
  feeColumn?: Column;
  cardColumn?: Column;
  instalmentColumn?: Column;
}

const SAMPLE_ROW_COUNT = 400;
const DATE_ROLE_ORDER = ['transaction', 'booking', undefined, 'value', 'unrelated'];
const MIN_DIRECTION_SHARE = 0.7;
const MAX_DIRECTION_WORDS = 3;

function listDateColumns(columns: Column[]): Column[] {
  const dateColumns = columns
    .filter(({ kind }) => kind === 'date')
    .sort(
      (left, right) =>
        DATE_ROLE_ORDER.indexOf(left.roles.date) - DATE_ROLE_ORDER.indexOf(right.roles.date),
    );
  return dateColumns.filter(({ roles }, index) => index === 0 || roles.date !== 'unrelated');
}

function isDirectionColumn(
  { index, roles }: Column,
  rows: TableRow[],
  isLiability: boolean,
): boolean {
  if (roles.text !== undefined && roles.text !== 'direction' && roles.text !== 'type') return false;
  const cells = rows.map((row) => row.cells[index] ?? '').filter(Boolean);
  const directions = cells.flatMap((cell) =>
    cell.split(' ').length > MAX_DIRECTION_WORDS
      ? []
      : (parseDirectionCell(cell, isLiability) ?? []),
  );
  if (new Set(directions).size === 2)
    return roles.text === 'direction' || directions.length >= cells.length * MIN_DIRECTION_SHARE;
  // "-" alone is a placeholder, and "Credit" on every row of a card statement is the kind of card.
  const isUninformative =
    cells[0] === '-' || (isLiability && directions[0] === 1 && cells.length === rows.length);
  return (
    directions.length > 0 &&
    directions.length === cells.length &&
    (roles.text === 'direction' || !isUninformative)
  );
}

/** Replaces the inferred columns with the user's, except the amounts and balance that prove each other. */
function applyColumnRoles(layout: Layout, columns: Column[], columnRoles: ColumnRole[]): Layout {
  const listColumns = (role: ColumnRole): Column[] =>
    columns.filter(({ index }) => columnRoles[index] === role);
  const [amountColumn] = listColumns('amount');
  const terms = (['debit', 'credit'] as const).flatMap((role) =>
    listColumns(role).map((column) => createDirectedTerm(column, role)),
  );
  const moneyColumns: MoneyColumns = {
    plan: amountColumn ? createSinglePlan(amountColumn) : { terms, isDirected: true },
    balanceColumn: listColumns('balance')[0],
    certainty: 'likely',
  };
  return {
    ...layout,
    ...(layout.certainty !== 'proven' && moneyColumns),
    dateColumns: listColumns('date'),
    descriptionColumns: listColumns('description'),
  };
}

/** `columnRoles` is the user's answer for this layout. */
export function inferLayout(
  table: StatementTable,
  columns: Column[],
  context: ParseContext,
  columnRoles?: ColumnRole[],
): Layout {
  const sampleRows = table.rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(
      ({ cells }) =>
        cells.some((cell) => /\d/.test(cell)) && !findSummaryLabel(cells.join(' '))?.isExact,
    );
  const numberFormat = inferNumberFormat(columns, context);
  const dateColumns = listDateColumns(columns);
  const fallbackColumn = columns.find(({ kind }) => kind === 'number');
  const moneyColumns: MoneyColumns | undefined =
    selectMoneyColumns(columns, sampleRows, numberFormat, context.currency) ??
    (fallbackColumn && { plan: createSinglePlan(fallbackColumn), certainty: 'guess' });
  if (!moneyColumns || dateColumns.length === 0) throw new StatementParseError('no-rows');

  const listTextColumns = (...roles: (TextRole | undefined)[]): Column[] =>
    roles.flatMap((role) =>
      columns.filter((column) => column.kind === 'text' && column.roles.text === role),
    );
  const directionColumn = [
    ...columns.filter(({ roles }) => roles.text === 'direction'),
    ...listTextColumns('type', undefined),
  ].find((column) => isDirectionColumn(column, sampleRows, context.isLiability));
  const layout: Layout = {
    ...moneyColumns,
    numberFormat,
    dateColumns,
    descriptionColumns: listTextColumns('payee', 'description', undefined).filter(
      (column) =>
        column.roles.money !== 'balance' &&
        (column !== directionColumn || column.sampleCells.some((cell) => cell.includes(' '))),
    ),
    typeColumns: listTextColumns('type'),
    statusColumns: listTextColumns('status'),
    unbookedFlagColumns: listTextColumns('unbooked-flag'),
    bookedStatus: findBookedStatus(
      table.rows,
      listTextColumns('status'),
      moneyColumns.balanceColumn,
    ),
    directionColumn,
    feeColumn: columns.find(({ kind, roles }) => kind === 'number' && roles.money === 'fee'),
    cardColumn: columns.find(({ roles }) => roles.text === 'card'),
    instalmentColumn: columns.find(({ roles }) => roles.text === 'instalment'),
  };
  return columnRoles?.length === columns.length
    ? applyColumnRoles(layout, columns, columnRoles)
    : layout;
}
