import fc from 'fast-check';

import { getSpendingByCategory } from '../spending/getSpendingBreakdown';
import { createMonthPeriod } from '../spending/period';
import { buildSpendingSource } from '../spending/testing/buildSpendingSource';
import { buildTransaction } from '../testing/ledgerBuilders';
import { listBudgetStatuses } from './budgetStatus';
import { sumBudgets } from './sumBudgets';
import { buildBudget } from './testing/buildBudget';

function getStatus(rows, budget = buildBudget(), month?) {
  return listBudgetStatuses([budget], buildSpendingSource(rows.map(buildTransaction)), month)[0];
}

test.each([
  [159_99, 'under', 80],
  [160_00, 'near', 80],
  [165_00, 'near', 83],
  [199_99, 'near', 99],
  [200_00, 'reached', 100],
  [250_00, 'over', 125],
])('%i spent of 200.00 is %s at %i percent', (spentMinor, level, usedPercent) => {
  expect(getStatus([{ amountMinor: -spentMinor }])).toMatchObject({ level, usedPercent });
});

test('a refund reduces the spending', () => {
  const status = getStatus([{ amountMinor: -200_00 }, { amountMinor: 150_00 }]);

  expect(status).toMatchObject({ spentMinor: 50_00, remainingMinor: 150_00 });
});

test.each([
  ['another category', { category: 'groceries' }],
  ['a business account', { accountId: 'business' }],
  ['a transaction marked as business', { isBusiness: true }],
  ['last month', { date: '2026-12-31' }],
  ['a future day', { date: '2027-01-12' }],
])('spending of %s does not count', (_name, fields) => {
  expect(getStatus([fields]).spentMinor).toBe(0);
});

test('spending is converted into the currency of the budget', () => {
  const status = getStatus([{ amountMinor: -18_00 }], buildBudget({ currency: 'BRL' }));

  expect(status.spentMinor).toBe(100_00);
});

test('a currency without a rate is left out and named', () => {
  const status = getStatus([{}, { accountId: 'britain', currency: 'GBP' }]);

  expect(status).toMatchObject({ spentMinor: 10_00, missingCurrencies: ['GBP'] });
});

test('a missing rate in another category does not concern the budget', () => {
  const status = getStatus([{ accountId: 'britain', currency: 'GBP', category: 'travel' }]);

  expect(status.missingCurrencies).toEqual([]);
});

test('the pace spreads what is left over the remaining days, today included', () => {
  expect(getStatus([{ amountMinor: -95_00 }]).pace).toEqual({
    elapsedRatio: 11 / 31,
    isAhead: true,
    remainingDayCount: 21,
    dailyAllowanceMinor: 5_00,
  });
});

test('a budget that is over its limit has no daily allowance', () => {
  expect(getStatus([{ amountMinor: -300_00 }]).pace.dailyAllowanceMinor).toBe(0);
});

test('a closed month uses its closing rate and has no pace', () => {
  const rows = [{ accountId: 'brazil', currency: 'BRL', amountMinor: -500_00, date: '2026-12-05' }];

  expect(getStatus(rows, buildBudget(), '2026-12')).toMatchObject({
    spentMinor: 100_00,
    pace: null,
  });
});

test('the totals convert each budget, and leave out one without a rate', () => {
  const source = buildSpendingSource([buildTransaction()]);
  const budgets = [
    buildBudget(),
    buildBudget({ category: 'gifts', currency: 'BRL', monthlyLimitMinor: 100_00 }),
    buildBudget({ category: 'travel', currency: 'GBP' }),
  ];

  expect(sumBudgets(listBudgetStatuses(budgets, source), source.converter)).toEqual({
    limitMinor: 218_00,
    spentMinor: 10_00,
    remainingMinor: 208_00,
    missingCurrencies: ['GBP'],
  });
});

test('a budget in the display currency always agrees with the Spending screen', () => {
  const rowArbitrary = fc.record({
    currency: fc.constantFrom('USD', 'BRL', 'JPY', 'KWD'),
    category: fc.constantFrom('food', 'travel', 'gifts'),
    amountMinor: fc.integer({ min: -99_999, max: 9_999 }),
  });
  const property = fc.property(fc.array(rowArbitrary), (rows) => {
    const source = buildSpendingSource(rows.map(buildTransaction));
    const { parts } = getSpendingByCategory(source, createMonthPeriod('2027-01'));

    expect(listBudgetStatuses([buildBudget()], source)[0].spentMinor).toBe(
      parts.find((part) => part.category === 'food')?.spentMinor ?? 0,
    );
  });

  fc.assert(property, { seed: 1 });
});
