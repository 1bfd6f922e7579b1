import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveAccounts } from '../../hooks/accounts/useActiveAccounts';
import { useNetWorth } from '../../hooks/netWorth/useNetWorth';
import { useConverterPair } from '../../hooks/rates/useConverterPair';
import { useMonthSpending } from '../../hooks/spending/useMonthSpending';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { useFormat } from '../../hooks/useFormat';
import { BillsTile } from './BillsTile';
import { BudgetsTile } from './BudgetsTile';
import { FinanceTile } from './FinanceTile';
import { GoalsTile } from './GoalsTile';

export function FinanceTiles(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const areFiguresReady = useAreFiguresReady();
  const accountCount = useActiveAccounts().length;
  const { spentMinor, currency } = useMonthSpending();
  const { total, subtotals } = useNetWorth();
  const { sourceCurrency, targetCurrency } = useConverterPair();

  function getNetWorthDetail(): string {
    if (subtotals.length === 0) return '—';
    if (total?.missingCurrencies.length === 0)
      return format.formatCompactMoney(total.totalMinor, currency);
    return t('money.netWorth.currencyCount', { count: subtotals.length });
  }

  return (
    <View style={styles.grid}>
      <FinanceTile
        icon="wallet-outline"
        label={t('finance.accounts')}
        detail={format.formatNumber(accountCount)}
        onPress={() => navigation.navigate('Accounts')}
      />
      <FinanceTile
        icon="pie-chart-outline"
        label={t('spending.title')}
        detail={areFiguresReady ? format.formatCompactMoney(spentMinor, currency) : undefined}
        onPress={() => navigation.navigate('Spending')}
      />
      <FinanceTile
        icon="globe-outline"
        label={t('finance.netWorthTile')}
        detail={areFiguresReady ? getNetWorthDetail() : undefined}
        onPress={() => navigation.navigate('NetWorth')}
      />
      <BudgetsTile />
      <GoalsTile />
      <FinanceTile
        icon="swap-horizontal-outline"
        label={t('money.converter.title')}
        detail={`${sourceCurrency} → ${targetCurrency}`}
        onPress={() => navigation.navigate('Converter')}
      />
      <BillsTile />
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 } });
