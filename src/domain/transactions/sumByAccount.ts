import type { Transaction } from './transaction';

/** The net amount in minor units for each account id. */
export type AccountTotals = Record<string, number>;

export function sumByAccount(transactions: readonly Transaction[]): AccountTotals {
  const totals: AccountTotals = {};
  for (const { accountId, amountMinor } of transactions) {
    totals[accountId] = (totals[accountId] ?? 0) + amountMinor;
  }
  return totals;
}
