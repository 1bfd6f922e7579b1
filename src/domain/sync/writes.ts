import { dequal } from 'dequal/lite';

import type { CollectionName, DocumentOf, StoredDocument } from './collections';

export interface DocumentKey {
  collection: CollectionName;
  id: string;
}

/** One change to one document. Every type is idempotent and survives a JSON round trip. */
export type Write = DocumentKey &
  (
    | { type: 'create'; document: StoredDocument }
    | { type: 'patch'; fields: Record<string, unknown> }
    | { type: 'addToArray' | 'removeFromArray'; field: string; values: string[] }
    | { type: 'setMapEntry'; field: string; key: string; value: unknown }
    | { type: 'delete' }
  );

/** Changed fields: `null` removes a field, and `undefined` leaves it unchanged. */
export type Patch<Document> = { [Field in keyof Document]?: Document[Field] | null };

type FieldOf<Name extends CollectionName> = keyof DocumentOf<Name> & string;
type MapValueOf<Field> = NonNullable<Field> extends Record<string, infer Value> ? Value : never;

export function createDocument<Name extends CollectionName>(
  collection: Name,
  document: DocumentOf<Name>,
): Write {
  return { type: 'create', collection, id: document.id, document };
}

export function patchDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: Patch<DocumentOf<Name>>,
): Write {
  return { type: 'patch', collection, id, fields };
}

export function addToArray<Name extends CollectionName>(
  collection: Name,
  id: string,
  field: FieldOf<Name>,
  values: string[],
): Write {
  return { type: 'addToArray', collection, id, field, values };
}

export function removeFromArray<Name extends CollectionName>(
  collection: Name,
  id: string,
  field: FieldOf<Name>,
  values: string[],
): Write {
  return { type: 'removeFromArray', collection, id, field, values };
}

/** Sets one entry of a map field, or removes it when `value` is `null`. Other entries merge. */
export function setMapEntry<Name extends CollectionName, Field extends FieldOf<Name>>(
  collection: Name,
  id: string,
  field: Field,
  key: string,
  value: MapValueOf<DocumentOf<Name>[Field]> | null,
): Write {
  return { type: 'setMapEntry', collection, id, field, key, value };
}

export function deleteDocument(collection: CollectionName, id: string): Write {
  return { type: 'delete', collection, id };
}

/** Returns the patch that turns `before` into `after`, so that untouched fields merge. */
export function diffFields<Document extends object>(
  before: Document,
  after: Document,
): Patch<Document> {
  const patch: Patch<Document> = {};
  for (const field of Object.keys({ ...before, ...after }) as (keyof Document)[]) {
    if (!dequal(before[field], after[field])) {
      patch[field] = after[field] ?? null;
    }
  }
  return patch;
}
