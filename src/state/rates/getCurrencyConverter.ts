import { getMonth } from '../../domain/dates/day';
import {
  createCurrencyConverter,
  type CurrencyConverter,
} from '../../domain/rates/createCurrencyConverter';
import { useDataStore } from '../dataStore';
import { useDeviceStore } from '../deviceStore';
import { selectDisplayCurrency } from './currencySelectors';
import { useRatesStore } from './ratesStore';

/** Returns a converter into `currency`, or the display currency, for code outside React. */
export function getCurrencyConverter(currency?: string): CurrencyConverter {
  return createCurrencyConverter({
    rates: useRatesStore.getState().rates,
    currency: currency ?? selectDisplayCurrency(useDataStore.getState()),
    currentMonth: getMonth(useDeviceStore.getState().today),
  });
}
