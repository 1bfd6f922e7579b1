import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { MainFigure } from '../../components/MainFigure';
import { CurrencyChip } from '../../components/pickers/CurrencyChip';
import { Text } from '../../components/Text';
import { formatMoneyWithCode } from '../../domain/money/formatMoney';
import { type CurrencyPair, getUnitRate } from '../../domain/rates/currencyPair';
import { useCurrencyConverter } from '../../hooks/rates/useCurrencyConverter';
import { useFormat } from '../../hooks/useFormat';
import { useRatesStore } from '../../state/rates/ratesStore';
import { SPACING } from '../../theme/metrics';

interface ConversionCardProps {
  pair: CurrencyPair;
  /** Null while the typed text is not an amount. */
  amountMinor: number | null;
  onTargetChange: (currency: string) => void;
}

export function ConversionCard({
  pair,
  amountMinor,
  onTargetChange,
}: ConversionCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { locale } = format;
  const { sourceCurrency, targetCurrency } = pair;
  const rates = useRatesStore((state) => state.rates);
  const areRatesLoading = useRatesStore((state) => state.isLoading);
  const converter = useCurrencyConverter(targetCurrency);
  const convertedMinor =
    amountMinor === null ? null : converter.convert(amountMinor, sourceCurrency);

  function getCaption(): string {
    if (areRatesLoading) return t('common.loading');
    if (getUnitRate(pair, rates) === null) {
      return t('money.converter.noRate', { currencies: `${sourceCurrency} → ${targetCurrency}` });
    }
    if (amountMinor === null) {
      return t('common.amount.invalid', {
        example: format.formatAmountInput(1250, sourceCurrency),
      });
    }
    if (convertedMinor === null) return t('money.converter.tooLarge');
    const sourceText = formatMoneyWithCode({ amountMinor, currency: sourceCurrency, locale });
    return `${sourceText} = ${formatMoneyWithCode({ amountMinor: convertedMinor, currency: targetCurrency, locale })}`;
  }

  return (
    <Card variant="inverted" testID="conversion-result" style={styles.card}>
      <Text variant="secondary">{format.getCurrencyName(targetCurrency)}</Text>
      <View style={styles.figureRow}>
        <View style={styles.figure}>
          {convertedMinor === null ? (
            <Text variant="figure" color="textSecondary">
              —
            </Text>
          ) : (
            <MainFigure isAlwaysVisible amountMinor={convertedMinor} currency={targetCurrency} />
          )}
        </View>
        <CurrencyChip
          label={t('money.converter.to')}
          value={targetCurrency}
          onChange={onTargetChange}
        />
      </View>
      <Text aria-live="polite" variant="secondary" isTabular>
        {getCaption()}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  figureRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  figure: { flex: 1 },
});
