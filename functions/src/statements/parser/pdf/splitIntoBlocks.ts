import { hasFraction, parseAmountCell } from '../values/amountCell';
import { parseDateCell } from '../values/dateCell';
import { findHeader, isAmountColumn, type PdfColumn, type PdfHeader } from './findHeader';
import { measureOverlap, type PdfCell, type PdfLine } from './pdfLine';
import { splitLeadingDate } from './readTableLine';

/** The lines from one printing of a table header to the next. */
export interface PdfBlock {
  columns: PdfColumn[];
  headerLine?: PdfLine;
  /** The lines just above the header, on its page. */
  headingLines: PdfLine[];
  lines: PdfLine[];
}

const HEADING_LINE_COUNT = 3;
/** The share of dated lines that must have an amount at a position for it to be a column. */
const MIN_COLUMN_SHARE = 0.02;

function filterCells(lines: PdfLine[], isKept: (cell: PdfCell) => boolean): PdfLine[] {
  return lines.flatMap((line) => {
    const cells = line.cells.filter(isKept);
    if (cells.length === 0) return [];
    return cells.length === line.cells.length ? line : { ...line, cells };
  });
}

/** Splits tables that are printed side by side, each with its own date column. */
function splitPanels(block: PdfBlock): PdfBlock[] {
  const { columns } = block;
  const splitIndex = columns.findIndex(
    ({ text }, index) => text === columns[0]?.text && columns.slice(0, index).some(isAmountColumn),
  );
  const [leftColumn, rightColumn] = [columns[splitIndex - 1], columns[splitIndex]];
  if (!leftColumn || !rightColumn) return [block];
  const boundary = rightColumn.left - Math.min(10, (rightColumn.left - leftColumn.right) / 2);
  return [
    {
      ...block,
      columns: columns.slice(0, splitIndex),
      lines: filterCells(block.lines, ({ left }) => left < boundary),
    },
    ...splitPanels({
      ...block,
      columns: columns.slice(splitIndex),
      lines: filterCells(block.lines, ({ left }) => left >= boundary),
    }),
  ];
}

export function splitAtHeaders(lines: PdfLine[]): PdfBlock[] {
  const headers: PdfHeader[] = [];
  for (let lineIndex = 0; lineIndex < lines.length; lineIndex++) {
    const header = findHeader(lines, lineIndex);
    if (!header) continue;
    headers.push(header);
    lineIndex = header.lastLineIndex;
  }
  return headers.flatMap(
    ({ columns, firstLineIndex, lastLineIndex, panelLeft = Infinity }, index) => {
      const headerLine = lines[firstLineIndex];
      const linesAbove = lines.slice(
        Math.max(0, firstLineIndex - HEADING_LINE_COUNT),
        firstLineIndex,
      );
      return splitPanels({
        columns,
        headerLine,
        headingLines: linesAbove.filter(({ pageNumber }) => pageNumber === headerLine?.pageNumber),
        lines: filterCells(
          lines.slice(lastLineIndex + 1, headers[index + 1]?.firstLineIndex),
          ({ right }) => right <= panelLeft,
        ),
      });
    },
  );
}

/** The extents that `cells` cover, each with the number of cells in it. */
function clusterCells(cells: PdfCell[]): { left: number; right: number; cellCount: number }[] {
  const clusters: ReturnType<typeof clusterCells> = [];
  for (const { left, right } of [...cells].sort((first, second) => first.left - second.left)) {
    const cluster = clusters.at(-1);
    if (cluster && measureOverlap(cluster, { left, right }) > 0)
      Object.assign(cluster, {
        right: Math.max(cluster.right, right),
        cellCount: cluster.cellCount + 1,
      });
    else clusters.push({ left, right, cellCount: 1 });
  }
  return clusters;
}

/** For a table without a known header: finds the columns from where the dated lines have their amounts. */
export function createHeaderlessBlock(
  lines: PdfLine[],
  hasDecimals: boolean,
): PdfBlock | undefined {
  const isMoneyCell = ({ text }: PdfCell): boolean => {
    const amount = parseAmountCell(text);
    return amount !== undefined && (!hasDecimals || hasFraction(amount));
  };
  const findDateCell = ({ cells }: PdfLine): PdfCell | undefined => {
    // A sequence number can precede the date.
    const cell = cells[/^\d{1,6}$/.test(cells[0]?.text ?? '') ? 1 : 0];
    return (
      cell && splitLeadingDate(cell).find(({ text }, index) => index === 0 && parseDateCell(text))
    );
  };
  const listMoneyCells = ({ cells }: PdfLine): PdfCell[] =>
    cells
      .slice(
        Math.max(1, cells.findLastIndex((cell) => !isMoneyCell(cell) && cell.text.length > 3) + 1),
      )
      .filter(isMoneyCell);
  const hasMoney = (line: PdfLine): boolean => listMoneyCells(line).length > 0;
  const datedRowLines = lines.filter((line) => findDateCell(line) && hasMoney(line));
  // Without dated rows, each date is a heading above the rows of its day.
  const hasDateHeadings = datedRowLines.length === 0;
  const datedLines = hasDateHeadings ? lines.filter(findDateCell) : datedRowLines;
  const rowLines = hasDateHeadings
    ? lines.slice(lines.findIndex(findDateCell)).filter(hasMoney)
    : datedRowLines;
  const [dateSpan] = clusterCells(datedLines.flatMap((line) => findDateCell(line) ?? [])).sort(
    (first, second) => second.cellCount - first.cellCount,
  );
  if (!dateSpan || !rowLines[0]) return undefined;

  const moneySpans = clusterCells(rowLines.flatMap(listMoneyCells)).filter(
    ({ cellCount }) => cellCount >= rowLines.length * MIN_COLUMN_SHARE,
  );
  const columns: PdfColumn[] = [
    ...(hasDateHeadings ? [] : [{ ...dateSpan, text: 'Date', role: 'date' as const }]),
    {
      left: hasDateHeadings ? dateSpan.left : dateSpan.right + 1,
      right: (moneySpans[0]?.left ?? Infinity) - 1,
      text: '',
      role: 'description',
    },
    ...moneySpans.map((span): PdfColumn => ({ ...span, text: '', role: 'unlabelled' })),
  ];
  return { columns, headingLines: [], lines };
}
