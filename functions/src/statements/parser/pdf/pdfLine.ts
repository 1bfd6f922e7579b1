/** A horizontal extent, in points from the page's left edge. */
export interface Span {
  left: number;
  right: number;
}

export interface PdfCell extends Span {
  text: string;
}

export interface PdfLine {
  pageNumber: number;
  /** The baseline, in points from the page's top edge. */
  y: number;
  fontSize: number;
  /** From left to right; never empty. */
  cells: PdfCell[];
}

/** Negative when the spans are apart: then it is minus the gap between them. */
export function measureOverlap(first: Span, second: Span): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** The distance between two baselines in font sizes; infinite across pages. */
export function measureLineGap(upper: PdfLine, lower: PdfLine): number {
  return upper.pageNumber === lower.pageNumber
    ? Math.abs(lower.y - upper.y) / Math.max(upper.fontSize, lower.fontSize)
    : Infinity;
}

export function listTexts({ cells }: PdfLine): string[] {
  return cells.map(({ text }) => text);
}
