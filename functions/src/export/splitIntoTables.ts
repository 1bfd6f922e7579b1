import { appendToGroup } from '../../../src/domain/lists/groupBy';
import type { ExportRecord } from './readUserData';

function isObject(value: unknown): value is ExportRecord {
  return typeof value === 'object' && value !== null;
}

/** False for a list and for a map keyed by day or id, which would need one column per key. */
export function hasFixedFields(value: object): value is ExportRecord {
  return !Array.isArray(value) && Object.keys(value).every((key) => /^[a-z]+\d?$/i.test(key));
}

function isRecordCollection(value: unknown): value is Record<string, ExportRecord> {
  if (!isObject(value)) return false;
  const children = Object.values(value);
  return children.length > 0 && children.every(isObject) && !hasFixedFields(value);
}

/**
 * Returns the rows by table name. A list or map of records, such as an invoice's lines, moves to
 * the table `<entityName>.<field>`, in which `parentId` and `key` say where each row came from.
 */
export function splitIntoTables(
  entityName: string,
  records: readonly ExportRecord[],
): Map<string, ExportRecord[]> {
  const tables = new Map<string, ExportRecord[]>();
  for (const record of records) {
    const row: ExportRecord = {};
    for (const [field, value] of Object.entries(record)) {
      if (!isRecordCollection(value)) {
        row[field] = value;
        continue;
      }
      for (const [key, child] of Object.entries(value)) {
        appendToGroup(tables, `${entityName}.${field}`, {
          parentId: record.id,
          key,
          currency: record.currency,
          ...child,
        });
      }
    }
    appendToGroup(tables, entityName, row);
  }
  return tables;
}
