import { getMonth } from '../../domain/dates/day';
import {
  createCurrencyConverter,
  type CurrencyConverter,
} from '../../domain/rates/createCurrencyConverter';
import { useDataStore } from '../dataStore';
import { useDeviceStore } from '../deviceStore';
import { useRatesStore } from './ratesStore';

/** Returns a converter into `currency`, or the display currency, for code outside React. */
export function getCurrencyConverter(currency?: string): CurrencyConverter {
  return createCurrencyConverter({
    rates: useRatesStore.getState().rates,
    currency: currency ?? selectDisplayCurrency(useDataStore.getState()),
    currentMonth: getMonth(useDeviceStore.getState().today),
  });
}

/** Selects the user's display currency; USD while no user is loaded. */
export function selectDisplayCurrency({ user }: ReturnType<typeof useDataStore.getState>): string {
  return user?.displayCurrency ?? 'USD';
}
