import { parseRateFeed } from './parseRateFeed';

const MIDNIGHT_MS = Date.UTC(2027, 0, 11);
const MIDNIGHT_SECONDS = MIDNIGHT_MS / 1000;

test.each([
  ['Open Exchange Rates', { timestamp: MIDNIGHT_SECONDS, base: 'USD', rates: { BRL: 5 } }],
  ['Fixer', { success: true, date: '2027-01-11', base: 'EUR', rates: { USD: 1.1, BRL: 5.5 } }],
  [
    'ExchangeRate-API',
    { time_last_update_unix: MIDNIGHT_SECONDS, base_code: 'USD', conversion_rates: { BRL: 5 } },
  ],
  ['Frankfurter v2', [{ date: '2027-01-11', base: 'USD', quote: 'BRL', rate: 5 }]],
  ['exchange-api', { date: '2027-01-11', usd: { brl: 5 } }],
])('reads USD per unit and the source time from %s', (_feedName, body) => {
  expect(parseRateFeed(body)).toContainEqual({
    code: 'BRL',
    rateUsd: 0.2,
    sourceTimeMs: MIDNIGHT_MS,
  });
});

test('includes the base currency', () => {
  expect(parseRateFeed({ base: 'EUR', rates: { USD: 1.1 } })).toEqual([
    { code: 'EUR', rateUsd: 1.1 },
    { code: 'USD', rateUsd: 1 },
  ]);
});

test('keeps the significant digits of a very small rate', () => {
  expect(parseRateFeed({ base: 'USD', rates: { IRR: 1_375_000 } })[1]?.rateUsd).toBe(
    7.27272727272727e-7,
  );
});

test('skips rates that are not positive numbers', () => {
  const body = { base: 'USD', rates: { BRL: 0, EUR: -1, GBP: null, JPY: 'n/a' } };

  expect(parseRateFeed(body)).toEqual([{ code: 'USD', rateUsd: 1 }]);
});

test('rejects a feed without USD', () => {
  expect(() => parseRateFeed({ base: 'EUR', rates: { BRL: 5.5 } })).toThrow('no USD rate');
});

test('rejects an error body', () => {
  expect(() => parseRateFeed({ success: false, error: { code: 101 } })).toThrow(
    'no supported shape',
  );
});
