import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { MainFigure } from '../../components/MainFigure';
import { MissingRatesBanner } from '../../components/rates/MissingRatesBanner';
import { Text } from '../../components/Text';
import type { BudgetStatus } from '../../domain/budgets/budgetStatus';
import { sumBudgets } from '../../domain/budgets/sumBudgets';
import { useCurrencyConverter } from '../../hooks/rates/useCurrencyConverter';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';

/** All budgets together, in the display currency. */
export function BudgetSummaryCard({
  statuses,
}: {
  statuses: readonly BudgetStatus[];
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const converter = useCurrencyConverter();
  const [firstStatus] = statuses;
  if (!firstStatus?.pace) return null;

  const { currency } = converter;
  const totals = sumBudgets(statuses, converter);
  const isOver = totals.remainingMinor < 0;
  const month = format.formatMonth(firstStatus.month, 'name');
  const figures = [
    { label: t('budgets.summary.spent'), value: format.formatMoney(totals.spentMinor, currency) },
    { label: t('budgets.summary.limit'), value: format.formatMoney(totals.limitMinor, currency) },
    {
      label: t('budgets.summary.daysLeft'),
      value: format.formatNumber(firstStatus.pace.remainingDayCount),
    },
  ];

  return (
    <>
      <Card variant="inverted" style={styles.card}>
        <View>
          <Text variant="secondary">
            {t(isOver ? 'budgets.summary.over' : 'budgets.summary.left', { month })}
          </Text>
          <MainFigure
            amountMinor={Math.abs(totals.remainingMinor)}
            currency={currency}
            color={isOver ? 'negative' : 'text'}
          />
        </View>
        <FigureStrip figures={figures} />
      </Card>
      <MissingRatesBanner currencies={totals.missingCurrencies} />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
