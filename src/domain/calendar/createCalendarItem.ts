import type { Day } from '../dates/day';
import { type CalendarItem, calendarItemSchema, type ItemContent } from './calendarItem';
import { omitUndefined } from './itemDetails';

interface NewItemInput {
  id: string;
  content: ItemContent;
  nowMs: number;
  today: Day;
}

/** Throws a ZodError when `content` is invalid. */
export function createCalendarItem({ id, content, nowMs, today }: NewItemInput): CalendarItem {
  const item = { ...content, id, createdAtMs: nowMs, createdDate: today, paidOccurrences: [] };
  return omitUndefined(calendarItemSchema.parse(item));
}
