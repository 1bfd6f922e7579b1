import type { Firestore } from 'firebase-admin/firestore';

import type { BankServices } from '../banks/bankServices';
import { revokeAllConnections } from '../banks/disconnectBank';
import type { BillingServices } from '../billing/billingProvider';
import { requestCancellation } from '../billing/requestCancellation';
import { logError } from '../core/logError';
import { getUserReference, withUpdatedAt } from '../core/userDocuments';
import { deleteAuthUser, markAuthUserAsDeleting } from './authUserDeletion';
import { getPendingDeletions, listInterruptedUserIds } from './pendingDeletions';

export type DeletionServices = BankServices & BillingServices;

/** The default of 500 a second would take 100 seconds for 50,000 transactions. */
const DELETES_PER_SECOND = 5_000;

/** The rules and every other callable refuse the user from this commit on. */
async function markUserAsDeleting(
  firestore: Firestore,
  userId: string,
  nowMs: number,
): Promise<void> {
  const reference = getUserReference(firestore, userId);
  await firestore.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(reference);
    if (exists) transaction.update(reference, withUpdatedAt({ isDeleting: true }));
    transaction.set(getPendingDeletions(firestore).doc(userId), { startedAtMs: nowMs });
  });
}

/** Deletes the user's subcollections at any depth, and top-level documents with their `userId`. */
async function deleteRecords(firestore: Firestore, userId: string): Promise<void> {
  const writer = firestore.bulkWriter({
    throttling: { initialOpsPerSecond: DELETES_PER_SECOND, maxOpsPerSecond: DELETES_PER_SECOND },
  });
  for (const collection of await getUserReference(firestore, userId).listCollections()) {
    await firestore.recursiveDelete(collection, writer);
  }
  for (const collection of await firestore.listCollections()) {
    const { docs } = await collection.where('userId', '==', userId).select().get();
    await Promise.all(docs.map(({ ref }) => firestore.recursiveDelete(ref, writer)));
  }
  await writer.close();
}

/** Every step is idempotent and the sign-in goes last, so a retry finishes an interrupted run. */
export async function deleteUser(services: DeletionServices, userId: string): Promise<void> {
  const { auth, firestore } = services;
  await markUserAsDeleting(firestore, userId, services.getNowMs());
  await markAuthUserAsDeleting(auth, userId);
  await Promise.all([
    revokeAllConnections(services, userId),
    requestCancellation(services, userId),
  ]);
  // `recursiveDelete` removes a parent even when a child fails, so the marker gets its own pass.
  // That pass also removes what a request in flight wrote during the first.
  await deleteRecords(firestore, userId);
  await firestore.recursiveDelete(getUserReference(firestore, userId));
  await deleteAuthUser(auth, userId);
  await getPendingDeletions(firestore).doc(userId).delete();
}

/** A deletion that fails again is logged and left for the next run. */
export async function finishInterruptedDeletions(services: DeletionServices): Promise<void> {
  for (const userId of await listInterruptedUserIds(services.firestore, services.getNowMs())) {
    await deleteUser(services, userId).catch((error) => logError('deletionRetry', error));
  }
}
