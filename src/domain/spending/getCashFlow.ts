import type { DayRange } from '../dates/day';
import type { CurrencyConverter } from '../rates/createCurrencyConverter';
import { listMonthGroups, type MonthGroups, type SpendingSource } from './spendingSource';

export interface CashFlow {
  incomeMinor: number;
  /** Money out less refunds. Negative when refunds exceed purchases. */
  spentMinor: number;
  /** `incomeMinor` minus `spentMinor`. */
  netMinor: number;
  /** The currencies that have no rate and are left out, in alphabetical order. */
  missingCurrencies: string[];
}

/** Returns the in-scope income and spending of `range`, up to today. */
export function getCashFlow(source: SpendingSource, range: DayRange): CashFlow {
  return sumCashFlow(source.converter, listMonthGroups(source, range, 'coarse'));
}

/**
 * Sums the income and spending of `monthGroups`. Transfers are neither. Each month's subtotal in
 * each currency is converted once, at that month's rate, so months add up to their year.
 */
export function sumCashFlow(
  converter: CurrencyConverter,
  monthGroups: readonly MonthGroups[],
): CashFlow {
  let incomeMinor = 0;
  let spentMinor = 0;
  const missingCurrencies = new Set<string>();
  for (const { month, groups } of monthGroups) {
    const incomeByCurrency: Record<string, number> = {};
    const spentByCurrency: Record<string, number> = {};
    for (const { category, currency, amountMinor } of groups) {
      if (category === 'income') {
        incomeByCurrency[currency] = (incomeByCurrency[currency] ?? 0) + amountMinor;
      } else if (category !== 'transfer') {
        spentByCurrency[currency] = (spentByCurrency[currency] ?? 0) - amountMinor;
      }
    }
    const income = converter.convertTotal(incomeByCurrency, { month });
    const spent = converter.convertTotal(spentByCurrency, { month });
    incomeMinor += income.totalMinor;
    spentMinor += spent.totalMinor;
    for (const currency of [...income.missingCurrencies, ...spent.missingCurrencies]) {
      missingCurrencies.add(currency);
    }
  }
  return {
    incomeMinor,
    spentMinor,
    netMinor: incomeMinor - spentMinor,
    missingCurrencies: [...missingCurrencies].sort(),
  };
}
