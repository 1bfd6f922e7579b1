import { z } from 'zod';

import { epochMsSchema, idSchema } from '../validation/fields';
import { categoryIdSchema, type CategoryId } from './categoryIds';
import { MAX_MERCHANT_KEY_LENGTH } from './getMerchantKey';

/** A remembered merchant. Ids are random, so that a tombstone does not reveal the merchant. */
export const categoryRuleSchema = z.object({
  id: idSchema,
  merchantKey: z.string().min(1).max(MAX_MERCHANT_KEY_LENGTH),
  category: categoryIdSchema,
  createdAtMs: epochMsSchema,
});
export type CategoryRule = z.infer<typeof categoryRuleSchema>;

/** Category by merchant key. */
export type RememberedCategories = ReadonlyMap<string, CategoryId>;

/** Two offline devices can each create a rule for one merchant; the later one wins. */
export function indexCategoryRules(rules: readonly CategoryRule[]): RememberedCategories {
  return new Map(
    [...rules]
      .sort((left, right) => left.createdAtMs - right.createdAtMs)
      .map((rule) => [rule.merchantKey, rule.category]),
  );
}
