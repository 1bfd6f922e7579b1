import { type CalendarItem, isMoneyKind } from '../calendar/calendarItem';
import { listLinkedTransactionIds } from '../calendar/linkCandidates';
import { getScheduleEnd } from '../calendar/schedule';
import { addDays, type Day, toEpochDay } from '../dates/day';
import { getLowerMedian } from '../lists/getLowerMedian';
import { groupBy } from '../lists/groupBy';
import { isSpendingAccount } from '../projection/projectionSource';
import { isImported } from '../transactions/transaction';
import type { BillSource } from './billSource';
import { getYearlyCount } from './cadence';
import { getRecurringDismissalId } from './dismissalIds';
import { fitSchedule } from './fitSchedule';
import { type AccountHistory, isRecurring } from './isRecurring';
import type { PaymentMatch } from './matchPayments';
import { getPayeeKey, groupByPayee, type PayeeEntry } from './payeeIndex';
import { comparePayee } from './rateMatch';
import { createSuggestion, type RecurringSuggestion } from './recurringSuggestion';
import type { Steps } from './steps';

/** Two years and a margin, in which a yearly charge appears twice. */
const HISTORY_DAY_COUNT = 750;
/** Only the latest payments are fitted, so that an old price or day does not count. */
const FITTED_PAYMENT_COUNT = 8;
/** A series has ended when the account's data reaches this far past its next payment. */
const GRACE_DAYS = 6;
/** An account without newer data says too little about today. */
const MAX_DATA_AGE_DAYS = 120;
const SAME_ITEM_TOLERANCE = 0.25;
const THREE_PAYMENT_HISTORY_DAYS = 75;

interface AccountSpan extends AccountHistory {
  lastEpochDay: number;
}

function* measureAccounts(groups: Iterable<PayeeEntry[]>): Steps<Map<string, AccountSpan>> {
  const sums = new Map<string, { firstDay: number; lastDay: number; outflowMinor: number }>();
  for (const entries of groups) {
    for (const { transaction, epochDay } of entries) {
      const sum = sums.get(transaction.accountId) ?? {
        firstDay: epochDay,
        lastDay: epochDay,
        outflowMinor: 0,
      };
      sums.set(transaction.accountId, sum);
      sum.firstDay = Math.min(sum.firstDay, epochDay);
      sum.lastDay = Math.max(sum.lastDay, epochDay);
      sum.outflowMinor += Math.max(0, -transaction.amountMinor);
    }
    yield;
  }
  return new Map(
    [...sums].map(([accountId, { firstDay, lastDay, outflowMinor }]) => {
      const dayCount = lastDay - firstDay + 1;
      const monthlyOutflowMinor = outflowMinor / Math.max(1, dayCount / 30);
      return [accountId, { dayCount, monthlyOutflowMinor, lastEpochDay: lastDay }];
    }),
  );
}

function findSeries(
  entries: PayeeEntry[],
  span: AccountSpan,
  isSharedPayee: boolean,
): RecurringSuggestion | undefined {
  const latest = entries.at(-1)?.transaction;
  // One entry that the user typed says nothing about the rest of the month.
  if (!latest || (entries.length === 1 && !isImported(latest))) return undefined;
  const fit = fitSchedule(entries.slice(-FITTED_PAYMENT_COUNT));
  if (!fit || !isRecurring(fit, latest.category, span)) return undefined;
  const suggestion = createSuggestion(fit, isSharedPayee);
  const isActive =
    suggestion && toEpochDay(suggestion.followingDay) + GRACE_DAYS >= span.lastEpochDay;
  return isActive ? suggestion : undefined;
}

/** Leaves out amounts far from the usual one, such as a bonus or a joining fee. */
function omitOutliers(entries: PayeeEntry[]): PayeeEntry[] {
  const recentEntries = entries.slice(-FITTED_PAYMENT_COUNT);
  const medianMinor = getLowerMedian(
    recentEntries.map(({ transaction }) => transaction.amountMinor),
  );
  const inlierEntries = recentEntries.filter(
    ({ transaction }) => Math.abs(transaction.amountMinor / medianMinor - 1) <= SAME_ITEM_TOLERANCE,
  );
  const outlierCount = recentEntries.length - inlierEntries.length;
  return outlierCount > 0 && outlierCount * 3 <= inlierEntries.length ? inlierEntries : [];
}

function listEqualAmountGroups(entries: PayeeEntry[], span: AccountSpan): PayeeEntry[][] {
  const groups = groupBy(entries, ({ transaction }) => transaction.amountMinor);
  // Among a payee's many charges, two equal ones are chance, except in a subscription store.
  const isStore = entries.at(-1)?.transaction.category === 'subscriptions';
  const minCount = isStore && span.dayCount < THREE_PAYMENT_HISTORY_DAYS ? 2 : 3;
  return [...groups.values()].filter((group) => group.length >= minCount);
}

function* findPayeeSeries(entries: PayeeEntry[], span: AccountSpan): Steps<RecurringSuggestion[]> {
  const series = findSeries(entries, span, false) ?? findSeries(omitOutliers(entries), span, false);
  if (series) return [series];
  const suggestions: RecurringSuggestion[] = [];
  for (const group of listEqualAmountGroups(entries, span)) {
    yield;
    const suggestion = group.length < entries.length ? findSeries(group, span, true) : undefined;
    if (suggestion) suggestions.push(suggestion);
  }
  return suggestions;
}

function isSameSeries(item: CalendarItem, suggestion: RecurringSuggestion, today: Day): boolean {
  const { content, payments, id, dismissalId } = suggestion;
  const entry = payments.at(-1)?.entry;
  if (!entry || !isMoneyKind(item.kind) || (item.kind === 'payday') !== (content.kind === 'payday'))
    return false;
  const keys = {
    payeeKeys: item.merchantKey ? [item.merchantKey] : [],
    titleKey: getPayeeKey(item.title),
  };
  const payee = comparePayee(keys, entry);
  if (payee === 'different' || (getScheduleEnd(item) ?? today) < today) return false;
  if (payee === 'same' && id !== dismissalId) return true;
  const deviation = Math.abs((item.amountMinor ?? content.amountMinor) / content.amountMinor - 1);
  return deviation <= SAME_ITEM_TOLERANCE;
}

function isDismissed(
  { dismissals }: BillSource,
  entries: PayeeEntry[],
  suggestion: RecurringSuggestion,
): boolean {
  const { groupKey = '' } = entries[0] ?? {};
  const amounts = suggestion.payments.map(({ entry }) => entry.transaction.amountMinor);
  return [undefined, ...amounts].some(
    (amountMinor) => dismissals[getRecurringDismissalId(groupKey, amountMinor)],
  );
}

function getYearlyAmount({ content }: RecurringSuggestion): number {
  return content.amountMinor * getYearlyCount(content);
}

/**
 * Finds the recurring charges and income that are not on the calendar: paydays first, then the most
 * costly. A transaction in `matches` belongs to an item already.
 */
export function* detectRecurring(
  source: BillSource,
  matches: readonly PaymentMatch[],
): Steps<RecurringSuggestion[]> {
  const { ledger, items, accounts, today } = source;
  const groups = yield* groupByPayee(ledger, {
    start: addDays(today, -HISTORY_DAY_COUNT),
    end: today,
  });
  const spans = yield* measureAccounts(groups.values());
  const claimedIds = listLinkedTransactionIds(items);
  for (const { transaction } of matches) claimedIds.add(transaction.id);

  const suggestions: RecurringSuggestion[] = [];
  for (const entries of groups.values()) {
    yield;
    const latest = entries.at(-1);
    const account = accounts.find(({ id }) => id === latest?.transaction.accountId);
    const span = account && spans.get(account.id);
    if (!latest || !span || account.isArchived || latest.payeeKey === '') continue;
    if (toEpochDay(today) - span.lastEpochDay > MAX_DATA_AGE_DAYS) continue;
    const { amountMinor, category } = latest.transaction;
    if (
      amountMinor >= 0 &&
      (amountMinor === 0 || category !== 'income' || !isSpendingAccount(account))
    )
      continue;

    for (const suggestion of yield* findPayeeSeries(entries, span)) {
      yield;
      const isKnown =
        suggestion.payments.some(({ entry }) => claimedIds.has(entry.transaction.id)) ||
        isDismissed(source, entries, suggestion) ||
        items.some((item) => isSameSeries(item, suggestion, today));
      if (!isKnown) suggestions.push(suggestion);
    }
  }
  const getRank = ({ content }: RecurringSuggestion): number => Number(content.kind !== 'payday');
  return suggestions.sort(
    (left, right) =>
      getRank(left) - getRank(right) || getYearlyAmount(right) - getYearlyAmount(left),
  );
}
