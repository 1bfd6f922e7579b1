import { sumByCurrency } from '../money/sumByCurrency';
import type { CurrencyConverter } from '../rates/createCurrencyConverter';
import type { BudgetStatus } from './budgetStatus';

/** Amounts are in `converter.currency`. */
export interface BudgetTotals {
  limitMinor: number;
  spentMinor: number;
  /** Negative when the budgets together are over their limits. */
  remainingMinor: number;
  /** The currencies that have no rate and are left out, in alphabetical order. */
  missingCurrencies: string[];
}

export function sumBudgets(
  statuses: readonly BudgetStatus[],
  converter: CurrencyConverter,
): BudgetTotals {
  const limitsByCurrency = sumByCurrency(
    statuses.map(({ budget }) => ({
      currency: budget.currency,
      amountMinor: budget.monthlyLimitMinor,
    })),
  );
  const spentByCurrency = sumByCurrency(
    statuses.map(({ budget, spentMinor }) => ({
      currency: budget.currency,
      amountMinor: spentMinor,
    })),
  );
  const limit = converter.convertTotal(limitsByCurrency);
  const spentMinor = converter.convertTotal(spentByCurrency).totalMinor;
  const missingCurrencies = new Set([
    ...limit.missingCurrencies,
    ...statuses.flatMap((status) => status.missingCurrencies),
  ]);
  return {
    limitMinor: limit.totalMinor,
    spentMinor,
    remainingMinor: limit.totalMinor - spentMinor,
    missingCurrencies: [...missingCurrencies].sort(),
  };
}
