import type { Account } from '../../domain/accounts/account';
import type { CategoryId } from '../../domain/categories/categoryIds';
import { indexCategoryRules, type CategoryRule } from '../../domain/categories/categoryRule';
import { suggestCategory } from '../../domain/categories/suggestCategory';
import {
  buildForgetMerchantWrites,
  buildRecategorizeWrites,
  buildRememberMerchantWrites,
} from '../../domain/transactions/recategorize';
import type { Transaction } from '../../domain/transactions/transaction';
import {
  commitUndoableWrites,
  commitWrites,
  getTransaction,
  type UndoableChange,
} from '../dataActions';
import { useDataStore } from '../dataStore';
import { getServices } from '../serviceRegistry';

function listCategoryRules(): CategoryRule[] {
  return Object.values(useDataStore.getState().categoryRules);
}

/** Suggests a category with the user's remembered merchants applied. */
export function suggestUserCategory(
  description: string,
  amountMinor: number,
  account: Account,
): CategoryId {
  return suggestCategory({
    description,
    amountMinor,
    country: account.country,
    accountType: account.type,
    rememberedCategories: indexCategoryRules(listCategoryRules()),
  });
}

/** Remembers `category` for the merchant, and gives it to `pastTransactions`. */
export async function rememberMerchant(
  merchantKey: string,
  category: CategoryId,
  pastTransactions: readonly Transaction[] = [],
): Promise<void> {
  const { createId, clock } = getServices();
  const rule = { id: createId(), merchantKey, category, createdAtMs: clock.getNowMs() };
  await commitWrites(merchantKey, [
    ...buildRememberMerchantWrites(rule, listCategoryRules()),
    ...pastTransactions
      .flatMap(({ id }) => getTransaction(id) ?? [])
      .flatMap((transaction) => buildRecategorizeWrites(transaction, category, getTransaction)),
  ]);
}

export function forgetMerchant(merchantKey: string): Promise<UndoableChange> {
  return commitUndoableWrites(
    merchantKey,
    buildForgetMerchantWrites(merchantKey, listCategoryRules()),
  );
}
