import { listLinkCandidates, listLinkedTransactionIds } from './linkCandidates';
import { findOccurrence } from './occurrences';
import {
  createLinkPaymentWrites,
  createMarkUnpaidWrites,
  createRecordPaymentWrites,
} from './paymentWrites';
import {
  applyItemWrites,
  createBill,
  createRef,
  describeOccurrences,
  editItems,
} from './testing/calendarFixtures';

const ref = createRef('2027-02-15');
const record = {
  account: { id: 'main', currency: 'USD' },
  amountMinor: 90_000,
  date: '2027-02-12',
};

function recordPayment(items) {
  const writes = createRecordPaymentWrites({ items, ref, nowMs: 1 }, record);
  return { transaction: writes[0].document, items: applyItemWrites(items, writes) };
}

function createBankRow(overrides) {
  const { transaction } = recordPayment([createBill()]);
  return { ...transaction, id: 'row', description: 'ACH 123', source: 'statement', ...overrides };
}

function listTransactionWriteTypes(writes) {
  return writes.filter(({ collection }) => collection === 'transactions').map(({ type }) => type);
}

test.each([
  ['bill', -90_000, 'other'],
  ['subscription', -90_000, 'subscriptions'],
  ['payday', 90_000, 'income'],
])('recording a %s creates a transaction of %i in %s', (kind, amountMinor, category) => {
  expect(recordPayment([createBill({ kind })]).transaction).toMatchObject({
    amountMinor,
    category,
    date: '2027-02-12',
    description: 'Rent',
  });
});

test('two devices record one transaction, even when one of them split the series', () => {
  const splitItems = editItems([createBill()], ref, 'future', { title: 'Flat' });

  expect(recordPayment(splitItems).transaction.id).toBe(
    recordPayment([createBill()]).transaction.id,
  );
});

test('an occurrence that already has a transaction is not recorded again', () => {
  const { items } = recordPayment([createBill()]);

  expect(() => recordPayment(items)).toThrow(
    expect.objectContaining({ code: 'calendar/already-paid' }),
  );
});

test('recording again after clearing does not reuse the deleted id', () => {
  const { items, transaction } = recordPayment([createBill()]);
  const unpaidItems = applyItemWrites(items, createMarkUnpaidWrites(items, ref, transaction));

  expect(recordPayment(unpaidItems).transaction.id).not.toBe(transaction.id);
});

test('clearing a payment deletes the transaction recorded for it', () => {
  const { items, transaction } = recordPayment([createBill()]);
  const writes = createMarkUnpaidWrites(items, ref, transaction);

  expect(listTransactionWriteTypes(writes)).toEqual(['delete']);
});

test('clearing a payment keeps a transaction that a bank has reported', () => {
  const { items, transaction } = recordPayment([createBill()]);
  const writes = createMarkUnpaidWrites(items, ref, { ...transaction, importId: 'statement' });

  expect(listTransactionWriteTypes(writes)).toEqual([]);
});

test('linking shows the paid amount and creates no transaction', () => {
  const items = [createBill()];
  const row = createBankRow({ amountMinor: -90_500 });
  const writes = createLinkPaymentWrites({ items, ref, nowMs: 1 }, row);

  expect(listTransactionWriteTypes(writes)).toEqual([]);
  expect(describeOccurrences(applyItemWrites(items, writes), '2027-02-28')[1]).toBe(
    '2027-02-15 Rent 90500 paid',
  );
});

test.each([
  ['the expected amount', {}, 1],
  ['the title and another amount', { description: 'RENT FEB', amountMinor: -50_000 }, 1],
  ['the category and a near amount', { category: 'housing', amountMinor: -95_000 }, 1],
  ['only a near amount', { amountMinor: -95_000 }, 0],
  ['the opposite sign', { amountMinor: 90_000 }, 0],
  ['another currency', { currency: 'EUR' }, 0],
  ['the date of the previous month', { date: '2027-01-15' }, 0],
  ['a link to another occurrence', { id: 'linked' }, 0],
])('a transaction with %s gives the right number of link offers', (_name, overrides, expected) => {
  const payments = { '2027-01-15': { paidAtMs: 1, transactionId: 'linked' } };
  const items = [createBill({ category: 'housing', payments })];

  expect(
    listLinkCandidates({
      occurrence: findOccurrence(items, ref, 'UTC'),
      transactions: [createBankRow(overrides)],
      linkedTransactionIds: listLinkedTransactionIds(items),
      today: '2027-02-15',
    }),
  ).toHaveLength(expected);
});

test.each([
  { itemFlag: true, accountFlag: false, hasBusinessPlan: true, expected: true },
  { itemFlag: false, accountFlag: true, hasBusinessPlan: false, expected: false },
  { itemFlag: true, accountFlag: true, hasBusinessPlan: true, expected: undefined },
  { itemFlag: undefined, accountFlag: true, hasBusinessPlan: true, expected: undefined },
  { itemFlag: true, accountFlag: false, hasBusinessPlan: false, expected: undefined },
])(
  'isBusiness of a recorded payment is $expected for item $itemFlag, account $accountFlag, plan $hasBusinessPlan',
  ({ itemFlag, accountFlag, hasBusinessPlan, expected }) => {
    const [{ document }] = createRecordPaymentWrites(
      { items: [createBill({ isBusiness: itemFlag })], ref, nowMs: 1, hasBusinessPlan },
      { ...record, account: { ...record.account, isBusiness: accountFlag } },
    );

    expect(document.isBusiness).toBe(expected);
  },
);
