import { getDefaultPair, getUnitRate, replacePairCurrency } from './currencyPair';
import { createRateTable } from './testing/createRateTable';

const dollarToReal = { sourceCurrency: 'USD', targetCurrency: 'BRL' };

test('the default pair converts into the currency of a foreign account', () => {
  expect(getDefaultPair('USD', ['USD', 'BRL'])).toEqual(dollarToReal);
});

test('the default pair has two currencies without any account', () => {
  expect(getDefaultPair('USD', [])).toEqual({ sourceCurrency: 'USD', targetCurrency: 'EUR' });
});

test('choosing the currency of the other side swaps the pair', () => {
  expect(replacePairCurrency(dollarToReal, 'sourceCurrency', 'BRL')).toEqual({
    sourceCurrency: 'BRL',
    targetCurrency: 'USD',
  });
});

test('the unit rate is the source rate over the target rate', () => {
  expect(getUnitRate(dollarToReal, createRateTable({ BRL: 0.2 }))).toBe(5);
});

test('a missing rate gives no unit rate', () => {
  expect(getUnitRate(dollarToReal, {})).toBeNull();
});
