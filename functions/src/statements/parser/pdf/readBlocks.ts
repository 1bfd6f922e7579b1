import type { SectionKind } from '../vocabulary/sectionHeadings';
import { assembleRows, type PdfRow, rejoinSplitRow } from './assembleRows';
import { classifyLines, readHeadingKind } from './classifyLines';
import { isAmountColumn } from './findHeader';
import { readTableLine } from './readTableLine';
import type { PdfBlock } from './splitIntoBlocks';

export interface BlockRows {
  block: PdfBlock;
  rows: PdfRow[];
}

function haveSameHeader(first: PdfBlock, second: PdfBlock | undefined): boolean {
  return (
    first.columns.map(({ text }) => text).join() === second?.columns.map(({ text }) => text).join()
  );
}

/** Some tables put the heading in place of the description column's label. */
function readLabelKind({ headerLine, columns }: PdfBlock): SectionKind | undefined {
  const labels = columns.filter(({ role }) => role === 'description');
  const kinds = labels.map(
    (label) => headerLine && readHeadingKind({ ...headerLine, cells: [label] }),
  );
  return kinds.find((kind) => kind !== undefined && kind !== 'mixed');
}

/** Without a heading, a header on a new page continues the section; one on the same page starts a new one. */
function selectSectionKind(block: PdfBlock, lastRow: PdfRow | undefined): SectionKind {
  const headingLines = block.headingLines.filter(
    (line) => !lastRow?.lines.some((rowLine) => rowLine.line === line),
  );
  const isContinued =
    lastRow !== undefined && lastRow.lines[0]?.line.pageNumber !== block.headerLine?.pageNumber;
  return (
    headingLines.map(readHeadingKind).findLast(Boolean) ??
    readLabelKind(block) ??
    (isContinued ? lastRow.section.kind : 'mixed')
  );
}

/** A summary box has labels and amounts too, but dates at most on its balances. */
function hasDatedRows({ block, rows }: BlockRows): boolean {
  const hasDateColumn = block.columns.some(({ role }) => role === 'date');
  return rows.some(
    ({ lines, isSummary }) =>
      !(isSummary && hasDateColumn) && lines.some(({ dates }) => dates.length > 0),
  );
}

/** A table of daily balances has dates and amounts only. */
function hasText({ rows }: BlockRows): boolean {
  return rows.some(({ lines }) =>
    lines.some(({ textCells, otherTexts }) => textCells.length + otherTexts.length > 0),
  );
}

/** The rows of the blocks that list transactions. */
export function readBlocks(allBlocks: PdfBlock[], hasDecimals: boolean): BlockRows[] {
  const blocks = allBlocks.filter(({ columns }) => columns.some(isAmountColumn));
  const linesByBlock = blocks.map(({ columns, lines }) =>
    classifyLines(lines.map((line) => readTableLine(line, { columns, hasDecimals }))),
  );
  blocks.forEach((block, index) => {
    if (haveSameHeader(block, blocks[index - 1]))
      rejoinSplitRow(linesByBlock[index - 1] ?? [], linesByBlock[index] ?? []);
  });

  const results: BlockRows[] = [];
  blocks.forEach((block, index) => {
    const previous = results.at(-1);
    const section = { kind: selectSectionKind(block, previous?.rows.at(-1)) };
    const result = { block, rows: assembleRows(linesByBlock[index] ?? [], section) };
    if (hasDatedRows(result) || haveSameHeader(block, previous?.block)) results.push(result);
  });
  return results.some(hasText) ? results.filter(hasText) : results;
}
