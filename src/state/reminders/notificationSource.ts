import type { DataSnapshot } from '../../database/dataSnapshot';
import type { Day } from '../../domain/dates/day';
import type { Format } from '../../i18n/createFormat';
import type { ScheduledNotification } from '../../services/device/notifications';

export interface NotificationContext {
  data: DataSnapshot;
  nowMs: number;
  today: Day;
  timeZone: string;
  format: Format;
  /** When true, no text may contain an amount. */
  areAmountsHidden: boolean;
  /** Notifications beyond the nearest `limit` have no effect on the schedule. */
  limit: number;
}

/** A feature's future notifications. All sources share the device's pending notifications. */
export interface NotificationSource {
  /** Returns the data that it reads; a change of the user, language, day or zone also replans. */
  selectInputs(data: DataSnapshot): unknown[];
  /** Ids must be stable, and unique across sources. */
  listNotifications(context: NotificationContext): ScheduledNotification[];
}
