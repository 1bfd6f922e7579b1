import { formatInvoiceNumber } from '../../domain/business/invoice';
import { compareDueDates, isOpenInvoice } from '../../domain/business/invoiceStatus';
import { getRemainderMinor } from '../../domain/business/invoiceTotals';
import { ALL_DAY_REMINDER_TIME } from '../../domain/calendar/planReminders';
import { addDays, type Day } from '../../domain/dates/day';
import { toEpochMs } from '../../domain/dates/timeZone';
import { i18n } from '../../i18n/i18n';
import type { ScheduledNotification } from '../../services/device/notifications';
import type { NotificationSource } from './notificationSource';

/** One notification for each open invoice, on the morning after its due date. */
export const invoiceReminderSource: NotificationSource = {
  selectInputs: ({ invoices }) => [invoices],
  listNotifications({ data, nowMs, today, timeZone, format, areAmountsHidden, limit }) {
    const yesterday = addDays(today, -1);
    const getFireAtMs = (dueDate: Day): number =>
      toEpochMs(`${addDays(dueDate, 1)}T${ALL_DAY_REMINDER_TIME}`, timeZone);
    const firstDueDate = getFireAtMs(yesterday) > nowMs ? yesterday : today;

    return Object.values(data.invoices)
      .filter(isOpenInvoice)
      .filter(({ dueDate }) => dueDate >= firstDueDate)
      .sort(compareDueDates)
      .slice(0, limit)
      .map((invoice): ScheduledNotification => {
        const amountText =
          !areAmountsHidden && format.formatMoney(getRemainderMinor(invoice), invoice.currency);
        return {
          id: `invoice:${invoice.id}`,
          channel: 'reminders',
          title: i18n.t('business.overdueNotification', {
            number: formatInvoiceNumber(invoice.number),
          }),
          body: [invoice.clientName, amountText].filter(Boolean).join(' · '),
          data: { route: 'InvoiceDetail', invoiceId: invoice.id },
          fireAtMs: getFireAtMs(invoice.dueDate),
        };
      });
  },
};
