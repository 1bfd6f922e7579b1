import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListGroup } from '../../components/lists/ListGroup';
import { useAlerts } from '../../hooks/alerts/useAlerts';
import { markAlertsRead } from '../../state/alerts/alertActions';
import { getServices } from '../../state/serviceRegistry';
import { AlertRow } from './AlertRow';

const FIRST_PAGE_SIZE = 4;
const PAGE_SIZE = 20;

/** The latest alerts, including every unread one. Leaving the screen marks them as read. */
export function AlertList(): ReactElement {
  const { t } = useTranslation();
  const alerts = useAlerts();
  const [requestedCount, setRequestedCount] = useState(FIRST_PAGE_SIZE);
  const rowCount = Math.max(requestedCount, alerts.findLastIndex(({ isRead }) => !isRead) + 1);

  useFocusEffect(
    useCallback(() => () => void markAlertsRead().catch(getServices().logger.logError), []),
  );

  if (alerts.length === 0) {
    return (
      <EmptyState
        icon="notifications-outline"
        title={t('alerts.empty.title')}
        message={t('alerts.empty.message')}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {alerts.slice(0, rowCount).map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </ListGroup>
      {alerts.length > rowCount && (
        <Button
          variant="text"
          label={t('alerts.showMore')}
          onPress={() => setRequestedCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
