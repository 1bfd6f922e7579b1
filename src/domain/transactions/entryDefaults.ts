import type { Account } from '../accounts/account';
import { CATEGORY_IDS, isSpendingCategory, type CategoryId } from '../categories/categoryIds';
import { isUserEntered, type Transaction } from './transaction';
import type { TransactionKind } from './transactionDraft';

const SPENDING_CATEGORIES = CATEGORY_IDS.filter(isSpendingCategory);
const EVERYDAY_ACCOUNT_TYPES = ['checking', 'card', 'cash'];

/** `transfer` here is one side only, for an account of the user's that is not in the app. */
export const CATEGORIES_BY_KIND: Record<TransactionKind, readonly CategoryId[]> = {
  expense: [...SPENDING_CATEGORIES, 'transfer'],
  refund: SPENDING_CATEGORIES,
  income: ['income', 'transfer'],
  transfer: ['transfer'],
};

/** Returns the spending categories, those most used in `recentTransactions` first. */
export function rankCategories(recentTransactions: readonly Transaction[]): CategoryId[] {
  const counts: Partial<Record<CategoryId, number>> = {};
  for (const { category } of recentTransactions) counts[category] = (counts[category] ?? 0) + 1;
  return SPENDING_CATEGORIES.filter((category) => category !== 'other').sort(
    (left, right) => (counts[right] ?? 0) - (counts[left] ?? 0),
  );
}

/** Returns the account of the latest entry by hand, or else the first everyday account. */
export function selectDefaultAccount(
  activeAccounts: readonly Account[],
  recentTransactions: readonly Transaction[],
): Account | undefined {
  const latestEntry = recentTransactions.find(
    (transaction) => isUserEntered(transaction) && transaction.category !== 'transfer',
  );
  return (
    activeAccounts.find((account) => account.id === latestEntry?.accountId) ??
    activeAccounts.find((account) => EVERYDAY_ACCOUNT_TYPES.includes(account.type)) ??
    activeAccounts[0]
  );
}
