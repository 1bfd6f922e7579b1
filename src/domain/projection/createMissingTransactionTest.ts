import type { Ledger } from '../accounts/ledger';
import type { Transaction } from '../transactions/transaction';

const idCache = new WeakMap<readonly Transaction[], Set<string>>();

function getTransactionIds(transactions: readonly Transaction[]): Set<string> {
  const ids = idCache.get(transactions) ?? new Set(transactions.map(({ id }) => id));
  idCache.set(transactions, ids);
  return ids;
}

/** Returns a test for whether no loaded month of `ledger` holds a transaction id. */
export function createMissingTransactionTest(ledger: Ledger): (id: string) => boolean {
  // Newest first, so that the search for a recent payment does not index the older months.
  const months = Object.keys(ledger.transactionsByMonth).sort().reverse();
  return (id) =>
    !months.some((month) => getTransactionIds(ledger.transactionsByMonth[month] ?? []).has(id));
}
