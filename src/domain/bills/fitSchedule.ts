import { buildRrule, LAST_DAY_OF_MONTH, type Repeat } from '../calendar/repeat';
import { listScheduledDays } from '../calendar/schedule';
import {
  addDays,
  addMonths,
  type Day,
  fromEpochDay,
  getDayOfMonth,
  getFirstDay,
  getMonth,
  getWeekday,
  toEpochDay,
} from '../dates/day';
import { getLowerMedian } from '../lists/getLowerMedian';
import type { PayeeEntry } from './payeeIndex';

const WEEKLY_TOLERANCE_DAYS = 2;
const TOLERANCE_DAYS = 4;
/** The cost of a weekend shift, and of a missed or extra payment, in days of unexplained offset. */
const WEEKEND_COST = 0.1;
const IRREGULARITY_COST = 6;
const MONTH_INTERVALS = [1, 2, 3, 6, 12];
const DAYS_PER_MONTH = 30.44;

export interface ScheduledPayment {
  day: Day;
  entry: PayeeEntry;
}

export interface ScheduleFit {
  repeat: Repeat;
  payments: ScheduledPayment[];
  /** Scheduled days without a transaction, plus transactions without a scheduled day. */
  irregularityCount: number;
  /** The mean number of days by which a payment is off schedule, weekend shifts aside. */
  meanOffsetDays: number;
}

interface Hypothesis {
  repeat: Repeat;
  /** Before the first transaction, and in phase with the interval. */
  start: Day;
}

function listWeeklyHypotheses(days: Day[], interval: number): Hypothesis[] {
  const periodDays = interval * 7;
  const firstDay = toEpochDay(days[0] ?? '');
  const phases = new Set(days.map((day) => (toEpochDay(day) - firstDay) % periodDays));
  return [...phases].map((phase) => {
    const start = fromEpochDay(firstDay + phase - 2 * periodDays);
    return { repeat: { frequency: 'weekly', interval, weekdays: [getWeekday(start)] }, start };
  });
}

/** Lists the days of the month that occur, with the last day first when one of them may be it. */
function listMonthDays(days: Day[]): number[] {
  const monthDays = [...new Set(days.map(getDayOfMonth))].filter((monthDay) => monthDay < 31);
  const isNearMonthEnd = days.some((day) => getDayOfMonth(day) >= 28);
  return isNearMonthEnd ? [...monthDays, LAST_DAY_OF_MONTH] : monthDays;
}

function listMonthlyHypotheses(days: Day[], interval: number): Hypothesis[] {
  const phaseMonths = new Set(interval === 1 ? [] : days.map(getMonth));
  const monthCount = interval * Math.ceil(days.length * 2);
  return [...phaseMonths.add(getMonth(days.at(-1) ?? ''))].flatMap((month) =>
    listMonthDays(days).map((monthDay) => ({
      repeat: { frequency: 'monthly' as const, interval, monthDays: [monthDay] },
      start: getFirstDay(addMonths(month, -monthCount)),
    })),
  );
}

function listTwiceMonthlyHypotheses(days: Day[]): Hypothesis[] {
  const start = getFirstDay(addMonths(getMonth(days[0] ?? ''), -1));
  const monthDays = listMonthDays(days);
  return monthDays.flatMap((first) =>
    monthDays
      .filter((second) => {
        const gapDays = (second === LAST_DAY_OF_MONTH ? 31 : second) - first;
        return first > 0 && gapDays >= 13 && gapDays <= 17;
      })
      .map((second) => ({
        repeat: { frequency: 'monthly' as const, monthDays: [first, second] },
        start,
      })),
  );
}

/** Lists the schedules that the typical gap allows, the more common ones first. */
function listHypotheses(entries: readonly PayeeEntry[]): Hypothesis[] {
  const days = entries.map(({ transaction }) => transaction.date);
  if (days.length === 1) return listMonthlyHypotheses(days, 1);
  const gapDays = getLowerMedian(
    entries.slice(1).map(({ epochDay }, index) => epochDay - (entries[index]?.epochDay ?? 0)),
  );
  const isNear = (periodDays: number, marginDays: number): boolean =>
    Math.abs(gapDays - periodDays) <= marginDays;
  return [
    ...MONTH_INTERVALS.filter((interval) =>
      isNear(interval * DAYS_PER_MONTH, 2 * TOLERANCE_DAYS),
    ).flatMap((interval) => listMonthlyHypotheses(days, interval)),
    ...(isNear(7, WEEKLY_TOLERANCE_DAYS) ? listWeeklyHypotheses(days, 1) : []),
    ...(isNear(14, 1) ? listWeeklyHypotheses(days, 2) : []),
    ...(isNear(15, TOLERANCE_DAYS) ? listTwiceMonthlyHypotheses(days) : []),
    // Two monthly payments are 28 days apart too often to mean a four-week cycle.
    ...(isNear(28, 1) && days.length > 2 ? listWeeklyHypotheses(days, 4) : []),
  ];
}

function getOffsetCost({ day, entry }: ScheduledPayment): number {
  const offsetDays = entry.epochDay - toEpochDay(day);
  if (offsetDays === 0) return 0;
  const weekendShifts = { 0: [-2, 1], 6: [-1, 2] }[getWeekday(day)];
  return weekendShifts?.includes(offsetDays) ? WEEKEND_COST : Math.abs(offsetDays);
}

function alignEntries({ repeat, start }: Hypothesis, entries: readonly PayeeEntry[]): ScheduleFit {
  const isWeekly = repeat.frequency === 'weekly' && repeat.interval === 1;
  const toleranceDays = isWeekly ? WEEKLY_TOLERANCE_DAYS : TOLERANCE_DAYS;
  const scheduledDays = listScheduledDays(
    { start, rrule: buildRrule(repeat, start) },
    {
      rangeStart: addDays(entries[0]?.transaction.date ?? start, -toleranceDays),
      rangeEnd: addDays(entries.at(-1)?.transaction.date ?? start, toleranceDays),
    },
  );
  const payments = scheduledDays.flatMap((day) => {
    const epochDay = toEpochDay(day);
    const getDistance = (entry: PayeeEntry): number => Math.abs(entry.epochDay - epochDay);
    const [entry] = entries
      .filter((candidate) => getDistance(candidate) <= toleranceDays)
      .sort((left, right) => getDistance(left) - getDistance(right));
    return entry ? [{ day, entry }] : [];
  });
  const totalOffsetDays = payments.reduce((sum, payment) => sum + getOffsetCost(payment), 0);
  return {
    repeat,
    payments,
    irregularityCount: scheduledDays.length + entries.length - 2 * payments.length,
    meanOffsetDays: totalOffsetDays / Math.max(1, payments.length),
  };
}

function getFitCost({ payments, irregularityCount, meanOffsetDays }: ScheduleFit): number {
  return meanOffsetDays * payments.length + irregularityCount * IRREGULARITY_COST;
}

function computeFit(entries: readonly PayeeEntry[]): ScheduleFit | undefined {
  const [fit] = listHypotheses(entries)
    .map((hypothesis) => alignEntries(hypothesis, entries))
    .sort((left, right) => getFitCost(left) - getFitCost(right));
  if (fit?.repeat.interval !== 12) return fit;
  return { ...fit, repeat: { frequency: 'yearly' } };
}

interface CachedFit {
  entries: readonly PayeeEntry[];
  fit: ScheduleFit | undefined;
}

// Analysis reruns after every change, which leaves the entries of all other payees identical.
const fitsByLastEntry = new WeakMap<PayeeEntry, CachedFit[]>();

/** Returns the schedule that explains the dates of `entries` (oldest first) best, if any may. */
export function fitSchedule(entries: readonly PayeeEntry[]): ScheduleFit | undefined {
  const lastEntry = entries.at(-1);
  if (lastEntry === undefined) return undefined;
  const cachedFits = fitsByLastEntry.get(lastEntry) ?? [];
  const cached = cachedFits.find(
    (other) =>
      other.entries.length === entries.length &&
      other.entries.every((entry, index) => entry === entries[index]),
  );
  if (cached) return cached.fit;
  const fit = computeFit(entries);
  fitsByLastEntry.set(lastEntry, [...cachedFits, { entries, fit }]);
  return fit;
}
