import { FieldPath, type CollectionReference, type Firestore } from 'firebase-admin/firestore';

import { COLLECTION_NAMES, type StoredDocument } from '../../../src/domain/sync/collections';
import type { User } from '../../../src/domain/users/user';
import { getUserReference, readActiveUser, readDocuments } from '../core/userDocuments';
import { readChunks } from '../statements/workflow/statementChunks';
import { StatementStore } from '../statements/workflow/storedStatement';

export type ExportRecord = Record<string, unknown>;
/** Records by entity name, which is also the base name of their files. */
export type UserData = Record<string, ExportRecord[]>;

const PAGE_SIZE = 10_000;

/**
 * An allowlist: the synced collections are what the owner can read anyway. Any other collection
 * belongs to the server and may hold secrets, so a new one stays out without being listed anywhere.
 */
function isExportable({ id }: CollectionReference): boolean {
  return COLLECTION_NAMES.some((name) => name === id);
}

async function readCollection(collection: CollectionReference): Promise<StoredDocument[]> {
  const firstQuery = collection.orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  const documents: StoredDocument[] = [];
  let page = await firstQuery.get();
  documents.push(...readDocuments<StoredDocument>(page));
  while (page.size === PAGE_SIZE) {
    page = await firstQuery.startAfter(page.docs.at(-1)).get();
    documents.push(...readDocuments<StoredDocument>(page));
  }
  return documents;
}

/** Decodes the parsed rows that each statement keeps in its `chunks` subcollection. */
async function readStatementRows(
  store: StatementStore,
  { statements = [], accounts = [] }: UserData,
): Promise<ExportRecord[]> {
  const records: ExportRecord[] = [];
  for (const { id: statementId, accountId } of statements) {
    const currency = accounts.find(({ id }) => id === accountId)?.currency;
    for (const { rows, unreadableRows } of await readChunks(store, String(statementId))) {
      records.push(
        ...rows.map(({ descriptionHash: _hash, ...row }) => ({ ...row, currency, statementId })),
        ...unreadableRows.map((unreadableText) => ({ unreadableText, statementId })),
      );
    }
  }
  return records;
}

/** Walks the user's collections. Tombstones and entities without a record are left out. */
export async function readUserData(firestore: Firestore, user: User): Promise<UserData> {
  const userReference = getUserReference(firestore, user.id);
  const collections = await userReference.listCollections();
  const data: UserData = { users: [user] };
  await Promise.all(
    collections.filter(isExportable).map(async (collection) => {
      data[collection.id] = await readCollection(collection);
    }),
  );
  data.statementRows = await readStatementRows(new StatementStore(firestore, user.id), data);
  // A deletion that started meanwhile would leave `data` incomplete.
  readActiveUser(await userReference.get());
  return Object.fromEntries(Object.entries(data).filter(([, records]) => records.length > 0));
}
