import { z } from 'zod';

import { categoryIdSchema } from '../categories/categoryIds';
import { addDays, type Day, diffDays } from '../dates/day';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, reminderOffsetsSchema } from '../validation/fields';
import { isMoneyKind, ITEM_KINDS, type ItemContent } from './calendarItem';
import { getPattern } from './contentChanges';
import { addMinutes, type DayOrTime, diffMinutes, getDayPart, getTimePart } from './dayOrTime';
import { LAST_SUPPORTED_DAY } from './expandRecurrence';
import { omitUndefined } from './itemDetails';
import { normalizeReminderOffsets } from './reminderOffsets';
import { moveRrule } from './repeat';
import { findFirstScheduledDay } from './schedule';

/** The editor's state. It keeps the fields that the current kind hides; null means unset. */
const itemFormValuesSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  title: z.string(),
  amountText: z.string(),
  currency: z.string(),
  allDay: z.boolean(),
  day: z.string(),
  time: z.string(),
  endDay: z.string(),
  endTime: z.string().nullable(),
  timeZone: z.string(),
  /** The rule and the start for which it was chosen; `getFormRrule` moves it to the current one. */
  recurrence: z.object({ rrule: z.string(), start: z.string() }).nullable(),
  accountId: z.string().nullable(),
  category: categoryIdSchema.nullable(),
  isBusiness: z.boolean().nullable(),
  merchantKey: z.string().nullable(),
  note: z.string(),
  reminderOffsets: reminderOffsetsSchema,
});
export type ItemFormValues = z.infer<typeof itemFormValuesSchema>;

export type ItemFormIssue =
  | 'titleRequired'
  | 'titleTooLong'
  | 'noteTooLong'
  | 'amountInvalid'
  | 'dayOutOfRange'
  | 'endBeforeStart'
  | 'repeatEndsEarly';

/** Returns minor units, or null when `text` is not an amount. */
export type AmountParser = (text: string, currency: string) => number | null;

const FIRST_SUPPORTED_DAY: Day = '1970-01-01';

export function isFormAllDay({ kind, allDay }: ItemFormValues): boolean {
  return allDay || isMoneyKind(kind);
}

export function getFormStart(values: ItemFormValues): DayOrTime {
  return isFormAllDay(values) ? values.day : `${values.day}T${values.time}`;
}

function getFormEnd(values: ItemFormValues): DayOrTime | undefined {
  if (values.kind !== 'appointment') return undefined;
  if (values.allDay) return values.endDay === values.day ? undefined : values.endDay;
  return values.endTime === null ? undefined : `${values.endDay}T${values.endTime}`;
}

export function getFormRrule(values: ItemFormValues): string | undefined {
  const { recurrence } = values;
  if (recurrence === null) return undefined;
  return moveRrule(recurrence.rrule, recurrence.start, getFormStart(values));
}

/** Changes the start and moves the end with it, so that the duration stays. */
export function moveFormStart(values: ItemFormValues, day: Day, time: string): ItemFormValues {
  if (values.endTime === null || values.allDay) {
    return { ...values, day, time, endDay: addDays(values.endDay, diffDays(day, values.day)) };
  }
  const shiftMinutes = diffMinutes(`${day}T${time}`, `${values.day}T${values.time}`);
  const end = addMinutes(`${values.endDay}T${values.endTime}`, shiftMinutes);
  return { ...values, day, time, endDay: getDayPart(end), endTime: getTimePart(end) };
}

/** Sets the rule. A new pattern, such as Mondays, moves the start to its first occurrence. */
export function setFormRrule(values: ItemFormValues, rrule: string | undefined): ItemFormValues {
  if (rrule === undefined) return { ...values, recurrence: null };
  const start = getFormStart(values);
  const isNewPattern =
    getPattern({ start, rrule }) !== getPattern({ start, rrule: getFormRrule(values) });
  const firstDay = isNewPattern ? findFirstScheduledDay({ start, rrule }) : undefined;
  const movedValues = moveFormStart(values, firstDay ?? values.day, values.time);
  return { ...movedValues, recurrence: { rrule, start: getFormStart(movedValues) } };
}

function isAmountValid(values: ItemFormValues, parseAmount: AmountParser): boolean {
  if (!isMoneyKind(values.kind) || values.amountText.trim() === '') return true;
  return (parseAmount(values.amountText, values.currency) ?? 0) > 0;
}

function listIssues(
  values: ItemFormValues,
  parseAmount: AmountParser,
): [keyof ItemFormValues, ItemFormIssue][] {
  const issues: [keyof ItemFormValues, ItemFormIssue][] = [];
  const start = getFormStart(values);
  const end = getFormEnd(values);
  const title = values.title.trim();

  if (title === '') issues.push(['title', 'titleRequired']);
  if (title.length > MAX_TITLE_LENGTH) issues.push(['title', 'titleTooLong']);
  if (values.note.length > MAX_NOTE_LENGTH) issues.push(['note', 'noteTooLong']);
  if (!isAmountValid(values, parseAmount)) issues.push(['amountText', 'amountInvalid']);
  if (end !== undefined && end <= start) issues.push(['endDay', 'endBeforeStart']);
  if (values.day < FIRST_SUPPORTED_DAY || values.day > LAST_SUPPORTED_DAY) {
    issues.push(['day', 'dayOutOfRange']);
  } else if (findFirstScheduledDay({ start, rrule: getFormRrule(values) }) === undefined) {
    issues.push(['recurrence', 'repeatEndsEarly']);
  }
  return issues;
}

/** Each issue's message is an `ItemFormIssue`. */
export function createItemFormSchema(parseAmount: AmountParser): typeof itemFormValuesSchema {
  return itemFormValuesSchema.superRefine((values, context) => {
    for (const [field, message] of listIssues(values, parseAmount)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}

function getMoneyFields(values: ItemFormValues, parseAmount: AmountParser): Partial<ItemContent> {
  const amountMinor = parseAmount(values.amountText, values.currency) ?? undefined;
  return {
    amountMinor,
    currency: amountMinor === undefined ? undefined : values.currency,
    accountId: values.accountId ?? undefined,
    category: values.category ?? undefined,
    isBusiness: values.isBusiness ?? undefined,
    merchantKey: values.merchantKey ?? undefined,
  };
}

/** Converts valid form values, leaving out the fields that the kind does not have. */
export function toItemContent(values: ItemFormValues, parseAmount: AmountParser): ItemContent {
  const allDay = isFormAllDay(values);
  return omitUndefined({
    kind: values.kind,
    title: values.title.trim(),
    start: getFormStart(values),
    end: getFormEnd(values),
    allDay,
    timeZone: allDay ? undefined : values.timeZone,
    rrule: getFormRrule(values),
    note: values.note.trim() || undefined,
    reminderOffsets: normalizeReminderOffsets(values.reminderOffsets, allDay),
    ...(isMoneyKind(values.kind) && getMoneyFields(values, parseAmount)),
  });
}
