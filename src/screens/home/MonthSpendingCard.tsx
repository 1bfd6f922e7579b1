import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton } from '../../components/feedback/Skeleton';
import { MainFigure } from '../../components/MainFigure';
import { Text } from '../../components/Text';
import { useMonthSpending } from '../../hooks/spending/useMonthSpending';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { useFormat } from '../../hooks/useFormat';
import { ComparisonText } from '../spending/ComparisonText';

/** Outside this range a percentage says less than the amount does. */
const MIN_CHANGE_RATIO = 0.01;
const MAX_CHANGE_RATIO = 2;

export function MonthSpendingCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const areFiguresReady = useAreFiguresReady();
  const spending = useMonthSpending();
  const { spentMinor, previousSpentMinor, differenceMinor, missingCurrencies, currency } = spending;

  const changeRatio = Math.abs(differenceMinor) / previousSpentMinor;
  const differenceText =
    changeRatio >= MIN_CHANGE_RATIO && changeRatio <= MAX_CHANGE_RATIO
      ? format.formatPercent(changeRatio)
      : format.formatMoney(differenceMinor, currency, { sign: 'never' });

  return (
    <Card
      testID="month-spending-card"
      onPress={() => navigation.navigate('Spending')}
      style={styles.card}
    >
      <Text variant="secondary">{t('spending.thisMonth')}</Text>
      {areFiguresReady ? (
        <>
          <MainFigure amountMinor={spentMinor} currency={currency} size={22} />
          {missingCurrencies.length > 0 ? (
            <Text variant="secondary" color="caution">
              {t('money.rates.missingShort', { currencies: missingCurrencies.join(', ') })}
            </Text>
          ) : (
            <ComparisonText
              comparison={spending}
              differenceText={differenceText}
              variant="caption"
            />
          )}
        </>
      ) : (
        <Skeleton height={46} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: 2 } });
