import { formatRows, parseFixture, parseRows, requireParsed } from '../testing/parseFixture';

test('rejoins a description that an unquoted comma split', async () => {
  const csv = `Date,Description,Amount
2026-11-02,Grocer, Leeds,-41.20
2026-11-05,Payroll,500.00`;

  expect(await parseRows(csv)).toEqual([
    '2026-11-02 -4120 Grocer, Leeds',
    '2026-11-05 50000 Payroll',
  ]);
});

test('leaves out an authorization that does not move the running balance', async () => {
  const csv = `Date,Name,Type,Amount,Balance
2026-11-02,Bob,Payment,100.00,100.00
2026-11-03,Shop,General Authorization,-20.00,100.00
2026-11-04,Shop,Checkout,-20.00,80.00`;

  expect(await parseRows(csv)).toEqual(['2026-11-02 10000 Bob', '2026-11-04 -2000 Shop']);
});

test('pairs a credit column with a debit column whose header is unknown', async () => {
  const csv = `Date,Description,Taken,Credit
2026-11-02,Grocer,41.20,
2026-11-05,Payroll,,500.00`;

  expect(await parseRows(csv)).toEqual(['2026-11-02 -4120 Grocer', '2026-11-05 50000 Payroll']);
});

test("proposes the amount column of the account's currency even when it has fewer rows", async () => {
  const csv = `Fecha;Detalle;Pesos;Dólares
20/11/2026;Tienda;-4.500,00;
21/11/2026;Farmacia;-1.200,00;
22/11/2026;Video;;-9,99`;

  expect(await parseFixture(csv, { country: 'AR', currency: 'USD' })).toMatchObject({
    question: { suggestedHints: { columnRoles: ['date', 'description', 'ignored', 'amount'] } },
  });
});

test('reads the billed instalment, not the price of the purchase', async () => {
  const csv = `Fecha;Descripción;Cuotas;Monto total;Valor cuota
15/09/2026;Tienda;03/06;600.000;100.000`;
  const { transactions } = await requireParsed(csv, { country: 'CL', type: 'card' });

  expect(transactions).toMatchObject([
    { amountMinor: -100_000, instalment: { number: 3, count: 6 } },
  ]);
});

test('reads an instalment number that has no count', async () => {
  const csv = `ご利用日,ご利用店名,ご利用金額,今回回数,お支払い金額
2026/09/08,家電店,60000,3,10000`;
  const { transactions } = await requireParsed(csv, { country: 'JP', type: 'card' });

  expect(transactions).toMatchObject([{ amountMinor: -10_000, instalment: { number: 3 } }]);
});

test('signs a running balance by the marker in the next column', async () => {
  const csv = `Date,Description,Amount,Dr / Cr,Balance,Dr / Cr
2026-11-02,Grocer,100.00,DR,100.00,CR
2026-11-05,Cafe,450.20,DR,350.20,DR`;

  expect(await requireParsed(csv)).toMatchObject({
    closingBalanceMinor: -35_020,
    balanceCheck: { status: 'matched' },
  });
});

test('reads a date that a reference number follows', async () => {
  expect(await parseRows('Date,Description,Amount\n11/20/2026 5213 - 12345,Grocer,-1.00')).toEqual([
    '2026-11-20 -100 Grocer',
  ]);
});

test('counts a row as pending when its date says so', async () => {
  const statement = await requireParsed(`Date,Description,Amount
PENDING - 11/21/2026,Cafe,-12.00
11/20/2026,Grocer,-28.20`);

  expect(formatRows(statement)).toEqual(['2026-11-20 -2820 Grocer']);
  expect(statement).toMatchObject({ pendingRowCount: 1, unreadableRows: [] });
});

test('leaves out the account summary above a table without a header', async () => {
  const csv = `2026-11-30,01-11-2026,Current account,EUR,100.00,85.00
14-11-2026,14-11-2026,Grocer,,-10.00,90.00
15-11-2026,15-11-2026,Baker,,-5.00,85.00`;

  expect(await parseRows(csv, { country: 'IE' })).toEqual([
    '2026-11-14 -1000 Grocer',
    '2026-11-15 -500 Baker',
  ]);
});

test.each([
  ['Utgift', 'Inkomst'],
  ['Odchozí', 'Příchozí'],
  ['지급', '입금'],
])('signs amounts by the types %s and %s', async (outflowType, inflowType) => {
  const csv = `Date,Type,Description,Amount
2026-11-02,${outflowType},Anna,10.00
2026-11-03,${inflowType},Erik,5.00`;

  expect(await parseRows(csv)).toEqual(['2026-11-02 -1000 Anna', '2026-11-03 500 Erik']);
});
