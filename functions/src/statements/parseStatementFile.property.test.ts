import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';

import { createWorkbook, formatSheet } from './parser/testing/createWorkbook';
import { dialectArbitrary, formatGrid, ledgerArbitrary } from './parser/testing/ledgerDialects';
import { parseFixture } from './parser/testing/parseFixture';
import { typesetPdf } from './parser/testing/typesetPdf';

const SEED = 20270111;

function formatFixedWidthText(grid) {
  return grid
    .map(
      ([date, text = '', ...amounts]) =>
        date.padEnd(14) + text.padEnd(22) + amounts.map((cell) => cell.padStart(18)).join(''),
    )
    .join('\n');
}

function expectExactOrAsked(result, ledger, dialect) {
  const expected = {
    transactions: dialect.isNewestFirst ? ledger.toReversed() : ledger,
    unreadableRows: [],
  };
  const isLayoutEvident = dialect.header?.date === 'Date';
  expect(result).toMatchObject(
    result.status === 'failed' && !isLayoutEvident ? { errorCode: 'layout-unclear' } : expected,
  );
}

test('a ledger in any CSV dialect reads back exactly, or the parser asks', async () => {
  const property = fc.asyncProperty(ledgerArbitrary, dialectArbitrary, async (ledger, dialect) => {
    const csv = stringify(formatGrid(ledger, dialect), { delimiter: dialect.delimiter });

    expectExactOrAsked(
      await parseFixture(csv, { country: dialect.dateStyle.country }),
      ledger,
      dialect,
    );
  });
  await fc.assert(property, { seed: SEED, numRuns: 400 });
});

test('a ledger in any PDF dialect reads back exactly, or the parser asks', async () => {
  // The standard PDF fonts have no Chinese characters.
  const latinDialects = dialectArbitrary.filter(({ dateStyle }) => dateStyle.country !== 'CN');
  const property = fc.asyncProperty(ledgerArbitrary, latinDialects, async (ledger, dialect) => {
    const pdf = await typesetPdf(formatFixedWidthText(formatGrid(ledger, dialect)));

    expectExactOrAsked(
      await parseFixture(pdf, { country: dialect.dateStyle.country }),
      ledger,
      dialect,
    );
  });
  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

const GRID = [
  ['Date', 'Description', 'Amount', 'Balance'],
  ['03/03/2026', 'Bakery', '-12.50', '87.50'],
  ['03/25/2026', 'Acme', '1,500.00', '1,587.50'],
];
const OFX =
  '<OFX><STMTRS><BANKTRANLIST><STMTTRN><DTPOSTED>20260303<TRNAMT>-1.5<NAME>A &#66;</STMTTRN></BANKTRANLIST></STMTRS></OFX>';

test.each([
  ['CSV', async () => Buffer.from(stringify(GRID))],
  ['OFX', async () => Buffer.from(OFX)],
  ['XLSX', async () => createWorkbook(formatSheet(GRID))],
  ['PDF', () => typesetPdf(formatFixedWidthText(GRID))],
])('a truncated or mutated %s file gives a result', async (_format, createFile) => {
  const original = await createFile();
  const lengths = fc.oneof(fc.constant(original.length), fc.nat(original.length));
  const mutations = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { maxLength: 6 });
  const property = fc.asyncProperty(lengths, mutations, async (length, changes) => {
    const bytes = Uint8Array.from(original);
    for (const [index, value] of changes) bytes[index] = value;

    expect((await parseFixture(bytes.subarray(0, length))).status).toMatch(/^(parsed|failed)$/);
  });
  await fc.assert(property, { seed: SEED, numRuns: 120 });
});
