import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { deleteUserCallable } from '../../../src/domain/privacy/privacyCallables';

/**
 * One document per unfinished deletion, with the user's id and `startedAtMs`. It outlasts the user
 * document, so that a run that dies before the Auth user is removed can be found too.
 */
export function getPendingDeletions(firestore: Firestore): CollectionReference {
  return firestore.collection('pendingDeletions');
}

/** Lists the users whose deletion started longer ago than its request can run. */
export async function listInterruptedUserIds(
  firestore: Firestore,
  nowMs: number,
): Promise<string[]> {
  const { docs } = await getPendingDeletions(firestore)
    .where('startedAtMs', '<', nowMs - deleteUserCallable.timeoutMs)
    .get();
  return docs.map(({ id }) => id);
}
