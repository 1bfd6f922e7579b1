import { isCurrencyCode } from '../../../../../src/domain/money/currencies';
import { MAX_STATEMENT_ROWS } from '../../../../../src/domain/statements/parseResult';
import { StatementParseError } from '../StatementParseError';
import { joinCells, type StatementTable, type TableSection } from '../statementTable';
import { parseAmountCell } from '../values/amountCell';
import { parseDateCell } from '../values/dateCell';
import { getMedian } from '../values/getMedian';
import { classifyHeader, isAmountHeader, isRowDateHeader } from '../vocabulary/classifyHeader';
import { classifySectionHeading } from '../vocabulary/sectionHeadings';
import { findSummaryLabel } from '../vocabulary/summaryLabels';
import { createDescriptionJoiner } from './createDescriptionJoiner';
import { mergeDateParts } from './mergeDateParts';

export const MAX_TITLE_ROWS = 200;
/** Allows a continuation line for each row, and title lines. */
export const MAX_GRID_ROWS = 2 * MAX_STATEMENT_ROWS + MAX_TITLE_ROWS;

/** Bounds the search for the header and the first row in a file that is not a statement. */
const MAX_EXAMINED_ROWS = 1000;

interface GridBlock {
  headerCells: string[];
  rows: string[][];
  /** The line above the header. */
  heading: string[];
}

/** True when `cells` hold a date and, in another cell, a number. */
export function isDataRow(cells: string[]): boolean {
  const dateIndex = cells.findIndex((cell) => parseDateCell(cell));
  return (
    dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && parseAmountCell(cell))
  );
}

function hasValues(cells: string[]): boolean {
  return cells.some(parseAmountCell) || cells.some((cell) => parseDateCell(cell));
}

function countFilledCells(cells: string[]): number {
  return cells.filter(Boolean).length;
}

function hasOnlyText(cells: string[]): boolean {
  return countFilledCells(cells) >= 2 && !hasValues(cells);
}

function isKnownHeader(cells: string[]): boolean {
  const roles = cells.map(classifyHeader);
  return roles.some(isRowDateHeader) && roles.some(isAmountHeader);
}

function splitAtKnownHeaders(grid: string[][]): GridBlock[] {
  const blocks: GridBlock[] = [{ headerCells: [], rows: [], heading: [] }];
  const isHeaderByText = new Map<string, boolean>();
  const isHeader = (cells: string[]): boolean => {
    const text = cells.join('\t');
    if (!isHeaderByText.has(text) && isHeaderByText.size < MAX_EXAMINED_ROWS && hasOnlyText(cells))
      isHeaderByText.set(text, isKnownHeader(cells));
    return isHeaderByText.get(text) ?? false;
  };
  grid.forEach((cells, rowIndex) => {
    if (isHeader(cells))
      blocks.push({ headerCells: cells, rows: [], heading: grid[rowIndex - 1] ?? [] });
    else blocks.at(-1)?.rows.push(cells);
  });
  return blocks;
}

/** Without known header words, the table starts at the first full data row, under a row of text if there is one. */
function splitAtFirstDataRow(grid: string[][]): GridBlock[] {
  const firstRows = grid.slice(0, MAX_EXAMINED_ROWS);
  const typicalCount = getMedian(firstRows.filter(isDataRow).map(countFilledCells)) ?? 0;
  const startIndex = firstRows.findIndex(
    (cells) =>
      isDataRow(cells) &&
      countFilledCells(cells) > typicalCount / 2 &&
      !findSummaryLabel(cells.join(' '))?.isExact,
  );
  if (startIndex === -1) throw new StatementParseError('no-rows');
  const titleRows = grid.slice(0, startIndex);
  const headerCells =
    titleRows.findLast((cells) => !hasValues(cells) && countFilledCells(cells) >= typicalCount) ??
    [];
  return [
    { headerCells: [], rows: titleRows, heading: [] },
    {
      headerCells,
      rows: grid.slice(startIndex).filter((cells) => cells.join() !== headerCells.join()),
      heading: [],
    },
  ];
}

/** In a table without a header, a short first or last row that alone has no words states the account's balance. */
function findNonTextEdgeRows(rows: string[][]): string[][] {
  const hasWords = (cells: string[]): boolean =>
    cells.some((cell) => /\p{L}{2}/u.test(cell) && !parseDateCell(cell));
  const isShort = (cells: string[]): boolean => cells.length < (rows[1]?.length ?? 0);
  return rows.filter(
    (cells, index) =>
      (index === 0 || index === rows.length - 1) &&
      isShort(cells) &&
      !hasWords(cells) &&
      rows.some(hasWords),
  );
}

function isYearFirstDate(cell: string): boolean {
  return /^\d{4}\D/.test(cell) && parseDateCell(cell) !== undefined;
}

/** In a table without a header, a first row that alone has a currency code and a year-first date describes the account. */
function findAccountSummaryRows([firstRow = [], ...otherRows]: string[][]): string[][] {
  const isOnlyInFirstRow = (predicate: (cell: string) => boolean): boolean =>
    firstRow.some(predicate) && !otherRows.some((cells) => cells.some(predicate));
  return otherRows.some(isDataRow) &&
    isOnlyInFirstRow(isCurrencyCode) &&
    isOnlyInFirstRow(isYearFirstDate)
    ? [firstRow]
    : [];
}

function getHeaderKey({ headerCells }: GridBlock): string {
  return headerCells.filter(Boolean).join('\t');
}

/** A heading is alone in the first cell; text in a later cell continues a description. */
function readHeading(cells: string[]): TableSection | undefined {
  const kind =
    cells[0] && countFilledCells(cells) === 1 ? classifySectionHeading(cells[0]) : undefined;
  return kind && { kind };
}

function findMainBlock(blocks: GridBlock[]): GridBlock | undefined {
  const bookedBlocks = blocks
    .slice(1)
    .filter(({ heading }) => readHeading(heading)?.kind !== 'pending');
  const countNumericRows = ({ rows }: GridBlock): number =>
    rows.filter((cells) => cells.some(parseAmountCell)).length;
  const rankedBlocks = bookedBlocks.map((block) => ({ block, rowCount: countNumericRows(block) }));
  return rankedBlocks
    .filter(({ rowCount }) => rowCount > 0)
    .sort((left, right) => right.rowCount - left.rowCount)[0]?.block;
}

/** Finds the transaction table among the title lines, summaries and repeated headers of a CSV file or workbook. */
export function createGridTable(fullGrid: string[][]): StatementTable {
  const grid = mergeDateParts(fullGrid.filter((cells) => cells.some(Boolean)));
  if (grid.length === 0) throw new StatementParseError('empty-file');
  let blocks = splitAtKnownHeaders(grid);
  if (!findMainBlock(blocks))
    blocks = blocks.length > 1 && !blocks[0]?.rows.some(isDataRow) ? [] : splitAtFirstDataRow(grid);
  const mainBlock = findMainBlock(blocks);
  if (!mainBlock) throw new StatementParseError('no-rows');

  const table: StatementTable = {
    headerCells: mainBlock.headerCells,
    rows: [],
    contextLines: [],
    unmappedLines: [],
  };
  const edgeRows =
    mainBlock.headerCells.length === 0
      ? [...findNonTextEdgeRows(mainBlock.rows), ...findAccountSummaryRows(mainBlock.rows)]
      : [];
  const joinDescription = createDescriptionJoiner(mainBlock.headerCells);
  for (const block of blocks) {
    const isTitleBlock = block === blocks[0];
    const isMainTable = !isTitleBlock && getHeaderKey(block) === getHeaderKey(mainBlock);
    let section = readHeading(block.heading) ?? { kind: 'mixed' };
    for (const cells of block.rows) {
      section = readHeading(cells) ?? section;
      if (isMainTable && !edgeRows.includes(cells))
        table.rows.push({ cells: joinDescription(cells), section });
      else if (!isTitleBlock && section.kind !== 'pending' && isDataRow(cells))
        table.unmappedLines.push(joinCells(cells));
      else table.contextLines.push(joinCells(cells));
    }
  }
  return table;
}
