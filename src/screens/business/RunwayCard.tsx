import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { type Figure, FigureStrip } from '../../components/FigureStrip';
import { Divider } from '../../components/lists/Divider';
import { Text } from '../../components/Text';
import type { Runway } from '../../domain/business/burnRate';
import type { Forecast } from '../../domain/business/forecast';
import { addMonths, getFirstDay, getLastDay } from '../../domain/dates/day';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';

export function RunwayCard({ forecast }: { forecast: Forecast }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { cashMinor, burnRate, runway, currency } = forecast;
  const formatWhole = (amountMinor: number): string =>
    format.formatMoney(amountMinor, currency, { precision: 'whole' });

  const figures: Figure[] = [
    {
      label: t('business.runway.cash'),
      value: formatWhole(cashMinor),
      onPress: () => navigation.navigate('BusinessAccounts'),
    },
  ];
  const firstMonth = burnRate?.months[0];
  if (burnRate && firstMonth) {
    const range = {
      start: getFirstDay(firstMonth),
      end: getLastDay(addMonths(firstMonth, burnRate.months.length - 1)),
    };
    figures.push({
      label: t(burnRate.monthlyMinor < 0 ? 'business.runway.surplus' : 'business.runway.burnRate'),
      value: t('business.runway.perMonth', {
        amount: formatWhole(Math.abs(burnRate.monthlyMinor)),
      }),
      onPress: () => navigation.navigate('Transactions', { range, scope: 'business' }),
    });
  }

  return (
    <Card variant="inverted" testID="runway-card" style={styles.card}>
      <View accessible>
        <Text variant="secondary">{t('business.runway.title')}</Text>
        <RunwayFigure runway={runway} />
      </View>
      <Divider />
      <FigureStrip figures={figures} />
      <Text variant="caption" weight={400}>
        {burnRate
          ? t('business.runway.basis', { count: burnRate.months.length })
          : t('business.runway.noHistoryHint')}
      </Text>
    </Card>
  );
}

function RunwayFigure({ runway }: { runway: Runway }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (runway.status !== 'burning') {
    return <Text variant="sheetTitle">{t(`business.runway.${runway.status}`)}</Text>;
  }

  const monthCount = Math.round(runway.monthCount * 10) / 10;
  return (
    <View style={styles.figure}>
      <Text variant="figure" isTabular>
        {format.formatNumber(monthCount, 1)}
      </Text>
      <Text variant="heading" color="textSecondary">
        {t('business.runway.months', { count: monthCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
