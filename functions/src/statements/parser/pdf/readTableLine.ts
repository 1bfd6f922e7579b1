import { hasFraction, isPlaceholder, parseAmountCell } from '../values/amountCell';
import { isCurrencyMark } from '../values/currencyMarks';
import { parseDateCell } from '../values/dateCell';
import { isAmountColumn, isCodeColumn, isMoneyColumn, type PdfColumn } from './findHeader';
import { measureOverlap, type PdfCell, type PdfLine } from './pdfLine';

/** A line's cells, sorted into the table's columns. */
export interface TableLine {
  line: PdfLine;
  dates: string[];
  /** Cells of the money and code columns. */
  valuesByColumn: Map<PdfColumn, string>;
  textCells: PdfCell[];
  /** Cells of reference and category columns. */
  otherTexts: string[];
  hasAmount: boolean;
  /** The year of the date on the line above. */
  wrappedYear?: string;
  /** The CR or DR of the amount on the line above. */
  wrappedMarker?: string;
}

export interface TableGeometry {
  columns: PdfColumn[];
  /** True when the document's amounts have decimals, so that a bare integer is a page or reference number. */
  hasDecimals: boolean;
}

const MAX_DATE_WORDS = 6;
const MAX_AMOUNT_WORDS = 4;
const MAX_CODE_LENGTH = 12;
/** In font sizes. */
const MAX_HEADER_DISTANCE = 3;
/** In font sizes: how far a right-aligned amount can be from its left-aligned label. */
const MAX_ALIGNMENT_GAP = 12;

/** Splits `cell` before the word at `wordIndex`, estimating the position from the number of characters. */
function splitCell(cell: PdfCell, words: string[], wordIndex: number): [PdfCell, PdfCell] {
  const head = words.slice(0, wordIndex).join(' ');
  const boundary = cell.left + ((cell.right - cell.left) * (head.length + 0.5)) / cell.text.length;
  return [
    { text: head, left: cell.left, right: boundary },
    { text: words.slice(wordIndex).join(' '), left: boundary, right: cell.right },
  ];
}

export function splitLeadingDate(cell: PdfCell): PdfCell[] {
  const words = cell.text.split(' ');
  if (!/\d/.test(words.slice(0, 3).join('')) || parseDateCell(cell.text)) return [cell];
  for (let wordCount = Math.min(MAX_DATE_WORDS, words.length - 1); wordCount >= 1; wordCount--) {
    const [head, tail] = splitCell(cell, words, wordCount);
    // In "03 Jan 05 Jan", the second number is a day and not a year.
    const isYearMisattributed =
      wordCount === 3 &&
      /^\d\d$/.test(words[2] ?? '') &&
      parseDateCell(words.slice(2, 4).join(' '));
    if (parseDateCell(head.text) && !isYearMisattributed) return [head, tail];
  }
  return [cell];
}

function splitTrailingAmounts(cell: PdfCell, columns: PdfColumn[]): PdfCell[] {
  const moneyColumns = columns.filter(
    (column) => isMoneyColumn(column) && measureOverlap(column, cell) > 0,
  );
  if (moneyColumns.length === 0 || parseAmountCell(cell.text)) return [cell];
  const words = cell.text.split(' ');
  for (let wordCount = Math.min(MAX_AMOUNT_WORDS, words.length - 1); wordCount >= 1; wordCount--) {
    const [head, tail] = splitCell(cell, words, words.length - wordCount);
    const amount = parseAmountCell(tail.text);
    if (
      amount &&
      hasFraction(amount) &&
      moneyColumns.some((column) => measureOverlap(column, tail) > 0)
    ) {
      return [...splitTrailingAmounts(head, columns), tail];
    }
  }
  return [cell];
}

function findNearestColumn(cell: PdfCell, columns: PdfColumn[]): PdfColumn | undefined {
  return [...columns].sort(
    (first, second) => measureOverlap(second, cell) - measureOverlap(first, cell),
  )[0];
}

/** Amounts are right-aligned, so one that is under no label belongs to the label on its left. */
function findMoneyColumn(
  cell: PdfCell,
  { columns, hasDecimals }: TableGeometry,
  fontSize: number,
): PdfColumn | undefined {
  if (!parseAmountCell(cell.text) || (hasDecimals && /^\d+$/.test(cell.text))) return undefined;
  const nearest = findNearestColumn(cell, columns);
  if (!nearest) return undefined;
  if (measureOverlap(nearest, cell) > 0) return isMoneyColumn(nearest) ? nearest : undefined;
  const leftColumn = columns.findLast(({ right }) => right <= cell.left);
  if (
    leftColumn &&
    isMoneyColumn(leftColumn) &&
    cell.left - leftColumn.right <= fontSize * MAX_ALIGNMENT_GAP
  )
    return leftColumn;
  return isMoneyColumn(nearest) && -measureOverlap(nearest, cell) <= fontSize * MAX_HEADER_DISTANCE
    ? nearest
    : undefined;
}

/** Splits the dates off the cells that start in a date column or follow the line's first date. */
function splitDates(
  cells: PdfCell[],
  columns: PdfColumn[],
  fontSize: number,
): { dateCells: PdfCell[]; otherCells: PdfCell[] } {
  const dateColumnCount = columns.filter(({ role }) => role === 'date').length;
  const dateCells: PdfCell[] = [];
  const otherCells: PdfCell[] = [];
  const queue = [...cells];
  for (let cell = queue.shift(); cell; cell = queue.shift()) {
    const column = findNearestColumn(getCellStart(cell, fontSize), columns);
    const isInDateColumn =
      column?.role === 'date' || findNearestColumn(cell, columns)?.role === 'date';
    const isLeading = otherCells.length === 0 && dateCells.length === Math.min(dateColumnCount, 1);
    const maySplit = column?.role === 'date' || (isLeading && dateColumnCount !== 1);
    const [head = cell, ...tail] = maySplit ? splitLeadingDate(cell) : [cell];
    const isAmount =
      !isInDateColumn &&
      parseAmountCell(head.text) &&
      columns.some((other) => isMoneyColumn(other) && other.left < head.right);
    if (
      (isInDateColumn || isLeading) &&
      !isAmount &&
      parseDateCell(head.text, isInDateColumn && /^\d{6,8}$/.test(head.text))
    ) {
      dateCells.push(head);
      queue.unshift(...tail);
    } else {
      otherCells.push(cell);
    }
  }
  return { dateCells, otherCells };
}

function getCellStart(cell: PdfCell, fontSize: number): PdfCell {
  return { ...cell, right: Math.min(cell.right, cell.left + 2 * fontSize) };
}

/** True for a cell that is neither a date nor an amount but says nothing about the transaction. */
function isIgnorableCell({ text }: PdfCell, column: PdfColumn | undefined): boolean {
  return (
    isPlaceholder(text) ||
    /^\d\d?:\d\d(?::\d\d)?$/.test(text) ||
    (column?.role !== 'description' && isCurrencyMark(text))
  );
}

/** True for text right of the amounts that is under no label, or under one that is not a description's. */
function isRightOfTable(
  cell: PdfCell,
  nearest: PdfColumn | undefined,
  columns: PdfColumn[],
): boolean {
  const lastMoneyColumn = columns.findLast(isMoneyColumn);
  if (!lastMoneyColumn || !nearest) return false;
  if (nearest === lastMoneyColumn) return cell.left > lastMoneyColumn.right;
  return nearest.role === 'other' && nearest.left > lastMoneyColumn.left;
}

export function readTableLine(line: PdfLine, geometry: TableGeometry): TableLine {
  const { columns } = geometry;
  const { dateCells, otherCells } = splitDates(
    line.cells.flatMap((cell) => splitTrailingAmounts(cell, columns)),
    columns,
    line.fontSize,
  );
  const result: TableLine = {
    line,
    dates: dateCells.map(({ text }) => text),
    valuesByColumn: new Map(),
    textCells: [],
    otherTexts: [],
    hasAmount: false,
  };

  for (const cell of otherCells) {
    const nearest = findNearestColumn(cell, columns);
    const column = nearest && measureOverlap(nearest, cell) > 0 ? nearest : undefined;
    // A misprinted amount is kept, so that its row is listed as unreadable.
    const isMalformedAmount =
      column && isAmountColumn(column) && dateCells.length > 0 && /^\S*\d[.,]\S*$/.test(cell.text);
    const moneyColumn = isMalformedAmount ? column : findMoneyColumn(cell, geometry, line.fontSize);
    const startsDescription = columns.some(
      (other) =>
        other.role === 'description' &&
        measureOverlap(other, getCellStart(cell, line.fontSize)) > 0,
    );
    const isInSidePanel = isRightOfTable(cell, nearest, columns);

    if (moneyColumn) {
      if (!result.valuesByColumn.has(moneyColumn))
        result.valuesByColumn.set(moneyColumn, cell.text);
      result.hasAmount ||= moneyColumn.role !== 'balance';
    } else if (column && isCodeColumn(column) && cell.text.length <= MAX_CODE_LENGTH) {
      result.valuesByColumn.set(column, cell.text);
    } else if (nearest?.role === 'date' && /^20\d\d$/.test(cell.text)) {
      result.wrappedYear = cell.text;
    } else if (nearest && isAmountColumn(nearest) && /^(?:CR|DR)$/i.test(cell.text)) {
      result.wrappedMarker = cell.text;
    } else if (
      (column?.role === 'other' && !startsDescription) ||
      isInSidePanel ||
      (result.hasAmount && parseAmountCell(cell.text))
    ) {
      result.otherTexts.push(cell.text);
    } else if (!isIgnorableCell(cell, nearest)) {
      result.textCells.push(cell);
    }
  }
  return result;
}
