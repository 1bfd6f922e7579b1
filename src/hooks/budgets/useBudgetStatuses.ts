import { useMemo } from 'react';

import { listBudgetStatuses, type BudgetStatus } from '../../domain/budgets/budgetStatus';
import { useDataStore } from '../../state/dataStore';
import { useSpendingSource } from '../spending/useSpendingSource';

/** Returns this month's status of every budget, most used first. */
export function useBudgetStatuses(): BudgetStatus[] {
  const budgets = useDataStore((state) => state.budgets);
  const source = useSpendingSource();
  return useMemo(() => listBudgetStatuses(Object.values(budgets), source), [budgets, source]);
}
