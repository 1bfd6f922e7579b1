import { isSpendingCategory, type CategoryId } from '../categories/categoryIds';
import type { Transaction } from '../transactions/transaction';

/** The net amount of the transactions that agree in every other field of this type. */
export type TransactionGroup = Pick<
  Transaction,
  'accountId' | 'currency' | 'category' | 'cardLast4' | 'isBusiness' | 'amountMinor'
>;

/** Two levels of detail, both of which add up to the same transactions. */
export interface TransactionGroups {
  detailed: readonly TransactionGroup[];
  /** Without cards, and with every spending category as `other`: enough for income and spending totals. */
  coarse: readonly TransactionGroup[];
}

const groupsByArray = new WeakMap<readonly Transaction[], TransactionGroups>();

function mergeGroups(transactions: readonly TransactionGroup[]): TransactionGroup[] {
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

function toCoarseGroup(group: TransactionGroup): TransactionGroup {
  const category = isSpendingCategory(group.category) ? 'other' : group.category;
  return { ...group, category, cardLast4: undefined };
}

/** Groups the immutable array `transactions`. The result is cached for as long as the array lives. */
export function groupTransactions(transactions: readonly Transaction[]): TransactionGroups {
  let groups = groupsByArray.get(transactions);
  if (groups === undefined) {
    const detailed = mergeGroups(transactions);
    groups = { detailed, coarse: mergeGroups(detailed.map(toCoarseGroup)) };
    groupsByArray.set(transactions, groups);
  }
  return groups;
}

/** Whether `groupTransactions` has a cached result for `transactions`. */
export function isGrouped(transactions: readonly Transaction[]): boolean {
  return groupsByArray.has(transactions);
}
