import { getAdjustedProgress } from './getAdjustedProgress';
import { buildGoal } from './testing/buildGoal';

test.each([
  ['deposit', 50_00, 150_00],
  ['withdrawal', 100_00, 0],
  ['withdrawal', 100_01, 'exceeds-saved'],
  ['deposit', 0, 'invalid-amount'],
  ['deposit', null, 'invalid-amount'],
  ['deposit', 1e15, 'invalid-amount'],
])('with 100.00 saved, a %s of %s gives %s', (direction, amountMinor, expected) => {
  const goal = buildGoal({ manualProgressMinor: 100_00 });

  expect(getAdjustedProgress(goal, direction, amountMinor)).toBe(expected);
});
