import { getMonth, type Month } from '../domain/dates/day';
import { AppError } from '../domain/errors/AppError';
import { applyWrite } from '../domain/sync/applyWrite';
import { COLLECTION_SCHEMAS, type StoredDocument } from '../domain/sync/collections';
import type { DocumentKey, Write } from '../domain/sync/writes';

export interface PreparedWrites {
  writes: Write[];
  /** The months that the written transactions leave or enter. */
  months: Month[];
}

function hasNoEffect(write: Write, document: StoredDocument | undefined): boolean {
  if (write.type === 'delete') return document === undefined;
  return write.type === 'patch' && Object.keys(write.fields).length === 0;
}

function validateDocument({ collection }: DocumentKey, document: StoredDocument): void {
  const { error } = COLLECTION_SCHEMAS[collection].safeParse(document);
  if (error) {
    throw new AppError(
      'common/invalid-input',
      { collection, field: error.issues[0]?.path.join('.') ?? '' },
      error,
    );
  }
}

/**
 * Puts `writes` in their stored form and drops those without effect. Throws `common/not-found`
 * for an edit of a missing document, and `common/invalid-input` for a result outside its schema.
 */
export function prepareWrites(
  writes: readonly Write[],
  getDocument: (key: DocumentKey) => StoredDocument | undefined,
): PreparedWrites {
  const results = new Map<string, { key: DocumentKey; document: StoredDocument | undefined }>();
  const months = new Set<Month>();
  const effectiveWrites: Write[] = [];

  for (const write of JSON.parse(JSON.stringify(writes)) as Write[]) {
    const path = `${write.collection}/${write.id}`;
    const before = results.has(path) ? results.get(path)?.document : getDocument(write);
    if (hasNoEffect(write, before)) continue;
    if (!before && write.type !== 'create') throw new AppError('common/not-found', { path });

    const after = applyWrite(before, write);
    results.set(path, { key: write, document: after });
    effectiveWrites.push(write);
    if (write.collection !== 'transactions') continue;
    for (const document of [before, after]) {
      if (document) months.add(getMonth(String(document.date)));
    }
  }

  for (const { key, document } of results.values()) {
    if (document) validateDocument(key, document);
  }
  return { writes: effectiveWrites, months: [...months] };
}
