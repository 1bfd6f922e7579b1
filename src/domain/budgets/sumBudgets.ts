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
  const limitsByCurrency: Record<string, number> = {};
  const spentByCurrency: Record<string, number> = {};
  for (const { budget, spentMinor } of statuses) {
    const { currency, monthlyLimitMinor } = budget;
    limitsByCurrency[currency] = (limitsByCurrency[currency] ?? 0) + monthlyLimitMinor;
    spentByCurrency[currency] = (spentByCurrency[currency] ?? 0) + spentMinor;
  }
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
