import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { Skeleton, SkeletonList } from '../../components/feedback/Skeleton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/Text';
import { useBudgetStatuses } from '../../hooks/budgets/useBudgetStatuses';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { pullChanges } from '../../state/dataActions';
import { RADII } from '../../theme/metrics';
import type { ScreenProps } from '../routes';
import { BudgetCard } from './BudgetCard';
import { BudgetSummaryCard } from './BudgetSummaryCard';
import { UnbudgetedCategories } from './UnbudgetedCategories';
import { useAvailableCategories } from './useAvailableCategories';

export function BudgetsScreen({ navigation }: ScreenProps<'Budgets'>): ReactElement {
  const { t } = useTranslation();
  const areFiguresReady = useAreFiguresReady();
  const statuses = useBudgetStatuses();
  const canAddBudget = useAvailableCategories().length > 0;
  const addAction = { label: t('budgets.add'), onPress: () => navigation.navigate('BudgetEditor') };
  const header = (
    <StackHeader
      title={t('budgets.title')}
      actions={areFiguresReady && canAddBudget && <IconButton icon="add" {...addAction} />}
    />
  );

  if (!areFiguresReady) {
    return (
      <Screen header={header}>
        <Skeleton height={150} radius={RADII.lg} />
        <SkeletonList rowCount={3} />
      </Screen>
    );
  }
  return (
    <Screen header={header} onRefresh={pullChanges}>
      {statuses.length === 0 && (
        <EmptyState
          icon="speedometer-outline"
          title={t('budgets.empty.title')}
          message={t('budgets.empty.message')}
          action={{ ...addAction, label: t('budgets.empty.action') }}
        />
      )}
      <BudgetSummaryCard statuses={statuses} />
      {statuses.map((status) => (
        <BudgetCard key={status.budget.id} status={status} />
      ))}
      {statuses.length > 0 && <Text variant="secondary">{t('budgets.footnote')}</Text>}
      <UnbudgetedCategories />
    </Screen>
  );
}
