import type { Firestore } from 'firebase-admin/firestore';

import { addDays, type DayRange } from '../../../src/domain/dates/day';
import { MATCH_WINDOW_DAYS } from '../../../src/domain/imports/matchEntries';
import { isUserEntered, type Transaction } from '../../../src/domain/transactions/transaction';
import { getUserCollection, readDocuments } from '../core/userDocuments';

/** Lists the account's transactions from `sources` that rows dated within `range` could match. */
export async function listNearbyTransactions(
  firestore: Firestore,
  userId: string,
  {
    accountId,
    range,
    sources,
  }: { accountId: string; range: DayRange; sources: Transaction['source'][] },
): Promise<Transaction[]> {
  const snapshot = await getUserCollection(firestore, userId, 'transactions')
    .where('accountId', '==', accountId)
    .where('source', 'in', sources)
    .where('date', '>=', addDays(range.start, -MATCH_WINDOW_DAYS))
    .where('date', '<=', addDays(range.end, MATCH_WINDOW_DAYS))
    .get();
  return readDocuments<Transaction>(snapshot);
}

/** Whether the user entered the transaction and no bank row has been matched to it yet. */
export function isUnmatchedEntry(transaction: Transaction): boolean {
  return isUserEntered(transaction) && transaction.importId === undefined;
}
