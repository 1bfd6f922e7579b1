import type { Day } from '../dates/day';
import { type CalendarItem, isMoneyKind } from './calendarItem';
import {
  AMOUNT_FIELDS,
  applyException,
  createException,
  type DetailField,
  listChangedFields,
  moveToDay,
  pickFields,
  TIMING_FIELDS,
} from './itemDetails';
import { clearPaid, filterOccurrenceData, setException, setPaid } from './occurrenceData';
import { isDeletedOccurrence } from './occurrences';
import { findDayAtSameIndex, isScheduledDay } from './schedule';

interface CarryInput {
  /** The items from the edited occurrence on, before and after the edit. */
  oldItems: CalendarItem[];
  newItems: CalendarItem[];
  editedDay: Day;
  editedFields: DetailField[];
  createId: () => string;
}

interface SourceOccurrence {
  item: CalendarItem;
  day: Day;
  isPaid: boolean;
}

function listSourceOccurrences(oldItems: CalendarItem[]): SourceOccurrence[] {
  return oldItems.flatMap((item) =>
    [...new Set([...item.paidOccurrences, ...Object.keys(item.exceptions ?? {})])]
      .filter((day) => isScheduledDay(item, day))
      .map((day) => ({ item, day, isPaid: item.paidOccurrences.includes(day) })),
  );
}

function findTargetDay(
  input: CarryInput,
  source: SourceOccurrence,
  sources: SourceOccurrence[],
): Day | undefined {
  if (input.newItems.some((item) => isScheduledDay(item, source.day))) return source.day;
  if (!source.isPaid && source.day !== input.editedDay) return undefined;
  const targetDay = findDayAtSameIndex(input.oldItems, input.newItems, source.day);
  return sources.some(({ day }) => day === targetDay) ? undefined : targetDay;
}

/** Prefers the source's own item, since two items of a series can have the same day. */
function findTargetItem(
  items: CalendarItem[],
  source: SourceOccurrence,
  targetDay: Day,
): CalendarItem | undefined {
  const ownItem = items.find(({ id }) => id === source.item.id);
  return (ownItem ? [ownItem] : items).find(
    (item) => isScheduledDay(item, targetDay) && !item.paidOccurrences.includes(targetDay),
  );
}

function copyOccurrence(
  input: CarryInput,
  { item, day, isPaid }: SourceOccurrence,
  targetItem: CalendarItem,
  targetDay: Day,
): CalendarItem {
  if (isDeletedOccurrence(item, day)) {
    return setException(targetItem, targetDay, { isDeleted: true });
  }
  // Times, amounts and payments mean nothing across the money and non-money kinds.
  if (isMoneyKind(item.kind) !== isMoneyKind(targetItem.kind)) return targetItem;

  const oldScheduled = moveToDay(item, day);
  const oldActual = applyException(oldScheduled, item.exceptions?.[day]);
  const keptFields = listChangedFields(oldScheduled, oldActual).filter(
    (field) => day !== input.editedDay || !input.editedFields.includes(field),
  );
  if (isPaid && item.rrule !== undefined) keptFields.push(...TIMING_FIELDS, ...AMOUNT_FIELDS);

  const newScheduled = moveToDay(targetItem, targetDay);
  const newActual = { ...newScheduled, ...pickFields(oldActual, keptFields) };
  const updatedItem = setException(targetItem, targetDay, createException(newScheduled, newActual));
  if (!isPaid) return updatedItem;
  // Clearing the old day retires its transaction id, in case the series returns to that day.
  const unpaidItem = targetDay === day ? updatedItem : clearPaid(updatedItem, day);
  return setPaid(unpaidItem, targetDay, item.payments?.[day]);
}

function createStandaloneItem({ item, day }: SourceOccurrence, id: string): CalendarItem {
  return {
    ...moveToDay(
      filterOccurrenceData(item, (originalDay) => originalDay === day),
      day,
    ),
    id,
    rrule: undefined,
    seriesId: undefined,
    splitDate: undefined,
    previousSchedule: undefined,
    paymentRevisions: undefined,
  };
}

/**
 * Returns `newItems` with the payments and exceptions of `oldItems`. A paid occurrence keeps its
 * date and amount: it replaces its counterpart in the new schedule, which is therefore not due
 * again, and becomes an item of its own when it has none.
 */
export function carryOccurrenceData(input: CarryInput): CalendarItem[] {
  const sources = listSourceOccurrences(input.oldItems);
  const standaloneItems: CalendarItem[] = [];
  let items = input.newItems.map((item) => filterOccurrenceData(item, () => false));
  for (const source of sources) {
    const targetDay = findTargetDay(input, source, sources);
    const targetItem = targetDay && findTargetItem(items, source, targetDay);
    if (targetDay && targetItem) {
      const updatedItem = copyOccurrence(input, source, targetItem, targetDay);
      items = items.map((item) => (item === targetItem ? updatedItem : item));
    } else if (source.isPaid) {
      standaloneItems.push(createStandaloneItem(source, input.createId()));
    }
  }
  return [...items, ...standaloneItems];
}
