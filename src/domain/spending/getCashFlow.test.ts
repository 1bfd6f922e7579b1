import { buildTransaction } from '../testing/ledgerBuilders';
import { getCashFlow } from './getCashFlow';
import { createMonthPeriod } from './period';
import { buildSpendingSource } from './testing/buildSpendingSource';

const december = createMonthPeriod('2026-12');
const january = createMonthPeriod('2027-01');

test('a card payment and a transfer abroad are neither spending nor income', () => {
  const source = buildSpendingSource([
    buildTransaction({ accountId: 'card', amountMinor: -90000 }),
    buildTransaction({ category: 'transfer', amountMinor: -90000 }),
    buildTransaction({ category: 'transfer', accountId: 'card', amountMinor: 90000 }),
    buildTransaction({ category: 'transfer', amountMinor: -100000 }),
    buildTransaction({
      category: 'transfer',
      accountId: 'brazil',
      currency: 'BRL',
      amountMinor: 500000,
    }),
  ]);

  expect(getCashFlow(source, january)).toMatchObject({ spentMinor: 90000, incomeMinor: 0 });
});

test('a refund reduces spending and is not income', () => {
  const source = buildSpendingSource([
    buildTransaction({ amountMinor: -20000 }),
    buildTransaction({ amountMinor: 15000 }),
  ]);

  expect(getCashFlow(source, january)).toMatchObject({ spentMinor: 5000, incomeMinor: 0 });
});

test('income is never negative spending', () => {
  const source = buildSpendingSource([
    buildTransaction({ amountMinor: -2000 }),
    buildTransaction({ category: 'income', amountMinor: 50000 }),
  ]);

  expect(getCashFlow(source, january)).toMatchObject({
    spentMinor: 2000,
    incomeMinor: 50000,
    netMinor: 48000,
  });
});

test('BRL 500 spent at 0.20 stays USD 100 when the rate becomes 0.18', () => {
  const source = buildSpendingSource([
    buildTransaction({
      accountId: 'brazil',
      currency: 'BRL',
      date: '2026-12-15',
      amountMinor: -50000,
    }),
  ]);

  expect(getCashFlow(source, december).spentMinor).toBe(10000);
});

test('a currency is summed before it is converted', () => {
  const oneCentavo = { accountId: 'brazil', currency: 'BRL', amountMinor: -1 };
  const source = buildSpendingSource(
    Array.from({ length: 100 }, () => buildTransaction(oneCentavo)),
  );

  expect(getCashFlow(source, january).spentMinor).toBe(18);
});

test('a currency without a rate is left out and named', () => {
  const source = buildSpendingSource([
    buildTransaction({ amountMinor: -1000 }),
    buildTransaction({ accountId: 'britain', currency: 'GBP', amountMinor: -7000 }),
  ]);

  expect(getCashFlow(source, january)).toMatchObject({
    spentMinor: 1000,
    missingCurrencies: ['GBP'],
  });
});

test('a future-dated transaction does not count yet', () => {
  const source = buildSpendingSource([buildTransaction({ date: '2027-01-12' })]);

  expect(getCashFlow(source, january).spentMinor).toBe(0);
});

test('a range includes both of its ends', () => {
  const source = buildSpendingSource(
    ['2026-12-29', '2026-12-30', '2027-01-02', '2027-01-03'].map((date) =>
      buildTransaction({ date, amountMinor: -100 }),
    ),
  );

  expect(getCashFlow(source, { start: '2026-12-30', end: '2027-01-02' }).spentMinor).toBe(200);
});

test.each([
  [undefined, 1001],
  ['business', 110],
  ['all', 1111],
] as const)('the scope %s follows a transaction before its account', (scope, expectedMinor) => {
  const transactions = [
    buildTransaction({ amountMinor: -1 }),
    buildTransaction({ amountMinor: -10, isBusiness: true }),
    buildTransaction({ amountMinor: -100, accountId: 'business' }),
    buildTransaction({ amountMinor: -1000, accountId: 'business', isBusiness: false }),
  ];

  expect(getCashFlow(buildSpendingSource(transactions, { scope }), january).spentMinor).toBe(
    expectedMinor,
  );
});
