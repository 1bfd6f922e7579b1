import type { DayRange } from '../dates/day';
import { getCashFlow } from './getCashFlow';
import { getComparisonRange, type Period } from './period';
import type { SpendingSource } from './spendingSource';

export interface SpendingComparison {
  spentMinor: number;
  previousRange: DayRange;
  previousSpentMinor: number;
  /** `spentMinor` minus `previousSpentMinor`. */
  differenceMinor: number;
  /** The currencies that have no rate and are left out of `spentMinor`. */
  missingCurrencies: string[];
}

/** Compares the spending of `period` with the same days of the period before it. */
export function compareSpending(source: SpendingSource, period: Period): SpendingComparison {
  const { spentMinor, missingCurrencies } = getCashFlow(source, period);
  const previousRange = getComparisonRange(period, source.today);
  const previousSpentMinor = getCashFlow(source, previousRange).spentMinor;
  return {
    spentMinor,
    previousRange,
    previousSpentMinor,
    differenceMinor: spentMinor - previousSpentMinor,
    missingCurrencies,
  };
}
