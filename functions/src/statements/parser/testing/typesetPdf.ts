import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

export interface TypesetOptions {
  password?: string;
  font?: 'Helvetica' | 'Courier';
  isLandscape?: boolean;
}

const MARGIN = 30;
const FONT_SIZE = 8;
const CHARACTER_WIDTH = 4.8;
const LINE_HEIGHT = 11;
const BLANK_LINE_HEIGHT = 5;
const NUMBER_CELL = /^[-+($£€R ]*\d[\d., ']*[.,]\d\d[-+) €A-Z]*$/;

/** The line that separates pages in the text of `typesetPdf`. */
export const PAGE_BREAK = '~~~';

function typesetLine(document: PDFKit.PDFDocument, line: string, y: number): void {
  for (const { 0: cell, index } of line.matchAll(/\S+(?: \S+)*/g)) {
    const right = MARGIN + (index + cell.length) * CHARACTER_WIDTH;
    const left = NUMBER_CELL.test(cell)
      ? right - document.widthOfString(cell)
      : MARGIN + index * CHARACTER_WIDTH;
    document.text(cell, left, y, { lineBreak: false });
  }
}

/** Typesets a statement given as fixed-width text. Two spaces separate cells; amounts are right-aligned; a blank line adds half a line. */
export async function typesetPdf(
  fixedWidthText: string,
  { password, font = 'Helvetica', isLandscape }: TypesetOptions = {},
): Promise<Uint8Array> {
  const document = new PDFDocument({
    size: 'A4',
    layout: isLandscape ? 'landscape' : 'portrait',
    margin: 0,
    autoFirstPage: false,
    userPassword: password,
    info: { CreationDate: new Date(0) },
  });
  for (const page of fixedWidthText.split(PAGE_BREAK)) {
    document.addPage().font(font).fontSize(FONT_SIZE);
    let y = MARGIN;
    for (const line of page.split('\n')) {
      typesetLine(document, line, y);
      y += line.trim() === '' ? BLANK_LINE_HEIGHT : LINE_HEIGHT;
    }
  }
  document.end();
  return buffer(document);
}
