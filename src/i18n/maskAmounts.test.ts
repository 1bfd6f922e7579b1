import { createFormat } from './createFormat';

function createHiddenFormat(language = 'en', country = 'US') {
  return createFormat({
    language,
    country,
    today: '2027-01-11',
    timeZone: 'UTC',
    areAmountsHidden: true,
  });
}

test.each([5, -1_234_567, 0])(
  'a hidden amount of %d shows neither its sign nor its size',
  (amountMinor) => {
    expect(createHiddenFormat().formatMoney(amountMinor, 'USD', { sign: 'always' })).toBe('$••••');
  },
);

test('a hidden amount keeps the position of its currency symbol', () => {
  expect(createHiddenFormat('de', 'DE').formatMoney(1250, 'EUR')).toBe('••••\u00a0€');
});

test('a compact amount is hidden', () => {
  expect(createHiddenFormat().formatCompactMoney(4_461_280, 'USD')).toBe('$••••');
});

test('the segments of a large figure are hidden', () => {
  expect(createHiddenFormat().formatMoneySegments(1250, 'USD')).toEqual({
    leadingText: '$••••',
    fractionText: '',
    trailingText: '',
  });
});

test('an always visible amount is not hidden', () => {
  expect(createHiddenFormat().formatMoney(1250, 'USD', { isAlwaysVisible: true })).toBe('$12.50');
});

test('an amount field starts with the real amount', () => {
  expect(createHiddenFormat().formatAmountInput(1250, 'USD')).toBe('12.50');
});

test.each([
  [
    'You spent $1,234.50, which is 80% of your budget.',
    'You spent $••••, which is 80% of your budget.',
  ],
  ['Il reste −1\u202f234,50\u00a0€ (12,5\u202f%).', 'Il reste ••••\u00a0€ (12,5\u202f%).'],
  ['５０００円は使えますか', '••••円は使えますか'],
])('the amounts in "%s" are hidden', (text, expected) => {
  expect(createHiddenFormat().maskAmountsInText(text)).toBe(expected);
});
