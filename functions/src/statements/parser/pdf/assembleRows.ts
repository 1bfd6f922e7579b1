import type { TableSection } from '../statementTable';
import { type ClassifiedLine, MAX_ROW_GAP, MAX_WRAP_GAP } from './classifyLines';
import { measureLineGap } from './pdfLine';

/** The lines that make one row of the table, from top to bottom. */
export interface PdfRow {
  lines: ClassifiedLine[];
  section: TableSection;
  isSummary: boolean;
}

/** A line with an amount or a summary, and the text lines between it and the previous one. */
interface Anchor extends PdfRow {
  linesAbove: ClassifiedLine[];
}

/** In font sizes: gaps that differ by less are equal. A dated line is likely to start its row, so it needs a clearer lead. */
const GAP_TOLERANCE = { aboveDatedLine: 0.15, aboveUndatedLine: 0.04 };
const MAX_LEADING_LINES = 3;

function isDated({ dates }: ClassifiedLine): boolean {
  return dates.length > 0;
}

function listAnchors(lines: ClassifiedLine[], firstSection: TableSection): Anchor[] {
  const anchors: Anchor[] = [];
  let section = firstSection;
  let linesAbove: ClassifiedLine[] = [];
  for (const line of lines) {
    if (line.headingKind) section = { kind: line.headingKind };
    if (line.kind === 'text') linesAbove.push(line);
    if (line.kind !== 'amount' && line.kind !== 'summary') continue;
    anchors.push({ lines: [line], section, isSummary: line.kind === 'summary', linesAbove });
    linesAbove = [];
  }
  // An empty summary takes the place of the row below the last text lines.
  return [...anchors, { lines: [], section, isSummary: true, linesAbove }];
}

/** True when every row has its date on a line below its amount. */
function areDatesBelowAmounts(anchors: Anchor[]): boolean {
  const firstIndex = anchors.findIndex(({ isSummary }) => !isSummary);
  return (
    !anchors.slice(0, firstIndex + 1).some(({ linesAbove }) => linesAbove.some(isDated)) &&
    anchors.every(
      ({ isSummary, lines }, index) =>
        isSummary || (!lines.some(isDated) && anchors[index + 1]?.linesAbove.some(isDated)),
    )
  );
}

/** A row whose amount line has no date starts at the last dated line above it. */
function claimDatedLines(anchor: Anchor): void {
  const datedIndex =
    anchor.isSummary || anchor.lines.some(isDated) ? -1 : anchor.linesAbove.findLastIndex(isDated);
  if (datedIndex === -1) return;
  const rowLines = [...anchor.linesAbove.slice(datedIndex), ...anchor.lines];
  const gaps = rowLines.map(({ line }, index) =>
    measureLineGap(rowLines[index - 1]?.line ?? line, line),
  );
  // A date in the page's header or footer is far from the rows on its page.
  const isInTable = gaps.every((gap) => gap <= MAX_ROW_GAP) || rowLines[0]?.followsClosely;
  if (!isInTable) return;
  anchor.linesAbove.length = datedIndex;
  anchor.lines = rowLines;
}

/** How many of the lines between two rows belong to the upper one: those above the widest gap. */
function countLinesOfUpperRow(
  upper: ClassifiedLine | undefined,
  between: ClassifiedLine[],
  lower: ClassifiedLine | undefined,
  isAmountLast: boolean,
): number {
  if (!lower) return between.length;
  const gaps = [...between, lower].map((below, index) => {
    const above = between[index - 1] ?? upper;
    return above ? measureLineGap(above.line, below.line) : Infinity;
  });
  const tolerance = isDated(lower) ? GAP_TOLERANCE.aboveDatedLine : GAP_TOLERANCE.aboveUndatedLine;
  const minSeparatingGap = gaps.reduce((widest, gap) => Math.max(widest, gap)) - tolerance;
  const prefersLower = !isDated(lower) && (isAmountLast || lower.textCells.length === 0);
  return prefersLower
    ? gaps.findIndex((gap) => gap >= minSeparatingGap)
    : gaps.findLastIndex((gap) => gap >= minSeparatingGap);
}

/** The first of `lines` that follow one another closely, starting from `start`. */
function takeAdjacentLines(
  start: ClassifiedLine | undefined,
  lines: ClassifiedLine[],
): ClassifiedLine[] {
  if (!start) return [];
  const breakIndex = lines.findIndex(
    ({ line }, index) => measureLineGap((lines[index - 1] ?? start).line, line) > MAX_WRAP_GAP,
  );
  return breakIndex === -1 ? lines : lines.slice(0, breakIndex);
}

/** Moves the start of a row that a page break and a repeated header separate from its amount. */
export function rejoinSplitRow(upperLines: ClassifiedLine[], lowerLines: ClassifiedLine[]): void {
  const firstRowLine = lowerLines.find((line) => line.kind === 'amount' || isDated(line));
  const lastAnchorIndex = upperLines.findLastIndex(
    ({ kind }) => kind === 'amount' || kind === 'summary',
  );
  const datedIndex = upperLines.findLastIndex((line) => isDated(line) && line.followsClosely);
  if (firstRowLine && !isDated(firstRowLine) && datedIndex > lastAnchorIndex) {
    const [datedLine, ...laterLines] = upperLines.splice(datedIndex);
    if (datedLine) lowerLines.unshift(datedLine, ...takeAdjacentLines(datedLine, laterLines));
  }
}

/** Groups lines into rows around the lines with an amount, and starts a section at each heading. */
export function assembleRows(lines: ClassifiedLine[], firstSection: TableSection): PdfRow[] {
  const anchors = listAnchors(lines, firstSection);
  if (!areDatesBelowAmounts(anchors)) anchors.forEach(claimDatedLines);
  const isAmountLast = anchors.some(
    ({ lines: [first, second] }) => second && first && first.textCells.length > 0,
  );

  anchors.forEach((anchor, index) => {
    const upperRow = anchors[index - 1]?.isSummary === false ? anchors[index - 1] : undefined;
    const upper = upperRow?.lines.at(-1);
    const lower = anchor.isSummary ? undefined : anchor.lines[0];
    const upperCount = countLinesOfUpperRow(upper, anchor.linesAbove, lower, isAmountLast);
    if (upperRow)
      upperRow.lines = upperRow.lines.concat(
        takeAdjacentLines(upper, anchor.linesAbove.slice(0, upperCount)),
      );
    const leadingLines = takeAdjacentLines(
      lower,
      anchor.linesAbove.slice(upperCount).toReversed(),
    ).slice(0, MAX_LEADING_LINES);
    anchor.lines = [...leadingLines.toReversed(), ...anchor.lines];
  });
  return anchors.slice(0, -1);
}
