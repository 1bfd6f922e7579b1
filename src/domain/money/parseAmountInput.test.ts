import fc from 'fast-check';

import { MAX_AMOUNT_MINOR } from '../validation/fields';
import { CURRENCY_CODES } from './currencies';
import { formatAmountInput, formatMoney } from './formatMoney';
import { parseAmountInput } from './parseAmountInput';

const localizedAmount = fc.record({
  amountMinor: fc.integer({ min: -MAX_AMOUNT_MINOR, max: MAX_AMOUNT_MINOR }),
  currency: fc.constantFrom(...CURRENCY_CODES),
  locale: fc.constantFrom(
    ...['en-US', 'en-IN', 'en-ZA', 'pt-BR', 'pt-PT', 'es-ES', 'es-MX', 'fr-FR', 'fr-CA'],
    ...['de-DE', 'de-CH', 'it-IT', 'ja-JP', 'zh-CN'],
  ),
});

test.each([
  ['12', 'USD', 'en-US', 1200],
  ['12.5', 'USD', 'en-US', 1250],
  ['.5', 'USD', 'en-US', 50],
  ['12.', 'USD', 'en-US', 1200],
  ['0', 'USD', 'en-US', 0],
  ['-0', 'USD', 'en-US', 0],
  ['1,234', 'USD', 'en-US', 123400],
  ['1.234', 'BRL', 'pt-BR', 123400],
  ['12,50', 'USD', 'en-US', 1250],
  ['12.50', 'EUR', 'de-DE', 1250],
  ['1.234,56', 'EUR', 'en-US', 123456],
  ['1,234.56', 'USD', 'pt-BR', 123456],
  ['1\u202f234,56 €', 'EUR', 'fr-FR', 123456],
  ['1’234.50', 'CHF', 'de-CH', 123450],
  ['1,23,456.78', 'INR', 'en-IN', 12345678],
  [' R$ 12,90 ', 'BRL', 'pt-BR', 1290],
  ['usd 7', 'USD', 'en-US', 700],
  ['−$4.20', 'USD', 'en-US', -420],
  ['１，２００円', 'JPY', 'ja-JP', 1200],
  ['12。5元', 'CNY', 'zh-CN', 1250],
  ['١٢٫٥', 'EGP', 'en-EG', 1250],
  ['1200.00', 'JPY', 'ja-JP', 1200],
  ['1.234', 'KWD', 'en-US', 1234],
  ['1,234', 'KWD', 'en-US', 1234000],
  ["1'500.000", 'COP', 'es-CO', 150000000],
  ["1'234,567.50", 'MXN', 'es-MX', 123456750],
  ['$1,234.00 MXN', 'MXN', 'es-MX', 123400],
  ["12'50", 'EUR', 'es-ES', 1250],
  ['12€50', 'EUR', 'fr-FR', 1250],
  ['1.234,- €', 'EUR', 'de-DE', 123400],
  ['12 Euro', 'EUR', 'de-DE', 1200],
  ['Fr. 12.–', 'CHF', 'de-CH', 1200],
  ['Rs. 500/-', 'INR', 'en-IN', 50000],
  ['1200元', 'TWD', 'zh-TW', 120000],
  ['10000000000000', 'USD', 'en-US', 1e15],
])('parses "%s" in %s for %s as %d', (text, currency, locale, expectedMinor) => {
  expect(parseAmountInput({ text, currency, locale })).toBe(expectedMinor);
});

test.each([
  ['empty text', ''],
  ['a separator alone', '.'],
  ['letters', 'twelve'],
  ['an abbreviation', '12k'],
  ['exponent notation', '1e3'],
  ['two decimal separators', '1.2.3'],
  ['irregular grouping', '1,2,3'],
  ['two numbers', '12 50'],
  ['a symbol between digits', '12$50'],
  ['more decimals than the currency has', '1234.567'],
  ['a thousand with the other separator', '1.000'],
  ['the symbol of another currency', '€12'],
  ['an amount above the limit', '10000000000000.01'],
  ['very long text', '1'.repeat(100_000)],
])('rejects %s', (_description, text) => {
  expect(parseAmountInput({ text, currency: 'USD', locale: 'en-US' })).toBeNull();
});

test('rejects decimals in a currency that has none', () => {
  expect(parseAmountInput({ text: '12.5', currency: 'JPY', locale: 'ja-JP' })).toBeNull();
});

test.each([
  ['formatMoney', formatMoney],
  ['formatAmountInput', formatAmountInput],
])('inverts %s for any amount, currency and locale', (_name, format) => {
  fc.assert(
    fc.property(localizedAmount, (amount) => {
      expect(parseAmountInput({ ...amount, text: format(amount) })).toBe(amount.amountMinor);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
