import * as ExpoNotifications from 'expo-notifications';

/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationChannel = 'reminders' | 'alerts';

/** Returned to the tap listener, to identify what the notification opens. */
export type NotificationData = Record<string, string>;

export interface LocalNotification {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  data: NotificationData;
}

export interface ScheduledNotification extends LocalNotification {
  fireAtMs: number;
}

export interface Notifications {
  /** Creates or renames the Android channels. Android 13 shows no permission prompt before this. */
  setChannelNames(names: Record<NotificationChannel, string>): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Makes `notifications` the whole pending set. Past times are skipped. iOS keeps at most 64. */
  replaceScheduled(notifications: readonly ScheduledNotification[]): Promise<void>;
  showNow(notification: LocalNotification): Promise<void>;
  /** Cancels the pending notifications and dismisses the delivered ones. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (data: NotificationData) => void): () => void;
}

function toPermission({
  granted,
  canAskAgain,
  status,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  // From Android 13, `granted` is the runtime permission alone; `status` also covers the app's switch.
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function submitNotification(
  { id, title, body, data }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });
}

async function applySchedule(notifications: readonly ScheduledNotification[]): Promise<void> {
  // Obsolete requests are cancelled first to stay under the iOS limit. The others are overwritten by
  // id instead of cancelled, so an interruption here loses no reminder.
  const expectedIds = new Set(notifications.map(({ id }) => id));
  for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    if (!expectedIds.has(identifier)) {
      await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const notification of notifications) {
    if (notification.fireAtMs <= Date.now()) continue;
    await submitNotification(notification, {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: notification.fireAtMs,
      channelId: notification.channel,
    });
  }
}

async function clearNotifications(): Promise<void> {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  await ExpoNotifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(listener: (data: NotificationData) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse): void {
    ExpoNotifications.clearLastNotificationResponse();
    listener((response.notification.request.content.data ?? {}) as NotificationData);
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createPhoneNotifications(): Notifications {
  // Without a handler, a notification that fires in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Interleaved updates would leave a mix of two schedules, so they run one at a time.
  let lastUpdate = Promise.resolve();
  function enqueueUpdate(update: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  }

  return {
    async setChannelNames(names) {
      for (const [channel, name] of Object.entries(names)) {
        await ExpoNotifications.setNotificationChannelAsync(channel, {
          name,
          importance: ExpoNotifications.AndroidImportance.HIGH,
        });
      }
    },
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await ExpoNotifications.requestPermissionsAsync()),
    replaceScheduled: (notifications) => enqueueUpdate(() => applySchedule(notifications)),
    showNow: (notification) =>
      submitNotification(notification, { channelId: notification.channel }),
    cancelAll: () => enqueueUpdate(clearNotifications),
    subscribeToTaps,
  };
}
