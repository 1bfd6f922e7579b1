import { MS_PER_DAY, MS_PER_MINUTE } from '../dates/day';
import { planRateRefresh } from './planRateRefresh';

test('reads the whole table when it has never been read', () => {
  expect(planRateRefresh({ currenciesMs: {} }, ['USD'], 0)).toBe('all');
});

test('reads the whole table daily', () => {
  expect(planRateRefresh({ tableMs: 0, currenciesMs: {} }, ['USD'], MS_PER_DAY)).toBe('all');
});

test('reads the whole table after the clock is set back', () => {
  expect(planRateRefresh({ tableMs: 2 * MS_PER_DAY, currenciesMs: {} }, ['USD'], 0)).toBe('all');
});

test('reads only the currencies in use that are 15 minutes old', () => {
  const refreshTimes = { tableMs: 0, currenciesMs: { USD: MS_PER_MINUTE } };

  expect(planRateRefresh(refreshTimes, ['USD', 'BRL'], 15 * MS_PER_MINUTE)).toEqual(['BRL']);
});
