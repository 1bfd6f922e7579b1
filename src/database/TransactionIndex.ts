import { getMonth, type Month } from '../domain/dates/day';
import { sumByAccount, type AccountTotals } from '../domain/transactions/sumByAccount';
import type { Transaction } from '../domain/transactions/transaction';

interface MonthChange {
  removed: Transaction[];
  added: Transaction[];
}

/** Orders by date, then by creation time, newest first. */
function compareTransactions(first: Transaction, second: Transaction): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  return second.createdAtMs - first.createdAtMs || (first.id < second.id ? 1 : -1);
}

/** Inserts by binary search, because sorting a whole month again is slow without a JIT. */
function insertSorted(sorted: readonly Transaction[], added: Transaction[]): Transaction[] {
  if (added.length >= sorted.length) return added.concat(sorted).sort(compareTransactions);
  const result = sorted.slice();
  for (const transaction of added) {
    let lowIndex = 0;
    let highIndex = result.length;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >>> 1;
      if (compareTransactions(result[middleIndex]!, transaction) < 0) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    result.splice(lowIndex, 0, transaction);
  }
  return result;
}

/** The visible transactions by id and by month. An update replaces only the changed months. */
export class TransactionIndex {
  private readonly transactionsById = new Map<string, Transaction>();
  transactionsByMonth: Record<Month, readonly Transaction[]> = {};

  /** `accountTotalsByMonth` starts as the stored totals, which stand in until a month is loaded. */
  constructor(public accountTotalsByMonth: Record<Month, AccountTotals>) {}

  get(id: string): Transaction | undefined {
    return this.transactionsById.get(id);
  }

  /** Applies the new value of each id; `undefined` removes the transaction. */
  update(changes: Map<string, Transaction | undefined>): void {
    const changesByMonth = this.recordChanges(changes);
    if (changesByMonth.size === 0) return;

    this.transactionsByMonth = { ...this.transactionsByMonth };
    this.accountTotalsByMonth = { ...this.accountTotalsByMonth };
    for (const [month, { removed, added }] of changesByMonth) {
      const previous = this.transactionsByMonth[month] ?? [];
      const removedSet = new Set(removed);
      const kept = removed.length > 0 ? previous.filter((row) => !removedSet.has(row)) : previous;
      const transactions = insertSorted(kept, added);
      if (transactions.length > 0) {
        this.transactionsByMonth[month] = transactions;
        this.accountTotalsByMonth[month] = sumByAccount(transactions);
      } else {
        delete this.transactionsByMonth[month];
        delete this.accountTotalsByMonth[month];
      }
    }
  }

  /** Drops the stored totals of months that are about to be filled from their transactions. */
  removeStoredTotals(loadedMonths: readonly Month[]): void {
    for (const month of loadedMonths) {
      if (this.transactionsByMonth[month] || !this.accountTotalsByMonth[month]) continue;
      this.accountTotalsByMonth = { ...this.accountTotalsByMonth };
      delete this.accountTotalsByMonth[month];
    }
  }

  private recordChanges(changes: Map<string, Transaction | undefined>): Map<Month, MonthChange> {
    const changesByMonth = new Map<Month, MonthChange>();
    function getMonthChange({ date }: Transaction): MonthChange {
      const month = getMonth(date);
      let change = changesByMonth.get(month);
      if (!change) changesByMonth.set(month, (change = { removed: [], added: [] }));
      return change;
    }

    changes.forEach((transaction, id) => {
      const previous = this.transactionsById.get(id);
      if (previous === transaction) return;
      if (previous) getMonthChange(previous).removed.push(previous);
      if (transaction) {
        getMonthChange(transaction).added.push(transaction);
        this.transactionsById.set(id, transaction);
      } else {
        this.transactionsById.delete(id);
      }
    });
    return changesByMonth;
  }
}
