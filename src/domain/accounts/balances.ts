import { getLastDay, getMonth, type Day } from '../dates/day';
import { groupBy } from '../lists/groupBy';
import { isUserEntered, type Transaction } from '../transactions/transaction';
import type { Account, RecordedBalance } from './account';
import type { Ledger } from './ledger';

const transactionsByAccountCache = new WeakMap<
  readonly Transaction[],
  Map<string, Transaction[]>
>();

function listAccountTransactions(ledger: Ledger, accountId: string, day: Day): Transaction[] {
  const transactions = ledger.transactionsByMonth[getMonth(day)];
  if (!transactions) return [];
  let transactionsByAccount = transactionsByAccountCache.get(transactions);
  if (!transactionsByAccount) {
    transactionsByAccount = groupBy(transactions, (transaction) => transaction.accountId);
    transactionsByAccountCache.set(transactions, transactionsByAccount);
  }
  return transactionsByAccount.get(accountId) ?? [];
}

/** Whether `transaction` is already part of `balance.amountMinor`. */
export function isInRecordedBalance(
  transaction: Pick<Transaction, 'date' | 'source' | 'createdAtMs'>,
  balance: RecordedBalance,
): boolean {
  if (transaction.date !== balance.date) return transaction.date < balance.date;
  return !isUserEntered(transaction) || transaction.createdAtMs <= balance.recordedAtMs;
}

/**
 * Returns a function that gives the account's balance at the end of a day, or `null` when the
 * account has no recorded balance. A day other than a month's last needs that month loaded.
 */
export function createBalanceReader(
  account: Account,
  ledger: Ledger,
): ((day: Day) => number) | null {
  const { id, balance } = account;
  if (!balance) return null;

  function sumEarlierMonths(day: Day): number {
    const month = getMonth(day);
    let sumMinor = 0;
    for (const otherMonth in ledger.accountTotalsByMonth) {
      if (otherMonth < month) sumMinor += ledger.accountTotalsByMonth[otherMonth]?.[id] ?? 0;
    }
    return sumMinor;
  }

  function sumMonthOf(day: Day, isIncluded: (transaction: Transaction) => boolean): number {
    let sumMinor = 0;
    for (const transaction of listAccountTransactions(ledger, id, day)) {
      if (isIncluded(transaction)) sumMinor += transaction.amountMinor;
    }
    return sumMinor;
  }

  const openingMinor =
    balance.amountMinor -
    sumEarlierMonths(balance.date) -
    sumMonthOf(balance.date, (transaction) => isInRecordedBalance(transaction, balance));

  return (day) => {
    const month = getMonth(day);
    const monthMinor =
      day === getLastDay(month)
        ? (ledger.accountTotalsByMonth[month]?.[id] ?? 0)
        : sumMonthOf(day, (transaction) => transaction.date <= day);
    return openingMinor + sumEarlierMonths(day) + monthMinor;
  };
}

/** Returns the signed balance without future-dated transactions, or `null` when there is none. */
export function getCurrentBalance(account: Account, ledger: Ledger, today: Day): number | null {
  // A balance recorded in a time zone that is a day ahead is still the latest one known.
  const day = account.balance && account.balance.date > today ? account.balance.date : today;
  return createBalanceReader(account, ledger)?.(day) ?? null;
}

/** Returns the current balance by account id. Accounts without a balance are absent. */
export function getCurrentBalances(
  accounts: readonly Account[],
  ledger: Ledger,
  today: Day,
): Record<string, number> {
  const balances: Record<string, number> = {};
  for (const account of accounts) {
    const balanceMinor = getCurrentBalance(account, ledger, today);
    if (balanceMinor !== null) balances[account.id] = balanceMinor;
  }
  return balances;
}
