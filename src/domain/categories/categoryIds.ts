import { z } from 'zod';

export const CATEGORY_IDS = [
  'food',
  'groceries',
  'transport',
  'housing',
  'utilities',
  'shopping',
  'health',
  'entertainment',
  'subscriptions',
  'travel',
  'education',
  'insurance',
  'taxes',
  'fees',
  'cash',
  'gifts',
  'income',
  'transfer',
  'other',
] as const;

export const categoryIdSchema = z.enum(CATEGORY_IDS);
export type CategoryId = z.infer<typeof categoryIdSchema>;

/** A positive amount in a spending category is a refund. */
export function isSpendingCategory(category: CategoryId): boolean {
  return category !== 'income' && category !== 'transfer';
}
