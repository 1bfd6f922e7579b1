import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { pullChanges } from '../../state/dataActions';
import { useDataStore } from '../../state/dataStore';
import { RADII } from '../../theme/metrics';
import type { ScreenProps } from '../routes';
import { SyncNotice } from '../sync/SyncNotice';
import { FinanceTiles } from './FinanceTiles';
import { LatestTransactions } from './LatestTransactions';
import { MonthFlowCard } from './MonthFlowCard';

export function FinanceScreen({ navigation }: ScreenProps<'Finance'>): ReactElement {
  const { t } = useTranslation();
  const areFiguresReady = useAreFiguresReady();
  const hasAccounts = useDataStore((state) => Object.keys(state.accounts).length > 0);

  const actions = hasAccounts && (
    <>
      <IconButton
        icon="search-outline"
        label={t('finance.search')}
        onPress={() => navigation.navigate('Transactions', { isSearchFocused: true })}
      />
      <IconButton
        icon="add"
        label={t('finance.addTransaction')}
        onPress={() => navigation.navigate('TransactionEditor')}
      />
    </>
  );

  return (
    <Screen
      header={
        <TabHeader overline={t('finance.overline')} title={t('finance.title')} actions={actions} />
      }
      onRefresh={pullChanges}
    >
      <SyncNotice />
      {!areFiguresReady && <Skeleton height={182} radius={RADII.lg} />}
      {areFiguresReady && hasAccounts && <MonthFlowCard />}
      {areFiguresReady && !hasAccounts && (
        <EmptyState
          icon="wallet-outline"
          title={t('finance.noAccountsTitle')}
          message={t('finance.noAccountsMessage')}
          action={{
            label: t('money.netWorth.addAccount'),
            onPress: () => navigation.navigate('AddAccount'),
          }}
        />
      )}
      <FinanceTiles />
      {hasAccounts && <LatestTransactions />}
    </Screen>
  );
}
