import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showError, showToast } from '../../components/feedback/toast';
import { AmountField } from '../../components/fields/AmountField';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { RateBadge } from '../../components/rates/RateBadge';
import { StaleRatesBanner } from '../../components/rates/StaleRatesBanner';
import { type CurrencyPair, replacePairCurrency, swapPair } from '../../domain/rates/currencyPair';
import { useConverterPair } from '../../hooks/rates/useConverterPair';
import { useFormat } from '../../hooks/useFormat';
import { useDeviceStore } from '../../state/deviceStore';
import { saveConverterPair } from '../../state/rates/converterStore';
import { pullRates } from '../../state/rates/rateActions';
import { useRatesStore } from '../../state/rates/ratesStore';
import { SPACING } from '../../theme/metrics';
import { OfflineBanner } from '../sync/OfflineBanner';
import { ConversionCard } from './ConversionCard';
import { OtherCurrencies } from './OtherCurrencies';
import { UnitRateText } from './UnitRateText';

const INITIAL_AMOUNT_TEXT = '1';

export function ConverterScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pair = useConverterPair();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const isRefreshing = useRatesStore((state) => state.isRefreshing);
  const [amountText, setAmountText] = useState(INITIAL_AMOUNT_TEXT);

  const amountMinor =
    amountText.trim() === '' ? 0 : format.parseAmount(amountText, pair.sourceCurrency);
  const currencies = [pair.sourceCurrency, pair.targetCurrency];

  function changeCurrency(side: keyof CurrencyPair, currency: string): void {
    saveConverterPair(replacePairCurrency(pair, side, currency)).catch(showError);
  }

  function refreshRates(): void {
    pullRates('all').then(
      () => showToast(t('money.converter.refreshed'), { tone: 'info' }),
      showError,
    );
  }

  const refreshButton = (
    <IconButton
      icon="refresh"
      label={t('money.converter.refresh')}
      isDisabled={!isOnline || isRefreshing}
      onPress={refreshRates}
    />
  );

  return (
    <Screen header={<StackHeader title={t('money.converter.title')} actions={refreshButton} />}>
      <AmountField
        label={t('common.amount.label')}
        value={amountText}
        onChangeText={setAmountText}
        currency={pair.sourceCurrency}
        onCurrencyChange={(currency) => changeCurrency('sourceCurrency', currency)}
        selectTextOnFocus
      />
      <View style={styles.rateRow}>
        <View style={styles.rate}>
          <UnitRateText pair={pair} />
          <RateBadge currencies={currencies} />
        </View>
        <IconButton
          icon="swap-vertical"
          label={t('money.converter.swap')}
          onPress={() => saveConverterPair(swapPair(pair)).catch(showError)}
        />
      </View>
      <ConversionCard
        pair={pair}
        amountMinor={amountMinor}
        onTargetChange={(currency) => changeCurrency('targetCurrency', currency)}
      />
      <StaleRatesBanner currencies={currencies} />
      <OfflineBanner message={t('money.converter.offline')} />
      <OtherCurrencies
        pair={pair}
        amountMinor={amountMinor}
        onSelect={(currency) => changeCurrency('targetCurrency', currency)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rateRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  rate: { flex: 1, gap: SPACING.xs },
});
