import { setPaid } from '../calendar/occurrenceData';
import { createBill } from '../calendar/testing/calendarFixtures';
import { MS_PER_DAY } from '../dates/day';
import { listOrphanedPayments } from './matchWrites';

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
