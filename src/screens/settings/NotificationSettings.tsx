import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showError } from '../../components/feedback/toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { ValueRow } from '../../components/lists/ValueRow';
import {
  requestNotificationPermission,
  useNotificationPermissionStore,
} from '../../state/reminders/notificationPermission';
import { getServices } from '../../state/serviceRegistry';

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const permission = useNotificationPermissionStore((state) => state.permission);
  const isOff = permission === 'denied' || permission === 'undetermined';

  /** The system prompt can be shown only until the user has answered it. */
  function changePermission(): Promise<void> {
    return permission === 'undetermined'
      ? requestNotificationPermission()
      : getServices().systemSettings.openAppSettings();
  }

  return (
    <ListGroup
      title={t('settings.groups.reminders')}
      footnote={isOff ? t('settings.notifications.offHint') : undefined}
    >
      <ValueRow
        icon={isOff ? 'notifications-off-outline' : 'notifications-outline'}
        label={t('settings.notifications.label')}
        value={
          permission === null
            ? undefined
            : t(isOff ? 'settings.notifications.off' : 'settings.notifications.on')
        }
        valueColor={isOff ? 'caution' : undefined}
        onPress={() => changePermission().catch(showError)}
      />
    </ListGroup>
  );
}
