import fc from 'fast-check';

import { allocateAmount } from './allocateAmount';
import { sumAmounts } from './sumAmounts';

test('gives the leftover unit to the largest remainder', () => {
  expect(allocateAmount(10, [1, 2, 4])).toEqual([1, 3, 6]);
});

test('breaks a tie by index', () => {
  expect(allocateAmount(100, [1, 1, 1])).toEqual([34, 33, 33]);
});

test('allocates nothing when every weight is zero', () => {
  expect(allocateAmount(100, [0, 0])).toEqual([0, 0]);
});

test('shares add up to the total', () => {
  const total = fc.integer({ min: -1e15, max: 1e15 });
  const weights = fc.array(fc.integer({ min: 1, max: 1e12 }), { minLength: 1 });
  fc.assert(
    fc.property(total, weights, (totalMinor, weightValues) => {
      expect(sumAmounts(allocateAmount(totalMinor, weightValues))).toBe(totalMinor);
    }),
    { seed: 1 },
  );
});
