import { shortfallNotificationSource } from '../projection/shortfallNotificationSource';
import { calendarReminderSource } from './calendarReminderSource';
import { invoiceReminderSource } from './invoiceReminderSource';
import type { NotificationSource } from './notificationSource';

export const NOTIFICATION_SOURCES: NotificationSource[] = [
  calendarReminderSource,
  shortfallNotificationSource,
  invoiceReminderSource,
];
