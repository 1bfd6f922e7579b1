import { runSteps } from '../bills/testing/runSteps';
import { buildBudget } from '../budgets/testing/buildBudget';
import { createBill } from '../calendar/testing/calendarFixtures';
import { buildGoal } from '../goals/testing/buildGoal';
import { createCurrencyConverter } from '../rates/createCurrencyConverter';
import { createRateTable } from '../rates/testing/createRateTable';
import { buildAccount, buildLedger, buildTransaction } from '../testing/ledgerBuilders';
import { aggregatesSchema } from './aggregates';
import { buildAggregates } from './buildAggregates';

const TWO_CURRENCY_ACCOUNTS = [
  buildAccount({ balanceMinor: 200_000 }),
  buildAccount({ id: 'card', type: 'card', balanceMinor: -30_000 }),
  buildAccount({ id: 'nubank', currency: 'BRL', balanceMinor: 50_000 }),
];

function build({ accounts = [buildAccount()], transactions = [], items = [], ...fields } = {}) {
  const ledger = buildLedger(transactions);
  const converter = createCurrencyConverter({
    rates: createRateTable({ BRL: 0.2 }),
    currency: 'USD',
    currentMonth: '2027-01',
  });
  return runSteps(
    buildAggregates({
      projectionSource: {
        accounts,
        ledger,
        items,
        converter,
        today: '2027-01-11',
        timeZone: 'UTC',
      },
      transactionsByMonth: ledger.transactionsByMonth,
      budgets: [],
      goals: [],
      plan: 'free',
      firstDayOfWeek: 1,
      ...fields,
    }),
  );
}

test('a month nets refunds and leaves out transfers', () => {
  const transactions = [
    buildTransaction({ amountMinor: -20_000 }),
    buildTransaction({ amountMinor: 15_000 }),
    buildTransaction({ amountMinor: -90_000, category: 'transfer' }),
    buildTransaction({ amountMinor: 300_000, category: 'income' }),
  ];

  expect(build({ transactions }).months).toEqual([
    { month: '2027-01', incomeMinor: 300_000, spendMinorByCategory: { food: 5_000 } },
  ]);
});

test('the same days of last month have their own total', () => {
  const transactions = [
    buildTransaction({ date: '2026-12-11' }),
    buildTransaction({ date: '2026-12-12' }),
  ];

  expect(build({ transactions }).dayRanges).toContainEqual({
    start: '2026-12-01',
    end: '2026-12-11',
    incomeMinor: 0,
    spendMinorByCategory: { food: 1_000 },
  });
});

test('Free gets net worth for each currency and no total', () => {
  const aggregates = build({ accounts: TWO_CURRENCY_ACCOUNTS });

  expect(aggregates.netWorth).toBeUndefined();
  expect(aggregates.netWorthByCurrency).toEqual([
    { currency: 'USD', assetsMinor: 200_000, liabilitiesMinor: 30_000 },
    { currency: 'BRL', assetsMinor: 50_000, liabilitiesMinor: 0 },
  ]);
});

test('Elite gets one net worth total', () => {
  expect(build({ accounts: TWO_CURRENCY_ACCOUNTS, plan: 'elite' }).netWorth).toEqual({
    assetsMinor: 210_000,
    liabilitiesMinor: 30_000,
  });
});

test('a paid bill is not upcoming', () => {
  const items = [createBill({ paidOccurrences: ['2027-01-15'] })];

  expect(build({ items }).upcomingBills).toEqual([{ date: '2027-02-15', amountMinor: 90_000 }]);
});

test('the result passes the schema and names no account, transaction or bill', () => {
  const aggregates = build({
    transactions: [buildTransaction({ cardLast4: '4821' })],
    items: [createBill()],
    budgets: [buildBudget()],
    goals: [buildGoal({ name: 'Account 123456789' })],
  });

  expect(aggregatesSchema.parse(aggregates)).toStrictEqual(JSON.parse(JSON.stringify(aggregates)));
  expect(JSON.stringify(aggregates)).not.toMatch(/checking|Chase|Lunch|4821|Rent|123456789/i);
});
