import type { Ledger } from '../accounts/ledger';
import { type DayRange, getMonth, listMonths } from '../dates/day';
import type { Transaction } from './transaction';

/** Lists the loaded transactions within the inclusive range, newest first. */
export function listTransactionsInRange(ledger: Ledger, { start, end }: DayRange): Transaction[] {
  return listMonths(getMonth(start), getMonth(end))
    .reverse()
    .flatMap((month) =>
      (ledger.transactionsByMonth[month] ?? []).filter(({ date }) => date >= start && date <= end),
    );
}
