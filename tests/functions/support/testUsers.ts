import { randomUUID } from 'node:crypto';

import { createCoreServices } from '../../../functions/src/core/serverServices';
import {
  getUserCollection,
  getUserReference,
  readDocuments,
  withUpdatedAt,
} from '../../../functions/src/core/userDocuments';
import { TEST_USER_FIELDS } from '../../../src/domain/testing/testUserFields';

export const TEST_NOW_MS = Date.parse('2027-01-11T15:00:00Z');

/** The emulators' Firestore and Auth, with a fixed clock. */
export function createTestServices(nowMs = TEST_NOW_MS) {
  return { ...createCoreServices(), getNowMs: () => nowMs };
}

/** Writes a user document with a unique id, and `documents` as lists keyed by collection name. */
export async function createTestUser(fields = {}, documents = {}) {
  const { firestore } = createCoreServices();
  const user = { ...TEST_USER_FIELDS, id: randomUUID(), ...fields };
  const batch = firestore.batch().set(getUserReference(firestore, user.id), withUpdatedAt(user));
  for (const [collectionName, list] of Object.entries(documents)) {
    for (const document of list) {
      batch.set(
        getUserCollection(firestore, user.id, collectionName).doc(document.id),
        withUpdatedAt(document),
      );
    }
  }
  await batch.commit();
  return user;
}

/** Lists a collection's documents, without tombstones. */
export async function listUserDocuments(userId, collectionName) {
  return readDocuments(
    await getUserCollection(createCoreServices().firestore, userId, collectionName).get(),
  );
}

/** Runs a callable in this process. It rejects with an HttpsError whose `details.code` is the error code. */
export function runCallable(callable, userId, data) {
  return callable.run({ auth: userId && { uid: userId }, data });
}
