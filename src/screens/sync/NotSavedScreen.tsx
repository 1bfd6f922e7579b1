import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { hideToast } from '../../components/feedback/toast';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/Text';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { FailedOperationCard } from './FailedOperationCard';

export function NotSavedScreen(): ReactElement {
  const { t } = useTranslation();
  const failedOperations = useDataStore((state) => state.failedOperations);
  const pendingCount = useDataStore((state) => state.pendingCount);
  const hasFailures = failedOperations.length > 0;

  // The toast that announced a refusal would otherwise outlast its resolution here.
  useEffect(hideToast, []);

  return (
    <Screen
      header={<StackHeader title={t(hasFailures ? 'sync.notSaved.title' : 'sync.title')} />}
      onRefresh={pullChanges}
    >
      {hasFailures && <Text color="textSecondary">{t('sync.notSaved.message')}</Text>}
      {failedOperations.map((operation) => (
        <FailedOperationCard key={operation.id} operation={operation} />
      ))}
      {pendingCount > 0 && (
        <EmptyState
          icon="cloud-upload-outline"
          title={t('sync.pending', { count: pendingCount })}
          message={t('sync.notSaved.pendingMessage')}
        />
      )}
      {pendingCount === 0 && !hasFailures && (
        <EmptyState
          icon="cloud-done-outline"
          iconColor="positive"
          title={t('sync.upToDate')}
          message={t('sync.notSaved.emptyMessage')}
        />
      )}
    </Screen>
  );
}
