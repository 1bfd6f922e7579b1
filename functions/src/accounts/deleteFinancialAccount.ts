import type { Firestore } from 'firebase-admin/firestore';

import { createTombstone, getUserCollection, lockActiveUser } from '../core/userDocuments';
import { deleteAccountStatements } from '../statements/workflow/deleteStatement';
import { StatementStore } from '../statements/workflow/storedStatement';

const PAGE_SIZE = 400;

/**
 * Replaces the account, its transactions and its statements with tombstones. The account goes
 * first, so that nothing new can be added to it. A repeated request resumes the deletion.
 */
export async function deleteFinancialAccount(
  firestore: Firestore,
  userId: string,
  accountId: string,
): Promise<void> {
  const reference = getUserCollection(firestore, userId, 'accounts').doc(accountId);
  await firestore.runTransaction(async (transaction) => {
    await lockActiveUser(transaction, firestore, userId);
    if ((await transaction.get(reference)).exists) transaction.set(reference, createTombstone());
  });

  // A tombstone has no `accountId`, so each page leaves the query's results.
  const pageQuery = getUserCollection(firestore, userId, 'transactions')
    .where('accountId', '==', accountId)
    .select()
    .limit(PAGE_SIZE);
  let deletedCount: number;
  do {
    const page = await pageQuery.get();
    await firestore.runTransaction(async (transaction) => {
      await lockActiveUser(transaction, firestore, userId);
      for (const document of page.docs) transaction.set(document.ref, createTombstone());
    });
    deletedCount = page.size;
  } while (deletedCount === PAGE_SIZE);

  await deleteAccountStatements(new StatementStore(firestore, userId), accountId);
}
