import { deflateSync } from 'node:zlib';

import { encode } from 'iconv-lite';

import {
  MAX_STATEMENT_BYTES,
  MAX_STATEMENT_PAGES,
  MAX_STATEMENT_ROWS,
} from '../../../src/domain/statements/parseResult';
import { parseFixture, parseRows } from './parser/testing/parseFixture';
import { PAGE_BREAK, typesetPdf } from './parser/testing/typesetPdf';

const HEADER = 'Date,Description,Amount\n';
const PDF_TEXT = 'Date          Description       Amount\n2026-03-03    Bakery            -12.50';

test.each([
  ['no bytes', 'empty-file', ''],
  ['only blank lines', 'empty-file', '\ufeff\r\n,,\r\n'],
  ['only a header', 'no-rows', HEADER],
  ['only zero amounts', 'no-rows', `${HEADER}2026-03-03,Hold,0.00`],
  ['prose', 'no-rows', 'Dear customer, your session has expired.'],
  ['a binary .xls', 'legacy-xls', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['a photo', 'unsupported-format', Buffer.from('ffd8ffe000104a464946', 'hex')],
  ['XML', 'unsupported-format', '<?xml version="1.0"?><Document/>'],
  ['zero bytes throughout', 'corrupt-file', new Uint8Array(500)],
  ['a broken PDF', 'corrupt-file', '%PDF-1.7\nnot a document'],
  ['one byte too many', 'file-too-large', new Uint8Array(MAX_STATEMENT_BYTES + 1)],
  [
    'one row too many',
    'too-many-rows',
    HEADER + '2026-03-03,Bakery,-1.00\n'.repeat(MAX_STATEMENT_ROWS + 1),
  ],
])('a file with %s fails with %s', async (_name, errorCode, content) => {
  expect(await parseFixture(content)).toEqual({ status: 'failed', errorCode });
});

test('an HTML table named .xls is reported as a legacy spreadsheet', async () => {
  expect(
    await parseFixture('<html><table></table></html>', { fileName: 'export.xls' }),
  ).toMatchObject({ errorCode: 'legacy-xls' });
});

test.each([
  ['header', 'Date,Description,Amount (EUR)\n2026-03-03,Bakery,-1.00'],
  ['currency column', 'Date,Description,Amount,Currency\n2026-03-03,Bakery,-1.00,EUR'],
  ['amounts', `${HEADER}2026-03-03,Bakery,-€1.00`],
])(
  "names the file's currency when its %s states another than the account's",
  async (_name, csv) => {
    expect(await parseFixture(csv)).toEqual({
      status: 'failed',
      errorCode: 'currency-mismatch',
      fileCurrency: 'EUR',
    });
  },
);

test.each(['utf8', 'utf16le', 'windows-1252'])('decodes %s', async (encoding) => {
  const bytes = encode('Date;Libellé;Montant\n03/03/2026;Café de la Gare;-2,50 €', encoding, {
    addBOM: encoding === 'utf16le',
  });

  expect(await parseRows(bytes, { country: 'FR' })).toEqual(['2026-03-03 -250 Café de la Gare']);
});

test('a PDF without text is a scan', async () => {
  expect(await parseFixture(await typesetPdf(''))).toMatchObject({ errorCode: 'scanned-pdf' });
});

test('a PDF whose content inflates past the limit is refused', async () => {
  const pdf = Buffer.concat([
    Buffer.from('%PDF-1.7\nstream\n'),
    deflateSync(Buffer.alloc(51 * 1024 * 1024)),
  ]);

  expect(await parseFixture(pdf)).toMatchObject({ errorCode: 'file-too-large' });
});

test('a PDF with one page too many is refused', async () => {
  expect(
    await parseFixture(await typesetPdf(PAGE_BREAK.repeat(MAX_STATEMENT_PAGES))),
  ).toMatchObject({ errorCode: 'too-many-pages' });
});

test.each([
  [undefined, { errorCode: 'password-required' }],
  ['4321', { errorCode: 'wrong-password' }],
  ['1234', { transactions: [{ amountMinor: -1250 }] }],
])('a locked PDF with the password %s gives %j', async (password, expected) => {
  expect(
    await parseFixture(await typesetPdf(PDF_TEXT, { password: '1234' }), { password }),
  ).toMatchObject(expected);
});
