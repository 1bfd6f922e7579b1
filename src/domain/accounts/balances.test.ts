import fc from 'fast-check';

import { addDays } from '../dates/day';
import { sumAmounts } from '../money/sumAmounts';
import type { Transaction } from '../transactions/transaction';
import { getBalanceHistory } from './balanceHistory';
import { createBalanceReader, getCurrentBalance, getCurrentBalances } from './balances';
import { buildAccount, buildLedger, buildTransaction } from '../testing/ledgerBuilders';

const TODAY = '2027-03-15';
const account = buildAccount({
  balance: { amountMinor: 1_000_00, date: '2027-03-10', recordedAtMs: 1_000 },
});

test.each<[string, Partial<Transaction>, number]>([
  ['a later transaction counts', { date: '2027-03-11' }, 990_00],
  ['a transaction today counts', { date: TODAY }, 990_00],
  ['a future transaction does not count yet', { date: '2027-03-16' }, 1_000_00],
  ['an older imported row does not count', { date: '2027-01-20', source: 'statement' }, 1_000_00],
  ['a backdated manual entry does not count', { date: '2027-03-09' }, 1_000_00],
  ['a same-day entry made afterwards counts', { date: '2027-03-10' }, 990_00],
  ['a same-day voice entry counts', { date: '2027-03-10', source: 'voice' }, 990_00],
  ['a same-day entry made before does not count', { date: '2027-03-10', createdAtMs: 9 }, 1_000_00],
  ['a same-day imported row does not count', { date: '2027-03-10', source: 'live' }, 1_000_00],
  ['a row of another account does not count', { accountId: 'card' }, 1_000_00],
])('current balance: %s', (_, overrides, expectedMinor) => {
  const ledger = buildLedger([buildTransaction({ date: TODAY, createdAtMs: 2_000, ...overrides })]);

  expect(getCurrentBalance(account, ledger, TODAY)).toBe(expectedMinor);
});

test('months that are not loaded count through their totals', () => {
  const ledger = {
    ...buildLedger([buildTransaction({ date: '2027-05-02' })]),
    transactionsByMonth: {},
  };

  expect(getCurrentBalance(account, ledger, '2027-09-01')).toBe(990_00);
});

test('a balance recorded in a time zone one day ahead is the current balance', () => {
  const ledger = buildLedger([buildTransaction({ date: '2027-03-10', source: 'live' })]);

  expect(getCurrentBalance(account, ledger, '2027-03-09')).toBe(1_000_00);
});

test('an account without a recorded balance has no current balance', () => {
  const accounts = [buildAccount({ balance: undefined })];

  expect(getCurrentBalances(accounts, buildLedger([buildTransaction()]), TODAY)).toEqual({});
});

test('the balance before the recorded day takes back the rows in between', () => {
  const ledger = buildLedger([buildTransaction({ date: '2027-02-20' })]);

  expect(createBalanceReader(account, ledger)?.('2027-01-31')).toBe(1_010_00);
});

test('the balance changes each day by the sum of that day', () => {
  const dayArbitrary = fc.integer({ min: -70, max: 70 }).map((offset) => addDays(TODAY, offset));
  const rowArbitrary = fc.record({ date: dayArbitrary, amountMinor: fc.integer() });
  const property = fc.property(
    fc.array(rowArbitrary, { size: 'medium' }),
    dayArbitrary,
    (rows, day) => {
      const readBalance = createBalanceReader(account, buildLedger(rows.map(buildTransaction)))!;
      const dayAmounts = rows.filter((row) => row.date === day).map((row) => row.amountMinor);

      expect(readBalance(day) - readBalance(addDays(day, -1))).toBe(sumAmounts(dayAmounts));
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a short history has one point a day and ends with the current balance', () => {
  const ledger = buildLedger([buildTransaction({ date: '2027-03-14' })]);

  expect(getBalanceHistory(account, ledger, TODAY, 2)).toEqual([
    { day: '2027-03-13', balanceMinor: 1_000_00 },
    { day: '2027-03-14', balanceMinor: 990_00 },
    { day: '2027-03-15', balanceMinor: 990_00 },
  ]);
});

test('a history of more than a year starts at the end of its first month', () => {
  const ledger = buildLedger([buildTransaction({ date: '2025-06-20' })]);

  expect(getBalanceHistory(account, ledger, TODAY)[0]?.day).toBe('2025-06-30');
});
