import { addDays, type Day, type DayRange, diffDays } from '../dates/day';
import { normalizeText } from '../text/normalizeText';
import type { Transaction } from '../transactions/transaction';
import { type CalendarItem, isPayableKind } from './calendarItem';
import type { Occurrence } from './occurrences';

const SEARCH_RADIUS_DAYS = 14;
const AMOUNT_TOLERANCE_RATIO = 0.2;
const MAX_CANDIDATE_COUNT = 3;

/** Returns the ids of the transactions that already pay an occurrence. */
export function listLinkedTransactionIds(items: readonly CalendarItem[]): Set<string> {
  const transactionIds = new Set<string>();
  for (const item of items) {
    for (const { transactionId } of Object.values(item.payments ?? {})) {
      if (transactionId !== undefined) transactionIds.add(transactionId);
    }
  }
  return transactionIds;
}

/** Returns the days on which a payment is plausible: around the due day, or today if earlier. */
export function getLinkSearchRange({ day }: Occurrence, today: Day): DayRange {
  return {
    start: addDays(day < today ? day : today, -SEARCH_RADIUS_DAYS),
    end: addDays(day, SEARCH_RADIUS_DAYS),
  };
}

/** Returns the relative difference from the expected amount, or Infinity when not comparable. */
function getAmountDeviation({ content }: Occurrence, transaction: Transaction): number {
  const paid = [transaction, transaction.original].find(
    (amount) => amount?.currency === content.currency,
  );
  if (paid === undefined || content.amountMinor === undefined) return Infinity;
  return Math.abs(Math.abs(paid.amountMinor) - content.amountMinor) / content.amountMinor;
}

interface CandidateQuery {
  occurrence: Occurrence;
  transactions: readonly Transaction[];
  linkedTransactionIds: ReadonlySet<string>;
  today: Day;
}

/** Lists the unlinked transactions that may be this occurrence's payment, most likely first. */
export function listLinkCandidates(query: CandidateQuery): Transaction[] {
  const { occurrence, linkedTransactionIds } = query;
  const { start, end } = getLinkSearchRange(occurrence, query.today);
  const expectedSign = isPayableKind(occurrence.item.kind) ? -1 : 1;
  const title = normalizeText(occurrence.content.title);

  return query.transactions
    .filter(({ id, date }) => date >= start && date <= end && !linkedTransactionIds.has(id))
    .filter(({ amountMinor }) => Math.sign(amountMinor) === expectedSign)
    .flatMap((transaction) => {
      const deviation = getAmountDeviation(occurrence, transaction);
      const hasTitle = title !== '' && normalizeText(transaction.description).includes(title);
      const isExpected = transaction.category === occurrence.content.category;
      const tolerance = isExpected ? AMOUNT_TOLERANCE_RATIO : 0;
      if (!hasTitle && deviation > tolerance) return [];
      const dayDistance = Math.abs(diffDays(transaction.date, occurrence.day));
      return [{ transaction, deviation: Math.min(deviation, 1), dayDistance }];
    })
    .sort((left, right) => left.deviation - right.deviation || left.dayDistance - right.dayDistance)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ transaction }) => transaction);
}
