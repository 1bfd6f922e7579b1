import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { writeInBatches } from '../imports/writeInBatches';
import { createTombstone, getUserCollection } from '../core/userDocuments';

/** Keeps a device's stored copy of the history far below the storage limit for one value. */
export const MAX_MESSAGE_COUNT = 200;

export function getChatCollection(firestore: Firestore, userId: string): CollectionReference {
  return getUserCollection(firestore, userId, 'chatMessages');
}

/** Deletes all but the newest `keptCount` messages. */
export async function trimChatHistory(
  firestore: Firestore,
  userId: string,
  keptCount: number,
): Promise<void> {
  // A tombstone has no `createdAtMs`, so the query leaves it out.
  const query = getChatCollection(firestore, userId).orderBy('createdAtMs');
  const excessCount = (await query.count().get()).data().count - keptCount;
  if (excessCount <= 0) return;

  const { docs } = await query.limit(excessCount).select().get();
  await writeInBatches(firestore, userId, docs, (batch, { ref }) =>
    batch.set(ref, createTombstone()),
  );
}
