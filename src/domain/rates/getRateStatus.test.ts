import { MS_PER_DAY } from '../dates/day';
import { getRateStatus } from './getRateStatus';
import { createRateTable } from './testing/createRateTable';

const rates = createRateTable({ USD: { sourceTimeMs: 2000 }, BRL: { sourceTimeMs: 1000 } });

test('reports the source time of the oldest rate involved', () => {
  expect(getRateStatus(rates, ['USD', 'BRL'], 3000)?.sourceTimeMs).toBe(1000);
});

test.each([
  [1000 + MS_PER_DAY, false],
  [1001 + MS_PER_DAY, true],
])('rates are stale only after 24 hours (nowMs %d)', (nowMs, isStale) => {
  expect(getRateStatus(rates, ['USD', 'BRL'], nowMs)?.isStale).toBe(isStale);
});

test('one currency involves no rate', () => {
  expect(getRateStatus(rates, ['BRL', 'BRL'], 3000)).toBeNull();
});
