import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { MainFigure } from '../../components/MainFigure';
import { MissingRatesBanner } from '../../components/rates/MissingRatesBanner';
import { RateBadge } from '../../components/rates/RateBadge';
import { StaleRatesBanner } from '../../components/rates/StaleRatesBanner';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { NetWorthSource } from '../../domain/netWorth/getNetWorth';
import { getNetWorthHistory } from '../../domain/netWorth/getNetWorthHistory';
import type { BalanceSummary } from '../../domain/netWorth/summarizeBalances';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';
import { NetWorthChart } from './NetWorthChart';

interface NetWorthOverviewProps {
  source: NetWorthSource;
  summary: BalanceSummary;
  /** Every currency that the screen converts from or to. */
  rateCurrencies: readonly string[];
}

const MONTH_COUNTS = { threeMonths: 3, sixMonths: 6, oneYear: 12, all: Infinity };
type HistoryRange = keyof typeof MONTH_COUNTS;
const HISTORY_RANGES = Object.keys(MONTH_COUNTS) as HistoryRange[];

/** The main figure with its history, assets and debts. */
export function NetWorthOverview({
  source,
  summary,
  rateCurrencies,
}: NetWorthOverviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [range, setRange] = useState<HistoryRange>('oneYear');
  const points = useMemo(() => getNetWorthHistory(source, MONTH_COUNTS[range]), [source, range]);

  const { currency, totalMinor } = summary;
  const firstPoint = points[0] ?? { day: source.today, totalMinor };
  const changeMinor = totalMinor - firstPoint.totalMinor;
  const changeText = t('money.netWorth.changeSince', {
    amount: format.formatMoney(changeMinor, currency, { sign: 'always' }),
    day: format.formatDay(firstPoint.day, 'short'),
  });
  const openAccounts = (): void => navigation.navigate('Accounts');

  return (
    <>
      <View testID="net-worth-total">
        <MainFigure amountMinor={totalMinor} currency={currency} size={42} hasCountUp />
      </View>
      <View style={styles.badges}>
        {changeMinor !== 0 && (
          <Badge label={changeText} color={changeMinor > 0 ? 'positive' : 'grey'} />
        )}
        <RateBadge currencies={rateCurrencies} />
      </View>
      <StaleRatesBanner currencies={rateCurrencies} />
      <MissingRatesBanner currencies={summary.missingCurrencies} />
      <NetWorthChart key={range} points={points} currency={currency} />
      <SegmentedControl
        label={t('money.netWorth.range.label')}
        options={HISTORY_RANGES.map((value) => ({
          value,
          label: t(`money.netWorth.range.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
      <Card>
        <FigureStrip
          figures={[
            {
              label: t('money.netWorth.assets'),
              value: format.formatMoney(summary.assetsMinor, currency),
              onPress: openAccounts,
            },
            {
              label: t('money.netWorth.debts'),
              value: format.formatMoney(summary.debtsMinor, currency),
              onPress: openAccounts,
            },
          ]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: -SPACING.xs },
});
