import { setPaid } from '../calendar/occurrenceData';
import { applyItemWrites, createBill } from '../calendar/testing/calendarFixtures';
import { buildSource } from '../projection/testing/buildSource';
import { buildAccount, buildTransaction } from '../testing/ledgerBuilders';
import { matchPayments } from './matchPayments';
import { createAutomaticMatchWrites, createUndoMatchWrites } from './matchWrites';
import { runSteps } from './testing/runSteps';

const netflix = createBill({
  id: 'netflix',
  kind: 'subscription',
  title: 'Netflix',
  amountMinor: 1549,
  accountId: 'checking',
});

function buildCharge(fields = {}) {
  return buildTransaction({
    date: '2027-01-15',
    description: 'NETFLIX.COM 8841',
    amountMinor: -1549,
    category: 'subscriptions',
    source: 'statement',
    ...fields,
  });
}

function findMatches(items, transactions, fields = {}) {
  return runSteps(
    matchPayments(buildSource({ items, transactions, today: '2027-01-30', ...fields })),
  );
}

function describeMatches(...matchArguments) {
  const { clear, doubtful } = findMatches(...matchArguments);
  const describeMatch = ({ occurrence, transaction }) => `${occurrence.key} ${transaction.date}`;
  return { clear: clear.map(describeMatch), doubtful: doubtful.map(describeMatch) };
}

test.each([
  ['the exact amount', {}],
  ['a weekend delay', { date: '2027-01-18' }],
  ['a price rise', { amountMinor: -1799 }],
  ['a longer payee name', { description: 'NETFLIX LOS GATOS' }],
])('a charge with %s is a clear match', (_, fields) => {
  expect(findMatches([netflix], [buildCharge(fields)])).toMatchObject({
    clear: [{}],
    doubtful: [],
  });
});

test.each([
  ['twice the amount', { amountMinor: -3098 }],
  ['ten days of delay', { date: '2027-01-25' }],
  ['another account', { accountId: 'card' }],
  ['an unknown payee', { description: 'PADDLE 2211' }],
  ['no bank behind it', { source: 'manual' }],
])('a charge with %s is only suggested', (_, fields) => {
  expect(findMatches([netflix], [buildCharge(fields)])).toMatchObject({
    clear: [],
    doubtful: [{}],
  });
});

test.each([
  ['a refund', { amountMinor: 1549 }],
  ['a lunch of the same amount', { description: 'CHIPOTLE', category: 'food' }],
  ['another subscription', { description: 'SPOTIFY', amountMinor: -1499 }],
])('%s is no match', (_, fields) => {
  expect(findMatches([netflix], [buildCharge(fields)])).toEqual({ clear: [], doubtful: [] });
});

test('one transaction pays one occurrence, the nearest', () => {
  const second = { ...netflix, id: 'second', start: '2027-01-19', rrule: 'FREQ=MONTHLY' };

  expect(describeMatches([second, netflix], [buildCharge()])).toEqual({
    clear: ['netflix:2027-01-15 2027-01-15'],
    doubtful: [],
  });
});

test('a transaction that fits two bills equally is only suggested', () => {
  expect(findMatches([netflix, { ...netflix, id: 'second' }], [buildCharge()]).clear).toEqual([]);
});

test('a transaction that already pays an occurrence pays no other', () => {
  const charge = buildCharge();
  const paid = setPaid(netflix, '2027-01-15', { paidAtMs: 1, transactionId: charge.id });

  expect(findMatches([paid, { ...netflix, id: 'second' }], [charge])).toEqual({
    clear: [],
    doubtful: [],
  });
});

test('a payee with other charges needs the exact amount', () => {
  const charges = [
    buildCharge({ amountMinor: -1499 }),
    buildCharge({ date: '2027-01-04', amountMinor: -99 }),
  ];

  expect(findMatches([netflix], charges).clear).toEqual([]);
});

test("a shop's purchase does not pay that shop's subscription", () => {
  const prime = { ...netflix, title: 'Amazon Prime', merchantKey: 'amazon prime' };

  expect(
    findMatches([prime], [buildCharge({ description: 'AMAZON.COM*1A2B3', category: 'shopping' })])
      .clear,
  ).toEqual([]);
});

test("an early charge is only suggested while last month's is overdue", () => {
  expect(
    describeMatches([netflix], [buildCharge({ date: '2027-02-12' })], { today: '2027-02-13' }),
  ).toEqual({
    clear: [],
    doubtful: ['netflix:2027-02-15 2027-02-12'],
  });
});

test('the payee of a confirmed payment is recognised next month', () => {
  const january = buildCharge({ description: 'ZELLE TO M KOWALSKI JAN', amountMinor: -90_000 });
  const february = {
    ...january,
    id: 'february',
    date: '2027-02-16',
    description: 'ZELLE TO M KOWALSKI FEB',
  };
  const rent = setPaid(createBill(), '2027-01-15', { paidAtMs: 1, transactionId: january.id });

  expect(describeMatches([rent], [january, february], { today: '2027-02-17' }).clear).toEqual([
    'rent:2027-02-15 2027-02-16',
  ]);
});

test('a bill in another currency matches its converted amount', () => {
  expect(
    findMatches([{ ...netflix, currency: 'BRL', amountMinor: 7500 }], [buildCharge()]).clear,
  ).toHaveLength(1);
});

test('an undone match is neither applied nor suggested again', () => {
  const transactions = [buildCharge()];
  const { clear } = findMatches([netflix], transactions);
  const paidItems = applyItemWrites([netflix], createAutomaticMatchWrites([netflix], clear[0], 1));
  const writes = createUndoMatchWrites(paidItems, clear, 2);
  const items = applyItemWrites(paidItems, writes);

  expect(items[0].paidOccurrences).toEqual([]);
  expect(findMatches(items, transactions, { dismissalIds: writes.map(({ id }) => id) })).toEqual({
    clear: [],
    doubtful: [],
  });
});

test.each([
  ['a business account', { isBusiness: true }, {}],
  ['an account in another currency', { currency: 'BRL' }, { currency: 'BRL', amountMinor: -7290 }],
])(
  'a charge in %s is only suggested for a personal bill without an account',
  (_, account, charge) => {
    const accounts = [buildAccount(), buildAccount({ id: 'second', ...account })];
    const transactions = [buildCharge({ accountId: 'second', ...charge })];

    expect(
      findMatches([{ ...netflix, accountId: undefined }], transactions, { accounts }),
    ).toMatchObject({ clear: [], doubtful: [{}] });
  },
);

test('a bill linked to a loan is paid by the debit in checking', () => {
  const accounts = [buildAccount(), buildAccount({ id: 'loan', type: 'loan' })];
  const bill = createBill({ title: 'Rocket Mortgage', accountId: 'loan' });
  const debit = buildCharge({
    description: 'ROCKET MORTGAGE 8841',
    amountMinor: -90_000,
    category: 'housing',
  });

  expect(findMatches([bill], [debit], { accounts }).clear).toHaveLength(1);
});

test('a payment whose transaction was deleted is linked to the one that replaces it', () => {
  const bill = setPaid(netflix, '2027-01-15', {
    paidAtMs: Date.parse('2027-01-15'),
    transactionId: 'deleted',
  });

  expect(findMatches([bill], [buildCharge()]).clear).toHaveLength(1);
});
