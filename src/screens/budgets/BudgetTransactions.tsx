import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Divider } from '../../components/lists/Divider';
import { Text } from '../../components/Text';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import type { CategoryId } from '../../domain/categories/categoryIds';
import type { Month } from '../../domain/dates/day';
import { createMonthPeriod, getElapsedRange } from '../../domain/spending/period';
import {
  filterTransactions,
  listFirstTransactions,
  type TransactionFilter,
} from '../../domain/transactions/filterTransactions';
import { useSpendingSource } from '../../hooks/spending/useSpendingSource';
import { SPACING } from '../../theme/metrics';

const MAX_ROW_COUNT = 5;

interface BudgetTransactionsProps {
  category: CategoryId;
  month: Month;
}

export function BudgetTransactions({ category, month }: BudgetTransactionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useSpendingSource();
  const filter: TransactionFilter = {
    range: getElapsedRange(createMonthPeriod(month), source.today),
    categories: [category],
    scope: 'personal',
  };
  const transactions = listFirstTransactions(filterTransactions(source, filter), MAX_ROW_COUNT);

  if (transactions.length === 0) {
    return <Text variant="secondary">{t('budgets.noTransactions')}</Text>;
  }
  return (
    <View style={styles.list}>
      <Divider />
      {transactions.map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} />
      ))}
      <Button
        variant="text"
        label={t('common.seeAll')}
        onPress={() => navigation.navigate('Transactions', filter)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.md },
});
