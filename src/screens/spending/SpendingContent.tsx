import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ListGroup } from '../../components/lists/ListGroup';
import { MissingRatesBanner } from '../../components/rates/MissingRatesBanner';
import { allocatePercentages } from '../../domain/money/allocateAmount';
import { compareSpending } from '../../domain/spending/compareSpending';
import type { MoneyScope } from '../../domain/spending/moneyScope';
import { getElapsedRange, type Period } from '../../domain/spending/period';
import type { TransactionFilter } from '../../domain/transactions/filterTransactions';
import { useSpendingSource } from '../../hooks/spending/useSpendingSource';
import { BreakdownRow } from './BreakdownRow';
import { SpendingSummaryCard } from './SpendingSummaryCard';
import { SpendingTrend } from './SpendingTrend';
import { type Dimension, useBreakdownItems } from './useBreakdownItems';
import { useBudgetBadges } from './useBudgetBadges';

interface SpendingContentProps {
  period: Period;
  dimension: Dimension;
  scope: MoneyScope;
  onPeriodChange: (period: Period) => void;
  onPeriodPress: () => void;
}

export function SpendingContent({
  period,
  dimension,
  scope,
  onPeriodChange,
  onPeriodPress,
}: SpendingContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useSpendingSource(scope);
  const comparison = useMemo(() => compareSpending(source, period), [source, period]);
  const items = useBreakdownItems(source, period, dimension);
  const budgetBadges = useBudgetBadges(period, scope);
  const percentages = allocatePercentages(items.map((item) => item.spentMinor));
  const { currency } = source.converter;

  function openTransactions(filter?: TransactionFilter): void {
    const range = getElapsedRange(period, source.today);
    navigation.navigate('Transactions', { range, scope, isSpendingOnly: true, ...filter });
  }

  return (
    <>
      <SpendingSummaryCard
        period={period}
        comparison={comparison}
        items={items}
        currency={currency}
        onPeriodPress={onPeriodPress}
        onTotalPress={() => openTransactions()}
      >
        <SpendingTrend source={source} period={period} onPeriodChange={onPeriodChange} />
      </SpendingSummaryCard>
      <MissingRatesBanner currencies={comparison.missingCurrencies} />
      {items.length > 0 && (
        <ListGroup footnote={t('spending.footnote')}>
          {items.map((item, index) => (
            <BreakdownRow
              key={item.key}
              item={item}
              currency={currency}
              share={(percentages[index] ?? 0) / 100}
              maxSpentMinor={items[0]?.spentMinor ?? 0}
              badge={dimension === 'category' ? budgetBadges[item.key] : undefined}
              onPress={() => openTransactions(item.filter)}
            />
          ))}
        </ListGroup>
      )}
      {items.length === 0 && comparison.missingCurrencies.length === 0 && (
        <EmptyState
          icon="pie-chart-outline"
          title={t('spending.emptyTitle')}
          message={t('spending.emptyMessage')}
          action={{
            label: t('finance.addTransaction'),
            onPress: () => navigation.navigate('TransactionEditor'),
          }}
        />
      )}
    </>
  );
}
