import { BUDGET_CATEGORIES } from '../../domain/budgets/budget';
import type { CategoryId } from '../../domain/categories/categoryIds';
import { useDataStore } from '../../state/dataStore';

/** Returns the spending categories that have no budget yet. */
export function useAvailableCategories(): CategoryId[] {
  const budgets = useDataStore((state) => state.budgets);
  return BUDGET_CATEGORIES.filter((category) => !budgets[category]);
}
