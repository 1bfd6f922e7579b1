import fc from 'fast-check';

import { CATEGORY_IDS } from '../categories/categoryIds';
import { addDays } from '../dates/day';
import { sumAmounts } from '../money/sumAmounts';
import { buildTransaction } from '../testing/ledgerBuilders';
import { getCashFlow } from './getCashFlow';
import { getCumulativeSpending } from './getCumulativeSpending';
import {
  getSpendingByBank,
  getSpendingByCard,
  getSpendingByCategory,
} from './getSpendingBreakdown';
import { createMonthPeriod } from './period';
import { buildSpendingSource, TEST_ACCOUNTS } from './testing/buildSpendingSource';

const january = createMonthPeriod('2027-01');

const day = fc.integer({ min: 0, max: 90 }).map((offset) => addDays('2026-11-01', offset));
const transaction = fc
  .record({
    account: fc.constantFrom(...TEST_ACCOUNTS),
    date: day,
    amountMinor: fc.integer({ min: -1e7, max: 1e6 }),
    category: fc.constantFrom(...CATEGORY_IDS),
    cardLast4: fc.constantFrom(undefined, '1111', '2222'),
  })
  .map(({ account, ...fields }) =>
    buildTransaction({ ...fields, accountId: account.id, currency: account.currency }),
  );
const spendingSource = fc
  .array(transaction, { maxLength: 80, size: 'max' })
  .map((rows) => buildSpendingSource(rows));

test('a refund reduces its category', () => {
  const source = buildSpendingSource([
    buildTransaction({ category: 'shopping', amountMinor: -20000 }),
    buildTransaction({ category: 'shopping', amountMinor: 15000 }),
    buildTransaction({ category: 'food', amountMinor: -6000 }),
  ]);

  expect(getSpendingByCategory(source, january).parts).toEqual([
    { category: 'food', spentMinor: 6000 },
    { category: 'shopping', spentMinor: 5000 },
  ]);
});

test('a transaction without a card number counts toward the card of its account', () => {
  const source = buildSpendingSource([
    buildTransaction({ accountId: 'card', amountMinor: -300 }),
    buildTransaction({ accountId: 'card', cardLast4: '4417', amountMinor: -300 }),
    buildTransaction({ accountId: 'card', cardLast4: '9001', amountMinor: -200 }),
    buildTransaction({ accountId: 'checking', amountMinor: -100 }),
  ]);

  expect(getSpendingByCard(source, january).parts).toEqual([
    { accountId: 'card', cardLast4: '4417', spentMinor: 600 },
    { accountId: 'card', cardLast4: '9001', spentMinor: 200 },
    { accountId: 'checking', cardLast4: undefined, spentMinor: 100 },
  ]);
});

test('institution names that differ in case are one bank', () => {
  const source = buildSpendingSource([
    buildTransaction({ accountId: 'checking', amountMinor: -100 }),
    buildTransaction({ accountId: 'card', amountMinor: -300 }),
  ]);

  expect(getSpendingByBank(source, january).parts).toEqual([
    { institution: 'Chase', accountIds: ['checking', 'card', 'business'], spentMinor: 400 },
  ]);
});

test.each([
  ['category', getSpendingByCategory],
  ['card', getSpendingByCard],
  ['bank', getSpendingByBank],
])('the breakdown by %s adds up to the total of any range', (_dimension, getBreakdown) => {
  fc.assert(
    fc.property(spendingSource, day, fc.nat(90), (source, start, dayCount) => {
      const range = { start, end: addDays(start, dayCount) };

      const partsMinor = getBreakdown(source, range).parts.map((part) => part.spentMinor);

      expect(sumAmounts(partsMinor)).toBe(getCashFlow(source, range).spentMinor);
    }),
    { seed: 1 },
  );
});

test('the cumulative series ends at the total of its month', () => {
  fc.assert(
    fc.property(spendingSource, fc.constantFrom('2026-12', '2027-01'), (source, month) => {
      expect(getCumulativeSpending(source, month).at(-1)).toBe(
        getCashFlow(source, createMonthPeriod(month)).spentMinor,
      );
    }),
    { seed: 1 },
  );
});
