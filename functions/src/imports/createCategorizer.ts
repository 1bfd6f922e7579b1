import type { Firestore } from 'firebase-admin/firestore';

import type { Account } from '../../../src/domain/accounts/account';
import type { CategoryId } from '../../../src/domain/categories/categoryIds';
import { indexCategoryRules, type CategoryRule } from '../../../src/domain/categories/categoryRule';
import { suggestCategory } from '../../../src/domain/categories/suggestCategory';
import { getUserCollection, readDocuments } from '../core/userDocuments';

export type Categorizer = (row: { description: string; amountMinor: number }) => CategoryId;

/** Returns a function that categorises the account's rows, with the user's remembered merchants. */
export async function createCategorizer(
  firestore: Firestore,
  userId: string,
  { country, type }: Pick<Account, 'country' | 'type'>,
): Promise<Categorizer> {
  const rules = readDocuments<CategoryRule>(
    await getUserCollection(firestore, userId, 'categoryRules').get(),
  );
  const rememberedCategories = indexCategoryRules(rules);
  return ({ description, amountMinor }) =>
    suggestCategory({ description, amountMinor, country, accountType: type, rememberedCategories });
}
