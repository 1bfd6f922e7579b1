import { z } from 'zod';

import { CATEGORY_IDS, categoryIdSchema, isSpendingCategory } from '../categories/categoryIds';
import { amountMinorSchema, currencySchema, epochMsSchema, idSchema } from '../validation/fields';

export const DEFAULT_ALERT_AT_PERCENT = 80;
export const LIMIT_PERCENT = 100;
export const BUDGET_CATEGORIES = CATEGORY_IDS.filter(isSpendingCategory);

export const thresholdPercentSchema = z.int().min(1).max(LIMIT_PERCENT);

export const budgetSchema = z.object({
  /** Equals `category`, so that two offline devices cannot create two budgets for one category. */
  id: idSchema,
  category: categoryIdSchema.refine(isSpendingCategory),
  monthlyLimitMinor: amountMinorSchema.positive(),
  currency: currencySchema,
  alertAtPercent: thresholdPercentSchema,
  createdAtMs: epochMsSchema,
});
export type Budget = z.infer<typeof budgetSchema>;
export type BudgetFields = Omit<Budget, 'id' | 'createdAtMs'>;
