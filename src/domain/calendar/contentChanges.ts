import type { Day } from '../dates/day';
import { type ItemContent, itemContentSchema } from './calendarItem';
import { getDayPart, replaceDay } from './dayOrTime';
import { type DetailField, listChangedFields } from './itemDetails';
import { getOccurrenceContent } from './occurrences';
import { buildRrule, moveRrule, readRrule } from './repeat';
import { getScheduleEnd, type Schedule } from './schedule';
import type { SeriesContext } from './seriesWrites';

/** The fields that apply to a whole series and that no exception overrides, `rrule` aside. */
const SERIES_FIELDS = ['kind', 'isBusiness', 'merchantKey'] as const;

export interface ContentChanges {
  detailFields: DetailField[];
  seriesFields: (typeof SERIES_FIELDS)[number][];
  isDayChanged: boolean;
  /** The user chose another repetition, as opposed to the rule following a new day. */
  isPatternChanged: boolean;
  isEndChanged: boolean;
}

/** Returns what the editor starts with: the occurrence's fields and the whole series' rule. */
export function getEditableContent(
  { item, laterItems }: SeriesContext,
  originalDay: Day,
): ItemContent {
  const content = itemContentSchema.parse(getOccurrenceContent(item, originalDay));
  if (item.rrule === undefined) return content;
  const repeat = readRrule(item.rrule, item.start);
  const endDay = getScheduleEnd(laterItems.at(-1) ?? item);
  const scheduledStart = replaceDay(content.start, originalDay);
  return { ...content, rrule: buildRrule({ ...repeat, endDay }, scheduledStart) };
}

/** Returns a canonical form of the rule without its end, for comparison. */
export function getPattern({ rrule, start }: Schedule): string | undefined {
  return rrule && buildRrule({ ...readRrule(rrule, start), endDay: undefined }, start);
}

export function getContentChanges(before: ItemContent, after: ItemContent): ContentChanges {
  const movedRrule = before.rrule && moveRrule(before.rrule, before.start, after.start);
  return {
    detailFields: listChangedFields(before, after),
    seriesFields: SERIES_FIELDS.filter((field) => before[field] !== after[field]),
    isDayChanged: getDayPart(before.start) !== getDayPart(after.start),
    isPatternChanged: getPattern({ rrule: movedRrule, start: after.start }) !== getPattern(after),
    isEndChanged: after.rrule !== undefined && getScheduleEnd(before) !== getScheduleEnd(after),
  };
}

/** Whether an exception can hold the changes; otherwise they can only apply to "all future". */
export function canApplyToOneOccurrence(changes: ContentChanges): boolean {
  return changes.seriesFields.length === 0 && !changes.isPatternChanged && !changes.isEndChanged;
}

export function hasChanges(changes: ContentChanges): boolean {
  return changes.detailFields.length > 0 || !canApplyToOneOccurrence(changes);
}
