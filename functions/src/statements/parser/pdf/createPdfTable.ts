import { joinCells, type StatementTable, type TableRow } from '../statementTable';
import { hasFraction, parseAmountCell } from '../values/amountCell';
import { parseDateCell } from '../values/dateCell';
import { findSummaryLabel } from '../vocabulary/summaryLabels';
import type { PdfRow } from './assembleRows';
import { getLineText } from './classifyLines';
import { isCodeColumn, isMoneyColumn, type PdfColumn } from './findHeader';
import { listTexts, measureLineGap, measureOverlap, type PdfLine } from './pdfLine';
import { type BlockRows, readBlocks } from './readBlocks';
import { createHeaderlessBlock, splitAtHeaders } from './splitIntoBlocks';

/** In font sizes. */
const MAX_LABEL_GAP = 3.5;
const MIN_DECIMAL_SHARE = 0.25;
/** Chinese and Japanese text wraps inside words. */
const UNSPACED_LINE_BREAK = /(?<=[\u3040-\u9fff])\n(?=[\u3040-\u9fff])/g;

function detectDecimals(lines: PdfLine[]): boolean {
  const amounts = lines.flatMap(({ cells }) =>
    cells.slice(1).flatMap(({ text }) => parseAmountCell(text) ?? []),
  );
  return amounts.filter(hasFraction).length > amounts.length * MIN_DECIMAL_SHARE;
}

/** Names a column by its role and its rank among its block's columns of that role, which is the same in every block. */
function getColumnKey(column: PdfColumn, columns: PdfColumn[]): string {
  return `${column.role} ${columns.filter(({ role }) => role === column.role).indexOf(column)}`;
}

/** The table's columns: the dates, one description, and the money and code columns of all blocks. */
function collectLabels(blockRows: BlockRows[]): Map<string, string> {
  const labelsByKey = new Map<string, string>();
  for (const { columns } of blockRows.map(({ block }) => block)) {
    for (const column of columns.filter(
      (candidate) =>
        isMoneyColumn(candidate) || candidate.role === 'date' || isCodeColumn(candidate),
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
  const year = lines.find(({ wrappedYear }) => wrappedYear)?.wrappedYear;
  const marker = lines.find(({ wrappedMarker }) => wrappedMarker)?.wrappedMarker;
  dates.forEach((date, index) =>
    cellsByKey.set(
      `date ${index}`,
      year && parseDateCell(`${date} ${year}`) ? `${date} ${year}` : date,
    ),
  );
  for (const [column, value] of lines.flatMap(({ valuesByColumn }) => [...valuesByColumn])) {
    cellsByKey.set(
      getColumnKey(column, columns),
      marker && column.role === 'amount' ? `${value} ${marker}` : value,
    );
  }
  const description = lines
    .map(getLineText)
    .filter(Boolean)
    .join('\n')
    .replace(UNSPACED_LINE_BREAK, '')
    .replaceAll('\n', ' ');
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
