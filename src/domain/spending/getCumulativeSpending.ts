import { isSpendingCategory } from '../categories/categoryIds';
import { getDayOfMonth, getDaysInMonth, getMonth, type Month } from '../dates/day';
import { filterByScope, type SpendingSource } from './spendingSource';

/**
 * Returns the spending from the first of `month` through each of its days, up to today. The last
 * value equals the `spentMinor` of `getCashFlow` for the month.
 */
export function getCumulativeSpending(source: SpendingSource, month: Month): number[] {
  const currentMonth = getMonth(source.today);
  if (month > currentMonth) return [];
  const dayCount = month === currentMonth ? getDayOfMonth(source.today) : getDaysInMonth(month);

  const spentByDay = Array.from({ length: dayCount }, (): Record<string, number> => ({}));
  for (const transaction of filterByScope(source, source.transactionsByMonth[month] ?? [])) {
    const spent = spentByDay[getDayOfMonth(transaction.date) - 1];
    if (spent === undefined || !isSpendingCategory(transaction.category)) continue;
    spent[transaction.currency] = (spent[transaction.currency] ?? 0) - transaction.amountMinor;
  }

  const runningTotals: Record<string, number> = {};
  return spentByDay.map((spent) => {
    for (const [currency, spentMinor] of Object.entries(spent)) {
      runningTotals[currency] = (runningTotals[currency] ?? 0) + spentMinor;
    }
    return source.converter.convertTotal(runningTotals, { month }).totalMinor;
  });
}
