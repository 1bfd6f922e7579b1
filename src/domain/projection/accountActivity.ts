import type { Account } from '../accounts/account';
import type { Ledger } from '../accounts/ledger';
import { type Day, getMonth } from '../dates/day';
import { isImported } from '../transactions/transaction';

/**
 * Returns the last day that the account's data covers: its balance date or a later transaction.
 * On an account that a bank or statement feeds, entries made by hand do not extend it.
 */
export function getLastCoveredDay(account: Account, ledger: Ledger, today: Day): Day | undefined {
  const balanceDay = account.balance?.date;
  const firstMonth = balanceDay === undefined ? '' : getMonth(balanceDay);
  const months = Object.keys(ledger.transactionsByMonth)
    .filter((month) => month >= firstMonth && month <= getMonth(today))
    .filter((month) => ledger.accountTotalsByMonth[month]?.[account.id] !== undefined)
    .sort()
    .reverse();

  for (const month of months) {
    const latest = ledger.transactionsByMonth[month]?.find(
      (transaction) =>
        transaction.accountId === account.id &&
        transaction.date <= today &&
        (account.source === 'manual' || isImported(transaction)),
    );
    if (latest) return balanceDay && balanceDay > latest.date ? balanceDay : latest.date;
  }
  return balanceDay;
}
