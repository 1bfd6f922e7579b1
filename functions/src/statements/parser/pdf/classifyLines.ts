import { getMedian } from '../values/getMedian';
import { classifySectionHeading, type SectionKind } from '../vocabulary/sectionHeadings';
import { findSummaryLabel } from '../vocabulary/summaryLabels';
import { listTexts, measureLineGap, type PdfLine } from './pdfLine';
import type { TableLine } from './readTableLine';

export interface ClassifiedLine extends TableLine {
  /** `text` is a line of a description, with or without a date. `margin` is text that starts left of the descriptions. */
  kind: 'amount' | 'summary' | 'text' | 'margin';
  /** The kind of section that starts at this line. */
  headingKind?: SectionKind;
  /** True when the line is no further from the table's line above than rows are from each other. */
  followsClosely?: boolean;
}

/** In font sizes: a line that is further than this from the line above does not continue it. */
export const MAX_WRAP_GAP = 2.3;
/** In font sizes: the largest distance between consecutive rows. */
export const MAX_ROW_GAP = 4;
/** In font sizes: the largest distance between the lines of one paragraph. */
const MAX_LINE_SPACING = 1.3;

export function getLineText({ textCells }: TableLine): string {
  return textCells.map(({ text }) => text).join(' ');
}

/** The kind of section that `line` heads. A heading has no amount and is not a sentence. */
export function readHeadingKind(line: PdfLine): SectionKind | undefined {
  const text = listTexts(line).join(' ');
  return line.cells.length <= 2 && !/\d[.,]\d\d\b(?![./])|\p{L}{4}\.$/u.test(text)
    ? classifySectionHeading(text)
    : undefined;
}

/** A signed total such as "Money out -50.00" heads the unsigned, undated rows below it. */
function readSignedTotalKind(tableLine: TableLine): SectionKind | undefined {
  const [value = '', ...otherValues] = tableLine.valuesByColumn.values();
  if (otherValues.length > 0 || !/^[-+]/.test(value)) return undefined;
  const text = getLineText(tableLine);
  const kind = findSummaryLabel(text)?.kind === 'total' ? classifySectionHeading(text) : undefined;
  return kind === (value.startsWith('+') ? 'inflow' : 'outflow') ? kind : undefined;
}

function findDescriptionLeft(tableLines: TableLine[]): number {
  const linesWithText = tableLines.filter(({ textCells }) => textCells.length > 0);
  const datedLines = linesWithText.filter(({ dates }) => dates.length > 0);
  const amountLines = linesWithText.filter(({ hasAmount }) => hasAmount);
  const typicalLines =
    [datedLines.filter(({ hasAmount }) => hasAmount), amountLines].find(
      ({ length }) => length > 0,
    ) ?? linesWithText;
  return getMedian(typicalLines.flatMap(({ textCells }) => textCells[0]?.left ?? [])) ?? 0;
}

function classifyLine(
  tableLine: TableLine,
  previous: ClassifiedLine | undefined,
  next: TableLine | undefined,
  descriptionLeft: number,
): ClassifiedLine {
  const {
    line,
    dates,
    hasAmount,
    valuesByColumn,
    textCells,
    otherTexts,
    wrappedYear,
    wrappedMarker,
  } = tableLine;
  const signedTotalKind =
    next?.dates.length === 0 && next.hasAmount ? readSignedTotalKind(tableLine) : undefined;
  if (signedTotalKind) {
    return {
      ...tableLine,
      kind: 'text',
      headingKind: signedTotalKind,
      textCells: [],
      valuesByColumn: new Map(),
      hasAmount: false,
    };
  }
  const isOutdented =
    dates.length === 0 && (textCells[0]?.left ?? Infinity) < descriptionLeft - line.fontSize;
  const label = findSummaryLabel(getLineText(tableLine) || otherTexts.join(' '));
  if (
    label &&
    (valuesByColumn.size > 0 || (dates.length > 0 && /\d/.test(getLineText(tableLine))))
  ) {
    if (label.isExact || !hasAmount || isOutdented) return { ...tableLine, kind: 'summary' };
  }
  if (hasAmount) return { ...tableLine, kind: 'amount' };
  if (dates.length > 0 || valuesByColumn.size > 0 || wrappedYear || wrappedMarker)
    return { ...tableLine, kind: 'text' };

  // In the description column, only a line that continues no row and starts none can be a heading.
  const isAfterRow =
    previous !== undefined &&
    !findSummaryLabel(getLineText(previous)) &&
    measureLineGap(previous.line, line) <= MAX_WRAP_GAP;
  const isBeforeFullRow =
    next !== undefined &&
    next.dates.length > 0 &&
    next.textCells.length > 0 &&
    measureLineGap(line, next.line) > MAX_LINE_SPACING;
  const headingKind =
    isOutdented || (!isAfterRow && isBeforeFullRow) ? readHeadingKind(line) : undefined;
  return {
    ...tableLine,
    kind: isOutdented || headingKind || textCells.length === 0 ? 'margin' : 'text',
    headingKind,
  };
}

export function classifyLines(tableLines: TableLine[]): ClassifiedLine[] {
  const descriptionLeft = findDescriptionLeft(tableLines);
  const classifiedLines: ClassifiedLine[] = [];
  tableLines.forEach((tableLine, index) => {
    const previous = classifiedLines.at(-1);
    const followsClosely =
      previous &&
      previous.kind !== 'margin' &&
      measureLineGap(previous.line, tableLine.line) <= MAX_ROW_GAP;
    classifiedLines.push({
      ...classifyLine(tableLine, previous, tableLines[index + 1], descriptionLeft),
      followsClosely,
    });
  });
  return classifiedLines;
}
