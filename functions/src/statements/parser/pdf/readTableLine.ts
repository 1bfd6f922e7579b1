import { hasFraction, isPlaceholder, parseAmountCell } from '../values/amountCell';
import { isCurrencyMark } from '../values/currencyMarks';
import { parseDateCell } from '../values/dateCell';
import { isAmountColumn, isMoneyColumn, type PdfColumn } from './findHeader';
import { measureOverlap, type PdfCell, type PdfLine } from './pdfLine';

/** A line's cells, sorted into the table's columns. */
export interface TableLine {
  line: PdfLine;
  dates: string[];
  /** Cells of the money and direction columns. */
  valuesByColumn: Map<PdfColumn, string>;
  textCells: PdfCell[];
  /** Cells of reference and category columns. */
  otherTexts: string[];
  hasAmount: boolean;
}

export interface TableGeometry {
  columns: PdfColumn[];
  /** True when the document's amounts have decimals, so that a bare integer is a page or reference number. */
  hasDecimals: boolean;
}

const MAX_DATE_WORDS = 6;
const MAX_AMOUNT_WORDS = 4;
/** In font sizes. */
const MAX_HEADER_DISTANCE = 3;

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
    const isYearStolen =
      wordCount === 3 &&
      /^\d\d$/.test(words[2] ?? '') &&
      parseDateCell(words.slice(2, 4).join(' '));
    if (parseDateCell(head.text) && !isYearStolen) return [head, tail];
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
  if (leftColumn && isMoneyColumn(leftColumn)) return leftColumn;
  return isMoneyColumn(nearest) && -measureOverlap(nearest, cell) <= fontSize * MAX_HEADER_DISTANCE
    ? nearest
    : undefined;
}

export function readTableLine(line: PdfLine, geometry: TableGeometry): TableLine {
  const { columns } = geometry;
  const result: TableLine = {
    line,
    dates: [],
    valuesByColumn: new Map(),
    textCells: [],
    otherTexts: [],
    hasAmount: false,
  };
  const dateColumns = columns.filter(({ role }) => role === 'date');
  const queue = line.cells.flatMap((cell) => splitTrailingAmounts(cell, columns));

  for (let cell = queue.shift(); cell; cell = queue.shift()) {
    const start = { ...cell, right: Math.min(cell.right, cell.left + 2 * line.fontSize) };
    const followsDate = result.dates.length === 1 && result.textCells.length === 0;
    const startsInDateColumn =
      findNearestColumn(start, columns)?.role === 'date' ||
      (dateColumns.length === 0 && cell === line.cells[0]);
    if (startsInDateColumn || (followsDate && dateColumns.length > 1)) {
      const [head = cell, ...tail] = splitLeadingDate(cell);
      cell = head;
      queue.unshift(...tail);
    }
    const column = findNearestColumn(cell, columns);
    const moneyColumn = findMoneyColumn(cell, geometry, line.fontSize);
    const isUnderLabel = column !== undefined && measureOverlap(column, cell) > 0;

    if (moneyColumn) {
      result.valuesByColumn.set(moneyColumn, cell.text);
      result.hasAmount ||= moneyColumn.role !== 'balance';
    } else if (
      (startsInDateColumn || followsDate || column?.role === 'date') &&
      parseDateCell(
        cell.text,
        isUnderLabel && column.role === 'date' && !/^20\d\d$|^\d{5}$/.test(cell.text),
      )
    ) {
      result.dates.push(cell.text);
    } else if (isUnderLabel && column.role === 'direction') {
      result.valuesByColumn.set(column, cell.text);
    } else if (
      isUnderLabel &&
      isAmountColumn(column) &&
      result.dates.length > 0 &&
      /^\S*\d\S*$/.test(cell.text) &&
      !/^\d+$/.test(cell.text)
    ) {
      // A misprinted amount is kept, so that its row is listed as unreadable.
      result.valuesByColumn.set(column, cell.text);
      result.hasAmount = true;
    } else if (
      isUnderLabel &&
      column.role === 'other' &&
      !columns.some((other) => other.role === 'description' && measureOverlap(other, start) > 0)
    ) {
      result.otherTexts.push(cell.text);
    } else if (
      !isPlaceholder(cell.text) &&
      !(column?.role !== 'description' && isCurrencyMark(cell.text)) &&
      !/^\d\d?:\d\d(?::\d\d)?$/.test(cell.text)
    ) {
      result.textCells.push(cell);
    }
  }
  return result;
}
