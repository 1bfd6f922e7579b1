import { getCountryName, getCurrencyName } from './regionNames';

test('names a currency in the given language', () => {
  expect(getCurrencyName('BRL', 'es')).toBe('Real brasileño');
});

test('names a country in the given language', () => {
  expect(getCountryName('DE', 'ja')).toBe('ドイツ');
});

test('falls back to the code of an unknown currency', () => {
  expect(getCurrencyName('DEM', 'en')).toBe('DEM');
});
