import { useMemo } from 'react';

import { getMonth } from '../../domain/dates/day';
import {
  createCurrencyConverter,
  type CurrencyConverter,
} from '../../domain/rates/createCurrencyConverter';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { selectDisplayCurrency } from '../../state/rates/currencySelectors';
import { useRatesStore } from '../../state/rates/ratesStore';

/** Returns a converter into `currency`, or the display currency. It changes when the rates do. */
export function useCurrencyConverter(currency?: string): CurrencyConverter {
  const rates = useRatesStore((state) => state.rates);
  const targetCurrency = useDataStore((state) => currency ?? selectDisplayCurrency(state));
  const currentMonth = useDeviceStore((state) => getMonth(state.today));
  return useMemo(
    () => createCurrencyConverter({ rates, currency: targetCurrency, currentMonth }),
    [rates, targetCurrency, currentMonth],
  );
}
