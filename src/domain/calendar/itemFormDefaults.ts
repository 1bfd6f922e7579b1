import type { LocalDateTime } from '../dates/timeZone';
import { isMoneyKind, type ItemContent, type ItemKind } from './calendarItem';
import { addMinutes, getDayPart, getTimePart, MINUTES_PER_HOUR } from './dayOrTime';
import { getFormRrule, type ItemFormValues } from './itemForm';
import { ALL_DAY_REMINDER_TIME } from './planReminders';
import { getDefaultReminderOffsets } from './reminderOffsets';
import { buildRrule } from './repeat';

export interface ItemFormContext {
  now: LocalDateTime;
  timeZone: string;
  currency: string;
  billReminderOffsets: number[] | undefined;
  formatAmount: (amountMinor: number, currency: string) => string;
}

/** Returns the next full hour for today, and the morning for any other day. */
function getDefaultTime(day: string, now: LocalDateTime): string {
  const nextHour = addMinutes(`${now.slice(0, 13)}:00`, MINUTES_PER_HOUR);
  if (day !== getDayPart(now)) return ALL_DAY_REMINDER_TIME;
  return getDayPart(nextHour) === day ? getTimePart(nextHour) : '23:59';
}

/** Most bills, subscriptions and paydays are monthly. */
function getDefaultRecurrence(kind: ItemKind, day: string): ItemFormValues['recurrence'] {
  if (!isMoneyKind(kind)) return null;
  return { rrule: buildRrule({ frequency: 'monthly' }, day), start: day };
}

/** A `draft` with a title describes a whole item, so it is not given a default rule or end. */
export function createFormValues(
  draft: Partial<ItemContent>,
  context: ItemFormContext,
): ItemFormValues {
  const { kind = 'bill', start = getDayPart(context.now), currency = context.currency } = draft;
  const isBlank = draft.title === undefined;
  const day = getDayPart(start);
  const time = getTimePart(start) || getDefaultTime(day, context.now);
  const allDay = !isMoneyKind(kind) && (draft.allDay ?? (!isBlank && start === day));
  const end = draft.end ?? (isBlank ? addMinutes(`${day}T${time}`, MINUTES_PER_HOUR) : day);
  const defaultRecurrence = isBlank ? getDefaultRecurrence(kind, day) : null;

  return {
    kind,
    title: draft.title ?? '',
    amountText: draft.amountMinor ? context.formatAmount(draft.amountMinor, currency) : '',
    currency,
    allDay,
    day,
    time,
    endDay: getDayPart(end),
    endTime: getTimePart(end) || null,
    timeZone: draft.timeZone ?? context.timeZone,
    recurrence: draft.rrule === undefined ? defaultRecurrence : { rrule: draft.rrule, start },
    accountId: draft.accountId ?? null,
    category: draft.category ?? null,
    isBusiness: draft.isBusiness ?? null,
    merchantKey: draft.merchantKey ?? null,
    note: draft.note ?? '',
    reminderOffsets:
      draft.reminderOffsets ?? getDefaultReminderOffsets(kind, context.billReminderOffsets),
  };
}

/** Changes the kind of a new item; its rule and reminders follow unless the user changed them. */
export function changeNewItemKind(
  values: ItemFormValues,
  kind: ItemKind,
  billReminderOffsets: number[] | undefined,
): ItemFormValues {
  const oldOffsets = getDefaultReminderOffsets(values.kind, billReminderOffsets);
  const oldRecurrence = getDefaultRecurrence(values.kind, values.day);
  const hasDefaultOffsets = values.reminderOffsets.join() === oldOffsets.join();
  const hasDefaultRule = getFormRrule(values) === oldRecurrence?.rrule;
  return {
    ...values,
    kind,
    recurrence: hasDefaultRule ? getDefaultRecurrence(kind, values.day) : values.recurrence,
    reminderOffsets: hasDefaultOffsets
      ? getDefaultReminderOffsets(kind, billReminderOffsets)
      : values.reminderOffsets,
  };
}
