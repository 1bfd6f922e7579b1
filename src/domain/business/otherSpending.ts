import { type CalendarItem, isPayableKind } from '../calendar/calendarItem';
import { listLinkedTransactionIds } from '../calendar/linkCandidates';
import { isSpendingCategory } from '../categories/categoryIds';
import { getMerchantKey } from '../categories/getMerchantKey';
import type { Month } from '../dates/day';
import { sumCashFlow } from '../spending/getCashFlow';
import { filterByScope } from '../spending/spendingSource';
import type { Transaction } from '../transactions/transaction';
import { getMonthlyAverage, toSpendingSource } from './burnRate';
import { type ForecastSource, listBusinessItems } from './forecastEntries';

/** An item is usually newer than its first payments, so those are recognised without a link. */
function createRecurringPredicate(
  items: readonly CalendarItem[],
): (transaction: Transaction) => boolean {
  if (items.length === 0) return () => false;
  const linkedIds = listLinkedTransactionIds(items);
  const merchantKeys = new Set(items.map((item) => item.merchantKey ?? getMerchantKey(item.title)));
  merchantKeys.delete('');
  const amountKeys = new Set(
    items.map((item) => `${item.amountMinor} ${item.currency} ${item.category}`),
  );
  const matchesByDescription = new Map<string, boolean>();

  function hasRecurringMerchant(description: string): boolean {
    const isMatch =
      matchesByDescription.get(description) ?? merchantKeys.has(getMerchantKey(description));
    matchesByDescription.set(description, isMatch);
    return isMatch;
  }

  return ({ id, amountMinor, currency, category, description }) =>
    linkedIds.has(id) ||
    amountKeys.has(`${-amountMinor} ${currency} ${category}`) ||
    hasRecurringMerchant(description);
}

/** Returns the monthly average, over `months`, of the spending that no recurring item accounts for. */
export function getOtherSpendingMinor(source: ForecastSource, months: readonly Month[]): number {
  const isRecurring = createRecurringPredicate(
    listBusinessItems(source).filter(
      ({ kind, rrule }) => isPayableKind(kind) && rrule !== undefined,
    ),
  );
  const monthGroups = months.map((month) => ({
    month,
    groups: filterByScope(toSpendingSource(source), source.transactionsByMonth[month] ?? []).filter(
      (transaction) => isSpendingCategory(transaction.category) && !isRecurring(transaction),
    ),
  }));
  const { spentMinor } = sumCashFlow(source.converter, monthGroups);
  return getMonthlyAverage(Math.max(spentMinor, 0), months.length);
}
