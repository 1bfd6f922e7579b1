import {
  FieldValue,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import { AppError } from '../../../src/domain/errors/AppError';
import type { User } from '../../../src/domain/users/user';

export function getUserReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}

export function getUserCollection(
  firestore: Firestore,
  userId: string,
  collectionName: string,
): CollectionReference {
  return getUserReference(firestore, userId).collection(collectionName);
}

/** Returns the fields to write: without `id`, and with the `updatedAt` by which devices pull. */
export function withUpdatedAt(document: object): DocumentData {
  const { id: _id, ...fields } = document as DocumentData;
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

/** Set this in place of deleting a synced document, or devices never learn of the deletion. */
export function createTombstone(): DocumentData {
  return withUpdatedAt({ isDeleted: true });
}

/** Returns the document with its `id`, or `undefined` when it is absent or a tombstone. */
export function readDocument<Document>(snapshot: DocumentSnapshot): Document | undefined {
  const data = snapshot.data();
  if (!data || data.isDeleted) return undefined;
  const { updatedAt: _updatedAt, ...fields } = data;
  return { ...fields, id: snapshot.id } as Document;
}

export function readDocuments<Document>(snapshot: QuerySnapshot): Document[] {
  return snapshot.docs.flatMap((document) => readDocument<Document>(document) ?? []);
}

/** Throws `common/user-deleted` unless the user exists and no deletion is under way. */
export function readActiveUser(snapshot: DocumentSnapshot): User {
  const user = readDocument<User>(snapshot);
  if (!user || user.isDeleting) throw new AppError('common/user-deleted');
  return user;
}

/** Reads the user inside `transaction`, so that it cannot commit after a deletion or plan change. */
export async function lockActiveUser(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
): Promise<User> {
  return readActiveUser(await transaction.get(getUserReference(firestore, userId)));
}
