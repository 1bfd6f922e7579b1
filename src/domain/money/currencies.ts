import currencyDetails from './generated/currencyDetails.json';

interface CurrencyDetails {
  exponent: number;
  symbols: string[];
}

const DETAILS_BY_CURRENCY = new Map<string, CurrencyDetails>(Object.entries(currencyDetails));

/** Every ISO 4217 currency that is legal tender, in alphabetical order. */
export const CURRENCY_CODES: readonly string[] = [...DETAILS_BY_CURRENCY.keys()];

/** The currencies offered as the display currency, most traded first. */
export const DISPLAY_CURRENCY_CODES: readonly string[] = (
  'USD EUR BRL GBP JPY CNY CAD AUD CHF MXN INR HKD SGD KRW TWD NZD SEK NOK DKK PLN CZK HUF RON ' +
  'TRY UAH RUB ISK ARS CLP COP PEN UYU PYG BOB CRC DOP GTQ ZAR NGN KES EGP MAD AOA MZN XOF XAF ' +
  'AED SAR QAR KWD ILS THB IDR MYR PHP VND PKR BDT'
).split(' ');

export function isCurrencyCode(code: string): boolean {
  return DETAILS_BY_CURRENCY.has(code);
}

/** Returns the ISO 4217 count of decimal digits. A withdrawn currency keeps the usual 2. */
export function getCurrencyExponent(currency: string): number {
  return DETAILS_BY_CURRENCY.get(currency)?.exponent ?? 2;
}

/** Returns the symbols of `currency` across the supported languages, without its code. */
export function listCurrencySymbols(currency: string): readonly string[] {
  return DETAILS_BY_CURRENCY.get(currency)?.symbols ?? [];
}
