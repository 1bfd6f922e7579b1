import { getDocumentProxy } from 'unpdf';

import { MAX_STATEMENT_PAGES } from '../../../../../src/domain/statements/parseResult';
import { MAX_GRID_ROWS } from '../formats/createGridTable';
import { StatementParseError } from '../StatementParseError';
import { groupIntoLines, type TextFragment } from './groupIntoLines';
import type { PdfLine } from './pdfLine';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
type Matrix = [number, number, number, number, number, number];

/** The sine of the largest angle at which text counts as horizontal; watermarks and margin notes are steeper. */
const MAX_SLOPE = 0.1;

async function readPageFragments(
  document: PdfDocument,
  pageNumber: number,
): Promise<TextFragment[]> {
  const page = await document.getPage(pageNumber);
  // The viewport applies the page's rotation and puts the origin at the top left.
  const viewport = page.getViewport({ scale: 1 });
  const convertPoint = (x: number, y: number): [number, number] =>
    viewport.convertToViewportPoint(x, y) as [number, number];
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [scaleX, skewY, , , originX, originY] = item.transform as Matrix;
    const [left, y] = convertPoint(originX, originY);
    const [aheadX, aheadY] = convertPoint(originX + scaleX, originY + skewY);
    if (Math.abs(aheadY - y) >= (aheadX - left) * MAX_SLOPE) return [];
    return {
      text: item.str,
      left,
      right: left + item.width,
      y,
      fontSize: item.height || aheadX - left,
    };
  });
}

async function readDocumentLines(document: PdfDocument): Promise<PdfLine[]> {
  if (document.numPages > MAX_STATEMENT_PAGES) throw new StatementParseError('too-many-pages');
  let lines: PdfLine[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    lines = lines.concat(groupIntoLines(await readPageFragments(document, pageNumber), pageNumber));
    if (lines.length > MAX_GRID_ROWS) throw new StatementParseError('too-many-rows');
  }
  return lines;
}

export async function readPdfLines(
  bytes: Uint8Array,
  password: string | undefined,
): Promise<PdfLine[]> {
  let document: PdfDocument | undefined;
  try {
    // PDF.js detaches the buffer that it is given, so it gets a copy.
    document = await getDocumentProxy(new Uint8Array(bytes), { password, verbosity: 0 });
    return await readDocumentLines(document);
  } catch (error) {
    if (error instanceof StatementParseError) throw error;
    const isLocked = (error as Partial<Error> | undefined)?.name === 'PasswordException';
    if (isLocked) throw new StatementParseError(password ? 'wrong-password' : 'password-required');
    throw new StatementParseError('corrupt-file');
  } finally {
    await document?.loadingTask.destroy();
  }
}
