import { createCurrencyConverter } from './createCurrencyConverter';
import { createRateTable } from './testing/createRateTable';

const converter = createCurrencyConverter({
  rates: createRateTable({
    BRL: { rateUsd: 0.18, monthlyRatesUsd: { '2026-09': 0.25, '2026-12': 0.2, '2027-01': 0.19 } },
    EUR: { rateUsd: 1.1, monthlyRatesUsd: { '2026-12': 1.25 } },
  }),
  currency: 'USD',
  currentMonth: '2027-01',
});

test('a balance converts at the latest rate', () => {
  expect(converter.convert(50000, 'BRL')).toBe(9000);
});

test('the current month converts at the latest rate', () => {
  expect(converter.convert(50000, 'BRL', { month: '2027-01' })).toBe(9000);
});

test('a closed month converts at the closing rates of both currencies', () => {
  expect(converter.convert(50000, 'BRL', { month: '2026-12', targetCurrency: 'EUR' })).toBe(8000);
});

test('a month before the history uses its earliest rate', () => {
  expect(converter.convert(50000, 'BRL', { month: '2020-01' })).toBe(12500);
});

test('a gap in the history uses the previous closing rate', () => {
  expect(converter.convert(50000, 'BRL', { month: '2026-11' })).toBe(12500);
});

test('a total leaves out and names a currency without a rate', () => {
  expect(converter.convertTotal({ USD: 100, EUR: 100, GBP: 100 })).toEqual({
    totalMinor: 210,
    missingCurrencies: ['GBP'],
  });
});
