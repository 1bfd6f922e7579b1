import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { Text } from '../../components/Text';
import type { Forecast } from '../../domain/business/forecast';
import { getLastDay, getMonth } from '../../domain/dates/day';
import { useFormat } from '../../hooks/useFormat';
import { useDeviceStore } from '../../state/deviceStore';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface ForecastCardProps {
  forecast: Forecast;
  chartHeight?: number;
  onDetailsPress?: () => void;
}

/** Divides the 9 intervals between the chart's 10 points evenly. */
const AXIS_LABEL_STEP = 3;

/** The cash so far as a solid line, continued by the two forecast lines. */
export function ForecastCard({
  forecast,
  chartHeight = 110,
  onDetailsPress,
}: ForecastCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useDeviceStore((state) => state.today);
  const { history, months, cashMinor, currency, otherSpendingMinor } = forecast;
  const formatWhole = (amountMinor = 0): string =>
    format.formatMoney(amountMinor, currency, { precision: 'whole' });

  const days = [
    ...history.map(({ month }) => getLastDay(month)),
    today,
    ...months.map(({ month }) => getLastDay(month)),
  ];
  const values = [...history.map(({ balanceMinor }) => balanceMinor), cashMinor];
  const start = [...history.map(() => null), cashMinor];
  const scheduled = {
    values: [...start, ...months.map((month) => month.balanceMinor)],
    color: 'text' as const,
    label: t('business.forecast.scheduled'),
  };
  const adjusted = {
    values: [...start, ...months.map((month) => month.adjustedBalanceMinor)],
    color: 'orange' as const,
    label: t('business.forecast.adjusted'),
  };
  const lines = otherSpendingMinor > 0 ? [scheduled, adjusted] : [scheduled];
  const formatLineAt = (line: (typeof lines)[number], index: number): string =>
    formatWhole(line.values.at(index) ?? 0);
  const endText = format.formatDay(days.at(-1) ?? today, 'short');

  function getPointLabel(index: number): string {
    const dayText = format.formatRelativeDay(days[index] ?? today, 'short');
    if (index < values.length) return `${dayText} · ${formatWhole(values[index])}`;
    return [dayText, ...lines.map((line) => `${line.label} · ${formatLineAt(line, index)}`)].join(
      '\n',
    );
  }

  return (
    <Card testID="forecast-card" style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="label">
          {t('business.forecast.title')}
        </Text>
        <Text variant="secondary">{t('business.forecast.until', { day: endText })}</Text>
      </View>
      <LineChart
        height={chartHeight}
        isZeroBased
        values={values}
        dashedSeries={lines}
        getPointLabel={getPointLabel}
        axisLabels={days
          .filter((_, index) => index % AXIS_LABEL_STEP === 0)
          .map((day) => format.formatMonth(getMonth(day), 'short'))}
        summary={t('business.forecast.summary', {
          startAmount: formatWhole(cashMinor),
          endAmount: formatLineAt(scheduled, -1),
          day: endText,
        })}
      />
      {lines.map((line) => (
        <LegendRow
          key={line.color}
          color={line.color}
          label={line.label}
          value={formatLineAt(line, -1)}
        />
      ))}
      {onDetailsPress && (
        <Button
          size="small"
          variant="secondary"
          trailingIcon="chevron-forward"
          label={t('business.forecast.monthByMonth')}
          onPress={onDetailsPress}
        />
      )}
    </Card>
  );
}

function LegendRow({
  color,
  label,
  value,
}: {
  color: ColorName;
  label: string;
  value: string;
}): ReactElement {
  const { colors } = useTheme();
  const dashStyle = [styles.dash, { backgroundColor: colors[color] }];

  return (
    <View accessible style={styles.legendRow}>
      <View style={styles.dashes}>
        <View style={dashStyle} />
        <View style={dashStyle} />
      </View>
      <Text variant="secondary" style={styles.legendLabel}>
        {label}
      </Text>
      <Text variant="secondaryStrong" isTabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendLabel: { flex: 1 },
  dashes: { flexDirection: 'row', gap: 3 },
  dash: { width: 6, height: 2, borderRadius: 1 },
});
