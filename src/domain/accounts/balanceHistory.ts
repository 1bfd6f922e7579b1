import {
  addDays,
  diffDays,
  getFirstDay,
  getLastDay,
  getMonth,
  listMonths,
  type Day,
} from '../dates/day';
import type { Account } from './account';
import { createBalanceReader, getCurrentBalance } from './balances';
import type { Ledger } from './ledger';

export interface BalancePoint {
  day: Day;
  balanceMinor: number;
}

/** A longer span uses month ends, which come from the monthly totals without reading any row. */
const MAX_DAILY_SPAN_DAYS = 366;
const MAX_INTERVAL_COUNT = 92;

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

function listEarlierDays(today: Day, spanDays: number): Day[] {
  if (spanDays > MAX_DAILY_SPAN_DAYS) {
    const months = listMonths(getMonth(addDays(today, -spanDays)), getMonth(today));
    return months.slice(0, -1).map(getLastDay);
  }
  const intervalCount = Math.min(spanDays, MAX_INTERVAL_COUNT);
  return Array.from({ length: intervalCount }, (_, index) =>
    addDays(today, Math.round((index / intervalCount - 1) * spanDays)),
  );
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
  const earlierPoints = listEarlierDays(today, spanDays).map((day) => ({
    day,
    balanceMinor: readBalance(day),
  }));
  return [...earlierPoints, { day: today, balanceMinor: currentMinor }];
}
