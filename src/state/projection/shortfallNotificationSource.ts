import { getNoticeDismissalId } from '../../domain/bills/dismissalIds';
import { getWarningTimeMs } from '../../domain/projection/getWarningTimeMs';
import { projectBalances } from '../../domain/projection/projectBalances';
import { i18n } from '../../i18n/i18n';
import { describeShortfall } from '../../i18n/projectionText';
import type { NotificationSource } from '../reminders/notificationSource';
import { getProjectionSource } from './getProjectionSource';

export const shortfallNotificationSource: NotificationSource = {
  selectInputs: (data) => [data.isDownloadComplete, data.dismissals, getProjectionSource()],
  listNotifications({ data, nowMs, timeZone, format, areAmountsHidden }) {
    if (!data.isDownloadComplete) return [];
    return projectBalances(getProjectionSource()).shortfalls.flatMap((shortfall) => {
      const { account, day, isFirstDay } = shortfall;
      if (!isFirstDay) return [];
      const isDismissed = getNoticeDismissalId('shortfall', account.id, day) in data.dismissals;
      const fireAtMs = getWarningTimeMs(day, nowMs, timeZone, { isDismissed });
      if (fireAtMs === undefined) return [];
      const { title, message } = describeShortfall(shortfall, i18n.t, format);
      return {
        id: `shortfall:${account.id}:${day}`,
        channel: 'alerts',
        title,
        body: areAmountsHidden ? format.formatDay(day) : message,
        data: { route: 'Projection', accountId: account.id },
        fireAtMs,
      };
    });
  },
};
