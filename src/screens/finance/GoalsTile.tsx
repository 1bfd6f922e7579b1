import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalProgress } from '../../domain/goals/goalProgress';
import { useGoalProgress } from '../../hooks/goals/useGoalProgress';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { FinanceTile } from './FinanceTile';

export function GoalsTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const areFiguresReady = useAreFiguresReady();
  const goals = useGoalProgress();

  function countGoals(...statuses: GoalProgress['status'][]): number {
    return goals.filter(({ status }) => statuses.includes(status)).length;
  }

  function getDetail(): string {
    const lateCount = countGoals('behind', 'overdue');
    if (lateCount > 0) return t('goals.tile.behind', { total: lateCount });
    const onTrackCount = countGoals('on-track');
    if (onTrackCount > 0) return t('goals.tile.onTrack', { total: onTrackCount });
    if (goals.length === 0) return t('goals.tile.none');
    return t('goals.tile.reached', { reached: countGoals('reached'), total: goals.length });
  }

  return (
    <FinanceTile
      icon="flag-outline"
      label={t('goals.title')}
      detail={areFiguresReady ? getDetail() : undefined}
      onPress={() => navigation.navigate('Goals')}
    />
  );
}
