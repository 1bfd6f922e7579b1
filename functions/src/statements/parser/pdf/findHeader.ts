import { parseAmountCell } from '../values/amountCell';
import { parseDateCell } from '../values/dateCell';
import { classifyHeader, isRowDateHeader, type MoneyRole } from '../vocabulary/classifyHeader';
import { measureLineGap, measureOverlap, type PdfCell, type PdfLine } from './pdfLine';

export type PdfColumnRole =
  | Exclude<MoneyRole, 'ignored'>
  | 'date'
  | 'description'
  | 'direction'
  | 'instalment'
  | 'unlabelled'
  | 'other';

export interface PdfColumn extends PdfCell {
  role: PdfColumnRole;
}

export interface PdfHeader {
  columns: PdfColumn[];
  firstLineIndex: number;
  lastLineIndex: number;
  /** Where a panel beside the table starts. */
  panelLeft?: number;
}

const MAX_HEADER_LINE_GAP = 1.55;
const MAX_EXTRA_LINES = 2;
const MAX_LABEL_WORDS = 6;
const MIN_COLUMNS_BESIDE_PANEL = 3;
const AMOUNT_ROLES = new Set<PdfColumnRole>(['amount', 'debit', 'credit', 'payment', 'unlabelled']);

export function isAmountColumn({ role }: PdfColumn): boolean {
  return AMOUNT_ROLES.has(role);
}

export function isMoneyColumn(column: PdfColumn): boolean {
  return isAmountColumn(column) || column.role === 'balance' || column.role === 'fee';
}

/** True for a column of short codes that qualify the amount. */
export function isCodeColumn({ role }: PdfColumn): boolean {
  return role === 'direction' || role === 'instalment';
}

function getColumnRole(label: string): PdfColumnRole {
  const roles = classifyHeader(label);
  if (isRowDateHeader(roles)) return 'date';
  if (roles.money === 'amount' && roles.text === 'direction')
    return label.length <= 'Dr / Cr'.length ? 'direction' : 'amount';
  if (roles.text === 'direction' || roles.text === 'instalment') return roles.text;
  // "Payment type and details" heads text, not payments.
  const isText = roles.text === 'description' || roles.text === 'payee' || roles.text === 'type';
  if (isText)
    return roles.money === 'amount' || roles.money === 'balance' ? roles.money : 'description';
  if (roles.money !== undefined && roles.money !== 'ignored') return roles.money;
  return roles.money === undefined && roles.text === undefined ? 'description' : 'other';
}

function isValue(text: string): boolean {
  return parseAmountCell(text) !== undefined || parseDateCell(text) !== undefined;
}

function hasOnlyLabels({ cells }: PdfLine): boolean {
  return cells.every(({ text }) => text.split(' ').length <= MAX_LABEL_WORDS && !isValue(text));
}

/** A line that continues the labels has several cells, or one that is not in the margin, where a heading would be. */
function continuesHeader(
  line: PdfLine | undefined,
  neighbour: PdfLine,
  base: PdfLine,
): line is PdfLine {
  if (!line || measureLineGap(line, neighbour) > MAX_HEADER_LINE_GAP || !hasOnlyLabels(line))
    return false;
  const [first, second] = line.cells;
  if (!first || second) return line.cells.every(({ text }) => !/\d{3}/.test(text));
  const overlappedCells = base.cells.filter((cell) => measureOverlap(cell, first) > 0);
  const isOverText = overlappedCells.some(
    ({ text }) => classifyHeader(text).text === 'description',
  );
  const isRightOfMargin = first.left > (base.cells[0]?.right ?? 0);
  return (
    overlappedCells.length <= 1 &&
    ((isRightOfMargin && !isOverText) || getColumnRole(first.text) === 'date')
  );
}

function stackLabels(lines: PdfLine[]): PdfColumn[] {
  const labels: PdfCell[] = [];
  for (const { cells } of lines) {
    for (const cell of cells) {
      const above = labels.find((label) => measureOverlap(label, cell) > 0);
      if (!above) labels.push({ ...cell });
      else
        Object.assign(above, {
          text: `${above.text} ${cell.text}`,
          left: Math.min(above.left, cell.left),
          right: Math.max(above.right, cell.right),
        });
    }
  }
  const columns = labels
    .sort((first, second) => first.left - second.left)
    .map((label) => ({ ...label, role: getColumnRole(label.text) }));
  // An unknown label right of the amounts heads a side panel, if the descriptions have their own column.
  const tableColumns = columns.slice(0, columns.findLastIndex(isMoneyColumn) + 1);
  const hasDescription = tableColumns.some(({ role }) => role === 'description');
  return columns.map((column) =>
    hasDescription &&
    !tableColumns.includes(column) &&
    column.role === 'description' &&
    !classifyHeader(column.text).text
      ? { ...column, role: 'other' }
      : column,
  );
}

/** Splits off a side panel's label and value that share the header's baseline. */
function splitSidePanel(line: PdfLine): { labelLine: PdfLine; panelLeft?: number } {
  const valueIndex = line.cells.findIndex(({ text }) => isValue(text));
  const panelLeft = line.cells[valueIndex - 1]?.left;
  return valueIndex > MIN_COLUMNS_BESIDE_PANEL
    ? { labelLine: { ...line, cells: line.cells.slice(0, valueIndex - 1) }, panelLeft }
    : { labelLine: line };
}

/** A table that dates its rows in headings or on a second line has no date column. */
function isTableHeader(columns: PdfColumn[]): boolean {
  if (columns.some(({ role }) => role === 'date')) return columns.some(isMoneyColumn);
  const hasAmounts =
    columns.some(({ role }) => role === 'amount') || columns.filter(isAmountColumn).length > 1;
  return hasAmounts && columns.some(({ text }) => classifyHeader(text).text === 'description');
}

/** The table header that contains `lines[lineIndex]`, with labels that wrap over up to three lines. */
export function findHeader(lines: PdfLine[], lineIndex: number): PdfHeader | undefined {
  const line = lines[lineIndex];
  if (!line) return undefined;
  const { labelLine: base, panelLeft } = splitSidePanel(line);
  if (base.cells.length < 2 || !hasOnlyLabels(base)) return undefined;
  if (
    !base.cells.some(
      ({ text }) => getColumnRole(text) === 'date' || classifyHeader(text).text === 'description',
    )
  )
    return undefined;

  if (panelLeft !== undefined) {
    const columns = stackLabels([base]);
    const isHeader = columns.some(({ role }) => role === 'date') && isTableHeader(columns);
    return isHeader
      ? { columns, firstLineIndex: lineIndex, lastLineIndex: lineIndex, panelLeft }
      : undefined;
  }

  const findLastIndex = (step: number): number => {
    let index = lineIndex;
    while (
      Math.abs(index - lineIndex) < MAX_EXTRA_LINES &&
      continuesHeader(lines[index + step], lines[index] ?? base, base)
    )
      index += step;
    return index;
  };
  const ranges = [
    [findLastIndex(-1), findLastIndex(1)],
    [lineIndex, lineIndex],
  ] as const;
  const headers = ranges.map(([firstLineIndex, lastLineIndex]) => ({
    columns: stackLabels(lines.slice(firstLineIndex, lastLineIndex + 1)),
    firstLineIndex,
    lastLineIndex,
  }));
  const countKnownColumns = ({ columns }: PdfHeader): number =>
    columns.filter((column) => column.role === 'date' || isMoneyColumn(column)).length;
  return headers
    .filter(({ columns }) => isTableHeader(columns))
    .sort((first, second) => countKnownColumns(second) - countKnownColumns(first))[0];
}
