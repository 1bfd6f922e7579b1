import type { Account } from '../accounts/account';
import type { CalendarItem } from '../calendar/calendarItem';
import { listLinkedTransactionIds } from '../calendar/linkCandidates';
import type { Occurrence } from '../calendar/occurrences';
import type { DayRange } from '../dates/day';
import { appendToGroup } from '../lists/groupBy';
import type { BillSource } from './billSource';
import { getPayeeKey, groupByPayee, type PayeeEntry } from './payeeIndex';
import { comparePayee, type SeriesProfile } from './rateMatch';
import type { Steps } from './steps';

export interface MatchIndex {
  /** The transactions that pay nothing yet, by epoch day. */
  unlinkedByDay: Map<number, PayeeEntry[]>;
  linkedById: Map<string, PayeeEntry>;
  minGapDaysByGroup: Map<string, number>;
  payeeKeys: Set<string>;
  accountsById: Map<string, Account>;
}

export function* createMatchIndex(
  { accounts, ledger, items }: BillSource,
  range: DayRange,
): Steps<MatchIndex> {
  const groups = yield* groupByPayee(ledger, range);
  const linkedIds = listLinkedTransactionIds(items);
  const index: MatchIndex = {
    unlinkedByDay: new Map(),
    linkedById: new Map(),
    minGapDaysByGroup: new Map(),
    payeeKeys: new Set(),
    accountsById: new Map(accounts.map((account) => [account.id, account])),
  };
  for (const [groupKey, entries] of groups) {
    let minGapDays = Infinity;
    let previousDay = -Infinity;
    for (const entry of entries) {
      minGapDays = Math.min(minGapDays, entry.epochDay - previousDay);
      previousDay = entry.epochDay;
      if (linkedIds.has(entry.transaction.id)) index.linkedById.set(entry.transaction.id, entry);
      else appendToGroup(index.unlinkedByDay, entry.epochDay, entry);
    }
    index.minGapDaysByGroup.set(groupKey, minGapDays);
    index.payeeKeys.add(entries[0]?.payeeKey ?? '');
    yield;
  }
  return index;
}

export function createProfile(
  item: CalendarItem,
  occurrences: Occurrence[],
  index: MatchIndex,
): SeriesProfile {
  const linkedEntries = occurrences.flatMap(
    ({ payment }) => index.linkedById.get(payment?.transactionId ?? '') ?? [],
  );
  const titleKey = getPayeeKey(item.title);
  // A transaction that was recorded from the item carries its title, not the payee's name.
  const linkedKeys = linkedEntries
    .map(({ payeeKey }) => payeeKey)
    .filter((key) => key !== titleKey);
  const lastPaid = linkedEntries.at(-1)?.transaction;
  const keys = {
    payeeKeys: [...new Set([item.merchantKey ?? '', ...linkedKeys])].filter(Boolean),
    titleKey,
  };
  return {
    ...keys,
    relatedKeys: new Set(
      [...index.payeeKeys].filter((payeeKey) => comparePayee(keys, { payeeKey }) !== 'different'),
    ),
    accountIds: linkedEntries.map(({ transaction }) => transaction.accountId),
    lastPaidMinor: lastPaid && Math.abs(lastPaid.amountMinor),
  };
}
