import { createBalanceReader } from '../accounts/balances';
import { addMonths, getLastDay, getMonth, listMonths, type Day, type Month } from '../dates/day';
import { listAccountBalances, type NetWorthSource } from './getNetWorth';
import { sumBalancesByCurrency, type AccountBalance } from './summarizeBalances';

export interface NetWorthPoint {
  day: Day;
  totalMinor: number;
}

/** Returns the earliest month in which one of the accounts has a transaction or a recorded balance. */
function getFirstMonth(
  { ledger, today }: NetWorthSource,
  balances: readonly AccountBalance[],
): Month {
  const transactionMonths = Object.entries(ledger.accountTotalsByMonth)
    .filter(([, totals]) => balances.some(({ account }) => account.id in totals))
    .map(([month]) => month);
  const balanceMonths = balances.map(({ account }) => getMonth(account.balance?.date ?? today));
  return [...transactionMonths, ...balanceMonths].sort()[0] ?? getMonth(today);
}

/**
 * Returns the net worth at the end of up to `monthCount` closed months, each at its closing rates,
 * and then today's. An archived account counts only if it was emptied, so that closing an account
 * keeps its past and the last point equals the total of `getNetWorth`.
 */
export function getNetWorthHistory(source: NetWorthSource, monthCount: number): NetWorthPoint[] {
  const { ledger, converter, today } = source;
  const balances = listAccountBalances(source).filter(
    ({ account, balanceMinor }) => !account.isArchived || balanceMinor === 0,
  );
  const readers = balances.map(({ account }) => ({
    account,
    readBalance: createBalanceReader(account, ledger),
  }));

  const closedMonths = listMonths(
    addMonths(getFirstMonth(source, balances), -1),
    addMonths(getMonth(today), -1),
  );
  const closedPoints = closedMonths.slice(-monthCount).map((month) => {
    const day = getLastDay(month);
    const closingBalances = readers.map(({ account, readBalance }) => ({
      account,
      balanceMinor: readBalance?.(day) ?? 0,
    }));
    return {
      day,
      totalMinor: converter.convertTotal(sumBalancesByCurrency(closingBalances), { month })
        .totalMinor,
    };
  });
  return [
    ...closedPoints,
    { day: today, totalMinor: converter.convertTotal(sumBalancesByCurrency(balances)).totalMinor },
  ];
}
