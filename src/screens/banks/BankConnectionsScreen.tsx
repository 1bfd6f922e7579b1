import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/Text';
import { PLAN_LIMITS } from '../../domain/plans/planLimits';
import { useOpenConnections } from '../../hooks/banks/useOpenConnections';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import type { ScreenProps } from '../routes';
import { OfflineBanner } from '../sync/OfflineBanner';
import { checkConnectionLimit } from './bankNavigation';
import { ConnectionCard } from './ConnectionCard';

export function BankConnectionsScreen({
  navigation,
}: ScreenProps<'BankConnections'>): ReactElement {
  const { t } = useTranslation();
  const connections = useOpenConnections();
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);
  const limit = useDataStore((state) => PLAN_LIMITS[state.user?.plan ?? 'free'].connections);
  const connectAction = {
    label: t('banks.method.title'),
    onPress: () => checkConnectionLimit() && navigation.navigate('ConnectBank'),
  };

  function renderContent(): ReactElement {
    if (!isDownloadComplete) return <SkeletonList rowCount={4} />;
    if (connections.length === 0) {
      return (
        <EmptyState
          icon="link-outline"
          title={t('banks.connections.emptyTitle')}
          message={t('banks.connections.emptyMessage')}
          action={connectAction}
        />
      );
    }
    return (
      <>
        {connections.map((connection) => (
          <ConnectionCard key={connection.id} connection={connection} />
        ))}
        {limit > 0 && (
          <>
            <Text variant="secondaryStrong" color="textSecondary" align="center">
              {t('banks.connections.usage', { used: Math.min(connections.length, limit), limit })}
            </Text>
            <Text variant="secondary" align="center">
              {t('banks.connections.schedule')}
            </Text>
          </>
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('banks.connections.title')}
          actions={
            connections.length > 0 && limit > 0 && <IconButton icon="add" {...connectAction} />
          }
        />
      }
      onRefresh={pullChanges}
    >
      <OfflineBanner message={t('banks.offline')} />
      {renderContent()}
    </Screen>
  );
}
