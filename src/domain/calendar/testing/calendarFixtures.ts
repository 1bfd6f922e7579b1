import { applyWrite } from '../../sync/applyWrite';
import type { Write } from '../../sync/writes';
import { type CalendarItem, calendarItemSchema, type ItemContent } from '../calendarItem';
import { getEditableContent } from '../contentChanges';
import { createEditWrites, type EditScope } from '../editWrites';
import { listOccurrences, type Occurrence, type OccurrenceRef } from '../occurrences';
import { createMarkPaidWrites } from '../paymentWrites';
import { moveRrule } from '../repeat';
import { getSeriesContext } from '../seriesWrites';

/** Rent of 900.00 USD on the 15th of each month, created on 1 January 2027. */
export function createBill(overrides: Partial<CalendarItem> = {}): CalendarItem {
  return {
    id: 'rent',
    kind: 'bill',
    title: 'Rent',
    start: '2027-01-15',
    allDay: true,
    rrule: 'FREQ=MONTHLY;BYMONTHDAY=15',
    amountMinor: 90_000,
    currency: 'USD',
    reminderOffsets: [],
    paidOccurrences: [],
    createdAtMs: 0,
    createdDate: '2027-01-01',
    ...overrides,
  };
}

/** A single appointment on 15 January 2027 from 09:00 to 10:00 in New York. */
export function createAppointment(overrides: Partial<CalendarItem> = {}): CalendarItem {
  return {
    id: 'dentist',
    kind: 'appointment',
    title: 'Dentist',
    start: '2027-01-15T09:00',
    end: '2027-01-15T10:00',
    allDay: false,
    timeZone: 'America/New_York',
    reminderOffsets: [],
    paidOccurrences: [],
    createdAtMs: 0,
    createdDate: '2027-01-01',
    ...overrides,
  };
}

/** Applies the calendar writes as Firestore would, and validates each resulting item. */
export function applyItemWrites(items: CalendarItem[], writes: Write[]): CalendarItem[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const write of writes.filter(({ collection }) => collection === 'calendarItems')) {
    const nextItem = applyWrite(itemsById.get(write.id), JSON.parse(JSON.stringify(write)));
    if (nextItem) itemsById.set(write.id, calendarItemSchema.parse(nextItem));
    else itemsById.delete(write.id);
  }
  return [...itemsById.values()];
}

export function listOccurrencesUntil(items: CalendarItem[], rangeEnd: string): Occurrence[] {
  return listOccurrences({
    items,
    rangeStart: '2026-01-01',
    rangeEnd,
    timeZone: 'America/New_York',
  });
}

/** Returns one line per occurrence, such as `2027-01-15 Rent 90000 paid`. */
export function describeOccurrences(items: CalendarItem[], rangeEnd: string): string[] {
  return listOccurrencesUntil(items, rangeEnd).map(({ localStart, content, isPaid }) =>
    [localStart, content.title, content.amountMinor, isPaid && 'paid'].filter(Boolean).join(' '),
  );
}

export function createRef(originalDay: string, itemId = 'rent'): OccurrenceRef {
  return { itemId, originalDay };
}

let nextIdNumber = 0;

/** Returns the writes of the editor after `changes`; the rule follows a changed start. */
export function listEditWrites(
  items: CalendarItem[],
  ref: OccurrenceRef,
  scope: EditScope,
  changes: Partial<ItemContent>,
): Write[] {
  const initial = getEditableContent(getSeriesContext(items, ref), ref.originalDay);
  const rrule =
    initial.rrule && moveRrule(initial.rrule, initial.start, changes.start ?? initial.start);
  return createEditWrites({
    items,
    ref,
    scope,
    content: { ...initial, rrule, ...changes },
    nowMs: 1,
    createId: () => `item-${String(nextIdNumber++).padStart(6, '0')}`,
    hasBusinessPlan: false,
  });
}

export function editItems(...editArguments: Parameters<typeof listEditWrites>): CalendarItem[] {
  return applyItemWrites(editArguments[0], listEditWrites(...editArguments));
}

export function payItems(items: CalendarItem[], ref: OccurrenceRef): CalendarItem[] {
  return applyItemWrites(items, createMarkPaidWrites({ items, ref, nowMs: 1 }));
}
