import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Banner } from '../../components/feedback/Banner';
import { confirmAction } from '../../components/feedback/dialog';
import { showError, showToast } from '../../components/feedback/toast';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import type { Account } from '../../domain/accounts/account';
import { isInProgress, type Statement } from '../../domain/statements/statement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDeviceStore } from '../../state/deviceStore';
import { undoImport } from '../../state/statements/statementActions';
import { DoubtfulMatches } from '../bills/DoubtfulMatches';
import { RecentMatches } from '../bills/RecentMatches';
import { RecurringSuggestions } from '../bills/RecurringSuggestions';
import { OfflineBanner } from '../sync/OfflineBanner';
import { StatementCard } from './StatementCard';
import { SuggestedTransfers } from './SuggestedTransfers';

/** The result of an import, with what to do next and the way to undo it. */
export function ImportedView({
  statement,
  account,
}: {
  statement: Statement;
  account: Account;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const { run, isRunning: isRequestRunning } = useAsyncAction();
  const isRunning =
    useDeviceStore((state) => isInProgress(statement, state.nowMs)) || isRequestRunning;
  const { id, status, period, addedCount = 0, matchedCount = 0 } = statement;

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('statements.undo.question'),
      message: t('statements.undo.explanation', { count: addedCount }),
      confirmLabel: t('statements.undo.action'),
      isDestructive: true,
    });
    if (isConfirmed)
      await run(() => undoImport(id).then(() => showToast(t('statements.undo.done')), showError));
  }

  return (
    <Screen header={<StackHeader title={t('statements.imported.title')} />}>
      <OfflineBanner tone="caution" message={t('statements.offline')} />
      <StatementCard statement={statement}>
        {status === 'undoing' && !isRunning ? (
          <Banner tone="caution" message={t('statements.undo.interrupted')} />
        ) : (
          <Banner
            tone="positive"
            title={t('statements.imported.added', { count: addedCount })}
            message={
              matchedCount > 0
                ? t('statements.imported.matched', { count: matchedCount })
                : t('statements.imported.noDuplicates')
            }
          />
        )}
      </StatementCard>
      <ListGroup>
        <ListRow
          icon="list-outline"
          title={t('statements.imported.seeTransactions')}
          hasChevron
          onPress={() =>
            navigation.navigate('Transactions', { accountIds: [account.id], range: period })
          }
        />
        <ListRow
          icon="wallet-outline"
          title={account.name}
          hasChevron
          onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
        />
      </ListGroup>
      <RecurringSuggestions />
      <DoubtfulMatches />
      <RecentMatches />
      <SuggestedTransfers />
      {!account.isArchived && account.source !== 'live' && (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('statements.undo.action')}
          isLoading={isRunning}
          isDisabled={!isOnline}
          onPress={confirmUndo}
        />
      )}
    </Screen>
  );
}
