import countryCurrencies from './generated/countryCurrencies.json';

const CURRENCY_BY_COUNTRY = new Map<string, string>(Object.entries(countryCurrencies));
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** Every ISO 3166-1 alpha-2 country that has a currency, in alphabetical order. */
export const COUNTRY_CODES: readonly string[] = [...CURRENCY_BY_COUNTRY.keys()];

export function isCountryCode(code: string): boolean {
  return CURRENCY_BY_COUNTRY.has(code);
}

/** Returns the main currency of `country` as a form default; USD for an unknown `country`. */
export function getCountryCurrency(country: string): string {
  return CURRENCY_BY_COUNTRY.get(country) ?? 'USD';
}

/** Returns the flag emoji of `country`, an upper-case alpha-2 code. */
export function getCountryFlag(country: string): string {
  return String.fromCodePoint(
    country.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
    country.charCodeAt(1) + REGIONAL_INDICATOR_OFFSET,
  );
}

/** Returns the flag emoji of the issuer of `currency`, or a globe for a supranational X code. */
export function getCurrencyFlag(currency: string): string {
  return currency.startsWith('X') ? '🌐' : getCountryFlag(currency.slice(0, 2));
}
