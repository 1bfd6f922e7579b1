import {
  arrayRemove,
  arrayUnion,
  collection,
  deleteField,
  doc,
  documentId,
  FieldPath,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  startAt,
  Timestamp,
  where,
  writeBatch,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type WriteBatch as FirestoreBatch,
} from 'firebase/firestore/lite';

import { FX_RATES_COLLECTION } from '../../domain/rates/fxRate';
import type { CollectionName } from '../../domain/sync/collections';
import type { Write } from '../../domain/sync/writes';
import { runFirestoreRequest } from './firestoreErrors';
import type { Cursor, DeviceState, RemoteDatabase, RemoteDocument } from './remoteDatabase';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_FILTER_VALUES = 30;

function toRemoteDocument(snapshot: QueryDocumentSnapshot): RemoteDocument {
  const { id } = snapshot;
  const { updatedAt, isDeleted, ...fields } = snapshot.data();
  const { seconds, nanoseconds } = updatedAt as Timestamp;
  return {
    id,
    document: isDeleted ? null : { ...fields, id },
    cursor: { seconds, nanoseconds, id },
  };
}

function addWrite(
  batch: FirestoreBatch,
  reference: DocumentReference,
  write: Write,
): FirestoreBatch {
  const updatedAt = serverTimestamp();
  switch (write.type) {
    case 'create': {
      const { id: _id, ...fields } = write.document;
      return batch.set(reference, { ...fields, updatedAt });
    }
    case 'patch': {
      const fields = Object.entries(write.fields).map(([field, value]) => [
        field,
        value ?? deleteField(),
      ]);
      return batch.update(reference, { ...Object.fromEntries(fields), updatedAt });
    }
    case 'addToArray':
      return batch.update(reference, { [write.field]: arrayUnion(...write.values), updatedAt });
    case 'removeFromArray':
      return batch.update(reference, { [write.field]: arrayRemove(...write.values), updatedAt });
    case 'setMapEntry': {
      const path = new FieldPath(write.field, write.key);
      return batch.update(reference, path, write.value ?? deleteField(), 'updatedAt', updatedAt);
    }
    case 'delete':
      return batch.set(reference, { isDeleted: true, updatedAt });
  }
}

function queryChanges(reference: CollectionReference, after: Cursor | undefined): Query {
  const ordered = query(reference, orderBy('updatedAt'), orderBy(documentId()));
  if (!after) return ordered;
  const timestamp = new Timestamp(after.seconds, after.nanoseconds);
  return query(ordered, after.id ? startAfter(timestamp, after.id) : startAt(timestamp));
}

async function listDocuments(documentQuery: Query, maxCount: number): Promise<RemoteDocument[]> {
  const snapshot = await runFirestoreRequest(() => getDocs(query(documentQuery, limit(maxCount))));
  return snapshot.docs.map(toRemoteDocument);
}

export function createRemoteDatabase(firestore: Firestore): RemoteDatabase {
  function getCollection(userId: string, name: CollectionName | 'devices'): CollectionReference {
    return name === 'users'
      ? collection(firestore, 'users')
      : collection(firestore, 'users', userId, name);
  }

  return {
    commitBatch: (userId, { deviceId, sequence, operationId, writes }) =>
      runFirestoreRequest(() => {
        const batch = writeBatch(firestore);
        batch.set(doc(getCollection(userId, 'devices'), deviceId), {
          sequence,
          operationId,
          updatedAt: serverTimestamp(),
        });
        for (const write of writes) {
          addWrite(batch, doc(getCollection(userId, write.collection), write.id), write);
        }
        return batch.commit();
      }),

    async getDeviceState(userId, deviceId) {
      const reference = doc(getCollection(userId, 'devices'), deviceId);
      const snapshot = await runFirestoreRequest(() => getDoc(reference));
      return snapshot.data() as DeviceState | undefined;
    },

    async getDocument(userId, key) {
      const reference = doc(getCollection(userId, key.collection), key.id);
      const snapshot = await runFirestoreRequest(() => getDoc(reference));
      return snapshot.exists() ? toRemoteDocument(snapshot) : undefined;
    },

    listChanges: (userId, name, after, maxCount) =>
      listDocuments(queryChanges(getCollection(userId, name), after), maxCount),

    listLatestTransactions: (userId, maxCount) =>
      listDocuments(
        query(getCollection(userId, 'transactions'), orderBy('date', 'desc')),
        maxCount,
      ),

    async countTransactions(userId) {
      const snapshot = await runFirestoreRequest(() =>
        getCount(getCollection(userId, 'transactions')),
      );
      return snapshot.data().count;
    },

    async listRates(codes) {
      const isFiltered = codes !== undefined && codes.length <= MAX_IN_FILTER_VALUES;
      const filters = isFiltered ? [where(documentId(), 'in', codes)] : [];
      const ratesQuery = query(collection(firestore, FX_RATES_COLLECTION), ...filters);
      const snapshot = await runFirestoreRequest(() => getDocs(ratesQuery));
      return snapshot.docs.map((rateSnapshot) => rateSnapshot.data());
    },
  };
}
