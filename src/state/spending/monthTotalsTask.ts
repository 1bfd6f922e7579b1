import { yieldToEventLoop } from '../../database/yieldToEventLoop';
import { groupTransactions, isGrouped } from '../../domain/spending/groupTransactions';
import type { Transaction } from '../../domain/transactions/transaction';
import { useDataStore } from '../dataStore';

function findUngroupedMonth(): readonly Transaction[] | undefined {
  return Object.values(useDataStore.getState().transactionsByMonth).find(
    (transactions) => !isGrouped(transactions),
  );
}

/** Fills the cache of `groupTransactions`, one month per event loop turn, until no month is left. */
export async function prepareMonthTotals(): Promise<void> {
  for (let transactions = findUngroupedMonth(); transactions; transactions = findUngroupedMonth()) {
    await yieldToEventLoop();
    groupTransactions(transactions);
  }
}

/** Keeps the totals of every loaded month ready, so that no tap has to read years of transactions. */
export function startMonthTotals(): () => void {
  let isRunning = false;

  async function prepareIfIdle(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    await prepareMonthTotals();
    isRunning = false;
  }

  void prepareIfIdle();
  return useDataStore.subscribe(({ transactionsByMonth }, previous) => {
    if (transactionsByMonth !== previous.transactionsByMonth) void prepareIfIdle();
  });
}
