import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { splitIntoChunks } from '../../../src/domain/lists/splitIntoChunks';
import { lockActiveUser } from '../core/userDocuments';

const BATCH_SIZE = 400;
const PARALLEL_TASK_COUNT = 4;

/** Runs one transaction for each item, a few at a time. None commits once the user is being deleted. */
export async function runUserTransactions<Item>(
  firestore: Firestore,
  userId: string,
  items: readonly Item[],
  runTransaction: (transaction: Transaction, item: Item) => Promise<void> | void,
): Promise<void> {
  for (const group of splitIntoChunks(items, PARALLEL_TASK_COUNT)) {
    // A failure waits for the rest of its group, so that no write lands after the caller releases its lock.
    const results = await Promise.allSettled(
      group.map((item) =>
        firestore.runTransaction(async (transaction) => {
          await lockActiveUser(transaction, firestore, userId);
          await runTransaction(transaction, item);
        }),
      ),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }
}

/** Writes many documents. Each batch is atomic and the whole is not, so writes must be idempotent. */
export function writeInBatches<Item>(
  firestore: Firestore,
  userId: string,
  items: readonly Item[],
  addWrite: (batch: Transaction, item: Item) => void,
): Promise<void> {
  return runUserTransactions(
    firestore,
    userId,
    splitIntoChunks(items, BATCH_SIZE),
    (batch, chunk) => {
      for (const item of chunk) addWrite(batch, item);
    },
  );
}
