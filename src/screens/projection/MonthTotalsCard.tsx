import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { Text } from '../../components/Text';
import { getMonth, type Month } from '../../domain/dates/day';
import { getScheduledTotals } from '../../domain/projection/getScheduledTotals';
import type { CalendarDay } from '../../hooks/calendar/useCalendarDays';
import { useProjectionSource } from '../../hooks/projection/useProjectionSource';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';

interface MonthTotalsCardProps {
  month: Month;
  /** At least the days of `month`. */
  days: readonly CalendarDay[];
}

/** The month's paydays against its bills and subscriptions. Renders nothing for a month without. */
export function MonthTotalsCard({ month, days }: MonthTotalsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const source = useProjectionSource();
  const areFiguresReady = useAreFiguresReady();
  const occurrences = days
    .filter(({ day }) => getMonth(day) === month)
    .flatMap((calendarDay) => calendarDay.occurrences);
  const { inMinor, outMinor, missingCurrencies } = getScheduledTotals(source, occurrences, month);
  if (!areFiguresReady || (inMinor === 0 && outMinor === 0 && missingCurrencies.length === 0))
    return null;

  const { currency } = source.converter;
  return (
    <Card
      testID="month-totals-card"
      onPress={() => navigation.navigate('Bills')}
      style={styles.card}
    >
      <Text variant="secondaryStrong">
        {t('projection.month.title', { month: format.formatMonth(month, 'name') })}
      </Text>
      <FigureStrip
        figures={[
          {
            label: t('projection.month.in'),
            value: format.formatMoney(inMinor, currency),
            color: inMinor > 0 ? 'positive' : 'text',
          },
          { label: t('projection.month.out'), value: format.formatMoney(outMinor, currency) },
          {
            label: t('projection.month.net'),
            value: format.formatMoney(inMinor - outMinor, currency, { sign: 'always' }),
          },
        ]}
      />
      {missingCurrencies.length > 0 && (
        <Text variant="secondary" color="caution">
          {t('money.rates.missingShort', { currencies: missingCurrencies.join(', ') })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, marginTop: SPACING.sm } });
