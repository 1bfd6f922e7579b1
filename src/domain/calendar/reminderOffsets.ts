import { isMoneyKind, type ItemKind } from './calendarItem';
import { MINUTES_PER_DAY } from './dayOrTime';

/** Applies until the user sets `billReminderOffsets`. */
export const DEFAULT_BILL_REMINDER_OFFSETS = [MINUTES_PER_DAY];

export const ALL_DAY_OFFSET_CHOICES = [0, 1, 2, 3, 5, 7, 14, 28].map(
  (dayCount) => dayCount * MINUTES_PER_DAY,
);
export const TIMED_OFFSET_CHOICES = [0, 5, 10, 15, 30, 60, 120, 1440, 2880, 10_080];

export function getDefaultReminderOffsets(
  kind: ItemKind,
  billReminderOffsets = DEFAULT_BILL_REMINDER_OFFSETS,
): number[] {
  if (isMoneyKind(kind)) return billReminderOffsets;
  return kind === 'appointment' ? [30] : [0];
}

/** Sorts and deduplicates `offsets`. An all-day item counts its reminders in whole days. */
export function normalizeReminderOffsets(offsets: readonly number[], allDay: boolean): number[] {
  const values = offsets.map((offset) => (allDay ? offset - (offset % MINUTES_PER_DAY) : offset));
  return [...new Set(values)].sort((left, right) => left - right);
}
