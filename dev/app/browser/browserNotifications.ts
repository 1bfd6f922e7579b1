import type {
  LocalNotification,
  NotificationData,
  Notifications,
} from '../../../src/services/device/notifications';
import { devClock } from '../devClock';
import { useDevStore } from '../devStore';

const CHECK_INTERVAL_MS = 1000;

const tapListeners = new Set<(data: NotificationData) => void>();

export function tapNotification(data: NotificationData): void {
  tapListeners.forEach((listener) => listener(data));
}

function fireNotification(notification: LocalNotification, firedAtMs: number): void {
  const { notificationPermission, firedNotifications } = useDevStore.getState();
  if (notificationPermission !== 'granted') return;
  useDevStore.setState({
    firedNotifications: [...firedNotifications, { ...notification, firedAtMs }],
  });
}

function fireDueNotifications(): void {
  const nowMs = devClock.getNowMs();
  const { scheduledNotifications } = useDevStore.getState();
  const dueNotifications = scheduledNotifications.filter(({ fireAtMs }) => fireAtMs <= nowMs);
  if (dueNotifications.length === 0) return;

  useDevStore.setState({
    scheduledNotifications: scheduledNotifications.filter(({ fireAtMs }) => fireAtMs > nowMs),
  });
  for (const { fireAtMs, ...notification } of dueNotifications) {
    fireNotification(notification, fireAtMs);
  }
}

/** Simulates the system's scheduler: a notification fires when the dev clock passes its time. */
export function createBrowserNotifications(): Notifications {
  fireDueNotifications();
  devClock.subscribe(fireDueNotifications);
  setInterval(fireDueNotifications, CHECK_INTERVAL_MS);

  return {
    setChannelNames: async () => undefined,
    getPermission: async () => useDevStore.getState().notificationPermission,
    async requestPermission() {
      if (useDevStore.getState().notificationPermission === 'undetermined') {
        useDevStore.setState({ notificationPermission: 'granted' });
      }
      return useDevStore.getState().notificationPermission;
    },
    async replaceScheduled(notifications) {
      fireDueNotifications();
      useDevStore.setState({
        scheduledNotifications: notifications
          .filter(({ fireAtMs }) => fireAtMs > devClock.getNowMs())
          .sort((first, second) => first.fireAtMs - second.fireAtMs),
      });
    },
    showNow: async (notification) => fireNotification(notification, devClock.getNowMs()),
    cancelAll: async () =>
      useDevStore.setState({ scheduledNotifications: [], firedNotifications: [] }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
