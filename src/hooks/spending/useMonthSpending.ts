import { useMemo } from 'react';

import { getMonth } from '../../domain/dates/day';
import { compareSpending, type SpendingComparison } from '../../domain/spending/compareSpending';
import { createMonthPeriod } from '../../domain/spending/period';
import { useSpendingSource } from './useSpendingSource';

/** Returns this month's personal spending against the same days of last month. */
export function useMonthSpending(): SpendingComparison & { currency: string } {
  const source = useSpendingSource();
  return useMemo(() => {
    const comparison = compareSpending(source, createMonthPeriod(getMonth(source.today)));
    return { ...comparison, currency: source.converter.currency };
  }, [source]);
}
