import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { FigureStrip } from '../../components/FigureStrip';
import { MainFigure } from '../../components/MainFigure';
import { Text } from '../../components/Text';
import { addDays, type Day } from '../../domain/dates/day';
import type { AccountProjection } from '../../domain/projection/projectBalances';
import { PROJECTION_DAY_COUNT } from '../../domain/projection/projectionSource';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';

interface BalanceChartCardProps {
  projection: AccountProjection;
  today: Day;
}

export function BalanceChartCard({ projection, today }: BalanceChartCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { account, currentMinor, balancesMinor } = projection;
  const formatAmount = (amountMinor = 0): string =>
    format.formatMoney(amountMinor, account.currency);
  const formatDayIndex = (index: number): string =>
    format.formatDay(addDays(today, index), 'short');
  const finalMinor = balancesMinor.at(-1) ?? currentMinor;
  const lowestMinor = Math.min(...balancesMinor);

  return (
    <Card testID="balance-chart-card" style={styles.card}>
      <View>
        <Text variant="secondary">
          {t('projection.balance.on', { day: formatDayIndex(PROJECTION_DAY_COUNT) })}
        </Text>
        <MainFigure amountMinor={finalMinor} currency={account.currency} />
      </View>
      <LineChart
        values={balancesMinor}
        dashedSeries={
          lowestMinor < 0 && currentMinor >= 0
            ? [{ values: balancesMinor.map(() => 0), color: 'negative' }]
            : []
        }
        summary={t('projection.balance.summary', {
          start: formatAmount(currentMinor),
          end: formatAmount(finalMinor),
        })}
        getPointLabel={(index) =>
          `${formatDayIndex(index)} · ${formatAmount(balancesMinor[index])}`
        }
        axisLabels={[0, PROJECTION_DAY_COUNT / 2, PROJECTION_DAY_COUNT].map(formatDayIndex)}
      />
      <FigureStrip
        figures={[
          { label: t('projection.balance.now'), value: formatAmount(currentMinor) },
          {
            label: t('projection.balance.lowest', {
              day: formatDayIndex(balancesMinor.indexOf(lowestMinor)),
            }),
            value: formatAmount(lowestMinor),
            color: lowestMinor < 0 && account.type !== 'card' ? 'negative' : 'text',
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
