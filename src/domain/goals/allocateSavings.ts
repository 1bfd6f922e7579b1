import type { Account } from '../accounts/account';
import type { Day } from '../dates/day';
import type { CurrencyConverter } from '../rates/createCurrencyConverter';
import type { Goal } from './goal';

export interface GoalSource {
  accounts: Readonly<Record<string, Account>>;
  /** The result of `getCurrentBalances`. */
  balances: Readonly<Record<string, number>>;
  converter: CurrencyConverter;
  today: Day;
}

/** `no-balance`: the linked account is archived, deleted or has no balance yet. */
export type UnknownSavingsReason = 'no-balance' | 'no-rate';

export interface GoalSavings {
  goal: Goal;
  /** In `goal.currency`, or the reason why the amount is unknown. */
  saved: number | UnknownSavingsReason;
}

const LAST_DAY: Day = '9999-12-31';

function compareByDeadline(a: Goal, b: Goal): number {
  const [deadlineA, deadlineB] = [a.deadline ?? LAST_DAY, b.deadline ?? LAST_DAY];
  if (deadlineA !== deadlineB) return deadlineA < deadlineB ? -1 : 1;
  return a.createdAtMs - b.createdAtMs || (a.id < b.id ? -1 : 1);
}

/**
 * Returns what each goal has saved, earliest deadline first. Goals on one account take from its
 * balance in that order, each up to its target.
 */
export function allocateSavings(goals: readonly Goal[], source: GoalSource): GoalSavings[] {
  const { accounts, balances, converter } = source;
  /** Null once a goal without a rate has taken an unknown share. */
  const unallocatedByAccount: Record<string, number | null> = { ...balances };

  function takeShare({ targetMinor, currency }: Goal, accountId: string): GoalSavings['saved'] {
    const account = accounts[accountId];
    const unallocatedMinor = unallocatedByAccount[accountId];
    if (!account || account.isArchived || unallocatedMinor === undefined) return 'no-balance';

    const neededMinor = converter.convert(targetMinor, currency, {
      targetCurrency: account.currency,
    });
    if (neededMinor === null || unallocatedMinor === null) {
      unallocatedByAccount[accountId] = null;
      return 'no-rate';
    }
    unallocatedByAccount[accountId] = unallocatedMinor - neededMinor;
    if (unallocatedMinor <= 0) return 0;
    if (unallocatedMinor >= neededMinor) return targetMinor;
    const shareMinor = converter.convert(unallocatedMinor, account.currency, {
      targetCurrency: currency,
    });
    return shareMinor ?? 'no-rate';
  }

  return [...goals].sort(compareByDeadline).map((goal) => ({
    goal,
    saved: goal.accountId ? takeShare(goal, goal.accountId) : goal.manualProgressMinor,
  }));
}
