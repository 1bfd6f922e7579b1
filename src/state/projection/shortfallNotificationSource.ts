import { ALL_DAY_REMINDER_TIME } from '../../domain/calendar/planReminders';
import { addDays } from '../../domain/dates/day';
import { toEpochMs } from '../../domain/dates/timeZone';
import { projectBalances } from '../../domain/projection/projectBalances';
import { i18n } from '../../i18n/i18n';
import { describeShortfall } from '../../i18n/projectionText';
import type { NotificationSource } from '../reminders/notificationSource';
import { getProjectionSource, selectProjectionInputs } from './getProjectionSource';

const WARNING_LEAD_DAYS = 3;

export const shortfallNotificationSource: NotificationSource = {
  selectInputs: (data) => [data.isDownloadComplete, ...selectProjectionInputs(data)],
  listNotifications({ data, timeZone, format, areAmountsHidden }) {
    if (!data.isDownloadComplete) return [];
    return projectBalances(getProjectionSource())
      .shortfalls.filter(({ isFirstDay }) => isFirstDay)
      .map((shortfall) => {
        const { account, day } = shortfall;
        const { title, message } = describeShortfall(shortfall, i18n.t, format);
        return {
          id: `shortfall:${account.id}:${day}`,
          channel: 'alerts',
          title,
          body: areAmountsHidden ? format.formatDay(day) : message,
          data: { route: 'Projection', accountId: account.id },
          fireAtMs: toEpochMs(
            `${addDays(day, -WARNING_LEAD_DAYS)}T${ALL_DAY_REMINDER_TIME}`,
            timeZone,
          ),
        };
      });
  },
};
