import type { Account } from '../accounts/account';
import { CATEGORY_IDS, isSpendingCategory, type CategoryId } from '../categories/categoryIds';
import { isUserEntered, type Transaction } from './transaction';
import type { TransactionKind } from './transactionDraft';

const SPENDING_CATEGORIES = CATEGORY_IDS.filter(isSpendingCategory);
const SPENDING_ACCOUNT_TYPES = ['checking', 'card', 'cash'];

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

/** Returns the account of the latest entry by hand, or else an everyday one, at home if any. */
export function selectDefaultAccount(
  activeAccounts: readonly Account[],
  recentTransactions: readonly Transaction[],
  homeCountry: string | undefined,
): Account | undefined {
  const latestEntry = recentTransactions.find(
    (transaction) => isUserEntered(transaction) && transaction.category !== 'transfer',
  );
  const spendingAccounts = activeAccounts.filter(({ type }) =>
    SPENDING_ACCOUNT_TYPES.includes(type),
  );
  return (
    activeAccounts.find((account) => account.id === latestEntry?.accountId) ??
    spendingAccounts.find((account) => account.country === homeCountry) ??
    spendingAccounts[0] ??
    activeAccounts[0]
  );
}

/** Lists the categories that all of `transactions` can take: money out is never income. */
export function listAssignableCategories(
  transactions: readonly Transaction[],
): readonly CategoryId[] {
  const hasMoneyOut = transactions.some((transaction) => transaction.amountMinor < 0);
  return hasMoneyOut ? CATEGORIES_BY_KIND.expense : CATEGORY_IDS;
}

/** Returns the category after a change of kind. Only an expense and a refund share theirs. */
export function fitCategoryToKind(
  category: CategoryId,
  oldKind: TransactionKind,
  newKind: TransactionKind,
): CategoryId {
  if (newKind === oldKind) return category;
  if (newKind === 'income' || newKind === 'transfer') return newKind;
  return isSpendingCategory(category) ? category : 'other';
}
