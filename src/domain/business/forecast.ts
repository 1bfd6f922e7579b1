import {
  addMonths,
  getDayOfMonth,
  getDaysInMonth,
  getLastDay,
  getMonth,
  listMonths,
  type Day,
  type Month,
} from '../dates/day';
import { groupBy } from '../lists/groupBy';
import { multiplyByRatio } from '../money/ratio';
import { sumByCurrency } from '../money/sumByCurrency';
import { type BurnRate, getBurnRate, getRunway, type Runway } from './burnRate';
import { getBusinessCash } from './businessCash';
import { type ForecastEntry, type ForecastSource, listForecastEntries } from './forecastEntries';
import { getOtherSpendingMinor } from './otherSpending';

const FORECAST_MONTH_COUNT = 6;
const HISTORY_MONTH_COUNT = 2;

export interface ForecastMonth {
  month: Month;
  /** Unsorted. Overdue entries belong to the current month. */
  entries: ForecastEntry[];
  /** The sum of `entries`. */
  netMinor: number;
  /** The cash at the month's end. */
  balanceMinor: number;
  /** `balanceMinor` less the average non-recurring spending from today to the month's end. */
  adjustedBalanceMinor: number;
}

export interface Forecast {
  currency: string;
  cashMinor: number;
  burnRate: BurnRate | null;
  runway: Runway;
  /** The cash at the end of the previous months, oldest first. */
  history: { month: Month; balanceMinor: number }[];
  /** The rest of the current month, then 6 whole months. */
  months: ForecastMonth[];
  /** Average non-recurring spending a month. */
  otherSpendingMinor: number;
  /** The first month that ends below zero, on each of the two lines. */
  runOutMonth: Month | undefined;
  adjustedRunOutMonth: Month | undefined;
  /** The currencies that have no rate and are left out, in alphabetical order. */
  missingCurrencies: string[];
}

/** Returns the part of `monthlyMinor` that falls on the days of the month after `today`. */
function prorateAfter(today: Day, monthlyMinor: number): number {
  const dayCount = getDaysInMonth(getMonth(today));
  return multiplyByRatio(monthlyMinor, {
    numerator: BigInt(dayCount - getDayOfMonth(today)),
    denominator: BigInt(dayCount),
  });
}

function groupEntriesByMonth(
  source: ForecastSource,
  lastMonth: Month,
): Map<Month, ForecastEntry[]> {
  return groupBy(listForecastEntries(source, getLastDay(lastMonth)), ({ day }) =>
    getMonth(day < source.today ? source.today : day),
  );
}

export function getForecast(source: ForecastSource): Forecast {
  const { converter, today } = source;
  const currentMonth = getMonth(today);
  const lastMonth = addMonths(currentMonth, FORECAST_MONTH_COUNT);
  const cash = getBusinessCash(source);
  const burnRate = getBurnRate(source);
  const otherSpendingMinor = burnRate ? getOtherSpendingMinor(source, burnRate.months) : 0;
  const entriesByMonth = groupEntriesByMonth(source, lastMonth);
  const missingCurrencies = [...cash.missingCurrencies, ...(burnRate?.missingCurrencies ?? [])];

  let balanceMinor = cash.totalMinor;
  const months = listMonths(currentMonth, lastMonth).map((month, index) => {
    const entries = entriesByMonth.get(month) ?? [];
    const net = converter.convertTotal(sumByCurrency(entries));
    missingCurrencies.push(...net.missingCurrencies);
    balanceMinor += net.totalMinor;
    const adjustedBalanceMinor =
      balanceMinor - prorateAfter(today, otherSpendingMinor) - index * otherSpendingMinor;
    return { month, entries, netMinor: net.totalMinor, balanceMinor, adjustedBalanceMinor };
  });

  const historyMonths = listMonths(
    addMonths(currentMonth, -HISTORY_MONTH_COUNT),
    addMonths(currentMonth, -1),
  );
  return {
    currency: converter.currency,
    cashMinor: cash.totalMinor,
    burnRate,
    runway: getRunway(cash.totalMinor, burnRate),
    history: historyMonths.map((month) => ({
      month,
      balanceMinor: getBusinessCash(source, month).totalMinor,
    })),
    months,
    otherSpendingMinor,
    runOutMonth: months.find((month) => month.balanceMinor < 0)?.month,
    adjustedRunOutMonth: months.find((month) => month.adjustedBalanceMinor < 0)?.month,
    missingCurrencies: [...new Set(missingCurrencies)].sort(),
  };
}
