import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScopeSwitch } from '../../components/business/ScopeSwitch';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { FigureStrip } from '../../components/FigureStrip';
import { MissingRatesBanner } from '../../components/rates/MissingRatesBanner';
import { Text } from '../../components/Text';
import { addDays, addMonths, getFirstDay, getMonth, type Month } from '../../domain/dates/day';
import { getCashFlow } from '../../domain/spending/getCashFlow';
import { getCumulativeSpending } from '../../domain/spending/getCumulativeSpending';
import type { MoneyScope } from '../../domain/spending/moneyScope';
import type { TransactionFilter } from '../../domain/transactions/filterTransactions';
import { useSpendingSource } from '../../hooks/spending/useSpendingSource';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';

/** This month's cumulative spending over last month's, with money in, out and net. */
export function MonthFlowCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [scope, setScope] = useState<MoneyScope>('personal');
  const source = useSpendingSource(scope);
  const { currency } = source.converter;

  const { month, previousMonth, range, cashFlow, values, previousValues } = useMemo(() => {
    const month = getMonth(source.today);
    const previousMonth = addMonths(month, -1);
    const range = { start: getFirstDay(month), end: source.today };
    return {
      month,
      previousMonth,
      range,
      cashFlow: getCashFlow(source, range),
      values: getCumulativeSpending(source, month),
      previousValues: getCumulativeSpending(source, previousMonth),
    };
  }, [source]);
  const monthName = format.formatMonth(month, 'name');
  const previousMonthName = format.formatMonth(previousMonth, 'name');

  function formatPoint(pointMonth: Month, series: readonly number[], index: number): string[] {
    const spentMinor = series[index];
    if (spentMinor === undefined) return [];
    const dayText = format.formatDay(addDays(getFirstDay(pointMonth), index), 'short');
    return [`${dayText} · ${format.formatMoney(spentMinor, currency)}`];
  }

  function openTransactions(filter?: TransactionFilter): void {
    navigation.navigate('Transactions', { range, scope, ...filter });
  }

  return (
    <>
      <ScopeSwitch value={scope} onChange={setScope} />
      <Card testID="month-flow" style={styles.card}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="label">
            {format.capitalize(monthName)}
          </Text>
          <Text variant="secondary">{t('finance.against', { month: previousMonthName })}</Text>
        </View>
        <LineChart
          height={80}
          isZeroBased
          values={values}
          dashedSeries={[{ values: previousValues }]}
          getPointLabel={(index) =>
            [
              ...formatPoint(month, values, index),
              ...formatPoint(previousMonth, previousValues, index),
            ].join('\n')
          }
          summary={t('finance.chartSummary', {
            month: monthName,
            previousMonth: previousMonthName,
            amount: format.formatMoney(cashFlow.spentMinor, currency),
            previousAmount: format.formatMoney(previousValues.at(-1) ?? 0, currency),
          })}
        />
        <FigureStrip
          figures={[
            {
              label: t('finance.in'),
              value: format.formatMoney(cashFlow.incomeMinor, currency),
              color: cashFlow.incomeMinor > 0 ? 'positive' : 'text',
              onPress: () => openTransactions({ categories: ['income'] }),
            },
            {
              label: t('finance.out'),
              value: format.formatMoney(cashFlow.spentMinor, currency),
              onPress: () => openTransactions({ isSpendingOnly: true }),
            },
            {
              label: t('finance.net'),
              value: format.formatMoney(cashFlow.netMinor, currency, { sign: 'always' }),
              onPress: () => openTransactions(),
            },
          ]}
        />
      </Card>
      <MissingRatesBanner currencies={cashFlow.missingCurrencies} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
