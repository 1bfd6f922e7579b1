import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { useAlerts } from '../../hooks/alerts/useAlerts';

export function AlertsMenuRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useAlerts().filter((alert) => !alert.isRead).length;
  const hasUnread = unreadCount > 0;

  return (
    <ListRow
      icon="notifications-outline"
      title={t('alerts.title')}
      subtitle={hasUnread ? t('alerts.unread', { count: unreadCount }) : t('alerts.menuSubtitle')}
      subtitleColor={hasUnread ? 'blue' : undefined}
      hasChevron
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
