import { MS_PER_DAY } from '../dates/day';
import type { User } from '../users/user';

export type Subscription = Pick<User, 'plan' | 'planRenewsAtMs' | 'isPlanCanceled'>;

export type SubscriptionStatus = 'none' | 'active' | 'canceled' | 'past-due';

/** How long a plan outlasts its renewal date, while the provider retries the payment. */
const GRACE_PERIOD_MS = 3 * MS_PER_DAY;

/** Returns when the plan becomes Free unless it is renewed, or `undefined` if it never does. */
export function getLapseTimeMs({
  planRenewsAtMs,
  isPlanCanceled,
}: Subscription): number | undefined {
  if (planRenewsAtMs === undefined) return undefined;
  return planRenewsAtMs + (isPlanCanceled ? 0 : GRACE_PERIOD_MS);
}

export function hasLapsed(subscription: Subscription, nowMs: number): boolean {
  return (getLapseTimeMs(subscription) ?? Infinity) <= nowMs;
}

export function getSubscriptionStatus(
  { planRenewsAtMs, isPlanCanceled }: Subscription,
  nowMs: number,
): SubscriptionStatus {
  if (planRenewsAtMs === undefined) return 'none';
  if (isPlanCanceled) return 'canceled';
  return planRenewsAtMs > nowMs ? 'active' : 'past-due';
}

export function isSameSubscription(first: Subscription, second: Subscription): boolean {
  return (
    first.plan === second.plan &&
    first.planRenewsAtMs === second.planRenewsAtMs &&
    first.isPlanCanceled === second.isPlanCanceled
  );
}
