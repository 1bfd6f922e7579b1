import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { buildIssuedInvoice } from '../../../src/domain/business/testing/invoiceBuilders';
import { createBill } from '../../../src/domain/calendar/testing/calendarFixtures';
import { addDays } from '../../../src/domain/dates/day';
import { buildAccount, buildTransaction } from '../../../src/domain/testing/ledgerBuilders';
import { parseStatementFile } from '../statements/parseStatementFile';
import { createArchive } from './createArchive';

function exportFile(path, data, decimalSeparator = '.') {
  return Buffer.from(unzipSync(createArchive(data, decimalSeparator, 0))[path]);
}

function exportRows(path, data) {
  return parse(exportFile(path, data), { bom: true, columns: true });
}

function exportTransaction(fields) {
  return exportRows('csv/transactions.csv', { transactions: [buildTransaction(fields)] })[0];
}

test('2,500 transactions export as 2,500 rows', () => {
  const transactions = Array.from({ length: 2_500 }, (_, index) =>
    buildTransaction({ id: `t${index}` }),
  );

  expect(exportRows('csv/transactions.csv', { transactions })).toHaveLength(2_500);
});

test('a CSV file starts with the UTF-8 byte order mark', () => {
  const bytes = exportFile('csv/accounts.csv', { accounts: [buildAccount()] });

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['Bread, milk', 'Pão de Açúcar', '"Joe\'s"; bar', 'Line one\nline two', '寿司'])(
  'the description %j reads back as one field',
  (description) => {
    expect(exportTransaction({ description }).description).toBe(description);
  },
);

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1+1'])(
  'the description %j stays text',
  (description) => {
    expect(exportTransaction({ description }).description).toBe(`'${description}`);
  },
);

test('a formula after a semicolon is quoted, for a spreadsheet that splits there', () => {
  const transactions = [buildTransaction({ description: 'a;=1+1' })];

  expect(exportFile('csv/transactions.csv', { transactions }).toString()).toContain('"a;=1+1"');
});

test('JSON keeps a description that starts with "=" as it is', () => {
  const transaction = buildTransaction({ description: '=1+1' });

  expect(
    JSON.parse(exportFile('json/transactions.json', { transactions: [transaction] }).toString()),
  ).toEqual([transaction]);
});

test.each([
  [-1250, 'USD', '-12.50'],
  [-1250, 'JPY', '-1250'],
  [1250, 'KWD', '1.250'],
  [999_999_999_999_999, 'USD', '9999999999999.99'],
])('%d minor units of %s are written as %s', (amountMinor, currency, expected) => {
  expect(exportTransaction({ amountMinor, currency }).amount).toBe(expected);
});

test('a nested amount uses its own currency', () => {
  const row = exportTransaction({ original: { amountMinor: -1500, currency: 'JPY' } });

  expect(row['original.amount']).toBe('-1500');
});

test('a decimal comma comes with semicolons between fields', () => {
  const transactions = [
    buildTransaction({
      date: '2027-01-11',
      description: 'Brot',
      amountMinor: -350,
      currency: 'EUR',
    }),
  ];

  expect(exportFile('csv/transactions.csv', { transactions }, ',').toString()).toContain(
    '2027-01-11;Brot;-3,50;EUR;',
  );
});

test('a transaction names its account', () => {
  const data = {
    accounts: [buildAccount({ id: 'a', name: 'Wallet' })],
    transactions: [buildTransaction({ accountId: 'a' })],
  };

  expect(exportRows('csv/transactions.csv', data)).toMatchObject([{ account: 'Wallet' }]);
});

test('invoice lines are a table of their own', () => {
  expect(exportRows('csv/invoices.lines.csv', { invoices: [buildIssuedInvoice()] })).toMatchObject([
    { parentId: 'invoice', description: 'Design', quantity: '10', unitPrice: '100.00' },
  ]);
});

test('the payments of a bill are a table keyed by day', () => {
  const bill = createBill({
    payments: { '2027-01-15': { paidAtMs: 0, amountMinor: 91_000, currency: 'USD' } },
  });

  expect(exportRows('csv/calendarItems.payments.csv', { calendarItems: [bill] })).toMatchObject([
    { parentId: 'rent', key: '2027-01-15', amount: '910.00', paidAt: '1970-01-01T00:00:00.000Z' },
  ]);
});

describe('the statement parser', () => {
  async function parseExport(transactions, account, decimalSeparator) {
    const bytes = exportFile(
      'csv/transactions.csv',
      { accounts: [account], transactions },
      decimalSeparator,
    );
    const result = await parseStatementFile({
      fileName: 'transactions.csv',
      bytes,
      account,
      today: '2027-06-01',
    });
    return result.transactions?.map(({ date, amountMinor }) => [date, amountMinor]) ?? result;
  }

  const rowArbitrary = fc.record(
    {
      amountMinor: fc.integer({ min: -5_000_000, max: -1 }),
      description: fc.constantFrom(
        'Bread, milk',
        '=1+1',
        'Café "Zoë"',
        'Rent; March',
        'Two\nlines',
        '',
      ),
      note: fc.constantFrom('12.50 each', 'Paid 2027-01-01'),
      cardLast4: fc.constant('0231'),
      original: fc.constant({ amountMinor: -990, currency: 'GBP' }),
    },
    { requiredKeys: ['amountMinor', 'description'] },
  );

  test.each([
    ['US', 'USD', '.'],
    ['BR', 'BRL', ','],
    ['JP', 'JPY', '.'],
    ['DE', 'KWD', ','],
  ])(
    'reads back the dates and amounts of a %s account in %s with "%s"',
    async (country, currency, separator) => {
      const account = buildAccount({ country, currency });
      const salary = { amountMinor: 300_000, description: 'Salary', category: 'income' };

      await fc.assert(
        fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1, maxLength: 30 }), async (rows) => {
          const transactions = [salary, ...rows].map((row, index) =>
            buildTransaction({
              ...row,
              id: `t${index}`,
              accountId: account.id,
              currency,
              date: addDays('2027-01-01', index),
            }),
          );

          expect(await parseExport(transactions, account, separator)).toEqual(
            transactions.map(({ date, amountMinor }) => [date, amountMinor]),
          );
        }),
        { seed: 8, numRuns: 25 },
      );
    },
  );

  test('reads the rows in the currency of the account from an export of several currencies', async () => {
    const transactions = [
      buildTransaction({ date: '2027-01-02', amountMinor: -1250, currency: 'USD' }),
      buildTransaction({ date: '2027-01-03', amountMinor: -900, currency: 'JPY' }),
      buildTransaction({ date: '2027-01-04', amountMinor: 300_000, currency: 'USD' }),
    ];

    expect(await parseExport(transactions, buildAccount({ currency: 'USD' }), '.')).toEqual([
      ['2027-01-02', -1250],
      ['2027-01-04', 300_000],
    ]);
  });
});
