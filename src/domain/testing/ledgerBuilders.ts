import type { Account } from '../accounts/account';
import type { Ledger } from '../accounts/ledger';
import { getMonth, type Month } from '../dates/day';
import { sumByAccount } from '../transactions/sumByAccount';
import type { Transaction } from '../transactions/transaction';

let transactionCount = 0;

/** Returns a US checking account with the id `checking`. `balanceMinor` is its balance on 2020-01-01. */
export function buildAccount({
  balanceMinor = 0,
  ...fields
}: Partial<Account> & { balanceMinor?: number } = {}): Account {
  return {
    id: 'checking',
    name: 'Checking',
    institution: 'Chase',
    country: 'US',
    currency: 'USD',
    type: 'checking',
    source: 'manual',
    isBusiness: false,
    isArchived: false,
    balance: { amountMinor: balanceMinor, date: '2020-01-01', recordedAtMs: 0 },
    createdAtMs: 0,
    ...fields,
  };
}

/** Returns an expense of USD 10.00 from the account `checking`, with a unique id. */
export function buildTransaction(fields: Partial<Transaction> = {}): Transaction {
  transactionCount += 1;
  return {
    id: `transaction-${transactionCount}`,
    accountId: 'checking',
    date: '2027-01-05',
    amountMinor: -1000,
    currency: 'USD',
    description: 'Lunch',
    category: 'food',
    source: 'manual',
    createdAtMs: 1,
    ...fields,
  };
}

export function buildLedger(transactions: readonly Transaction[] = []): Ledger {
  const transactionsByMonth: Record<Month, Transaction[]> = {};
  for (const transaction of [...transactions].sort((a, b) => b.date.localeCompare(a.date))) {
    (transactionsByMonth[getMonth(transaction.date)] ??= []).push(transaction);
  }
  const accountTotalsByMonth = Object.fromEntries(
    Object.entries(transactionsByMonth).map(([month, rows]) => [month, sumByAccount(rows)]),
  );
  return { transactionsByMonth, accountTotalsByMonth };
}
