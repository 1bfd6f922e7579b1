import { type CalendarItem, getSeriesId, isPayableKind } from '../calendar/calendarItem';
import { isTracked } from '../calendar/dueBills';
import { listOccurrences, type Occurrence } from '../calendar/occurrences';
import { listSeries } from '../calendar/series';
import { addDays, type Day } from '../dates/day';
import { getLastCoveredDay } from '../projection/accountActivity';
import { projectBalances, type Shortfall } from '../projection/projectBalances';
import type { ProjectionSource } from '../projection/projectionSource';
import { listPaymentHistory } from './billSeries';
import type { BillSource } from './billSource';
import { getNoticeDismissalId } from './dismissalIds';

const SHORTFALL_NOTICE_DAYS = 31;
/** A payday on a Saturday can arrive on the Monday. */
const PAYDAY_GRACE_DAYS = 3;
const LATE_PAYDAY_NOTICE_DAYS = 31;
const PRICE_RISE_NOTICE_DAYS = 45;
const MIN_PRICE_RISE_RATIO = 1.01;

export interface PriceRise {
  /** The series' current item. */
  item: CalendarItem;
  previousMinor: number;
  currentMinor: number;
  currency: string;
}

export type BillNotice = { dismissalId: string } & (
  | { kind: 'shortfall'; shortfall: Shortfall }
  | { kind: 'late-payday'; occurrence: Occurrence }
  | ({ kind: 'price-rise' } & PriceRise)
);

function listShortfallNotices(source: ProjectionSource): BillNotice[] {
  const lastDay = addDays(source.today, SHORTFALL_NOTICE_DAYS);
  const shortfalls = projectBalances(source).shortfalls.filter(({ day }) => day <= lastDay);
  return shortfalls
    .filter(
      ({ account }, index) => shortfalls.findIndex((first) => first.account === account) === index,
    )
    .map((shortfall) => ({
      kind: 'shortfall',
      shortfall,
      dismissalId: getNoticeDismissalId('shortfall', shortfall.account.id, shortfall.day),
    }));
}

/** Whether the payday would have been ticked off by now, had it arrived. */
function isArrivalObserved(occurrence: Occurrence, source: ProjectionSource): boolean {
  const { content, item, day } = occurrence;
  const account = source.accounts.find(({ id }) => id === content.accountId);
  if (account === undefined || account.source === 'manual') return item.paidOccurrences.length > 0;
  const coveredDay = getLastCoveredDay(account, source.ledger, source.today);
  return coveredDay !== undefined && coveredDay >= addDays(day, PAYDAY_GRACE_DAYS - 1);
}

function listLatePaydayNotices(source: ProjectionSource): BillNotice[] {
  const { items, today, timeZone } = source;
  const paydays = listOccurrences({
    items: items.filter(({ kind }) => kind === 'payday'),
    rangeStart: addDays(today, -LATE_PAYDAY_NOTICE_DAYS),
    rangeEnd: addDays(today, -PAYDAY_GRACE_DAYS),
    timeZone,
  });
  const latestPaydays = new Map(paydays.map((payday) => [getSeriesId(payday.item), payday]));
  return [...latestPaydays]
    .filter(
      ([, payday]) => !payday.isPaid && isTracked(payday) && isArrivalObserved(payday, source),
    )
    .map(([seriesId, occurrence]) => ({
      kind: 'late-payday',
      occurrence,
      dismissalId: getNoticeDismissalId('late-payday', seriesId, occurrence.originalDay),
    }));
}

/** A rise follows a steady price. A bill that differs every time has no price to rise from. */
function findPriceRise(series: CalendarItem[], today: Day): BillNotice | undefined {
  const item = series.at(-1);
  if (!item?.currency || !isPayableKind(item.kind) || item.category === 'transfer')
    return undefined;
  const history = listPaymentHistory(series, 4);
  const amounts = history.map(({ content }) =>
    content.currency === item.currency ? content.amountMinor : undefined,
  );
  // The notice outlasts the second payment at the new price, which one import may bring too.
  const riseIndex = amounts[0] === amounts[1] ? 1 : 0;
  const [currentMinor, previousMinor, earlierMinor] = amounts.slice(riseIndex);
  const [latest, rise] = [history[0], history[riseIndex]];
  if (!latest || !rise || latest.day < addDays(today, -PRICE_RISE_NOTICE_DAYS)) return undefined;
  if (currentMinor === undefined || previousMinor === undefined) return undefined;
  const wasPriceConstant =
    earlierMinor === undefined ? item.kind === 'subscription' : earlierMinor === previousMinor;
  if (!wasPriceConstant || currentMinor < previousMinor * MIN_PRICE_RISE_RATIO) return undefined;
  const dismissalId = getNoticeDismissalId('price-rise', getSeriesId(item), rise.originalDay);
  return {
    kind: 'price-rise',
    item,
    previousMinor,
    currentMinor,
    currency: item.currency,
    dismissalId,
  };
}

/** Lists the notices that the user has not dismissed, the most urgent first. */
export function listBillNotices(
  source: ProjectionSource,
  dismissals: BillSource['dismissals'],
): BillNotice[] {
  const priceRises = listSeries(source.items).flatMap(
    (series) => findPriceRise(series, source.today) ?? [],
  );
  return [...listShortfallNotices(source), ...listLatePaydayNotices(source), ...priceRises].filter(
    ({ dismissalId }) => !dismissals[dismissalId],
  );
}
