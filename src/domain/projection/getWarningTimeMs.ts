import { ALL_DAY_REMINDER_TIME } from '../calendar/planReminders';
import { addDays, type Day } from '../dates/day';
import { toEpochMs } from '../dates/timeZone';

/** The later ones serve a shortfall that is new, or still there, after the earlier have passed. */
const WARNING_LEAD_DAYS = [3, 1, 0];

/**
 * Returns the next instant at which to warn of a shortfall on `day`, if one is left. A
 * dismissed notice keeps only the first warning.
 */
export function getWarningTimeMs(
  day: Day,
  nowMs: number,
  timeZone: string,
  { isDismissed = false } = {},
): number | undefined {
  return WARNING_LEAD_DAYS.slice(0, isDismissed ? 1 : undefined)
    .map((leadDays) => toEpochMs(`${addDays(day, -leadDays)}T${ALL_DAY_REMINDER_TIME}`, timeZone))
    .find((timeMs) => timeMs > nowMs);
}
