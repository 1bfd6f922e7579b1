import { setPaid } from '../calendar/occurrenceData';
import { createBill } from '../calendar/testing/calendarFixtures';
import { MS_PER_DAY } from '../dates/day';
import { getMatchDismissalId } from './dismissalIds';
import { listConflictingPayments, listOrphanedPayments } from './matchWrites';

function listOrphans({ isAutomatic = true, ...query } = {}) {
  const item = setPaid(createBill({ accountId: 'checking' }), '2027-01-15', {
    paidAtMs: 0,
    transactionId: 'row',
    isAutomatic,
  });
  return listOrphanedPayments({
    items: [item],
    nowMs: MS_PER_DAY,
    hasTransaction: () => false,
    hasAccount: () => true,
    ...query,
  });
}

test('an automatic payment whose transaction is gone is orphaned', () => {
  expect(listOrphans()).toMatchObject([{ day: '2027-01-15' }]);
});

test.each([
  ['whose transaction exists', { hasTransaction: () => true }],
  ['that the user linked', { isAutomatic: false }],
  ['of a deleted account', { hasAccount: () => false }],
  ['from months ago', { nowMs: 90 * MS_PER_DAY }],
])('a payment %s stays paid', (_, query) => {
  expect(listOrphans(query)).toEqual([]);
});

describe('after two devices wrote without seeing each other', () => {
  function createPaidBill(id, isAutomatic) {
    return setPaid(createBill({ id }), '2027-01-15', {
      paidAtMs: 0,
      transactionId: 'row',
      isAutomatic,
    });
  }

  function listConflictIds(items, dismissals = {}) {
    return listConflictingPayments(items, dismissals, MS_PER_DAY).map(({ itemId }) => itemId);
  }

  test('a match that both devices made stays', () => {
    expect(listConflictIds([createPaidBill('a', true)])).toEqual([]);
  });

  test('a match that the other device undid is reopened', () => {
    const bill = createPaidBill('a', true);
    const id = getMatchDismissalId(bill, 'row');

    expect(listConflictIds([bill], { [id]: { id, createdAtMs: 0 } })).toEqual(['a']);
  });

  test('the link that the user made wins over a match of the same transaction', () => {
    expect(listConflictIds([createPaidBill('a', true), createPaidBill('b', false)])).toEqual(['a']);
  });

  test('one of two matches of the same transaction is reopened', () => {
    expect(listConflictIds([createPaidBill('b', true), createPaidBill('a', true)])).toEqual(['b']);
  });
});
