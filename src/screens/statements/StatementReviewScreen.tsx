import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { getEffectiveStatus } from '../../domain/statements/statement';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import type { ScreenProps } from '../routes';
import { describeFailure } from './describeFailure';
import { ImportedView } from './ImportedView';
import { ReviewView } from './ReviewView';
import { StatementCard } from './StatementCard';
import { StatementMenu } from './StatementMenu';

/** Shows one statement in whichever status it has. */
export function StatementReviewScreen({
  route,
  navigation,
}: ScreenProps<'StatementReview'>): ReactElement {
  const { t } = useTranslation();
  const statement = useDataStore((state) => state.statements[route.params.statementId]);
  const account = useDataStore((state) => statement && state.accounts[statement.accountId]);
  const status = useDeviceStore((state) => statement && getEffectiveStatus(statement, state.nowMs));
  const title = t('statements.imported.title');

  if (!statement || !account) {
    return (
      <Screen header={<StackHeader title={title} />} onRefresh={pullChanges}>
        <EmptyState
          icon="document-text-outline"
          title={t('statements.missing')}
          action={{ label: t('common.retry'), onPress: pullChanges }}
        />
      </Screen>
    );
  }
  if (status === 'parsed' || status === 'importing')
    return <ReviewView statement={statement} account={account} />;
  if (status === 'imported' || status === 'undoing')
    return <ImportedView statement={statement} account={account} />;

  const hasFailed = status === 'failed';
  return (
    <Screen
      header={
        <StackHeader
          title={title}
          actions={hasFailed && <StatementMenu statementId={statement.id} />}
        />
      }
      onRefresh={pullChanges}
    >
      <StatementCard statement={statement}>
        {hasFailed ? (
          <Banner tone="negative" message={describeFailure(statement)} />
        ) : (
          <Banner message={t('statements.upload.reading')} />
        )}
      </StatementCard>
      {hasFailed ? (
        <Button
          label={t('statements.upload.again')}
          onPress={() => navigation.replace('StatementUpload', { accountId: account.id })}
        />
      ) : (
        <SkeletonList rowCount={5} />
      )}
    </Screen>
  );
}
