import { findUpgrade, getDowngradeEffects, listRaisedLimits } from './comparePlans';

test.each([
  ['free', 'accounts', 'pro'],
  ['free', 'connections', 'pro'],
  ['free', 'consolidation', 'elite'],
  ['free', 'business', 'business'],
  ['pro', 'voice', 'elite'],
  ['pro', 'statements', 'elite'],
  ['pro', 'questions', 'elite'],
  ['elite', 'connections', 'business'],
  ['business', 'connections', undefined],
  ['pro', undefined, 'elite'],
  ['business', undefined, undefined],
])('from %s, the upgrade for the limit %s is %s', (plan, limitName, expectedPlan) => {
  expect(findUpgrade(plan, limitName)).toBe(expectedPlan);
});

test.each([
  ['free', ['accounts', 'voice', 'statements', 'questions']],
  ['business', ['connections', 'business']],
])('%s raises %j', (plan, expectedNames) => {
  expect(listRaisedLimits(plan)).toEqual(expectedNames);
});

test('a downgrade from Business to Free pauses connections, blocks accounts and locks invoices', () => {
  expect(getDowngradeEffects('business', 'free', { accounts: 5, connections: 2 })).toEqual({
    pausedConnectionCount: 2,
    areNewAccountsBlocked: true,
    areInvoicesReadOnly: true,
  });
});

test('a downgrade within the lower limits has no effect', () => {
  expect(getDowngradeEffects('elite', 'pro', { accounts: 40, connections: 5 })).toEqual({
    pausedConnectionCount: 0,
    areNewAccountsBlocked: false,
    areInvoicesReadOnly: false,
  });
});
