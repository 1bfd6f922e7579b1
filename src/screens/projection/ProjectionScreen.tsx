import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton, SkeletonList } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { type AccountProjection, projectBalances } from '../../domain/projection/projectBalances';
import { isSpendingAccount } from '../../domain/projection/projectionSource';
import { useProjectionSource } from '../../hooks/projection/useProjectionSource';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { useFormat } from '../../hooks/useFormat';
import { describeShortfall } from '../../i18n/projectionText';
import { pullChanges } from '../../state/dataActions';
import type { ScreenProps } from '../routes';
import { BalanceChanges } from './BalanceChanges';
import { BalanceChartCard } from './BalanceChartCard';

/** Lists the accounts worth a chart, the busiest spending account first. */
function listChartedAccounts(projections: readonly AccountProjection[]): AccountProjection[] {
  const getRank = ({ account }: AccountProjection): number =>
    Number(isSpendingAccount(account) && !account.isBusiness);
  return projections
    .filter(({ account, changes }) => isSpendingAccount(account) || changes.length > 0)
    .sort(
      (left, right) => getRank(right) - getRank(left) || right.changes.length - left.changes.length,
    );
}

export function ProjectionScreen({ route, navigation }: ScreenProps<'Projection'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const source = useProjectionSource();
  const areFiguresReady = useAreFiguresReady();
  const { accounts, shortfalls } = projectBalances(source);
  const projections = listChartedAccounts(accounts);
  const projection =
    projections.find(({ account }) => account.id === route.params?.accountId) ?? projections[0];
  const shortfall = shortfalls.find(({ account }) => account === projection?.account);
  const header = <StackHeader title={t('projection.balance.title')} />;

  if (!areFiguresReady) {
    return (
      <Screen header={header}>
        <Skeleton height={320} radius={20} />
        <SkeletonList rowCount={3} />
      </Screen>
    );
  }
  if (!projection) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="analytics-outline"
          title={t('projection.balance.emptyTitle')}
          message={t('projection.balance.emptyMessage')}
          action={{ label: t('accounts.add'), onPress: () => navigation.navigate('AddAccount') }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} onRefresh={pullChanges}>
      <ChipGroup
        label={t('accounts.account')}
        options={projections.map(({ account }) => ({
          value: account.id,
          label: account.name,
          icon: shortfalls.some((entry) => entry.account === account) ? 'alert-circle' : undefined,
        }))}
        value={projection.account.id}
        onChange={(accountId) => navigation.setParams({ accountId })}
      />
      {shortfall && (
        <Banner tone="negative" icon="trending-down" {...describeShortfall(shortfall, t, format)} />
      )}
      <BalanceChartCard projection={projection} today={source.today} />
      <BalanceChanges projection={projection} />
    </Screen>
  );
}
