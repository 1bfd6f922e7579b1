import { createHash } from 'node:crypto';

import type {
  ColumnRole,
  LayoutDoubt,
  LayoutHints,
  LayoutQuestion,
} from '../../../../../src/domain/statements/parseResult';
import type { StatementTable } from '../statementTable';
import type { Layout } from './inferLayout';
import type { Column } from './profileColumns';

const PREVIEW_ROW_COUNT = 6;
const MAX_PREVIEW_CELL_LENGTH = 60;
const LAYOUT_ID_LENGTH = 16;

/** Equal for files with the same headers or, without headers, with dates and text in the same columns. */
export function createLayoutId(columns: Column[]): string {
  const hasHeaders = columns.some(({ header }) => header !== '');
  // A debit or credit column can be empty in one month and filled in the next.
  const traits = columns.map(({ header, kind }) =>
    hasHeaders ? header.toLowerCase() : kind.replace('empty', 'number'),
  );
  return createHash('sha256')
    .update(JSON.stringify(traits))
    .digest('hex')
    .slice(0, LAYOUT_ID_LENGTH);
}

function getColumnRole(
  column: Column,
  { dateColumns, plan, balanceColumn, descriptionColumns }: Layout,
): ColumnRole {
  if (column === dateColumns[0]) return 'date';
  if (column === balanceColumn) return 'balance';
  return (
    plan.terms.find((term) => term.column === column)?.role ??
    (descriptionColumns.includes(column) ? 'description' : 'ignored')
  );
}

export function createQuestion(
  doubts: LayoutDoubt[],
  { table, columns, layout }: { table: StatementTable; columns: Column[]; layout: Layout },
  guesses: Omit<Required<LayoutHints>, 'columnRoles'>,
): LayoutQuestion {
  const selectCells = (cells: string[]): string[] =>
    columns.map(({ index }) => (cells[index] ?? '').slice(0, MAX_PREVIEW_CELL_LENGTH));
  const datedRows = table.rows.filter(({ cells }) =>
    layout.dateColumns.some(({ index }) => /\d/.test(cells[index] ?? '')),
  );
  return {
    doubts,
    headerCells: table.headerCells.some(Boolean) ? selectCells(table.headerCells) : [],
    previewRows: datedRows
      .slice(0, PREVIEW_ROW_COUNT)
      .map(({ cells }) => ({ cells: selectCells(cells) })),
    suggestedHints: {
      ...guesses,
      columnRoles: columns.map((column) => getColumnRole(column, layout)),
    },
  };
}
