import { i18n } from '../../i18n/i18n';
import {
  requestNotificationPermission,
  useNotificationPermissionStore,
} from '../../state/reminders/notificationPermission';
import { confirmAction } from '../feedback/dialog';

/** Explains notifications and then shows the system prompt; at most once per launch. */
export async function explainNotificationPermission(): Promise<void> {
  const { permission, isExplained } = useNotificationPermissionStore.getState();
  if (permission !== 'undetermined' || isExplained) return;

  useNotificationPermissionStore.setState({ isExplained: true });
  const isAccepted = await confirmAction({
    icon: 'notifications-outline',
    title: i18n.t('calendar.permission.title'),
    message: i18n.t('calendar.permission.message'),
    confirmLabel: i18n.t('calendar.permission.allow'),
    cancelLabel: i18n.t('common.notNow'),
  });
  if (isAccepted) await requestNotificationPermission();
}
