import { diffDays, getDayOfMonth, getMonth, getYear } from '../../domain/dates/day';
import type { Period } from '../../domain/spending/period';
import type { Format } from '../../i18n/createFormat';

const MIN_DAY_COUNT_FOR_MONTH_TICK = 31;
const MIN_DAY_COUNT_FOR_YEAR_TICK = 365;

export function formatPeriod(period: Period, format: Format): string {
  if (period.unit === 'month') return format.formatMonth(getMonth(period.start));
  if (period.unit === 'year') return String(getYear(period.start));
  return format.formatDayRange(period);
}

/** Returns the label of `period` on a chart axis. A custom period is labelled by its start. */
export function formatPeriodTick({ unit, start, end }: Period, format: Format): string {
  if (unit === 'week') return `${getDayOfMonth(start)}–${getDayOfMonth(end)}`;
  const dayCount = diffDays(end, start) + 1;
  if (dayCount >= MIN_DAY_COUNT_FOR_YEAR_TICK) return String(getYear(start));
  if (unit === 'month' || dayCount >= MIN_DAY_COUNT_FOR_MONTH_TICK) {
    return format.formatMonth(getMonth(start), 'short');
  }
  return format.formatDay(start, 'numeric');
}
