import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { MissingRatesBanner } from '../../components/rates/MissingRatesBanner';
import {
  countTransactions,
  type MonthTransactions,
} from '../../domain/transactions/filterTransactions';
import { sumTransactions } from '../../domain/transactions/sumTransactions';
import { useCurrencyConverter } from '../../hooks/rates/useCurrencyConverter';
import { useFormat } from '../../hooks/useFormat';
import { useDeviceStore } from '../../state/deviceStore';
import { SPACING } from '../../theme/metrics';

export function FilteredTotal({ months }: { months: readonly MonthTransactions[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const converter = useCurrencyConverter();
  const today = useDeviceStore((state) => state.today);
  const { spentMinor, incomeMinor, missingCurrencies } = useMemo(
    () => sumTransactions(months, converter, today),
    [months, converter, today],
  );

  const countFigure = {
    label: t('transactions.title'),
    value: format.formatNumber(countTransactions(months)),
  };
  const spentFigure = {
    label: t('transactions.list.spent'),
    value: format.formatMoney(spentMinor, converter.currency),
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
