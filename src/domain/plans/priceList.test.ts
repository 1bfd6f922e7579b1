import { getYearlySavingPercent } from './priceList';

test.each([
  [9_600, 20],
  [9_601, 19],
  [13_000, 0],
])('a year at %i against 1,000 a month saves %i percent', (yearMinor, expectedPercent) => {
  const priceList = { currency: 'USD', month: { pro: 1_000 }, year: { pro: yearMinor } };

  expect(getYearlySavingPercent(priceList, 'pro')).toBe(expectedPercent);
});
