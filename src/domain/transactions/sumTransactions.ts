import { getMonth, type Day } from '../dates/day';
import type { CurrencyConverter } from '../rates/createCurrencyConverter';
import { sumCashFlow, type CashFlow } from '../spending/getCashFlow';
import type { MonthTransactions } from './filterTransactions';

/** Totals a filtered list as the Spending screen does: without transfers or future transactions. */
export function sumTransactions(
  months: readonly MonthTransactions[],
  converter: CurrencyConverter,
  today: Day,
): CashFlow {
  const monthGroups = months.map(({ month, transactions }) => ({
    month,
    groups:
      month < getMonth(today) ? transactions : transactions.filter(({ date }) => date <= today),
  }));
  return sumCashFlow(converter, monthGroups);
}
