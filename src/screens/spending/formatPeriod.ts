import { getDayOfMonth, getMonth, getYear } from '../../domain/dates/day';
import type { Period } from '../../domain/spending/period';
import type { Format } from '../../i18n/createFormat';

export function formatPeriod(period: Period, format: Format): string {
  if (period.unit === 'month') return format.formatMonth(getMonth(period.start));
  if (period.unit === 'year') return String(getYear(period.start));
  return format.formatDayRange(period);
}

/** Returns the label of `period` on a chart axis. */
export function formatPeriodTick(period: Period, format: Format): string {
  if (period.unit === 'month') return format.formatMonth(getMonth(period.start), 'short');
  if (period.unit === 'year') return String(getYear(period.start));
  return `${getDayOfMonth(period.start)}–${getDayOfMonth(period.end)}`;
}
