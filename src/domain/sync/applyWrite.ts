import type { StoredDocument } from './collections';
import type { Write } from './writes';

function mergeFields<Target extends object>(
  target: Target,
  fields: Record<string, unknown>,
): Target {
  const merged = { ...target } as Record<string, unknown>;
  for (const [field, value] of Object.entries(fields)) {
    if (value === null) delete merged[field];
    else if (value !== undefined) merged[field] = value;
  }
  return merged as Target;
}

/** Applies `write` as Firestore does. `undefined` stands for an absent or deleted document. */
export function applyWrite(
  document: StoredDocument | undefined,
  write: Write,
): StoredDocument | undefined {
  if (write.type === 'create') return write.document;
  if (write.type === 'delete' || document === undefined) return undefined;
  if (write.type === 'patch') return mergeFields(document, write.fields);
  if (write.type === 'setMapEntry') {
    const entries = (document[write.field] ?? {}) as Record<string, unknown>;
    return { ...document, [write.field]: mergeFields(entries, { [write.key]: write.value }) };
  }

  const values = (document[write.field] ?? []) as string[];
  const nextValues =
    write.type === 'addToArray'
      ? [...new Set([...values, ...write.values])]
      : values.filter((value) => !write.values.includes(value));
  return { ...document, [write.field]: nextValues };
}
