import type { DayRange } from '../dates/day';
import { listMonthGroups, type SpendingSource } from './spendingSource';

export interface CashFlow {
  incomeMinor: number;
  /** Money out less refunds. Negative when refunds exceed purchases. */
  spentMinor: number;
  /** `incomeMinor` minus `spentMinor`. */
  netMinor: number;
  /** The currencies that have no rate and are left out, in alphabetical order. */
  missingCurrencies: string[];
}

/**
 * Returns the income and spending of `range`. Transfers are neither. Each month's subtotal in each
 * currency is converted once, at that month's rate, so months add up to their year.
 */
export function getCashFlow(source: SpendingSource, range: DayRange): CashFlow {
  let incomeMinor = 0;
  let spentMinor = 0;
  const missingCurrencies = new Set<string>();
  for (const { month, groups } of listMonthGroups(source, range)) {
    const incomeByCurrency: Record<string, number> = {};
    const spentByCurrency: Record<string, number> = {};
    for (const { category, currency, amountMinor } of groups) {
      if (category === 'income') {
        incomeByCurrency[currency] = (incomeByCurrency[currency] ?? 0) + amountMinor;
      } else if (category !== 'transfer') {
        spentByCurrency[currency] = (spentByCurrency[currency] ?? 0) - amountMinor;
      }
    }
    const income = source.converter.convertTotal(incomeByCurrency, { month });
    const spent = source.converter.convertTotal(spentByCurrency, { month });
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
