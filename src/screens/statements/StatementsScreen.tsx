import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import type { ScreenProps } from '../routes';
import { OfflineBanner } from '../sync/OfflineBanner';
import { StatementUsage } from './StatementUsage';
import { StatementRow } from './StatementRow';
import { SuggestedTransfers } from './SuggestedTransfers';

export function StatementsScreen({ navigation }: ScreenProps<'Statements'>): ReactElement {
  const { t } = useTranslation();
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);
  const statementsById = useDataStore((state) => state.statements);
  const accounts = useDataStore((state) => state.accounts);
  const statements = useMemo(
    () =>
      Object.values(statementsById)
        .filter(({ accountId }) => accountId in accounts)
        .sort((first, second) => second.uploadedAtMs - first.uploadedAtMs),
    [statementsById, accounts],
  );
  const uploadAction = {
    label: t('statements.upload.title'),
    onPress: () => navigation.navigate('StatementUpload'),
  };

  return (
    <Screen
      header={
        <StackHeader
          title={t('statements.title')}
          actions={statements.length > 0 && <IconButton icon="add" {...uploadAction} />}
        />
      }
      onRefresh={pullChanges}
    >
      <OfflineBanner tone="caution" message={t('statements.offline')} />
      {!isDownloadComplete && <SkeletonList rowCount={3} />}
      {isDownloadComplete && statements.length === 0 && (
        <EmptyState
          icon="document-text-outline"
          title={t('statements.empty.title')}
          message={t('statements.empty.message')}
          action={uploadAction}
        />
      )}
      {isDownloadComplete && statements.length > 0 && (
        <ListGroup>
          {statements.map((statement) => (
            <StatementRow key={statement.id} statement={statement} />
          ))}
        </ListGroup>
      )}
      <StatementUsage />
      <SuggestedTransfers />
    </Screen>
  );
}
