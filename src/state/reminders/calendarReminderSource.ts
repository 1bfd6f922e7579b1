import { isPayableKind } from '../../domain/calendar/calendarItem';
import { getTimePart } from '../../domain/calendar/dayOrTime';
import type { Occurrence } from '../../domain/calendar/occurrences';
import { type PlannedReminder, planReminders } from '../../domain/calendar/planReminders';
import { type Day, diffDays } from '../../domain/dates/day';
import { getLocalDay } from '../../domain/dates/timeZone';
import type { Format } from '../../i18n/createFormat';
import { i18n } from '../../i18n/i18n';
import type { ScheduledNotification } from '../../services/device/notifications';
import type { NotificationContext, NotificationSource } from './notificationSource';

const DUE_KEYS = ['calendar.notifications.dueToday', 'calendar.notifications.dueTomorrow'] as const;
const DAY_KEYS = ['common.today', 'common.tomorrow'] as const;

/** "Today" and "tomorrow" are relative to `fireDay`, on which the user reads the text. */
function describeDay({ day, item }: Occurrence, fireDay: Day, format: Format): string {
  const isPayable = isPayableKind(item.kind);
  const relativeKey = (isPayable ? DUE_KEYS : DAY_KEYS)[diffDays(day, fireDay)];
  if (relativeKey) return i18n.t(relativeKey);
  const dayText = format.formatDay(day);
  return isPayable ? i18n.t('calendar.notifications.dueOn', { day: dayText }) : dayText;
}

function createNotification(
  { occurrence, offsetMinutes, fireAtMs }: PlannedReminder,
  { format, timeZone, areAmountsHidden }: NotificationContext,
): ScheduledNotification {
  const { title, allDay, amountMinor, currency } = occurrence.content;
  const bodyParts = [describeDay(occurrence, getLocalDay(fireAtMs, timeZone), format)];
  if (!allDay) bodyParts.push(format.formatTime(getTimePart(occurrence.localStart)));
  if (!areAmountsHidden && amountMinor !== undefined && currency !== undefined) {
    bodyParts.push(format.formatMoney(amountMinor, currency));
  }
  return {
    id: `calendar:${occurrence.key}:${offsetMinutes}`,
    channel: 'reminders',
    title,
    body: bodyParts.join(' · '),
    data: { route: 'ItemEditor', itemId: occurrence.itemId, originalDay: occurrence.originalDay },
    fireAtMs,
  };
}

export const calendarReminderSource: NotificationSource = {
  selectInputs: ({ calendarItems }) => [calendarItems],
  listNotifications(context) {
    const { data, nowMs, timeZone, limit } = context;
    return planReminders({ items: Object.values(data.calendarItems), nowMs, timeZone, limit }).map(
      (reminder) => createNotification(reminder, context),
    );
  },
};
