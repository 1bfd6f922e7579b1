import fc from 'fast-check';

import { setPaid } from '../calendar/occurrenceData';
import { listOccurrences } from '../calendar/occurrences';
import { createBill, createRef, payItems } from '../calendar/testing/calendarFixtures';
import { addDays } from '../dates/day';
import { buildTransaction } from '../testing/ledgerBuilders';
import { getLeftToSpend } from './getLeftToSpend';
import { getScheduledTotals } from './getScheduledTotals';
import { getBalanceAfter, projectBalances } from './projectBalances';
import { buildFundedAccount, buildPayday, buildSource } from './testing/buildSource';

const card = buildFundedAccount(-30_000, { id: 'card', name: 'Visa', type: 'card' });

function getBalanceMinor(fields, day) {
  return getBalanceAfter(buildSource(fields), day, 'free').total?.amountMinor;
}

test.each([
  ['2027-01-10', undefined],
  ['2027-01-14', 200_000],
  ['2027-01-15', 110_000],
  ['2027-01-25', 375_000],
  ['2027-04-11', 725_000],
  ['2027-04-12', undefined],
])('the balance after %s is %s', (day, expectedMinor) => {
  expect(getBalanceMinor({ items: [createBill(), buildPayday()] }, day)).toBe(expectedMinor);
});

test('an overdue bill is projected for today', () => {
  expect(getBalanceMinor({ items: [createBill()], today: '2027-01-20' }, '2027-01-20')).toBe(
    110_000,
  );
});

test('a future-dated transaction counts from its day', () => {
  const transactions = [buildTransaction({ date: '2027-01-20' })];

  expect(getBalanceMinor({ transactions }, '2027-01-20')).toBe(199_000);
});

test('a past payday counts while the statements do not cover its day', () => {
  const accounts = [buildFundedAccount(200_000, { source: 'statement' })];

  expect(
    getBalanceMinor({ accounts, items: [buildPayday()], today: '2027-01-28' }, '2027-01-28'),
  ).toBe(465_000);
});

test('a past payday that a statement does not show is not counted', () => {
  const accounts = [buildFundedAccount(200_000, { source: 'statement' })];
  const transactions = [buildTransaction({ date: '2027-01-27', source: 'statement' })];

  expect(
    getBalanceMinor(
      { accounts, transactions, items: [buildPayday()], today: '2027-01-28' },
      '2027-01-28',
    ),
  ).toBe(199_000);
});

test("a card's own bill moves money from checking to the card", () => {
  const items = [createBill({ title: 'Visa', amountMinor: 30_000, accountId: 'card' })];
  const { accounts } = projectBalances(
    buildSource({ accounts: [buildFundedAccount(200_000), card], items }),
  );

  expect(accounts.map(({ balancesMinor }) => balancesMinor[4])).toEqual([170_000, 0]);
});

test('each day on which payments leave an account below zero is a shortfall', () => {
  const source = buildSource({ accounts: [buildFundedAccount(100_000)], items: [createBill()] });

  expect(projectBalances(source).shortfalls).toMatchObject([
    { day: '2027-02-15', balanceMinor: -80_000, isFirstDay: true },
    { day: '2027-03-15', balanceMinor: -170_000, isFirstDay: false },
  ]);
});

test('a salary on the day of the rent prevents the shortfall', () => {
  const items = [createBill(), buildPayday({ start: '2027-01-15', rrule: 'FREQ=MONTHLY' })];

  expect(
    projectBalances(buildSource({ accounts: [buildFundedAccount(0)], items })).shortfalls,
  ).toEqual([]);
});

test('card debt is not a shortfall', () => {
  const items = [createBill({ kind: 'subscription', accountId: 'card' })];

  expect(projectBalances(buildSource({ accounts: [card], items })).shortfalls).toEqual([]);
});

test("a month's money in and out leaves out business bills and own transfers", () => {
  const items = [
    createBill(),
    buildPayday(),
    createBill({ id: 'saving', category: 'transfer' }),
    createBill({ id: 'office', isBusiness: true }),
  ];
  const occurrences = listOccurrences({
    items,
    rangeStart: '2027-01-01',
    rangeEnd: '2027-01-31',
    timeZone: 'UTC',
  });

  expect(getScheduledTotals(buildSource({ items }), occurrences, '2027-01')).toMatchObject({
    inMinor: 265_000,
    outMinor: 90_000,
  });
});

test('marking any bill of the period paid changes neither left to spend nor the final balance', () => {
  const billArbitrary = fc.record({
    dayOffset: fc.integer({ min: -10, max: 20 }),
    amountMinor: fc.integer({ min: 1, max: 1e7 }),
  });

  function getFigures(items) {
    const source = buildSource({ items });
    return [
      getLeftToSpend(source, 'free').total,
      projectBalances(source).accounts[0].balancesMinor.at(-1),
    ];
  }

  fc.assert(
    fc.property(fc.array(billArbitrary, { minLength: 1, maxLength: 6 }), (bills) => {
      const items = bills.map(({ dayOffset, amountMinor }, index) =>
        createBill({
          id: `bill-${index}`,
          start: addDays('2027-01-11', dayOffset),
          rrule: 'FREQ=WEEKLY',
          amountMinor,
        }),
      );

      expect(getFigures(payItems(items, createRef(items[0].start, 'bill-0')))).toEqual(
        getFigures(items),
      );
    }),
    { seed: 9, numRuns: 50 },
  );
});

test('a bill of an account without a balance does not lower another account', () => {
  const accounts = [
    buildFundedAccount(200_000),
    buildFundedAccount(0, { id: 'second', balance: undefined }),
  ];

  expect(
    getBalanceMinor({ accounts, items: [createBill({ accountId: 'second' })] }, '2027-01-15'),
  ).toBe(200_000);
});

test('a paid bill whose transaction was deleted stays deducted', () => {
  const bill = setPaid(createBill(), '2027-01-15', {
    paidAtMs: Date.parse('2027-01-11'),
    transactionId: 'deleted',
  });

  expect(getLeftToSpend(buildSource({ items: [bill] }), 'free').total.amountMinor).toBe(110_000);
});

describe('with an unanswered doubtful match', () => {
  function buildDoubtfulSource(balanceMinor, item, transactionFields) {
    const transaction = buildTransaction({ date: '2027-01-11', ...transactionFields });
    const source = buildSource({
      accounts: [buildFundedAccount(balanceMinor)],
      items: [item],
      transactions: [transaction],
    });
    return { ...source, unconfirmedPayments: { [`${item.id}:${item.start}`]: transaction } };
  }

  test('a shortfall that the match would remove names the bill', () => {
    const source = buildDoubtfulSource(100_000, createBill(), { amountMinor: -90_000 });

    expect(projectBalances(source).shortfalls[0].unconfirmedBills).toMatchObject([
      { day: '2027-01-15' },
    ]);
  });

  test('a shortfall that would remain names no bill', () => {
    const source = buildDoubtfulSource(50_000, createBill(), { amountMinor: -90_000 });

    expect(projectBalances(source).shortfalls[0].unconfirmedBills).toEqual([]);
  });

  test('a salary that the user typed in early is not projected again', () => {
    const source = buildDoubtfulSource(0, buildPayday(), { amountMinor: 265_000 });

    expect(getBalanceAfter(source, '2027-01-25', 'free').total.amountMinor).toBe(265_000);
  });

  test('a small refund from the employer leaves the salary projected', () => {
    const source = buildDoubtfulSource(0, buildPayday(), { amountMinor: 5000 });

    expect(getBalanceAfter(source, '2027-01-25', 'free').total.amountMinor).toBe(270_000);
  });
});
