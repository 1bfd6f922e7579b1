import { strToU8, zipSync } from 'fflate';

import { createWorkbook, formatSheet } from '../testing/createWorkbook';
import { parseFixture, parseRows } from '../testing/parseFixture';

const HEADER = ['Date', 'Description', 'Amount'];

test('reads date cells, and number cells with the rounding error of a float', async () => {
  const sheet = formatSheet([
    HEADER,
    [new Date('2026-03-04T23:30Z'), 'Bakery', -12.339999999999],
    [new Date('2026-03-05'), 'Acme', 1500],
  ]);

  expect(await parseRows(createWorkbook(sheet))).toEqual([
    '2026-03-04 -1234 Bakery',
    '2026-03-05 150000 Acme',
  ]);
});

test('a number cell with three decimals is not a grouped integer', async () => {
  const sheet = formatSheet([HEADER, ['2026-03-04', 'Bakery', -1.234]]);

  expect(await parseRows(createWorkbook(sheet), { country: 'KW' })).toEqual([
    '2026-03-04 -1234 Bakery',
  ]);
});

test('reads a date that is stored as an unformatted serial number', async () => {
  expect(await parseRows(createWorkbook(formatSheet([HEADER, [46085, 'Bakery', -5]])))).toEqual([
    '2026-03-04 -500 Bakery',
  ]);
});

test('skips a summary sheet and joins the sheets that share a header', async () => {
  const workbook = createWorkbook(
    formatSheet([['Account', 'Checking']]),
    formatSheet([HEADER, ['2026-03-04', 'Bakery', -5]]),
    formatSheet([HEADER, ['2026-04-04', 'Florist', -7]]),
  );

  expect(await parseRows(workbook)).toEqual(['2026-03-04 -500 Bakery', '2026-04-04 -700 Florist']);
});

test('refuses an archive that inflates past the limit', async () => {
  expect(await parseFixture(createWorkbook(' '.repeat(51 * 1024 * 1024)))).toMatchObject({
    errorCode: 'file-too-large',
  });
});

test('refuses a sheet whose only cell is in the last row', async () => {
  const sheet =
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';

  expect(await parseFixture(createWorkbook(sheet))).toMatchObject({ errorCode: 'too-many-rows' });
});

test('ignores a declared dimension that is larger than the cells', async () => {
  const sheet = formatSheet([HEADER, ['2026-03-04', 'Bakery', -5]]).replace(
    '<sheetData>',
    '<dimension ref="A1:XFD1048576"/><sheetData>',
  );

  expect(await parseRows(createWorkbook(sheet))).toEqual(['2026-03-04 -500 Bakery']);
});

test('an archive that is not a workbook is an unsupported format', async () => {
  expect(await parseFixture(zipSync({ 'word/document.xml': strToU8('<a/>') }))).toMatchObject({
    errorCode: 'unsupported-format',
  });
});
