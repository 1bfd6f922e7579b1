import { formatAmountInput, formatMoney, formatMoneySegments } from './formatMoney';

const dollars = { currency: 'USD', locale: 'en-US' };

test.each([
  [123456, 'USD', 'en-US', '$1,234.56'],
  [-1200, 'EUR', 'en-US', '−€12.00'],
  [123456, 'BRL', 'pt-BR', 'R$\u00a01.234,56'],
  [1200, 'JPY', 'en-US', '¥1,200'],
  [1234, 'KWD', 'en-US', 'KWD\u00a01.234'],
  [150, 'IDR', 'en-US', 'IDR\u00a01.50'],
  [999_999_999_999_999, 'USD', 'en-US', '$9,999,999,999,999.99'],
  [-0, 'USD', 'en-US', '$0.00'],
])('formats %d %s in %s as %s', (amountMinor, currency, locale, expectedText) => {
  expect(formatMoney({ amountMinor, currency, locale })).toBe(expectedText);
});

test('adds a plus sign on request', () => {
  expect(formatMoney({ ...dollars, amountMinor: 500, sign: 'always' })).toBe('+$5.00');
});

test('omits the minus sign on request', () => {
  expect(formatMoney({ ...dollars, amountMinor: -500, sign: 'never' })).toBe('$5.00');
});

test('rounds a whole amount half away from zero', () => {
  expect(formatMoney({ ...dollars, amountMinor: -250, precision: 'whole' })).toBe('−$3');
});

test('a whole amount that rounds to zero has no sign', () => {
  expect(formatMoney({ ...dollars, amountMinor: -49, precision: 'whole' })).toBe('$0');
});

test('separates the decimals from a trailing symbol', () => {
  expect(formatMoneySegments({ amountMinor: 4461280, currency: 'EUR', locale: 'de-DE' })).toEqual({
    leadingText: '44.612',
    fractionText: ',80',
    trailingText: '\u00a0€',
  });
});

test('does not mistake the last digit group of yen for decimals', () => {
  expect(formatMoneySegments({ amountMinor: 1200, currency: 'JPY', locale: 'en-US' })).toEqual({
    leadingText: '¥1,200',
    fractionText: '',
    trailingText: '',
  });
});

test('editable text has the decimal separator of the locale and no grouping', () => {
  expect(formatAmountInput({ amountMinor: 123450, currency: 'BRL', locale: 'pt-BR' })).toBe(
    '1234,50',
  );
});
