import type { CategoryId } from '../categories/categoryIds';
import { getDayOfMonth, getDaysInMonth, getMonth, type Month } from '../dates/day';
import { withTargetCurrency } from '../rates/withTargetCurrency';
import {
  getSpendingByCategory,
  type CategorySpending,
  type SpendingBreakdown,
} from '../spending/getSpendingBreakdown';
import { createMonthPeriod } from '../spending/period';
import { listMonthGroups, type SpendingSource } from '../spending/spendingSource';
import { LIMIT_PERCENT, type Budget } from './budget';

/** `near` starts at `alertAtPercent`; `reached` is exactly the limit. */
export type BudgetLevel = 'under' | 'near' | 'reached' | 'over';

export interface BudgetPace {
  /** The part of the month that has elapsed, today included. */
  elapsedRatio: number;
  /** Whether the used part of the limit is larger than `elapsedRatio`. */
  isAhead: boolean;
  /** Today included. */
  remainingDayCount: number;
  /** What can be spent on each remaining day within the limit. */
  dailyAllowanceMinor: number;
}

/** Amounts are in `budget.currency`. */
export interface BudgetStatus {
  budget: Budget;
  month: Month;
  /** Money out less refunds. Negative when refunds exceed purchases. */
  spentMinor: number;
  /** Negative when over the limit. */
  remainingMinor: number;
  /** An integer for display, which is 100 only once the limit is reached. */
  usedPercent: number;
  level: BudgetLevel;
  /** Null for a month other than the current one. */
  pace: BudgetPace | null;
  /** The currencies of this category that have no rate and are left out of `spentMinor`. */
  missingCurrencies: string[];
}

export function getUsedPercent(spentMinor: number, limitMinor: number): number {
  const percent = Math.max(0, Math.round((spentMinor * 100) / limitMinor));
  return spentMinor < limitMinor ? Math.min(percent, LIMIT_PERCENT - 1) : percent;
}

/** Returns the smallest spending that crosses `alertAtPercent`. */
export function getAlertAmountMinor(limitMinor: number, alertAtPercent: number): number {
  return Math.ceil((limitMinor * alertAtPercent) / 100);
}

function getLevel({ monthlyLimitMinor, alertAtPercent }: Budget, spentMinor: number): BudgetLevel {
  if (spentMinor > monthlyLimitMinor) return 'over';
  if (spentMinor === monthlyLimitMinor) return 'reached';
  return spentMinor >= getAlertAmountMinor(monthlyLimitMinor, alertAtPercent) ? 'near' : 'under';
}

function getPace(limitMinor: number, spentMinor: number, { today }: SpendingSource): BudgetPace {
  const dayCount = getDaysInMonth(getMonth(today));
  const elapsedDayCount = getDayOfMonth(today);
  const remainingDayCount = dayCount - elapsedDayCount + 1;
  return {
    elapsedRatio: elapsedDayCount / dayCount,
    isAhead: spentMinor * dayCount > limitMinor * elapsedDayCount,
    remainingDayCount,
    dailyAllowanceMinor: Math.floor(Math.max(0, limitMinor - spentMinor) / remainingDayCount),
  };
}

function isCurrencyInCategory(
  source: SpendingSource,
  month: Month,
  category: CategoryId,
  currency: string,
): boolean {
  return listMonthGroups(source, createMonthPeriod(month)).some(({ groups }) =>
    groups.some((group) => group.category === category && group.currency === currency),
  );
}

/** Returns the status of each budget in `month`, most used first. Only personal spending counts. */
export function listBudgetStatuses(
  budgets: readonly Budget[],
  source: SpendingSource,
  month: Month = getMonth(source.today),
): BudgetStatus[] {
  const personalSource: SpendingSource = { ...source, scope: 'personal' };
  const breakdownsByCurrency: Record<string, SpendingBreakdown<CategorySpending>> = {};

  function getStatus(budget: Budget): BudgetStatus {
    const { category, currency, monthlyLimitMinor } = budget;
    // The Spending screen uses the same breakdown, so both round a converted amount alike.
    const { parts, missingCurrencies } = (breakdownsByCurrency[currency] ??= getSpendingByCategory(
      { ...personalSource, converter: withTargetCurrency(source.converter, currency) },
      createMonthPeriod(month),
    ));
    const spentMinor = parts.find((part) => part.category === category)?.spentMinor ?? 0;
    return {
      budget,
      month,
      spentMinor,
      remainingMinor: monthlyLimitMinor - spentMinor,
      usedPercent: getUsedPercent(spentMinor, monthlyLimitMinor),
      level: getLevel(budget, spentMinor),
      pace:
        month === getMonth(source.today) ? getPace(monthlyLimitMinor, spentMinor, source) : null,
      missingCurrencies: missingCurrencies.filter((missingCurrency) =>
        isCurrencyInCategory(personalSource, month, category, missingCurrency),
      ),
    };
  }

  return budgets
    .map(getStatus)
    .sort((a, b) => b.usedPercent - a.usedPercent || (a.budget.id < b.budget.id ? -1 : 1));
}
