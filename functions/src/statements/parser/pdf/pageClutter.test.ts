import { formatRows, parseRows, requireParsed } from '../testing/parseFixture';
import { typesetPdf } from '../testing/typesetPdf';

test("ignores a side panel that shares the header's baseline", async () => {
  const pdf = await typesetPdf(`
Date          Description       Money out     Money in     Balance      Money in     $1,500.00
2026-11-02    Bakery                 4.50                   995.50      Money out        $4.50
2026-11-25    Payroll                         1,500.00    2,495.50      Overdraft         $500`);

  expect(await parseRows(pdf)).toEqual(['2026-11-02 -450 Bakery', '2026-11-25 150000 Payroll']);
});

test('keeps the text of a side panel out of the descriptions', async () => {
  const pdf = await typesetPdf(`
Date          Description        Amount      How to reach us
2026-11-02    Bakery              -4.50      Call any time`);

  expect(await parseRows(pdf)).toEqual(['2026-11-02 -450 Bakery']);
});

test('reads an amount at the end of a dot leader', async () => {
  const pdf = await typesetPdf(
    `
Date          Description             Debit       Credit
2026-11-02    Bakery..................45.20
2026-11-25    Payroll...........................1,500.00`,
    { font: 'Courier' },
  );

  expect(await parseRows(pdf)).toEqual(['2026-11-02 -4520 Bakery', '2026-11-25 150000 Payroll']);
});

test('reads rows under date headings in a table without a header', async () => {
  const pdf = await typesetPdf(`
3 November 2026
Bakery                     -45.20       454.80

5 November 2026
Payroll                  3,000.00     3,454.80
Grocer                     -50.00     3,404.80`);

  expect(await parseRows(pdf)).toEqual([
    '2026-11-03 -4520 Bakery',
    '2026-11-05 300000 Payroll',
    '2026-11-05 -5000 Grocer',
  ]);
});

test('does not take a count of rows for the balance beside it', async () => {
  const pdf = await typesetPdf(`
Ending Balance          1        $995.50

Date          Description        Amount
2026-11-02    Bakery              -4.50`);

  expect(await requireParsed(pdf)).toMatchObject({ closingBalanceMinor: 99_550 });
});

test('an original amount under a row is not an unreadable row', async () => {
  const statement = await requireParsed(
    await typesetPdf(`
Date          Description       Money out     Money in
2026-11-02    Bakery               $45.20
              Leeds                £38.90
2026-11-03    Payroll                          $500.00`),
  );

  expect(formatRows(statement)).toEqual(['2026-11-02 -4520 Bakery', '2026-11-03 50000 Payroll']);
  expect(statement.unreadableRows).toEqual([]);
});

test.each([
  ['in its own column', 'Loja                    03/06       150,00'],
  [
    'before a wrapped line',
    'Loja 03/06                          150,00\n              Eletronicos',
  ],
])('finds an instalment %s', async (_name, row) => {
  const pdf = await typesetPdf(`
Data          Estabelecimento         Parcela      Valor
15/09/2026    ${row}`);
  const { transactions } = await requireParsed(pdf, { country: 'BR', type: 'card' });

  expect(transactions).toMatchObject([{ instalment: { number: 3, count: 6 } }]);
});

test('reads numbered rows in a table without a header', async () => {
  const pdf = await typesetPdf(`
0101    2026-11-02    Bakery            -45.20
0102    2026-11-25    Payroll         2,000.00`);
  const { transactions } = await requireParsed(pdf);

  expect(transactions).toMatchObject([
    { date: '2026-11-02', amountMinor: -4520 },
    { date: '2026-11-25', amountMinor: 200_000 },
  ]);
});
