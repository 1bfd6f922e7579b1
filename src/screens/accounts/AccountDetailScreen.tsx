import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { showError } from '../../components/feedback/toast';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { restoreAccount } from '../../state/accounts/accountActions';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import type { ScreenProps } from '../routes';
import { AccountActions } from './AccountActions';
import { AccountTransactions } from './AccountTransactions';
import { BalanceHistoryChart } from './BalanceHistoryChart';
import { BalanceSummary } from './BalanceSummary';

export function AccountDetailScreen({
  route,
  navigation,
}: ScreenProps<'AccountDetail'>): ReactElement {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const account = useDataStore((state) => state.accounts[accountId]);
  const isDownloadComplete = useDataStore((state) => state.isDownloadComplete);

  if (!isDownloadComplete || !account) {
    return (
      <Screen header={<StackHeader title={account?.name ?? t('accounts.account')} />}>
        {isDownloadComplete ? (
          <EmptyState icon="wallet-outline" title={t('accounts.detail.missing')} />
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
  }

  const editButton = !account.isArchived && (
    <IconButton
      icon="create-outline"
      label={t('accounts.editor.editTitle')}
      onPress={() => navigation.navigate('AccountEditor', { accountId })}
    />
  );
  return (
    <Screen
      header={<StackHeader title={account.name} actions={editButton} />}
      onRefresh={pullChanges}
    >
      {account.isArchived && (
        <Banner
          icon="archive-outline"
          message={t('accounts.detail.archivedNotice')}
          action={{
            label: t('accounts.detail.restore'),
            onPress: () => restoreAccount(account).catch(showError),
          }}
        />
      )}
      <BalanceSummary account={account} />
      <BalanceHistoryChart account={account} />
      <AccountTransactions account={account} />
      <AccountActions account={account} />
    </Screen>
  );
}
