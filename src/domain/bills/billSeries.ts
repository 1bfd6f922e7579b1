import { type CalendarItem, getSeriesId, isMoneyKind } from '../calendar/calendarItem';
import { listNextDue } from '../calendar/dueBills';
import {
  compareOccurrences,
  createOccurrence,
  isDeletedOccurrence,
  type Occurrence,
} from '../calendar/occurrences';
import { getScheduleEnd, listScheduledDays } from '../calendar/schedule';
import { listSeries } from '../calendar/series';
import type { Day } from '../dates/day';
import { sumByCurrency } from '../money/sumByCurrency';
import { isOwnTransfer } from '../projection/getScheduledTotals';
import type { ProjectionSource } from '../projection/projectionSource';
import { getYearlyCount } from './cadence';

const MONTHS_PER_YEAR = 12;

/** One bill, subscription or payday, across its "all future" edits. */
export interface BillSeries {
  id: string;
  /** In chronological order. */
  items: CalendarItem[];
  /** The last of `items`, which has the current amount and rule. */
  item: CalendarItem;
  /** The earliest unpaid occurrence. Undefined once the series has ended and is paid. */
  next: Occurrence | undefined;
  /** In the item's currency. Undefined for a single item, an ended series or an unknown amount. */
  yearlyMinor: number | undefined;
}

export interface BillCosts {
  monthlyMinor: number;
  yearlyMinor: number;
  missingCurrencies: string[];
}

/** A payday that has passed is not overdue, so the search starts today. */
function findNextPayday(items: CalendarItem[], today: Day): Occurrence | undefined {
  return items
    .flatMap((item) => {
      const limit =
        Object.keys(item.exceptions ?? {}).length +
        item.paidOccurrences.filter((day) => day >= today).length +
        1;
      return listScheduledDays(item, { rangeStart: today, limit })
        .filter((day) => !item.paidOccurrences.includes(day) && !isDeletedOccurrence(item, day))
        .map((day) => createOccurrence(item, day, 'UTC'));
    })
    .sort(compareOccurrences)[0];
}

function getYearlyMinor(item: CalendarItem, today: Day): number | undefined {
  const hasEnded = (getScheduleEnd(item) ?? today) < today;
  if (item.rrule === undefined || item.amountMinor === undefined || hasEnded) return undefined;
  return Math.round(item.amountMinor * getYearlyCount(item));
}

/** Lists every money series, the next due first and ended ones last. */
export function listBillSeries(allItems: readonly CalendarItem[], today: Day): BillSeries[] {
  return listSeries(allItems)
    .flatMap((items) => {
      const item = items.at(-1);
      if (!item || !isMoneyKind(item.kind)) return [];
      const next = item.kind === 'payday' ? findNextPayday(items, today) : listNextDue(items)[0];
      return [
        { id: getSeriesId(item), items, item, next, yearlyMinor: getYearlyMinor(item, today) },
      ];
    })
    .sort((left, right) =>
      left.next && right.next
        ? compareOccurrences(left.next, right.next)
        : Number(!left.next) - Number(!right.next),
    );
}

/** Lists the latest `limit` paid occurrences of a resolved series, newest first. */
export function listPaymentHistory(items: readonly CalendarItem[], limit = Infinity): Occurrence[] {
  return items
    .flatMap((item) => item.paidOccurrences.map((day) => ({ item, day })))
    .sort((left, right) => (left.day < right.day ? 1 : -1))
    .slice(0, limit)
    .map(({ item, day }) => createOccurrence(item, day, 'UTC'));
}

export function getMonthlyMinor(yearlyMinor: number): number {
  return Math.round(yearlyMinor / MONTHS_PER_YEAR);
}

/** Sums `series` in the display currency, without paydays and transfers between own accounts. */
export function getBillCosts(series: readonly BillSeries[], source: ProjectionSource): BillCosts {
  const amounts = series.flatMap(({ item, yearlyMinor }) => {
    const isCost = item.kind !== 'payday' && !isOwnTransfer(item, source);
    return isCost && yearlyMinor && item.currency
      ? [{ currency: item.currency, amountMinor: yearlyMinor }]
      : [];
  });
  const { totalMinor, missingCurrencies } = source.converter.convertTotal(sumByCurrency(amounts));
  return { monthlyMinor: getMonthlyMinor(totalMinor), yearlyMinor: totalMinor, missingCurrencies };
}
