import { shallow } from 'zustand/shallow';

import { limitSchedule, MAX_SCHEDULED_COUNT } from '../../domain/notifications/limitSchedule';
import { i18n } from '../../i18n/i18n';
import type { ScheduledNotification } from '../../services/device/notifications';
import { useDataStore } from '../dataStore';
import { useDeviceStore } from '../deviceStore';
import { getFormat } from '../getFormat';
import { getServices } from '../serviceRegistry';
import {
  refreshNotificationPermission,
  updateChannelNames,
  useNotificationPermissionStore,
} from './notificationPermission';
import type { NotificationContext } from './notificationSource';
import { NOTIFICATION_SOURCES } from './notificationSources';

/** Keeps planning out of the frame that handles a tap, and joins a burst of changes. */
const DEBOUNCE_MS = 300;

function createOverflowNotification(fireAtMs: number): ScheduledNotification {
  return {
    id: 'overflow',
    channel: 'reminders',
    title: i18n.t('calendar.notifications.overflowTitle'),
    body: i18n.t('calendar.notifications.overflowBody'),
    data: { route: 'Calendar' },
    fireAtMs,
  };
}

function planNotifications(): ScheduledNotification[] {
  const data = useDataStore.getState();
  const { today, timeZone } = useDeviceStore.getState();
  const context: NotificationContext = {
    data,
    nowMs: getServices().clock.getNowMs(),
    today,
    timeZone,
    format: getFormat(),
    areAmountsHidden: data.user?.areAmountsHidden ?? false,
    limit: MAX_SCHEDULED_COUNT + 1,
  };
  // One source's failure must not cancel the reminders of the others.
  const notifications = NOTIFICATION_SOURCES.flatMap((source) => {
    try {
      return source.listNotifications(context);
    } catch (error) {
      getServices().logger.logError(error);
      return [];
    }
  });
  const { scheduled, overflowAtMs } = limitSchedule(notifications, context.nowMs);
  if (overflowAtMs === undefined) return scheduled;
  return [...scheduled, createOverflowNotification(overflowAtMs)];
}

function selectInputs(): unknown[] {
  const data = useDataStore.getState();
  const { today, timeZone, isForeground } = useDeviceStore.getState();
  const { permission } = useNotificationPermissionStore.getState();
  const sourceInputs = NOTIFICATION_SOURCES.flatMap((source) => source.selectInputs(data));
  return [data.user, i18n.language, today, timeZone, isForeground, permission, ...sourceInputs];
}

/** Keeps the device's pending notifications equal to what the sources plan. A session task. */
export function startNotificationScheduler(): () => void {
  const { logger, notifications } = getServices();
  let inputs: unknown[] = [];
  let appliedPlanJson: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function applyPlan(): void {
    if (useNotificationPermissionStore.getState().permission !== 'granted') {
      appliedPlanJson = undefined;
      return;
    }
    const plan = planNotifications();
    const planJson = JSON.stringify(plan);
    if (planJson === appliedPlanJson) return;
    appliedPlanJson = planJson;
    notifications.replaceScheduled(plan).catch((error: unknown) => {
      appliedPlanJson = undefined;
      logger.logError(error);
    });
  }

  function handleChange(): void {
    const nextInputs = selectInputs();
    if (shallow(nextInputs, inputs)) return;
    inputs = nextInputs;
    clearTimeout(timer);
    // Timers are suspended in the background, so an edit just before leaving is applied at once.
    if (useDeviceStore.getState().isForeground) timer = setTimeout(applyPlan, DEBOUNCE_MS);
    else applyPlan();
  }

  function applyLanguage(): void {
    updateChannelNames().catch(logger.logError);
    handleChange();
  }

  applyLanguage();
  refreshNotificationPermission().catch(logger.logError);
  i18n.on('languageChanged', applyLanguage);
  const subscriptions = [
    useDataStore.subscribe(handleChange),
    useNotificationPermissionStore.subscribe(handleChange),
    useDeviceStore.subscribe(({ isForeground }, previous) => {
      // The user changes the permission in the system settings, outside the app.
      if (isForeground && !previous.isForeground) {
        refreshNotificationPermission().catch(logger.logError);
      }
      handleChange();
    }),
  ];
  return () => {
    clearTimeout(timer);
    i18n.off('languageChanged', applyLanguage);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
