import type { CollectionReference, DocumentSnapshot } from 'firebase-admin/firestore';

import type { Day } from '../../../../src/domain/dates/day';
import { splitIntoChunks } from '../../../../src/domain/lists/splitIntoChunks';
import { truncateText } from '../../../../src/domain/text/truncateText';
import { MAX_TITLE_LENGTH } from '../../../../src/domain/validation/fields';
import { runUserTransactions } from '../../imports/writeInBatches';
import type { StatementRow } from './prepareRows';
import type { StatementStore } from './storedStatement';

/** One chunk is imported in one Firestore transaction. */
const ROWS_PER_CHUNK = 400;

/** The record of one imported row. It outlives the user's edit or deletion of the transaction. */
export interface ImportRecord {
  index: number;
  importKey: string;
  transactionId: string;
  /** Present when the row was matched to an entry: that entry's date before, and the bank's. */
  dateChange?: { previous: Day; next: Day };
}

export interface StatementChunk {
  id: string;
  rows: StatementRow[];
  unreadableRows: string[];
  importRecords: ImportRecord[];
}

export function getChunkCollection(
  store: StatementStore,
  statementId: string,
): CollectionReference {
  return store.getStatementReference(statementId).collection('chunks');
}

/** Lists are stored as JSON text, which keeps thousands of values out of Firestore's indexes. */
export function encodeImportRecords(importRecords: readonly ImportRecord[]): {
  importRecords: string;
} {
  return { importRecords: JSON.stringify(importRecords) };
}

export function readImportRecords(snapshot: DocumentSnapshot): ImportRecord[] {
  return JSON.parse(snapshot.get('importRecords'));
}

export async function readChunks(
  store: StatementStore,
  statementId: string,
): Promise<StatementChunk[]> {
  const { docs } = await getChunkCollection(store, statementId).get();
  return docs.map((snapshot) => ({
    id: snapshot.id,
    rows: JSON.parse(snapshot.get('rows')),
    unreadableRows: JSON.parse(snapshot.get('unreadableRows')),
    importRecords: readImportRecords(snapshot),
  }));
}

export async function listImportKeys(
  store: StatementStore,
  statementId: string,
): Promise<string[]> {
  const { docs } = await getChunkCollection(store, statementId).select('importRecords').get();
  return docs.flatMap(readImportRecords).map(({ importKey }) => importKey);
}

export async function deleteChunks(store: StatementStore, statementId: string): Promise<void> {
  const references = await getChunkCollection(store, statementId).listDocuments();
  await Promise.all(references.map((reference) => reference.delete()));
}

export async function writeChunks(
  store: StatementStore,
  statementId: string,
  rows: readonly StatementRow[],
  unreadableRows: readonly string[],
): Promise<void> {
  const rowChunks = splitIntoChunks(rows, ROWS_PER_CHUNK);
  const unreadableChunks = splitIntoChunks(
    unreadableRows.map((text) => truncateText(text, MAX_TITLE_LENGTH)),
    ROWS_PER_CHUNK,
  );
  const chunkIndexes = [...Array(Math.max(rowChunks.length, unreadableChunks.length)).keys()];
  await runUserTransactions(store.firestore, store.userId, chunkIndexes, (transaction, index) => {
    transaction.set(getChunkCollection(store, statementId).doc(String(index).padStart(4, '0')), {
      rows: JSON.stringify(rowChunks[index] ?? []),
      unreadableRows: JSON.stringify(unreadableChunks[index] ?? []),
      ...encodeImportRecords([]),
    });
  });
}
