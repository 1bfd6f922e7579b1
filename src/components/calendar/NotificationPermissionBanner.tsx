import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  requestNotificationPermission,
  useNotificationPermissionStore,
} from '../../state/reminders/notificationPermission';
import { getServices } from '../../state/serviceRegistry';
import { Banner } from '../feedback/Banner';
import { showError } from '../feedback/toast';

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const permission = useNotificationPermissionStore((state) => state.permission);
  if (permission === null || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  const enableNotifications = isDenied
    ? () => getServices().systemSettings.openAppSettings()
    : requestNotificationPermission;
  return (
    <Banner
      tone="caution"
      icon="notifications-off-outline"
      message={t('calendar.permission.denied')}
      action={{
        label: t(isDenied ? 'common.openSettings' : 'calendar.permission.allow'),
        onPress: () => void enableNotifications().catch(showError),
      }}
    />
  );
}
