import type { CategoryId } from '../categories/categoryIds';
import type { Transaction } from '../transactions/transaction';

/** The net amount of the transactions that agree in every other field of this type. */
export type TransactionGroup = Pick<
  Transaction,
  'accountId' | 'currency' | 'category' | 'cardLast4' | 'isBusiness' | 'amountMinor'
>;

const groupsByArray = new WeakMap<readonly Transaction[], TransactionGroup[]>();

function computeGroups(transactions: readonly Transaction[]): TransactionGroup[] {
  const groups: TransactionGroup[] = [];
  // Nested lookups avoid building a key string for each row, which dominates without a JIT.
  const index = new Map<string, Partial<Record<CategoryId, TransactionGroup[]>>>();
  for (const {
    accountId,
    currency,
    category,
    cardLast4,
    isBusiness,
    amountMinor,
  } of transactions) {
    let groupsByCategory = index.get(accountId);
    if (groupsByCategory === undefined) {
      groupsByCategory = {};
      index.set(accountId, groupsByCategory);
    }
    const candidates = (groupsByCategory[category] ??= []);
    const group = candidates.find(
      (candidate) =>
        candidate.cardLast4 === cardLast4 &&
        candidate.isBusiness === isBusiness &&
        candidate.currency === currency,
    );
    if (group === undefined) {
      const newGroup = { accountId, currency, category, cardLast4, isBusiness, amountMinor };
      candidates.push(newGroup);
      groups.push(newGroup);
    } else {
      group.amountMinor += amountMinor;
    }
  }
  return groups;
}

/** Groups the immutable array `transactions`. The result is cached for as long as the array lives. */
export function groupTransactions(
  transactions: readonly Transaction[],
): readonly TransactionGroup[] {
  let groups = groupsByArray.get(transactions);
  if (groups === undefined) {
    groups = computeGroups(transactions);
    groupsByArray.set(transactions, groups);
  }
  return groups;
}

/** Whether `groupTransactions` has a cached result for `transactions`. */
export function isGrouped(transactions: readonly Transaction[]): boolean {
  return groupsByArray.has(transactions);
}
