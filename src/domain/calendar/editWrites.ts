import { addDays, type Day } from '../dates/day';
import type { Write } from '../sync/writes';
import { type CalendarItem, getSeriesId, type ItemContent } from './calendarItem';
import { carryOccurrenceData } from './carryOccurrenceData';
import { type ContentChanges, getContentChanges, getEditableContent } from './contentChanges';
import { getDayPart } from './dayOrTime';
import {
  applyException,
  createException,
  moveToDay,
  omitUndefined,
  pickFields,
  TIMING_FIELDS,
} from './itemDetails';
import { clearPaid, filterOccurrenceData, setException, setPaid } from './occurrenceData';
import type { OccurrenceRef } from './occurrences';
import { getScheduleEnd, setRruleEnd, truncateSchedule } from './schedule';
import { truncateItem } from './series';
import { createSeriesWrites, type SeriesContext } from './seriesWrites';

/** Which occurrences of a series a change applies to. It has no effect on a single item. */
export type EditScope = 'single' | 'future';

export interface EditInput {
  items: readonly CalendarItem[];
  ref: OccurrenceRef;
  scope: EditScope;
  /** The content that the editor opened with. Defaults to the current content. */
  initialContent?: ItemContent;
  content: ItemContent;
  nowMs: number;
  createId: () => string;
  /** The rules refuse a new item with `isBusiness: true` outside the Business plan. */
  hasBusinessPlan: boolean;
}

/** Applies an edited amount to the payment too, since a paid occurrence shows the paid amount. */
function updatePaidAmount(
  item: CalendarItem,
  { ref, content }: EditInput,
  changes: ContentChanges,
): CalendarItem {
  const payment = item.payments?.[ref.originalDay];
  if (payment === undefined || !changes.detailFields.includes('amountMinor')) return item;
  const { amountMinor, currency } = content;
  return setPaid(item, ref.originalDay, omitUndefined({ ...payment, amountMinor, currency }));
}

function editSingle(item: CalendarItem, input: EditInput, changes: ContentChanges): CalendarItem {
  const { originalDay } = input.ref;
  const scheduled = moveToDay(item, originalDay);
  const actual = {
    ...applyException(scheduled, item.exceptions?.[originalDay]),
    ...pickFields(input.content, changes.detailFields),
  };
  const editedItem = setException(item, originalDay, createException(scheduled, actual));
  return updatePaidAmount(editedItem, input, changes);
}

/** Returns the part of `item` from the edited occurrence on, as a new item of its series. */
function createContinuation(item: CalendarItem, input: EditInput): CalendarItem {
  const { originalDay } = input.ref;
  const futureItem = filterOccurrenceData(item, (day) => day >= originalDay);
  return {
    ...moveToDay(futureItem, originalDay),
    id: input.createId(),
    rrule: item.rrule && setRruleEnd(item.rrule, item.start, getScheduleEnd(item)),
    seriesId: getSeriesId(item),
    splitDate: item.splitDate && item.splitDate > originalDay ? item.splitDate : originalDay,
    previousSchedule: undefined,
    createdAtMs: Math.max(input.nowMs, item.createdAtMs + 1),
    isBusiness: item.isBusiness && !input.hasBusinessPlan ? undefined : item.isBusiness,
  };
}

/** Applies the changed fields to `item`, leaving the days on which it occurs. */
function applyChanges(
  item: CalendarItem,
  content: ItemContent,
  changes: ContentChanges,
): CalendarItem {
  const movedContent = moveToDay(content, getDayPart(item.start));
  const changedItem = {
    ...item,
    ...pickFields(movedContent, changes.detailFields),
    ...Object.fromEntries(changes.seriesFields.map((field) => [field, content[field]])),
  };
  if (item.rrule === undefined || changedItem.allDay === item.allDay) return changedItem;
  return {
    ...changedItem,
    rrule: setRruleEnd(item.rrule, changedItem.start, getScheduleEnd(item)),
  };
}

function setSeriesEnd(items: CalendarItem[], endDay: Day | undefined): CalendarItem[] {
  const remainingItems =
    endDay === undefined
      ? items
      : items.flatMap((item) => truncateSchedule(item, addDays(endDay, 1)) ?? []);
  return remainingItems.map((item, index) =>
    index === remainingItems.length - 1 && item.rrule !== undefined
      ? { ...item, rrule: setRruleEnd(item.rrule, item.start, endDay) }
      : item,
  );
}

function listEditedItems(
  [firstItem, ...laterItems]: [CalendarItem, ...CalendarItem[]],
  content: ItemContent,
  changes: ContentChanges,
): CalendarItem[] {
  if (changes.isDayChanged || changes.isPatternChanged) {
    // One new schedule replaces every later item of the series.
    const schedule = { ...pickFields(content, TIMING_FIELDS), rrule: content.rrule };
    const previousSchedule = omitUndefined({ start: firstItem.start, rrule: firstItem.rrule });
    return [{ ...applyChanges(firstItem, content, changes), ...schedule, previousSchedule }];
  }
  const items = [firstItem, ...laterItems].map((item) => applyChanges(item, content, changes));
  return changes.isEndChanged ? setSeriesEnd(items, getScheduleEnd(content)) : items;
}

function editFuture(
  { earlierItems, item, laterItems }: SeriesContext,
  input: EditInput,
  changes: ContentChanges,
): CalendarItem[] {
  const pastItem = truncateItem(item, input.ref.originalDay);
  let firstItem = pastItem ? createContinuation(item, input) : item;
  if (item.rrule === undefined) firstItem = updatePaidAmount(firstItem, input, changes);

  const futureItems = carryOccurrenceData({
    oldItems: [firstItem, ...laterItems],
    newItems: listEditedItems([firstItem, ...laterItems], input.content, changes),
    editedDay: input.ref.originalDay,
    editedFields: changes.detailFields,
    createId: input.createId,
  });
  return [...earlierItems, ...(pastItem ? [pastItem] : []), ...futureItems];
}

/**
 * Returns the writes of one edit, to be committed atomically. `single` stores an exception;
 * `future` splits the series, unless the edit starts at its first occurrence.
 */
export function createEditWrites(input: EditInput): Write[] {
  return createSeriesWrites(input.items, input.ref, (context) => {
    const { earlierItems, item, laterItems } = context;
    const before = input.initialContent ?? getEditableContent(context, input.ref.originalDay);
    const changes = getContentChanges(before, input.content);
    return input.scope === 'single' && item.rrule !== undefined
      ? [...earlierItems, editSingle(item, input, changes), ...laterItems]
      : editFuture(context, input, changes);
  });
}

export function createDeleteWrites(
  items: readonly CalendarItem[],
  ref: OccurrenceRef,
  scope: EditScope,
): Write[] {
  const { originalDay } = ref;
  return createSeriesWrites(items, ref, ({ earlierItems, item, laterItems }) => {
    if (scope === 'future' || item.rrule === undefined) {
      const pastItem = truncateItem(item, originalDay);
      return pastItem ? [...earlierItems, pastItem] : earlierItems;
    }
    const isPaid = item.paidOccurrences.includes(originalDay);
    const unpaidItem = isPaid ? clearPaid(item, originalDay) : item;
    const remainingItem = setException(unpaidItem, originalDay, { isDeleted: true });
    return [...earlierItems, remainingItem, ...laterItems];
  });
}
