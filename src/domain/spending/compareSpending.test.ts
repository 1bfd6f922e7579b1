import { buildTransaction } from '../testing/ledgerBuilders';
import { compareSpending } from './compareSpending';
import { createMonthPeriod } from './period';
import { buildSpendingSource } from './testing/buildSpendingSource';

test('this month is compared with the same days of last month', () => {
  const source = buildSpendingSource([
    buildTransaction({ date: '2027-01-05', amountMinor: -9000 }),
    buildTransaction({ date: '2026-12-11', amountMinor: -10000 }),
    buildTransaction({ date: '2026-12-12', amountMinor: -70000 }),
  ]);

  expect(compareSpending(source, createMonthPeriod('2027-01'))).toMatchObject({
    previousRange: { start: '2026-12-01', end: '2026-12-11' },
    differenceMinor: -1000,
  });
});
