import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { MainFigure } from '../../components/MainFigure';
import { MissingRatesBanner } from '../../components/rates/MissingRatesBanner';
import { Text } from '../../components/Text';
import { type BillSeries, getBillCosts } from '../../domain/bills/billSeries';
import { useProjectionSource } from '../../hooks/projection/useProjectionSource';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';

export function BillCostCard({ series }: { series: readonly BillSeries[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const source = useProjectionSource();
  const { currency } = source.converter;
  const { monthlyMinor, yearlyMinor, missingCurrencies } = getBillCosts(series, source);
  const active = series.filter(({ item, next }) => next && item.kind !== 'payday');
  const nextDay = active[0]?.next?.day;

  return (
    <>
      <Card variant="inverted" testID="bill-cost-card" style={styles.card}>
        <View>
          <Text variant="secondary">{t('projection.bills.monthlyCost')}</Text>
          <MainFigure amountMinor={monthlyMinor} currency={currency} hasCountUp />
        </View>
        <FigureStrip
          figures={[
            {
              label: t('projection.bills.perYear'),
              value: format.formatMoney(yearlyMinor, currency, { precision: 'whole' }),
            },
            { label: t('projection.bills.active'), value: format.formatNumber(active.length) },
            {
              label: t('projection.bills.nextDue'),
              value: nextDay ? format.formatDay(nextDay, 'short') : '—',
            },
          ]}
        />
      </Card>
      <MissingRatesBanner currencies={missingCurrencies} />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
