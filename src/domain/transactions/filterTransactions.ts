import type { Account } from '../accounts/account';
import { isSpendingCategory, type CategoryId } from '../categories/categoryIds';
import { getMonth, type DayRange, type Month } from '../dates/day';
import { isInScope, type MoneyScope } from '../spending/moneyScope';
import { createTransactionSearch, type SearchQuery } from './searchTransactions';
import type { Transaction } from './transaction';

/** An absent field or an empty list does not restrict. */
export interface TransactionFilter {
  range?: DayRange;
  categories?: CategoryId[];
  accountIds?: string[];
  /** `null` keeps the transactions that were made without a card. */
  cardLast4?: string | null;
  scope?: MoneyScope;
  /** Leaves out income and transfers. */
  isSpendingOnly?: boolean;
}

export interface TransactionSource {
  transactionsByMonth: Readonly<Record<Month, readonly Transaction[]>>;
  accounts: Readonly<Record<string, Account>>;
}

export interface MonthTransactions {
  month: Month;
  transactions: readonly Transaction[];
}

type Predicate = (transaction: Transaction) => boolean;

function listPredicates(
  filter: TransactionFilter,
  accounts: TransactionSource['accounts'],
): Predicate[] {
  const { range, categories, accountIds, cardLast4, scope = 'all', isSpendingOnly } = filter;
  const predicates: Predicate[] = [];
  if (categories?.length) predicates.push((row) => categories.includes(row.category));
  if (accountIds?.length) predicates.push((row) => accountIds.includes(row.accountId));
  if (cardLast4 !== undefined) {
    predicates.push(
      (row) => (row.cardLast4 ?? accounts[row.accountId]?.cardLast4 ?? null) === cardLast4,
    );
  }
  if (range) predicates.push((row) => row.date >= range.start && row.date <= range.end);
  if (isSpendingOnly) predicates.push((row) => isSpendingCategory(row.category));
  if (scope !== 'all') predicates.push((row) => isInScope(scope, accounts[row.accountId], row));
  return predicates;
}

/** Counts the criteria that restrict the list. */
export function countActiveFilters(filter: TransactionFilter): number {
  return listPredicates(filter, {}).length;
}

export function listMonthsNewestFirst(
  transactionsByMonth: TransactionSource['transactionsByMonth'],
): MonthTransactions[] {
  return Object.entries(transactionsByMonth)
    .map(([month, transactions]) => ({ month, transactions }))
    .sort((left, right) => (left.month < right.month ? 1 : -1));
}

/** Returns the matching transactions of each month that has any, newest first. */
export function filterTransactions(
  { transactionsByMonth, accounts }: TransactionSource,
  filter: TransactionFilter,
  query?: SearchQuery,
): MonthTransactions[] {
  const { range } = filter;
  const predicates = listPredicates(filter, accounts);
  const search = query && createTransactionSearch(query);

  return listMonthsNewestFirst(transactionsByMonth)
    .filter(
      ({ month }) => !range || (month >= getMonth(range.start) && month <= getMonth(range.end)),
    )
    .map(({ month, transactions: monthTransactions }) => {
      let transactions = search?.(monthTransactions) ?? monthTransactions;
      for (const predicate of predicates) transactions = transactions.filter(predicate);
      return { month, transactions };
    })
    .filter(({ transactions }) => transactions.length > 0);
}

export function countTransactions(months: readonly MonthTransactions[]): number {
  return months.reduce((count, { transactions }) => count + transactions.length, 0);
}

/** Returns the newest `maxCount` transactions of `months` that satisfy `predicate`. */
export function listFirstTransactions(
  months: readonly MonthTransactions[],
  maxCount: number,
  predicate?: Predicate,
): Transaction[] {
  let firstTransactions: Transaction[] = [];
  for (const { transactions } of months) {
    if (firstTransactions.length >= maxCount) break;
    const remainingCount = maxCount - firstTransactions.length;
    const candidates = predicate ? transactions.filter(predicate) : transactions;
    firstTransactions = firstTransactions.concat(candidates.slice(0, remainingCount));
  }
  return firstTransactions;
}

/** Lists the last four digits of every card on an account or a transaction, in ascending order. */
export function listCardNumbers({ transactionsByMonth, accounts }: TransactionSource): string[] {
  const cardNumbers = new Set<string>();
  for (const entries of [Object.values(accounts), ...Object.values(transactionsByMonth)]) {
    for (const { cardLast4 } of entries) if (cardLast4 !== undefined) cardNumbers.add(cardLast4);
  }
  return [...cardNumbers].sort();
}
