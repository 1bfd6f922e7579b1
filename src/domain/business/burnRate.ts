import { addMonths, getFirstDay, getLastDay, getMonth, listMonths, type Month } from '../dates/day';
import { multiplyByRatio } from '../money/ratio';
import { getCashFlow } from '../spending/getCashFlow';
import { listMonthGroups, type SpendingSource } from '../spending/spendingSource';
import type { BusinessSource } from './businessCash';

const MAX_MONTH_COUNT = 3;

export interface BurnRate {
  /** The complete months that are averaged, oldest first. Never empty. */
  months: Month[];
  /** Average spending less income. Zero or negative when the business is not burning cash. */
  monthlyMinor: number;
  missingCurrencies: string[];
}

export type Runway =
  { status: 'burning'; monthCount: number } | { status: 'not-burning' | 'no-history' };

export function toSpendingSource(source: BusinessSource): SpendingSource {
  return { ...source, scope: 'business' };
}

export function getMonthlyAverage(totalMinor: number, monthCount: number): number {
  return multiplyByRatio(totalMinor, { numerator: 1n, denominator: BigInt(monthCount) });
}

/**
 * Lists those of the last 3 complete months that lie between the first and the latest month with
 * business income or spending. A month outside that span is missing data, not a month of zero.
 */
function listCoveredMonths(source: SpendingSource): Month[] {
  function hasActivity(month: Month): boolean {
    const range = { start: getFirstDay(month), end: getLastDay(month) };
    return listMonthGroups(source, range, 'coarse').some(({ groups }) =>
      groups.some(({ category }) => category !== 'transfer'),
    );
  }

  const currentMonth = getMonth(source.today);
  const earliestMonth = addMonths(currentMonth, -MAX_MONTH_COUNT);
  const activeMonths = listMonths(earliestMonth, currentMonth).filter(hasActivity);
  const [firstMonth, lastMonth] = [activeMonths[0], activeMonths.at(-1)];
  if (firstMonth === undefined || lastMonth === undefined) return [];

  const startsEarlier =
    firstMonth > earliestMonth &&
    Object.keys(source.transactionsByMonth).some(
      (month) => month < earliestMonth && hasActivity(month),
    );
  return listMonths(startsEarlier ? earliestMonth : firstMonth, lastMonth).filter(
    (month) => month < currentMonth,
  );
}

/** Returns null when the data covers no complete month. Transfers are left out. */
export function getBurnRate(source: BusinessSource): BurnRate | null {
  const spendingSource = toSpendingSource(source);
  const months = listCoveredMonths(spendingSource);
  const [firstMonth, lastMonth] = [months[0], months.at(-1)];
  if (firstMonth === undefined || lastMonth === undefined) return null;

  const range = { start: getFirstDay(firstMonth), end: getLastDay(lastMonth) };
  const { incomeMinor, spentMinor, missingCurrencies } = getCashFlow(spendingSource, range);
  const monthlyMinor = getMonthlyAverage(spentMinor - incomeMinor, months.length);
  return { months, monthlyMinor, missingCurrencies };
}

export function getRunway(cashMinor: number, burnRate: BurnRate | null): Runway {
  if (!burnRate) return { status: 'no-history' };
  if (burnRate.monthlyMinor <= 0) return { status: 'not-burning' };
  return { status: 'burning', monthCount: Math.max(cashMinor, 0) / burnRate.monthlyMinor };
}
