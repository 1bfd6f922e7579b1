import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/Text';
import { useGoalProgress } from '../../hooks/goals/useGoalProgress';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { pullChanges } from '../../state/dataActions';
import type { ScreenProps } from '../routes';
import { GoalCard } from './GoalCard';

export function GoalsScreen({ navigation }: ScreenProps<'Goals'>): ReactElement {
  const { t } = useTranslation();
  const areFiguresReady = useAreFiguresReady();
  const goals = useGoalProgress();
  const accountIds = goals.flatMap(({ goal }) => goal.accountId ?? []);
  const isAccountShared = new Set(accountIds).size < accountIds.length;
  const addAction = { label: t('goals.add'), onPress: () => navigation.navigate('GoalEditor') };
  const header = (
    <StackHeader
      title={t('goals.title')}
      actions={areFiguresReady && <IconButton icon="add" {...addAction} />}
    />
  );

  if (!areFiguresReady) {
    return (
      <Screen header={header}>
        <SkeletonList rowCount={3} />
      </Screen>
    );
  }
  return (
    <Screen header={header} onRefresh={pullChanges}>
      {goals.length === 0 && (
        <EmptyState
          icon="flag-outline"
          title={t('goals.empty.title')}
          message={t('goals.empty.message')}
          action={{ ...addAction, label: t('goals.empty.action') }}
        />
      )}
      {goals.map((progress) => (
        <GoalCard key={progress.goal.id} progress={progress} />
      ))}
      {isAccountShared && <Text variant="secondary">{t('goals.sharedAccount')}</Text>}
    </Screen>
  );
}
