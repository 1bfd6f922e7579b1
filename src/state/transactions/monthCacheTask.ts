import { yieldToEventLoop } from '../../database/yieldToEventLoop';
import { groupTransactions, isGrouped } from '../../domain/spending/groupTransactions';
import { getSearchTexts, hasSearchTexts } from '../../domain/transactions/searchIndex';
import type { Transaction } from '../../domain/transactions/transaction';
import { useDataStore } from '../dataStore';

function findUnpreparedMonth(): readonly Transaction[] | undefined {
  return Object.values(useDataStore.getState().transactionsByMonth).find(
    (transactions) => !isGrouped(transactions) || !hasSearchTexts(transactions),
  );
}

/** Builds each month's totals and search index, one month per event loop turn. */
export async function prepareMonthCaches(): Promise<void> {
  for (
    let transactions = findUnpreparedMonth();
    transactions;
    transactions = findUnpreparedMonth()
  ) {
    await yieldToEventLoop();
    groupTransactions(transactions);
    getSearchTexts(transactions);
  }
}

/** Keeps every loaded month prepared, so that no tap or keystroke has to process years of rows. */
export function startMonthCaches(): () => void {
  let isRunning = false;

  async function prepareIfIdle(): Promise<void> {
    if (isRunning) return;
    isRunning = true;
    await prepareMonthCaches();
    isRunning = false;
  }

  void prepareIfIdle();
  return useDataStore.subscribe(({ transactionsByMonth }, previous) => {
    if (transactionsByMonth !== previous.transactionsByMonth) void prepareIfIdle();
  });
}
