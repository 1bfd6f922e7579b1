import { getVisibleRange, shiftPeriod } from './calendarPeriod';

test.each([
  ['month', 0, { start: '2026-12-27', end: '2027-02-06' }],
  ['month', 1, { start: '2026-12-28', end: '2027-01-31' }],
  ['week', 6, { start: '2027-01-09', end: '2027-01-15' }],
])('the %s view shows whole weeks from weekday %i', (view, firstDayOfWeek, expected) => {
  expect(getVisibleRange(view, '2027-01-11', firstDayOfWeek)).toEqual(expected);
});

test.each([
  ['month', '2027-01-31', 1, '2027-02-01'],
  ['month', '2027-02-01', -1, '2027-01-11'],
  ['week', '2027-01-31', 1, '2027-02-07'],
  ['day', '2027-01-01', -1, '2026-12-31'],
])('the %s view moves from %s by %i to %s', (view, day, periodCount, expected) => {
  expect(shiftPeriod(view, day, periodCount, '2027-01-11')).toBe(expected);
});
