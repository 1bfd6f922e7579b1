import { joinCells, type StatementTable, type TableRow } from '../statementTable';
import { hasFraction, parseAmountCell } from '../values/amountCell';
import type { SectionKind } from '../vocabulary/sectionHeadings';
import { findSummaryLabel } from '../vocabulary/summaryLabels';
import { assembleRows, type PdfRow } from './assembleRows';
import { classifyLines, getLineText, readHeadingKind } from './classifyLines';
import { isAmountColumn, isMoneyColumn, type PdfColumn } from './findHeader';
import { listTexts, measureLineGap, measureOverlap, type PdfLine } from './pdfLine';
import { readTableLine } from './readTableLine';
import { createHeaderlessBlock, type PdfBlock, splitAtHeaders } from './splitIntoBlocks';

/** In font sizes. */
const MAX_LABEL_GAP = 3.5;
const MIN_DECIMAL_SHARE = 0.25;

interface BlockRows {
  block: PdfBlock;
  rows: PdfRow[];
}

function detectDecimals(lines: PdfLine[]): boolean {
  const amounts = lines.flatMap(({ cells }) =>
    cells.slice(1).flatMap(({ text }) => parseAmountCell(text) ?? []),
  );
  return amounts.filter(hasFraction).length > amounts.length * MIN_DECIMAL_SHARE;
}

/** A header repeated at the top of a page continues the section; any other starts a new one. */
function selectSectionKind(
  { headingLines, headerLine, columns }: PdfBlock,
  previous: BlockRows | undefined,
): SectionKind {
  const lastRow = previous?.rows.at(-1);
  const headingKind = headingLines
    .filter((line) => !lastRow?.lines.some((rowLine) => rowLine.line === line))
    .map(readHeadingKind)
    .findLast(Boolean);
  const isContinued =
    lastRow !== undefined && lastRow.lines[0]?.line.pageNumber !== headerLine?.pageNumber;
  // Some tables put the heading in place of the description column's label.
  const labelKind =
    headerLine &&
    columns
      .filter(({ role }) => role === 'description')
      .map((cell) => readHeadingKind({ ...headerLine, cells: [cell] }))
      .find((kind) => kind && kind !== 'mixed');
  return headingKind ?? labelKind ?? (isContinued ? lastRow.section.kind : 'mixed');
}

function readBlocks(blocks: PdfBlock[], hasDecimals: boolean): BlockRows[] {
  const results: BlockRows[] = [];
  for (const block of blocks.filter(({ columns }) => columns.some(isAmountColumn))) {
    const { columns } = block;
    const tableLines = block.lines.map((line) => readTableLine(line, { columns, hasDecimals }));
    const section = { kind: selectSectionKind(block, results.at(-1)) };
    const rows = assembleRows(classifyLines(tableLines), section);
    // A summary box has labels and amounts too, but no dates.
    const isDated = rows.some(
      ({ lines, isSummary }) => !isSummary && lines.some(({ dates }) => dates.length > 0),
    );
    const continuesTable =
      columns.map(({ text }) => text).join() ===
      results
        .at(-1)
        ?.block.columns.map(({ text }) => text)
        .join();
    if (isDated || continuesTable) results.push({ block, rows });
  }
  return results;
}

/** Names a column by its role and its rank among its block's columns of that role, which is the same in every block. */
function getColumnKey(column: PdfColumn, columns: PdfColumn[]): string {
  return `${column.role} ${columns.filter(({ role }) => role === column.role).indexOf(column)}`;
}

/** The table's columns: the dates, one description, and the money and direction columns of all blocks. */
function collectLabels(blockRows: BlockRows[]): Map<string, string> {
  const labelsByKey = new Map<string, string>();
  for (const { columns } of blockRows.map(({ block }) => block)) {
    for (const column of columns.filter(
      (candidate) =>
        isMoneyColumn(candidate) || candidate.role === 'date' || candidate.role === 'direction',
    )) {
      const key = getColumnKey(column, columns);
      if (!labelsByKey.has(key)) labelsByKey.set(key, column.text);
    }
  }
  const dateLabels = [...labelsByKey].filter(([key]) => key.startsWith('date'));
  return new Map([
    ['date 0', 'Date'],
    ...dateLabels,
    ['description', 'Description'],
    ...labelsByKey,
  ]);
}

function createTableRow(
  { lines, section }: PdfRow,
  columns: PdfColumn[],
  keys: string[],
): TableRow {
  const cellsByKey = new Map<string, string>();
  const dates =
    (
      lines.find(({ dates: lineDates, hasAmount }) => hasAmount && lineDates.length > 0) ??
      lines.find((line) => line.dates.length > 0)
    )?.dates ?? [];
  dates.forEach((date, index) => cellsByKey.set(`date ${index}`, date));
  for (const [column, value] of lines.flatMap(({ valuesByColumn }) => [...valuesByColumn]))
    cellsByKey.set(getColumnKey(column, columns), value);
  const description = lines.map(getLineText).filter(Boolean).join(' ');
  cellsByKey.set(
    'description',
    description || lines.flatMap(({ otherTexts }) => otherTexts).join(' '),
  );
  return { cells: keys.map((key) => cellsByKey.get(key) ?? ''), section };
}

/** Pairs each balance label with the amount under it, as summary boxes print them. */
function listStackedBalances(lines: PdfLine[]): string[] {
  return lines.flatMap((line, index) => {
    if (line.cells.some(({ text }) => parseAmountCell(text))) return [];
    const cellsBelow = lines
      .slice(index + 1, index + 3)
      .flatMap((below) => (measureLineGap(line, below) <= MAX_LABEL_GAP ? below.cells : []));
    return line.cells.flatMap((label) => {
      const value = cellsBelow.find(
        (cell) => measureOverlap(cell, label) > 0 && parseAmountCell(cell.text),
      );
      const kind = value && findSummaryLabel(label.text)?.kind;
      return value && (kind === 'opening' || kind === 'closing')
        ? joinCells([label.text, value.text])
        : [];
    });
  });
}

/** Merges the tables on all pages into one. Undefined when there is no line with a date and an amount. */
export function createPdfTable(lines: PdfLine[]): StatementTable | undefined {
  const hasDecimals = detectDecimals(lines);
  let blockRows = readBlocks(splitAtHeaders(lines), hasDecimals);
  if (blockRows.length === 0) {
    const block = createHeaderlessBlock(lines, hasDecimals);
    blockRows = block ? readBlocks([block], hasDecimals) : [];
  }
  if (blockRows.length === 0) return undefined;

  const labelsByKey = collectLabels(blockRows);
  const keys = [...labelsByKey.keys()];
  const datedRows = blockRows
    .flatMap(({ rows }) => rows)
    .filter((row) => !row.isSummary && row.lines.some(({ dates }) => dates.length > 0));
  const rowLines = new Set(datedRows.flatMap((row) => row.lines.map(({ line }) => line)));
  const otherLines = lines.filter((line) => !rowLines.has(line));
  return {
    headerCells: [...labelsByKey.values()],
    rows: blockRows.flatMap(({ block, rows }) =>
      rows.map((row) => createTableRow(row, block.columns, keys)),
    ),
    contextLines: [
      ...otherLines.map((line) => joinCells(listTexts(line))),
      ...listStackedBalances(otherLines),
    ],
    unmappedLines: [],
  };
}
