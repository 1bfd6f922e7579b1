import { COUNTRY_CODES, getCountryCurrency, getCountryFlag } from './countries';
import { CURRENCY_CODES, DISPLAY_CURRENCY_CODES, getCurrencyExponent } from './currencies';

test('the converter has at least 150 currencies', () => {
  expect(CURRENCY_CODES.length).toBeGreaterThanOrEqual(150);
});

test('there are over 40 display currencies', () => {
  expect(new Set(DISPLAY_CURRENCY_CODES).size).toBeGreaterThan(40);
});

test('every display currency and country currency is a known currency', () => {
  expect(CURRENCY_CODES).toEqual(
    expect.arrayContaining([...DISPLAY_CURRENCY_CODES, ...COUNTRY_CODES.map(getCountryCurrency)]),
  );
});

test.each([
  ['JPY', 0],
  ['HUF', 2],
  ['IQD', 3],
])('%s has the ISO 4217 exponent %d', (currency, expectedExponent) => {
  expect(getCurrencyExponent(currency)).toBe(expectedExponent);
});

test('a country code maps to its flag', () => {
  expect(getCountryFlag('BR')).toBe('🇧🇷');
});
