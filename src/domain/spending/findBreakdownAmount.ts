import type { TransactionFilter } from '../transactions/filterTransactions';
import {
  getSpendingByBank,
  getSpendingByCard,
  getSpendingByCategory,
} from './getSpendingBreakdown';
import type { SpendingSource } from './spendingSource';

/**
 * Returns the amount of the category, card or bank whose transactions `filter` selects, or
 * undefined when it selects no single part of a breakdown. A part carries its share of the total's
 * rounding, so converting its transactions separately can differ by a few minor units.
 */
export function findBreakdownAmount(
  source: SpendingSource,
  filter: TransactionFilter,
): number | undefined {
  const { range, categories = [], accountIds = [], cardLast4, scope = 'all' } = filter;
  if (range === undefined) return undefined;
  const scopedSource = { ...source, scope };

  if (categories.length === 1 && accountIds.length === 0 && cardLast4 === undefined) {
    const { parts } = getSpendingByCategory(scopedSource, range);
    return parts.find((part) => part.category === categories[0])?.spentMinor;
  }
  if (categories.length > 0 || accountIds.length === 0) return undefined;

  const isSelection = (partAccountIds: string[]): boolean =>
    partAccountIds.length === accountIds.length &&
    partAccountIds.every((id) => accountIds.includes(id));
  if (cardLast4 === undefined) {
    const { parts } = getSpendingByBank(scopedSource, range);
    return parts.find((part) => isSelection(part.accountIds))?.spentMinor;
  }
  const { parts } = getSpendingByCard(scopedSource, range);
  return parts.find(
    (part) => isSelection([part.accountId]) && (part.cardLast4 ?? null) === cardLast4,
  )?.spentMinor;
}
