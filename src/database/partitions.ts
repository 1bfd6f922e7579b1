import { getMonth, type Month } from '../domain/dates/day';
import type { CollectionName, StoredDocument } from '../domain/sync/collections';

/** A collection's name, or `transactions/YYYY-MM` for one month of transactions. */
export type PartitionName = string;

export function getMonthPartitionName(month: Month): PartitionName {
  return `transactions/${month}`;
}

export function getPartitionName(
  collection: CollectionName,
  document: StoredDocument,
): PartitionName {
  return collection === 'transactions'
    ? getMonthPartitionName(getMonth(document.date as string))
    : collection;
}

export function parsePartitionName(name: PartitionName): {
  collection: CollectionName;
  month: Month | undefined;
} {
  const [collection, month] = name.split('/');
  return { collection: collection as CollectionName, month };
}
