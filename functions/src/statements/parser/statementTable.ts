import type { Day } from '../../../../src/domain/dates/day';
import type { LayoutHints } from '../../../../src/domain/statements/parseResult';
import type { SectionKind } from './vocabulary/sectionHeadings';

/** The rows under one heading or one printing of the header. Rows of a section share the object. */
export interface TableSection {
  kind: SectionKind;
}

export interface TableRow {
  cells: string[];
  section: TableSection;
}

/** What every tabular format is reduced to before its layout is inferred. */
export interface StatementTable {
  /** Empty when the file has no header. */
  headerCells: string[];
  rows: TableRow[];
  /** Text outside the table, which may state the period and the balances. */
  contextLines: string[];
  /** Lines that look like transactions but belong to a table with other columns. */
  unmappedLines: string[];
}

export interface ParseContext {
  country: string;
  currency: string;
  /** True for cards and loans, whose statements may print spending and debt as positive numbers. */
  isLiability: boolean;
  today: Day;
  layoutHints?: LayoutHints;
}

export const CELL_SEPARATOR = '  ';

/** One line of text. A cell never contains `CELL_SEPARATOR`, so the cells can be split off again. */
export function joinCells(cells: string[]): string {
  return cells.filter(Boolean).join(CELL_SEPARATOR);
}
