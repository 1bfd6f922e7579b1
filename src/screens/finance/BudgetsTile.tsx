import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBudgetStatuses } from '../../hooks/budgets/useBudgetStatuses';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { FinanceTile } from './FinanceTile';

export function BudgetsTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const areFiguresReady = useAreFiguresReady();
  const levels = useBudgetStatuses().map((status) => status.level);

  function getDetail(): string {
    if (levels.length === 0) return t('budgets.tile.none');
    const overCount = levels.filter((level) => level === 'over').length;
    if (overCount > 0) return t('budgets.tile.over', { total: overCount });
    const nearCount = levels.filter((level) => level !== 'under').length;
    if (nearCount > 0) return t('budgets.tile.near', { total: nearCount });
    return t('budgets.tile.under', { total: levels.length });
  }

  return (
    <FinanceTile
      icon="speedometer-outline"
      label={t('budgets.title')}
      detail={areFiguresReady ? getDetail() : undefined}
      onPress={() => navigation.navigate('Budgets')}
    />
  );
}
