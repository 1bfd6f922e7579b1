import {
  type CalendarItem,
  getSeriesId,
  isMoneyKind,
  isPayableKind,
} from '../calendar/calendarItem';
import { getPaymentStatus, isTracked } from '../calendar/dueBills';
import { listOccurrences, type Occurrence } from '../calendar/occurrences';
import { listSeries } from '../calendar/series';
import { addDays, type Day, toEpochDay } from '../dates/day';
import { getLocalDay } from '../dates/timeZone';
import { createMissingTransactionTest } from '../projection/createMissingTransactionTest';
import type { Transaction } from '../transactions/transaction';
import type { BillSource } from './billSource';
import { getPeriodDays } from './cadence';
import { getMatchDismissalId } from './dismissalIds';
import { createMatchIndex, createProfile, type MatchIndex } from './matchIndex';
import { CLEAR_DISTANCE_DAYS, type MatchRating, rateMatch, type SeriesProfile } from './rateMatch';
import type { Steps } from './steps';

const HISTORY_DAY_COUNT = 120;
const MAX_DISTANCE_DAYS = 14;
/** A payee whose charges come closer together than this share of the period has other charges. */
const MIN_GAP_RATIO = 0.6;
const MAX_PERIOD_DAYS = 31;

export interface PaymentMatch {
  occurrence: Occurrence;
  transaction: Transaction;
}

export interface PaymentMatches {
  /** Safe to apply without asking. */
  clear: PaymentMatch[];
  doubtful: PaymentMatch[];
}

interface Candidate extends PaymentMatch, MatchRating {
  distanceDays: number;
}

/** Lists the epoch days around which a payment is expected: when due, and when it was marked paid. */
function listExpectedDays({ day, payment }: Occurrence, timeZone: string): number[] {
  return (payment ? [day, getLocalDay(payment.paidAtMs, timeZone)] : [day]).map(toEpochDay);
}

function listCandidates(
  occurrence: Occurrence,
  profile: SeriesProfile,
  index: MatchIndex,
  { converter, dismissals, timeZone }: BillSource,
): Candidate[] {
  const periodDays = Math.min(getPeriodDays(occurrence.item), MAX_PERIOD_DAYS);
  const radiusDays = Math.min(MAX_DISTANCE_DAYS, Math.floor((periodDays - 1) / 2));
  const expectedSign = isPayableKind(occurrence.item.kind) ? -1 : 1;
  const candidates: Candidate[] = [];

  for (const expectedDay of listExpectedDays(occurrence, timeZone)) {
    for (let offsetDays = -radiusDays; offsetDays <= radiusDays; offsetDays += 1) {
      const distanceDays = Math.abs(offsetDays);
      for (const entry of index.unlinkedByDay.get(expectedDay + offsetDays) ?? []) {
        if (distanceDays > CLEAR_DISTANCE_DAYS && !profile.relatedKeys.has(entry.payeeKey))
          continue;
        const { transaction, groupKey } = entry;
        if (Math.sign(transaction.amountMinor) !== expectedSign) continue;
        const minGapDays = index.minGapDaysByGroup.get(groupKey) ?? Infinity;
        const isSharedPayee = minGapDays < periodDays * MIN_GAP_RATIO;
        const rating = rateMatch({
          occurrence,
          entry,
          profile,
          distanceDays,
          isSharedPayee,
          converter,
          accountsById: index.accountsById,
        });
        if (!rating || dismissals[getMatchDismissalId(occurrence.item, transaction.id)]) continue;
        candidates.push({ ...rating, occurrence, transaction, distanceDays });
      }
    }
  }
  return candidates;
}

function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    Number(right.confidence === 'clear') - Number(left.confidence === 'clear') ||
    left.deviation - right.deviation ||
    left.distanceDays - right.distanceDays ||
    Number(left.occurrence.key > right.occurrence.key) -
      Number(left.occurrence.key < right.occurrence.key)
  );
}

/** Pairs one to one, best candidates first. */
function selectPairs(candidates: Candidate[]): Candidate[] {
  const usedKeys = new Set<string>();
  return [...candidates].sort(compareCandidates).filter(({ occurrence, transaction }) => {
    if (usedKeys.has(occurrence.key) || usedKeys.has(transaction.id)) return false;
    usedKeys.add(occurrence.key).add(transaction.id);
    return true;
  });
}

/** Whether the transaction may as well pay something that is left unpaid. */
function isAmbiguous(pair: Candidate, competitors: Candidate[], overdue: Occurrence[]): boolean {
  const { occurrence, transaction } = pair;
  const seriesId = getSeriesId(occurrence.item);
  const hasCompetingCandidate = competitors.some(
    (competitor) =>
      competitor.transaction === transaction &&
      (pair.deviation > 0 ||
        (competitor.deviation === 0 && competitor.distanceDays <= pair.distanceDays + 1)),
  );
  const previousDay = addDays(occurrence.day, -MAX_PERIOD_DAYS);
  const mayBeLate =
    transaction.date < occurrence.day &&
    overdue.some(
      ({ item, day }) =>
        getSeriesId(item) === seriesId && day < occurrence.day && day >= previousDay,
    );
  return hasCompetingCandidate || mayBeLate;
}

/** An occurrence from before the item existed is not worth a question, unless it is recent. */
function shouldRequestConfirmation({ occurrence }: Candidate, today: Day): boolean {
  return isTracked(occurrence) || occurrence.day >= addDays(today, -MAX_DISTANCE_DAYS);
}

/** Pairs the occurrences that have no transaction with the transactions that pay no occurrence. */
export function* matchPayments(source: BillSource): Steps<PaymentMatches> {
  const { today } = source;
  const moneyItems = source.items.filter(({ kind }) => isMoneyKind(kind));
  if (moneyItems.length === 0) return { clear: [], doubtful: [] };
  const range = { start: addDays(today, -HISTORY_DAY_COUNT - MAX_DISTANCE_DAYS), end: today };
  const index = yield* createMatchIndex(source, range);
  const query = {
    rangeStart: addDays(today, -HISTORY_DAY_COUNT),
    rangeEnd: addDays(today, MAX_DISTANCE_DAYS),
    timeZone: source.timeZone,
  };

  // An automatic payment that lost its transaction is reopened first: see `listOrphanedPayments`.
  const isTransactionMissing = createMissingTransactionTest(source.ledger);
  const needsTransaction = ({ payment }: Occurrence): boolean =>
    payment?.transactionId === undefined ||
    (!payment.isAutomatic && isTransactionMissing(payment.transactionId));

  const candidates: Candidate[] = [];
  const overdue: Occurrence[] = [];
  for (const series of listSeries(moneyItems)) {
    const occurrences = listOccurrences({ items: series, ...query });
    const profiles = new Map<CalendarItem, SeriesProfile>();
    for (const occurrence of occurrences) {
      if (!needsTransaction(occurrence)) continue;
      if (getPaymentStatus(occurrence, today) === 'overdue') overdue.push(occurrence);
      const profile =
        profiles.get(occurrence.item) ?? createProfile(occurrence.item, occurrences, index);
      profiles.set(occurrence.item, profile);
      candidates.push(...listCandidates(occurrence, profile, index, source));
      yield;
    }
  }

  const pairs = selectPairs(candidates);
  const pairedKeys = new Set(pairs.map(({ occurrence }) => occurrence.key));
  const competitors = candidates.filter(
    ({ confidence, occurrence }) => confidence === 'clear' && !pairedKeys.has(occurrence.key),
  );
  const unpairedOverdue = overdue.filter(({ key }) => !pairedKeys.has(key));
  const matches: PaymentMatches = { clear: [], doubtful: [] };
  for (const pair of pairs) {
    const { occurrence, transaction, confidence } = pair;
    if (confidence === 'clear' && !isAmbiguous(pair, competitors, unpairedOverdue)) {
      matches.clear.push({ occurrence, transaction });
    } else if (shouldRequestConfirmation(pair, today)) {
      matches.doubtful.push({ occurrence, transaction });
    }
    yield;
  }
  return matches;
}
