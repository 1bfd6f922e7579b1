import { AppError } from '../errors/AppError';
import {
  addToArray,
  createDocument,
  deleteDocument,
  diffFields,
  patchDocument,
  removeFromArray,
  setMapEntry,
  type Write,
} from '../sync/writes';
import type { CalendarItem } from './calendarItem';
import { AMOUNT_FIELDS, omitUndefined, TIMING_FIELDS } from './itemDetails';
import { findOccurrenceItem, listSeriesItems, type OccurrenceRef } from './occurrences';
import { resolveSeries } from './series';

const COLLECTION = 'calendarItems';
const MAP_FIELDS = ['payments', 'paymentRevisions', 'exceptions'] as const;
/** Each group is written whole, so a merge never pairs one device's start with another's rule. */
const FIELD_GROUPS: (keyof CalendarItem)[][] = [['kind', ...TIMING_FIELDS, 'rrule'], AMOUNT_FIELDS];

function listFieldWrites(before: CalendarItem, after: CalendarItem): Write[] {
  const patch: Record<string, unknown> = diffFields(before, after);
  for (const field of [...MAP_FIELDS, 'paidOccurrences']) delete patch[field];
  for (const fields of FIELD_GROUPS) {
    if (!fields.some((field) => field in patch)) continue;
    for (const field of fields) patch[field] = after[field] ?? null;
  }
  return Object.keys(patch).length > 0 ? [patchDocument(COLLECTION, after.id, patch)] : [];
}

function listPaidDayWrites(before: CalendarItem, after: CalendarItem): Write[] {
  const addedDays = after.paidOccurrences.filter((day) => !before.paidOccurrences.includes(day));
  const removedDays = before.paidOccurrences.filter((day) => !after.paidOccurrences.includes(day));
  const writes: Write[] = [];
  if (addedDays.length > 0) {
    writes.push(addToArray(COLLECTION, after.id, 'paidOccurrences', addedDays));
  }
  if (removedDays.length > 0) {
    writes.push(removeFromArray(COLLECTION, after.id, 'paidOccurrences', removedDays));
  }
  return writes;
}

function listMapWrites(before: CalendarItem, after: CalendarItem): Write[] {
  return MAP_FIELDS.flatMap((field) =>
    Object.keys(diffFields<object>(before[field] ?? {}, after[field] ?? {})).map((day) =>
      setMapEntry(COLLECTION, after.id, field, day, after[field]?.[day] ?? null),
    ),
  );
}

function listItemWrites(before: CalendarItem | undefined, after: CalendarItem): Write[] {
  if (before === undefined) return [createDocument(COLLECTION, omitUndefined(after))];
  return [
    ...listFieldWrites(before, after),
    ...listPaidDayWrites(before, after),
    ...listMapWrites(before, after),
  ];
}

/** A resolved series, divided at the item that has the occurrence being changed. */
export interface SeriesContext {
  earlierItems: CalendarItem[];
  item: CalendarItem;
  laterItems: CalendarItem[];
}

/** Throws `common/not-found` when the occurrence does not exist. */
export function getSeriesContext(
  items: readonly CalendarItem[],
  ref: OccurrenceRef,
): SeriesContext {
  const series = resolveSeries(listSeriesItems(items, ref.itemId));
  const item = findOccurrenceItem(series, ref);
  if (item === undefined) throw new AppError('common/not-found');
  const itemIndex = series.indexOf(item);
  return {
    earlierItems: series.slice(0, itemIndex),
    item,
    laterItems: series.slice(itemIndex + 1),
  };
}

/** Returns the smallest writes that replace the series of `ref` with what `update` returns. */
export function createSeriesWrites(
  items: readonly CalendarItem[],
  ref: OccurrenceRef,
  update: (context: SeriesContext) => CalendarItem[],
): Write[] {
  const storedItems = listSeriesItems(items, ref.itemId);
  const nextItems = update(getSeriesContext(storedItems, ref));
  const updates = nextItems.flatMap((nextItem) => {
    const storedItem = storedItems.find(({ id }) => id === nextItem.id);
    return listItemWrites(storedItem, nextItem);
  });
  const deletions = storedItems
    .filter((storedItem) => !nextItems.some(({ id }) => id === storedItem.id))
    .map(({ id }) => deleteDocument(COLLECTION, id));
  return [...updates, ...deletions];
}

/** Like `createSeriesWrites`, for a change to only the item that has the occurrence. */
export function createItemWrites(
  items: readonly CalendarItem[],
  ref: OccurrenceRef,
  update: (item: CalendarItem) => CalendarItem,
): Write[] {
  return createSeriesWrites(items, ref, ({ earlierItems, item, laterItems }) => [
    ...earlierItems,
    update(item),
    ...laterItems,
  ]);
}
