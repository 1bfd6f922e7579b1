import { startAlertMonitor } from './alerts/alertMonitor';
import { startBillAnalysis } from './bills/billAnalysisTask';
import { startPullSchedule } from './pullSchedule';
import { startRateSchedule } from './rates/rateSchedule';
import { startNotificationScheduler } from './reminders/notificationScheduler';
import { startStatementSession } from './statements/statementActions';
import { startMonthCaches } from './transactions/monthCacheTask';
import { startTimeZoneSync } from './timeZoneSync';

/** Starts background work for a user whose data is open, and returns the function that stops it. */
export type SessionTask = (userId: string) => () => void;

export const SESSION_TASKS: SessionTask[] = [
  startPullSchedule,
  startStatementSession,
  startTimeZoneSync,
  startRateSchedule,
  startMonthCaches,
  startBillAnalysis,
  startNotificationScheduler,
  startAlertMonitor,
];
