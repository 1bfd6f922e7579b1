import { PLAN_LIMITS, type PlanId } from '../plans/planLimits';
import type { Account } from './account';

type CountedFields = Pick<Account, 'source' | 'isArchived'>;

/** Counts the accounts that the plan's `accounts` limit applies to. */
export function countLimitedAccounts(accounts: readonly CountedFields[]): number {
  return accounts.filter((account) => account.source !== 'live' && !account.isArchived).length;
}

export function canAddAccount(accounts: readonly CountedFields[], plan: PlanId): boolean {
  return countLimitedAccounts(accounts) < PLAN_LIMITS[plan].accounts;
}
