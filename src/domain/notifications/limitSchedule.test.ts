import { limitSchedule } from './limitSchedule';

function createNotifications(count) {
  return Array.from({ length: count }, (_, index) => ({ fireAtMs: count - index }));
}

test('the nearest 60 are kept, and the overflow starts at the 61st', () => {
  const { scheduled, overflowAtMs } = limitSchedule(createNotifications(100), 0);

  expect(scheduled).toHaveLength(60);
  expect(scheduled.at(-1)).toEqual({ fireAtMs: 60 });
  expect(overflowAtMs).toBe(61);
});

test('past notifications do not count towards the limit', () => {
  expect(limitSchedule(createNotifications(100), 40).overflowAtMs).toBeUndefined();
});
