import { getSubscriptionStatus, hasLapsed } from './subscription';

test.each([
  [{ plan: 'free' }, 'none'],
  [{ plan: 'pro', planRenewsAtMs: 101 }, 'active'],
  [{ plan: 'pro', planRenewsAtMs: 100 }, 'past-due'],
  [{ plan: 'pro', planRenewsAtMs: 101, isPlanCanceled: true }, 'canceled'],
])('at 100 ms, %j is %s', (subscription, expectedStatus) => {
  expect(getSubscriptionStatus(subscription, 100)).toBe(expectedStatus);
});

test('a paid plan without a renewal date never lapses', () => {
  expect(hasLapsed({ plan: 'pro' }, Number.MAX_SAFE_INTEGER)).toBe(false);
});
