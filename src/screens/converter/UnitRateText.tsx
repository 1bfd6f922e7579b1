import type { ReactElement } from 'react';

import { Text } from '../../components/Text';
import { getNumberFormat } from '../../domain/money/getNumberFormat';
import { type CurrencyPair, getUnitRate } from '../../domain/rates/currencyPair';
import { useFormat } from '../../hooks/useFormat';
import { useRatesStore } from '../../state/rates/ratesStore';

const SIGNIFICANT_DIGIT_COUNT = 6;

/** Renders `1 USD = 5.4321 BRL`, or nothing when a rate is missing. */
export function UnitRateText({ pair }: { pair: CurrencyPair }): ReactElement | null {
  const { locale } = useFormat();
  const unitRate = useRatesStore((state) => getUnitRate(pair, state.rates));
  if (unitRate === null) return null;

  const numberFormat = getNumberFormat(locale, {
    maximumSignificantDigits: SIGNIFICANT_DIGIT_COUNT,
  });
  return (
    <Text variant="label" isTabular>
      {`1 ${pair.sourceCurrency} = ${numberFormat.format(unitRate)} ${pair.targetCurrency}`}
    </Text>
  );
}
