import { buildTransaction } from '../testing/ledgerBuilders';
import type { TransactionFilter } from '../transactions/filterTransactions';
import { findBreakdownAmount } from './findBreakdownAmount';
import { createMonthPeriod } from './period';
import { buildSpendingSource } from './testing/buildSpendingSource';

// At 0.18, each BRL 10.03 is USD 1.8054 and would round to 1.81 alone; their sum is USD 3.61.
const purchase = { accountId: 'brazil', currency: 'BRL', amountMinor: -10_03 };
const source = buildSpendingSource([
  buildTransaction({ ...purchase, category: 'food', cardLast4: '1111' }),
  buildTransaction({ ...purchase, category: 'travel', cardLast4: '2222' }),
]);
const range = createMonthPeriod('2027-01');

test.each<[string, TransactionFilter, number]>([
  ['the category that takes the remainder', { categories: ['food'] }, 1_81],
  ['the other category', { categories: ['travel'] }, 1_80],
  ['a card', { accountIds: ['brazil'], cardLast4: '2222' }, 1_80],
  ['a bank', { accountIds: ['brazil'] }, 3_61],
])('the filter of %s has the amount of its breakdown row', (_name, filter, expectedMinor) => {
  expect(findBreakdownAmount(source, { range, ...filter })).toBe(expectedMinor);
});

test.each<[string, TransactionFilter]>([
  ['no range', { categories: ['food'] }],
  ['two categories', { range, categories: ['food', 'travel'] }],
  ['a category and an account', { range, categories: ['food'], accountIds: ['brazil'] }],
  ['accounts of two banks', { range, accountIds: ['brazil', 'japan'] }],
])('a filter with %s is no part of a breakdown', (_name, filter) => {
  expect(findBreakdownAmount(source, filter)).toBeUndefined();
});
