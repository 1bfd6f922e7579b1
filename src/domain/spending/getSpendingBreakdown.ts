import { isSpendingCategory, type CategoryId } from '../categories/categoryIds';
import type { DayRange } from '../dates/day';
import { sumAmounts } from '../money/sumAmounts';
import { normalizeText } from '../text/normalizeText';
import type { TransactionGroup } from './groupTransactions';
import { listMonthGroups, type SpendingSource } from './spendingSource';

export interface SpendingPart {
  /** Money out less refunds. Negative when refunds exceed purchases. */
  spentMinor: number;
}

export interface CategorySpending extends SpendingPart {
  category: CategoryId;
}

export interface CardSpending extends SpendingPart {
  accountId: string;
  /** Absent for the account's spending with no known card. */
  cardLast4: string | undefined;
}

export interface BankSpending extends SpendingPart {
  /** Empty for the accounts that have none. */
  institution: string;
  accountIds: string[];
}

export interface SpendingBreakdown<Part extends SpendingPart> {
  /** Equals both the sum of `parts` and the `spentMinor` of `getCashFlow`. */
  totalMinor: number;
  /** Largest first. */
  parts: Part[];
  /** The currencies that have no rate and are left out, in alphabetical order. */
  missingCurrencies: string[];
}

interface Dimension<Fields> {
  getKey(group: TransactionGroup): string;
  /** Describes the part that contains `group`. Called once for each key. */
  getFields(group: TransactionGroup): Fields;
}

function getBreakdown<Fields>(
  source: SpendingSource,
  range: DayRange,
  { getKey, getFields }: Dimension<Fields>,
): SpendingBreakdown<Fields & SpendingPart> {
  const partsByKey: Record<string, Fields & SpendingPart> = Object.create(null);
  const missingCurrencies = new Set<string>();

  for (const { month, groups } of listMonthGroups(source, range)) {
    const subtotalsByCurrency: Record<string, Record<string, number>> = {};
    for (const group of groups) {
      if (!isSpendingCategory(group.category)) continue;
      const key = getKey(group);
      partsByKey[key] ??= { ...getFields(group), spentMinor: 0 };
      const subtotals = (subtotalsByCurrency[group.currency] ??= Object.create(null));
      subtotals[key] = (subtotals[key] ?? 0) - group.amountMinor;
    }

    for (const [currency, subtotals] of Object.entries(subtotalsByCurrency)) {
      // Sorted keys make the rounding independent of the order of the transactions.
      const keys = Object.keys(subtotals).sort();
      const partsMinor = keys.map((key) => subtotals[key] ?? 0);
      const convertedMinor = source.converter.convertParts(partsMinor, currency, { month });
      if (convertedMinor === null) missingCurrencies.add(currency);
      keys.forEach((key, index) => {
        const part = partsByKey[key];
        if (part) part.spentMinor += convertedMinor?.[index] ?? 0;
      });
    }
  }

  const parts = Object.values(partsByKey)
    .filter((part) => part.spentMinor !== 0)
    .sort((a, b) => b.spentMinor - a.spentMinor);
  return {
    totalMinor: sumAmounts(parts.map((part) => part.spentMinor)),
    parts,
    missingCurrencies: [...missingCurrencies].sort(),
  };
}

export function getSpendingByCategory(
  source: SpendingSource,
  range: DayRange,
): SpendingBreakdown<CategorySpending> {
  return getBreakdown(source, range, {
    getKey: ({ category }) => category,
    getFields: ({ category }) => ({ category }),
  });
}

/** A transaction without its own `cardLast4` counts toward its account's card. */
export function getSpendingByCard(
  source: SpendingSource,
  range: DayRange,
): SpendingBreakdown<CardSpending> {
  const getCardLast4 = (group: TransactionGroup): string | undefined =>
    group.cardLast4 ?? source.accounts[group.accountId]?.cardLast4;
  return getBreakdown(source, range, {
    getKey: (group) => `${group.accountId}/${getCardLast4(group) ?? ''}`,
    getFields: (group) => ({ accountId: group.accountId, cardLast4: getCardLast4(group) }),
  });
}

/** Institution names that differ only in case or accents are one bank. */
export function getSpendingByBank(
  source: SpendingSource,
  range: DayRange,
): SpendingBreakdown<BankSpending> {
  const accounts = Object.values(source.accounts);
  const keysByAccountId = new Map(
    accounts.map(({ id, institution }) => [id, normalizeText(institution).trim()]),
  );
  const getKey = ({ accountId }: TransactionGroup): string => keysByAccountId.get(accountId) ?? '';
  return getBreakdown(source, range, {
    getKey,
    getFields: (group) => ({
      institution: source.accounts[group.accountId]?.institution.trim() ?? '',
      accountIds: accounts
        .filter(({ id }) => keysByAccountId.get(id) === getKey(group))
        .map(({ id }) => id),
    }),
  });
}
