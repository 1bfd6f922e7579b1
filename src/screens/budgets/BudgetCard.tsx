import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountOfTotal } from '../../components/AmountOfTotal';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/categories/CategoryIcon';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { BudgetStatus } from '../../domain/budgets/budgetStatus';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';
import { BudgetBar } from './BudgetBar';
import { BUDGET_LEVEL_COLORS } from './budgetLevelColors';
import { BudgetStatusBadge } from './BudgetStatusBadge';
import { BudgetTransactions } from './BudgetTransactions';

/** One budget this month. Tapping its figures shows its latest transactions in place. */
export function BudgetCard({ status }: { status: BudgetStatus }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { budget, spentMinor, remainingMinor, level, pace } = status;
  const { category, currency, monthlyLimitMinor } = budget;
  const categoryName = t(`categories.names.${category}`);
  const name = t('budgets.name', { category: categoryName });
  const formatAmount = (amountMinor: number): string => format.formatMoney(amountMinor, currency);

  const details = [
    t(remainingMinor < 0 ? 'budgets.overBy' : 'budgets.left', {
      amount: formatAmount(Math.abs(remainingMinor)),
    }),
  ];
  if (pace && pace.dailyAllowanceMinor > 0) {
    details.push(t('budgets.perDay', { amount: formatAmount(pace.dailyAllowanceMinor) }));
  }

  return (
    <Card testID="budget-card" style={styles.card}>
      <View style={styles.header}>
        <CategoryIcon category={category} />
        <View style={styles.title}>
          <Text variant="heading">{categoryName}</Text>
          <BudgetStatusBadge status={status} />
        </View>
        <IconButton
          icon="create-outline"
          variant="plain"
          label={t('budgets.editNamed', { name })}
          onPress={() => navigation.navigate('BudgetEditor', { category })}
        />
      </View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.figures}
      >
        <AmountOfTotal
          amountMinor={spentMinor}
          totalMinor={monthlyLimitMinor}
          currency={currency}
        />
        <BudgetBar
          label={name}
          usedRatio={spentMinor / monthlyLimitMinor}
          elapsedRatio={pace?.elapsedRatio}
          color={BUDGET_LEVEL_COLORS[level]}
        />
        <View style={styles.footer}>
          <Text
            variant="secondary"
            color={level === 'over' ? 'negative' : 'textSecondary'}
            style={styles.details}
          >
            {details.join(' · ')}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
        </View>
      </Touchable>
      {isExpanded && <BudgetTransactions category={category} month={status.month} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1, gap: 2 },
  figures: { gap: SPACING.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  details: { flex: 1 },
});
