import { buildAccount, buildTransaction } from '../testing/ledgerBuilders';
import { createMergePaymentWrites, listDuplicatePayments } from './duplicatePayments';
import { listLinkedTransactionIds } from './linkCandidates';
import { applyItemWrites, createBill } from './testing/calendarFixtures';

const account = buildAccount();
const rentFields = { accountId: account.id, date: '2027-01-15', amountMinor: -90_000 };
const recorded = buildTransaction({ ...rentFields, id: 'recorded', category: 'housing' });
const bankRow = buildTransaction({
  ...rentFields,
  id: 'bank',
  date: '2027-01-13',
  category: 'other',
  source: 'live',
  importId: 'connection',
});

function createPaidBill(id, transactionId) {
  return createBill({
    id,
    paidOccurrences: ['2027-01-15'],
    payments: { '2027-01-15': { paidAtMs: 1, transactionId, isRecorded: true } },
  });
}

const rent = createPaidBill('rent', 'recorded');

function listDuplicates({ items = [rent], transactions = [recorded, bankRow], dismissals = {} }) {
  return listDuplicatePayments({
    items,
    transactions,
    linkedTransactionIds: listLinkedTransactionIds(items),
    accounts: { [account.id]: account },
    dismissals,
  });
}

test('a recorded payment and a bank row of the same amount two days earlier are a duplicate', () => {
  expect(listDuplicates({})).toEqual([
    { ref: { itemId: 'rent', originalDay: '2027-01-15' }, recorded, bankRow },
  ]);
});

test.each([
  ['in another account', { accountId: 'savings' }],
  ['of another amount', { amountMinor: -90_001 }],
  ['8 days earlier', { date: '2027-01-07' }],
])('a bank row %s is not a duplicate', (_name, fields) => {
  expect(listDuplicates({ transactions: [recorded, { ...bankRow, ...fields }] })).toEqual([]);
});

test('a bank row that pays another bill is not a duplicate', () => {
  expect(listDuplicates({ items: [rent, createPaidBill('garage', 'bank')] })).toEqual([]);
});

test('a dismissed duplicate is not listed again', () => {
  const dismissals = { 'duplicate-recorded': { id: 'duplicate-recorded', createdAtMs: 1 } };

  expect(listDuplicates({ dismissals })).toEqual([]);
});

describe('merging', () => {
  const writes = createMergePaymentWrites([rent], listDuplicates({})[0], 2, false);

  test('links the occurrence to the bank row', () => {
    expect(applyItemWrites([rent], writes)[0].payments).toEqual({
      '2027-01-15': { paidAtMs: 2, amountMinor: 90_000, currency: 'USD', transactionId: 'bank' },
    });
  });

  test('deletes the recorded transaction and gives its category to the bank row', () => {
    expect(writes.filter(({ collection }) => collection === 'transactions')).toEqual([
      { type: 'patch', collection: 'transactions', id: 'bank', fields: { category: 'housing' } },
      { type: 'delete', collection: 'transactions', id: 'recorded' },
    ]);
  });

  test.each([
    [true, { category: 'housing', isBusiness: true }],
    [false, { category: 'housing' }],
  ])('with hasBusinessPlan %s, a business payment patches %j', (hasBusinessPlan, fields) => {
    const [duplicate] = listDuplicates({
      transactions: [{ ...recorded, isBusiness: true }, bankRow],
    });

    expect(createMergePaymentWrites([rent], duplicate, 2, hasBusinessPlan)).toContainEqual({
      type: 'patch',
      collection: 'transactions',
      id: 'bank',
      fields,
    });
  });
});
