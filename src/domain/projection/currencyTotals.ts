import { sumByCurrency, type CurrencyAmount } from '../money/sumByCurrency';
import { PLAN_LIMITS, type PlanId } from '../plans/planLimits';
import type { ConvertedTotal, CurrencyConverter } from '../rates/createCurrencyConverter';

export interface CurrencyTotals {
  /** One for each currency: the display currency first, then in alphabetical order. */
  subtotals: CurrencyAmount[];
  /** Whether there are several currencies and the plan has no consolidation. */
  isTotalLocked: boolean;
  /** A single currency is not converted. Null when locked, empty or without any rate. */
  total: (CurrencyAmount & Pick<ConvertedTotal, 'missingCurrencies'>) | null;
}

/** Sums `amounts` per currency, and across currencies where `plan` allows it. */
export function getCurrencyTotals(
  amounts: readonly CurrencyAmount[],
  converter: CurrencyConverter,
  plan: PlanId,
): CurrencyTotals {
  const sums = sumByCurrency(amounts);
  const getSortKey = ({ currency }: CurrencyAmount): string =>
    currency === converter.currency ? '' : currency;
  const subtotals = Object.entries(sums)
    .map(([currency, amountMinor]) => ({ currency, amountMinor }))
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));

  const [first] = subtotals;
  if (subtotals.length < 2) {
    return {
      subtotals,
      isTotalLocked: false,
      total: first ? { ...first, missingCurrencies: [] } : null,
    };
  }
  if (!PLAN_LIMITS[plan].consolidation) return { subtotals, isTotalLocked: true, total: null };
  const { totalMinor, missingCurrencies } = converter.convertTotal(sums);
  const total = { currency: converter.currency, amountMinor: totalMinor, missingCurrencies };
  const isConvertible = missingCurrencies.length < subtotals.length;
  return { subtotals, isTotalLocked: false, total: isConvertible ? total : null };
}
