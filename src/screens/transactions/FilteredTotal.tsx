import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { MissingRatesBanner } from '../../components/rates/MissingRatesBanner';
import { findBreakdownAmount } from '../../domain/spending/findBreakdownAmount';
import {
  countTransactions,
  type MonthTransactions,
  type TransactionFilter,
} from '../../domain/transactions/filterTransactions';
import { sumTransactions } from '../../domain/transactions/sumTransactions';
import { useSpendingSource } from '../../hooks/spending/useSpendingSource';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';

interface FilteredTotalProps {
  months: readonly MonthTransactions[];
  /** The filter that selected `months`. Absent when a search narrowed them further. */
  filter?: TransactionFilter;
}

export function FilteredTotal({ months, filter }: FilteredTotalProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const source = useSpendingSource();
  const { converter, today } = source;
  const { spentMinor, incomeMinor, missingCurrencies } = useMemo(
    () => sumTransactions(months, converter, today),
    [months, converter, today],
  );
  const breakdownMinor = useMemo(
    () => filter && findBreakdownAmount(source, filter),
    [source, filter],
  );

  const countFigure = {
    label: t('transactions.title'),
    value: format.formatNumber(countTransactions(months)),
  };
  const spentFigure = {
    label: t('transactions.list.spent'),
    value: format.formatMoney(breakdownMinor ?? spentMinor, converter.currency),
  };
  const incomeFigure = {
    label: t('transactions.list.income'),
    value: format.formatMoney(incomeMinor, converter.currency),
    color: 'positive',
  } as const;

  return (
    <Card testID="filtered-total" style={styles.card}>
      <FigureStrip
        figures={
          incomeMinor === 0 ? [spentFigure, countFigure] : [spentFigure, incomeFigure, countFigure]
        }
      />
      <MissingRatesBanner currencies={missingCurrencies} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
