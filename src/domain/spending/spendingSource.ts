import type { Account } from '../accounts/account';
import {
  getFirstDay,
  getLastDay,
  getMonth,
  type Day,
  type DayRange,
  type Month,
} from '../dates/day';
import type { CurrencyConverter } from '../rates/createCurrencyConverter';
import type { Transaction } from '../transactions/transaction';
import {
  groupTransactions,
  type TransactionGroup,
  type TransactionGroups,
} from './groupTransactions';
import { isInScope, type MoneyScope } from './moneyScope';
import { getElapsedRange } from './period';

/** The input of every spending and income figure. Figures are in `converter.currency`. */
export interface SpendingSource {
  transactionsByMonth: Readonly<Record<Month, readonly Transaction[]>>;
  accounts: Readonly<Record<string, Account>>;
  converter: CurrencyConverter;
  /** Transactions after this day do not count yet. */
  today: Day;
  /** Defaults to `personal`. */
  scope?: MoneyScope;
}

export interface MonthGroups {
  month: Month;
  groups: readonly TransactionGroup[];
}

/** Keeps the `entries` that belong to the scope of `source`. */
export function filterByScope<Entry extends TransactionGroup>(
  { accounts, scope = 'personal' }: SpendingSource,
  entries: readonly Entry[],
): Entry[] {
  return entries.filter((entry) => isInScope(scope, accounts[entry.accountId], entry));
}

/** Lists the in-scope groups of each month of `range` up to today. Whole months come from a cache. */
export function listMonthGroups(
  source: SpendingSource,
  range: DayRange,
  level: keyof TransactionGroups = 'detailed',
): MonthGroups[] {
  const { start, end } = getElapsedRange(range, source.today);
  const [firstMonth, lastMonth] = [getMonth(start), getMonth(end)];
  return Object.keys(source.transactionsByMonth)
    .filter((month) => month >= firstMonth && month <= lastMonth)
    .map((month) => {
      const transactions = source.transactionsByMonth[month] ?? [];
      const isWholeMonth =
        (month > firstMonth || start === getFirstDay(month)) &&
        (month < lastMonth || end === getLastDay(month));
      // Grouping a part of a month would cost more than summing its rows once.
      const groups = isWholeMonth
        ? groupTransactions(transactions)[level]
        : transactions.filter(({ date }) => date >= start && date <= end);
      return { month, groups: filterByScope(source, groups) };
    });
}
