import { addDays, diffDays, getFirstDay, type Day } from '../dates/day';
import type { Account } from './account';
import { createBalanceReader, getCurrentBalance } from './balances';
import type { Ledger } from './ledger';

export interface BalancePoint {
  day: Day;
  balanceMinor: number;
}

const MAX_POINT_COUNT = 62;

/** Returns the first day on which anything is known about the account. */
function getHistoryStart(account: Account, ledger: Ledger, today: Day): Day {
  const activeMonths = Object.keys(ledger.accountTotalsByMonth).filter(
    (month) => ledger.accountTotalsByMonth[month]?.[account.id] !== undefined,
  );
  const [firstDay = today] = [
    ...activeMonths.map(getFirstDay),
    account.balance?.date ?? today,
  ].sort();
  return firstDay < today ? firstDay : today;
}

/**
 * Returns evenly spaced balances, oldest first, over the last `dayCount` days or the account's
 * whole history if that is shorter. The last point is the current balance.
 */
export function getBalanceHistory(
  account: Account,
  ledger: Ledger,
  today: Day,
  dayCount = Infinity,
): BalancePoint[] {
  const readBalance = createBalanceReader(account, ledger);
  const currentMinor = getCurrentBalance(account, ledger, today);
  if (!readBalance || currentMinor === null) return [];

  const spanDays = Math.min(dayCount, diffDays(today, getHistoryStart(account, ledger, today)));
  const intervalCount = Math.min(spanDays, MAX_POINT_COUNT - 1);
  const earlierPoints = Array.from({ length: intervalCount }, (_, index) => {
    const day = addDays(today, Math.round((index / intervalCount - 1) * spanDays));
    return { day, balanceMinor: readBalance(day) };
  });
  return [...earlierPoints, { day: today, balanceMinor: currentMinor }];
}
