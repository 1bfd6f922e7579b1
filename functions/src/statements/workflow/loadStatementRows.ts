import { assignImportKeys, type KeyedRow } from './importKeys';
import { listImportKeys, readChunks, type StatementChunk } from './statementChunks';
import { hasImportedRows, type StatementStore, type StoredStatement } from './storedStatement';

export interface LoadedRows {
  chunks: StatementChunk[];
  rows: KeyedRow[];
  /** The keys of every row that the account's statements, this one included, have imported. */
  importedKeys: Set<string>;
}

export async function loadStatementRows(
  store: StatementStore,
  statement: StoredStatement,
  accountStatements: readonly StoredStatement[],
  isFlipped: boolean,
): Promise<LoadedRows> {
  const chunks = await readChunks(store, statement.id);
  const rows = assignImportKeys(
    chunks.flatMap((chunk) => chunk.rows),
    isFlipped,
  );
  // Keys use printed dates, which for an instalment precede the period of the statement that has it.
  const firstKeyDay = rows.map((row) => row.printedDate ?? row.date).sort()[0] ?? '';
  const relevantStatements = accountStatements.filter(
    (other) => hasImportedRows(other) && (other.period?.end ?? '') >= firstKeyDay,
  );
  const keyLists = await Promise.all(relevantStatements.map(({ id }) => listImportKeys(store, id)));
  return { chunks, rows, importedKeys: new Set(keyLists.flat()) };
}
