import { create } from 'zustand';

import { i18n } from '../../i18n/i18n';
import type { NotificationPermission } from '../../services/device/notifications';
import { getServices } from '../serviceRegistry';

interface NotificationPermissionState {
  /** Null until the system has reported it. */
  permission: NotificationPermission | null;
  /** Whether the app has explained the permission since it started. */
  isExplained: boolean;
}

export const useNotificationPermissionStore = create<NotificationPermissionState>(() => ({
  permission: null,
  isExplained: false,
}));

export function updateChannelNames(): Promise<void> {
  return getServices().notifications.setChannelNames({
    reminders: i18n.t('calendar.notifications.remindersChannel'),
    alerts: i18n.t('calendar.notifications.alertsChannel'),
  });
}

export async function refreshNotificationPermission(): Promise<void> {
  const permission = await getServices().notifications.getPermission();
  useNotificationPermissionStore.setState({ permission });
}

/** Shows the system prompt. Android 13 shows none before a channel exists. */
export async function requestNotificationPermission(): Promise<void> {
  await updateChannelNames();
  const permission = await getServices().notifications.requestPermission();
  useNotificationPermissionStore.setState({ permission });
}
