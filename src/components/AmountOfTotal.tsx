import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { MoneyText } from './MoneyText';
import { Text } from './Text';

interface AmountOfTotalProps {
  amountMinor: number;
  totalMinor: number;
  currency: string;
}

/** A large amount followed by its limit or target, such as "$165.00 of $200.00". */
export function AmountOfTotal({
  amountMinor,
  totalMinor,
  currency,
}: AmountOfTotalProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View style={styles.line}>
      <MoneyText variant="sheetTitle" amountMinor={amountMinor} currency={currency} />
      <Text color="textSecondary">
        {t('budgets.ofAmount', { amount: format.formatMoney(totalMinor, currency) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
