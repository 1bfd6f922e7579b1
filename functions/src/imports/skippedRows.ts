import type { DocumentData, Firestore } from 'firebase-admin/firestore';

import type { Transaction } from '../../../src/domain/transactions/transaction';
import { createTombstone, getUserCollection } from '../core/userDocuments';
import { writeInBatches } from './writeInBatches';

/** Takes the id of a bank row that is not added because the account has it as `counterpart`. */
export function createSkippedRowTombstone(counterpart: Transaction): DocumentData {
  return { ...createTombstone(), counterpartImportId: counterpart.importId };
}

/**
 * Lets a later sync add the bank rows that were skipped in favour of `importId`'s transactions.
 * No device ever had a document under these ids, so the tombstones can be deleted outright.
 */
export async function releaseSkippedRows(
  firestore: Firestore,
  userId: string,
  importId: string,
): Promise<void> {
  const { docs } = await getUserCollection(firestore, userId, 'transactions')
    .where('counterpartImportId', '==', importId)
    .select()
    .get();
  await writeInBatches(firestore, userId, docs, (batch, { ref }) => batch.delete(ref));
}
