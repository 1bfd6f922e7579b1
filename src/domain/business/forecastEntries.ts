import { type CalendarItem, getSeriesId, isMoneyKind } from '../calendar/calendarItem';
import { getSignedAmountMinor, listOverdue } from '../calendar/dueBills';
import { listOccurrences, type Occurrence } from '../calendar/occurrences';
import type { Day } from '../dates/day';
import { isInScope } from '../spending/moneyScope';
import type { BusinessSource } from './businessCash';
import type { Invoice, IssuedInvoice } from './invoice';
import { isOpenInvoice } from './invoiceStatus';
import { getRemainderMinor } from './invoiceTotals';

export interface ForecastSource extends BusinessSource {
  items: readonly CalendarItem[];
  invoices: readonly Invoice[];
}

/** One expected movement of business cash. `day` is before today when it is overdue. */
export type ForecastEntry = { day: Day; amountMinor: number; currency: string } & (
  { type: 'item'; occurrence: Occurrence } | { type: 'invoice'; invoice: IssuedInvoice }
);

/** Lists the stored items of each series that has a business bill, subscription or payday. */
export function listBusinessItems({ items, accounts }: ForecastSource): CalendarItem[] {
  const businessItems = items.filter(
    (item) =>
      isMoneyKind(item.kind) &&
      [item, ...Object.values(item.exceptions ?? {})].some(({ accountId }) =>
        isInScope('business', accounts[accountId ?? ''], item),
      ),
  );
  const seriesIds = new Set(businessItems.map(getSeriesId));
  return items.filter((item) => seriesIds.has(getSeriesId(item)));
}

function listItemEntries(source: ForecastSource, lastDay: Day): ForecastEntry[] {
  const { accounts, today } = source;
  const items = listBusinessItems(source);
  // Money kinds are all-day, so the time zone has no effect.
  const upcoming = listOccurrences({
    items,
    rangeStart: today,
    rangeEnd: lastDay,
    timeZone: 'UTC',
  });

  return [...listOverdue(items, today), ...upcoming].flatMap((occurrence) => {
    const { content, day, isPaid } = occurrence;
    const amountMinor = getSignedAmountMinor(occurrence);
    if (isPaid || amountMinor === undefined || content.currency === undefined) return [];
    // A card's own bill is a transfer, and its debt is already deducted from the cash.
    if (content.category === 'transfer' || !isMoneyKind(content.kind)) return [];
    if (!isInScope('business', accounts[content.accountId ?? ''], content)) return [];
    return { type: 'item', day, amountMinor, currency: content.currency, occurrence };
  });
}

/** Lists the unpaid business items and the remainders of open invoices up to `lastDay`, unsorted. */
export function listForecastEntries(source: ForecastSource, lastDay: Day): ForecastEntry[] {
  const invoiceEntries = source.invoices
    .filter(isOpenInvoice)
    .filter(({ dueDate }) => dueDate <= lastDay)
    .map((invoice): ForecastEntry => ({
      type: 'invoice',
      day: invoice.dueDate,
      amountMinor: getRemainderMinor(invoice),
      currency: invoice.currency,
      invoice,
    }));
  return [...listItemEntries(source, lastDay), ...invoiceEntries];
}
