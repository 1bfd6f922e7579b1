import { addDays, type Day, MS_PER_DAY, MS_PER_MINUTE } from '../dates/day';
import { getLocalDay, type LocalDateTime, toEpochMs } from '../dates/timeZone';
import { type CalendarItem, getSeriesId } from './calendarItem';
import { MINUTES_PER_DAY, shiftDays } from './dayOrTime';
import { listOccurrences, type Occurrence } from './occurrences';

export const ALL_DAY_REMINDER_TIME = '09:00';

/** Search horizons in days. The next is tried only when the previous has too few reminders. */
const HORIZON_DAY_COUNTS = [7, 45, 400, 3660];

export interface PlannedReminder {
  occurrence: Occurrence;
  offsetMinutes: number;
  fireAtMs: number;
}

interface ReminderQuery {
  items: readonly CalendarItem[];
  nowMs: number;
  timeZone: string;
  limit: number;
}

type TimeResolver = (localTime: LocalDateTime, timeZone: string) => number;

/** Zone look-ups are slow without a JIT, and all-day reminders share their times. */
function createCachedTimeResolver(): TimeResolver {
  const cache = new Map<string, number>();
  return (localTime, timeZone) => {
    const key = `${localTime} ${timeZone}`;
    const epochMs = cache.get(key) ?? toEpochMs(localTime, timeZone);
    cache.set(key, epochMs);
    return epochMs;
  };
}

/** Whole days count on the calendar, so daylight saving does not move them; the rest is elapsed. */
function getFireAtMs(
  { content }: Occurrence,
  offsetMinutes: number,
  timeZone: string,
  resolveTime: TimeResolver,
): number {
  if (content.allDay) {
    const fireDay = addDays(content.start, -Math.floor(offsetMinutes / MINUTES_PER_DAY));
    return resolveTime(`${fireDay}T${ALL_DAY_REMINDER_TIME}`, timeZone);
  }
  const localTime = shiftDays(content.start, -Math.floor(offsetMinutes / MINUTES_PER_DAY));
  const remainderMs = (offsetMinutes % MINUTES_PER_DAY) * MS_PER_MINUTE;
  return resolveTime(localTime, content.timeZone ?? timeZone) - remainderMs;
}

function listAllOffsets(item: CalendarItem): number[] {
  const exceptions = Object.values(item.exceptions ?? {});
  return [item, ...exceptions].flatMap(({ reminderOffsets }) => reminderOffsets ?? []);
}

function hasReminders(item: CalendarItem): boolean {
  return listAllOffsets(item).length > 0;
}

function listRemindersWithin(
  { items, nowMs, timeZone }: ReminderQuery,
  today: Day,
  dayCount: number,
): PlannedReminder[] {
  const resolveTime = createCachedTimeResolver();
  const horizonMs = nowMs + dayCount * MS_PER_DAY;
  const maxOffsetDays = Math.ceil(Math.max(0, ...items.flatMap(listAllOffsets)) / MINUTES_PER_DAY);
  const rangeEnd = addDays(today, dayCount + maxOffsetDays + 1);

  return listOccurrences({ items, rangeStart: today, rangeEnd, timeZone })
    .filter(({ isPaid }) => !isPaid)
    .flatMap((occurrence) =>
      occurrence.content.reminderOffsets
        .map((offsetMinutes) => ({
          occurrence,
          offsetMinutes,
          fireAtMs: getFireAtMs(occurrence, offsetMinutes, timeZone, resolveTime),
        }))
        .filter(
          ({ fireAtMs }, index, reminders) =>
            reminders.findIndex((reminder) => reminder.fireAtMs === fireAtMs) === index,
        ),
    )
    .filter(({ fireAtMs }) => fireAtMs > nowMs && fireAtMs <= horizonMs);
}

/** Lists the nearest `limit` future reminders of unpaid occurrences, in firing order. */
export function planReminders(query: ReminderQuery): PlannedReminder[] {
  const today = getLocalDay(query.nowMs, query.timeZone);
  // Items without reminders stay out of the search, which may cover years of a daily series.
  const seriesIds = new Set(query.items.filter(hasReminders).map(getSeriesId));
  const items = query.items.filter((item) => seriesIds.has(getSeriesId(item)));

  let reminders: PlannedReminder[] = [];
  for (const dayCount of HORIZON_DAY_COUNTS) {
    reminders = listRemindersWithin({ ...query, items }, today, dayCount);
    if (reminders.length >= query.limit) break;
  }
  return reminders.sort((left, right) => left.fireAtMs - right.fireAtMs).slice(0, query.limit);
}
