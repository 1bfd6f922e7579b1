import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { DonutChart } from '../../components/charts/DonutChart';
import { Chip } from '../../components/Chip';
import { MainFigure } from '../../components/MainFigure';
import { Touchable } from '../../components/Touchable';
import type { SpendingComparison } from '../../domain/spending/compareSpending';
import { type Period, shiftPeriod } from '../../domain/spending/period';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';
import { ComparisonText } from './ComparisonText';
import { formatPeriod } from './formatPeriod';
import type { BreakdownItem } from './useBreakdownItems';

interface SpendingSummaryCardProps extends PropsWithChildren {
  period: Period;
  comparison: SpendingComparison;
  items: readonly BreakdownItem[];
  currency: string;
  onPeriodPress: () => void;
  onTotalPress: () => void;
}

const DONUT_WIDTH_RATIO = 0.3;
const MAX_DONUT_SIZE = 132;
/** A longer total takes the whole width of the card, above the donut. */
const MAX_LENGTH_BESIDE_DONUT = 13;
const SUMMARY_ITEM_COUNT = 3;

export function SpendingSummaryCard({
  period,
  comparison,
  items,
  currency,
  onPeriodPress,
  onTotalPress,
  children,
}: SpendingSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const donutSize = Math.min(
    MAX_DONUT_SIZE,
    Math.round(useWindowDimensions().width * DONUT_WIDTH_RATIO),
  );
  const isStacked =
    format.formatMoney(comparison.spentMinor, currency).length > MAX_LENGTH_BESIDE_DONUT;
  const periodText = formatPeriod(period, format);
  const previousPeriod = shiftPeriod(period, -1);
  const isPreviousWhole = comparison.previousRange.end === previousPeriod.end;
  const shares = items
    .slice(0, SUMMARY_ITEM_COUNT)
    .map(({ title, spentMinor }) => `${title} ${format.formatMoney(spentMinor, currency)}`)
    .join(', ');

  return (
    <Card style={styles.card}>
      <View style={[styles.overview, !isStacked && styles.row]}>
        <View style={isStacked ? styles.stackedFigures : styles.figures}>
          <View style={styles.chip}>
            <Chip
              label={format.capitalize(periodText)}
              accessibilityLabel={`${t('spending.period.title')}, ${periodText}`}
              trailingIcon="chevron-down"
              onPress={onPeriodPress}
            />
          </View>
          <Touchable
            testID="spending-total"
            accessibilityHint={t('spending.viewTransactions')}
            onPress={onTotalPress}
          >
            <MainFigure amountMinor={comparison.spentMinor} currency={currency} size={36} />
          </Touchable>
          <ComparisonText
            comparison={comparison}
            differenceText={format.formatMoney(comparison.differenceMinor, currency, {
              sign: 'never',
            })}
            rangeText={isPreviousWhole ? formatPeriod(previousPeriod, format) : undefined}
          />
        </View>
        <DonutChart
          size={donutSize}
          slices={items.map(({ spentMinor, color }) => ({ value: spentMinor, color }))}
          summary={
            items.length > 0 ? t('spending.donutSummary', { shares }) : t('spending.emptyTitle')
          }
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  overview: { alignItems: 'center', gap: SPACING.md },
  row: { flexDirection: 'row' },
  stackedFigures: { alignSelf: 'stretch' },
  figures: { flex: 1 },
  chip: { alignItems: 'flex-start' },
});
