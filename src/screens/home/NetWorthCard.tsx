import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { Sparkline } from '../../components/charts/Sparkline';
import { Skeleton } from '../../components/feedback/Skeleton';
import { MainFigure } from '../../components/MainFigure';
import { MoneyText } from '../../components/MoneyText';
import { Text } from '../../components/Text';
import type { CurrencySubtotal, NetWorthSource } from '../../domain/netWorth/getNetWorth';
import { getNetWorthHistory } from '../../domain/netWorth/getNetWorthHistory';
import type { BalanceSummary } from '../../domain/netWorth/summarizeBalances';
import type { MoneyScope } from '../../domain/spending/moneyScope';
import { useNetWorth } from '../../hooks/netWorth/useNetWorth';
import { useRateStatus } from '../../hooks/rates/useRateStatus';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { useFormat } from '../../hooks/useFormat';
import { RADII, SPACING } from '../../theme/metrics';

const SPARKLINE_MONTH_COUNT = 12;
const SPARKLINE_WIDTH_RATIO = 0.25;
/** A longer total takes the whole width of the card. */
const MAX_LENGTH_BESIDE_SPARKLINE = 14;
const MAX_SUBTOTAL_COUNT = 3;

export function NetWorthCard({ scope }: { scope?: MoneyScope }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const areFiguresReady = useAreFiguresReady();
  const { source, subtotals, total } = useNetWorth(scope);
  const rateStatus = useRateStatus(
    total ? [total.currency, ...subtotals.map(({ currency }) => currency)] : [],
  );
  if (!areFiguresReady) return <Skeleton height={130} radius={RADII.lg} />;

  return (
    <Card
      variant="inverted"
      testID="net-worth-card"
      onPress={() => navigation.navigate('NetWorth')}
      style={styles.card}
    >
      <View style={styles.line}>
        <Text variant="secondary">{t('money.netWorth.title')}</Text>
        {rateStatus && (
          <Text
            variant="caption"
            weight={400}
            color={rateStatus.isStale ? 'caution' : 'textSecondary'}
          >
            {rateStatus.isStale
              ? t('money.rates.staleShort')
              : t('money.rates.asOf', { time: format.formatInstant(rateStatus.sourceTimeMs) })}
          </Text>
        )}
      </View>
      {total ? <Total source={source} total={total} /> : <Subtotals subtotals={subtotals} />}
    </Card>
  );
}

function Total({ source, total }: { source: NetWorthSource; total: BalanceSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sparklineWidth = Math.round(useWindowDimensions().width * SPARKLINE_WIDTH_RATIO);
  const values = useMemo(
    () => getNetWorthHistory(source, SPARKLINE_MONTH_COUNT).map((point) => point.totalMinor),
    [source],
  );
  const { totalMinor, currency, missingCurrencies } = total;
  const changeMinor = totalMinor - (values.at(-2) ?? totalMinor);
  const hasSparkline =
    values.some((value) => value !== totalMinor) &&
    format.formatMoney(totalMinor, currency).length <= MAX_LENGTH_BESIDE_SPARKLINE;

  return (
    <View style={styles.total}>
      <View style={styles.figures}>
        <MainFigure amountMinor={totalMinor} currency={currency} hasCountUp />
        {missingCurrencies.length > 0 ? (
          <Text variant="secondary" color="caution">
            {t('money.rates.missingShort', { currencies: missingCurrencies.join(', ') })}
          </Text>
        ) : (
          <Text variant="secondary">
            {t('money.netWorth.changeThisMonth', {
              amount: format.formatMoney(changeMinor, currency, {
                sign: 'always',
                precision: 'whole',
              }),
            })}
          </Text>
        )}
      </View>
      {hasSparkline && <Sparkline values={values} width={sparklineWidth} />}
    </View>
  );
}

function Subtotals({ subtotals }: { subtotals: readonly CurrencySubtotal[] }): ReactElement {
  const { t } = useTranslation();
  const hiddenCount = subtotals.length - MAX_SUBTOTAL_COUNT;
  if (subtotals.length === 0) return <Text variant="title">{t('money.netWorth.emptyTitle')}</Text>;

  return (
    <>
      {subtotals.slice(0, MAX_SUBTOTAL_COUNT).map(({ currency, amountMinor }) => (
        <View key={currency} style={styles.line}>
          <MoneyText variant="title" amountMinor={amountMinor} currency={currency} />
          <Text variant="secondary">{currency}</Text>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="secondary">
          {t('money.netWorth.moreCurrencies', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  total: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  figures: { flex: 1, gap: SPACING.xs },
});
