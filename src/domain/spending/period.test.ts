import {
  changePeriodUnit,
  clampPeriodDay,
  createCustomPeriod,
  createMonthPeriod,
  createWeekPeriod,
  createYearPeriod,
  getComparisonRange,
  listTrendPeriods,
  shiftPeriod,
} from './period';

test.each([
  [0, '2027-01-10', '2027-01-16'],
  [1, '2027-01-04', '2027-01-10'],
])('a week starts on weekday %d', (firstDayOfWeek, start, end) => {
  expect(createWeekPeriod('2027-01-10', firstDayOfWeek)).toEqual({ unit: 'week', start, end });
});

test('a custom period shifts by its own length', () => {
  expect(shiftPeriod({ unit: 'custom', start: '2027-01-11', end: '2027-01-20' }, -1)).toEqual({
    unit: 'custom',
    start: '2027-01-01',
    end: '2027-01-10',
  });
});

test.each([
  ['the current month', createMonthPeriod('2027-01'), '2027-01-11', '2026-12-01', '2026-12-11'],
  ['30 March', createMonthPeriod('2027-03'), '2027-03-30', '2027-02-01', '2027-02-28'],
  ['a closed February', createMonthPeriod('2027-02'), '2027-03-05', '2027-01-01', '2027-01-31'],
  ['the current week', createWeekPeriod('2027-01-13', 1), '2027-01-13', '2027-01-04', '2027-01-06'],
  ['a leap day', createYearPeriod(2028), '2028-02-29', '2027-01-01', '2027-02-28'],
])('compares %s with the equal range before it', (_description, period, today, start, end) => {
  expect(getComparisonRange(period, today)).toEqual({ start, end });
});

test.each([
  ['2027-01', ['2026-11-01', '2026-12-01', '2027-01-01']],
  ['2026-11', ['2026-11-01', '2026-12-01', '2027-01-01']],
  ['2026-10', ['2026-08-01', '2026-09-01', '2026-10-01']],
])('the trend around %s is a page counted back from the current month', (month, expectedStarts) => {
  const periods = listTrendPeriods(createMonthPeriod(month), '2027-01-11', 3);

  expect(periods.map((period) => period.start)).toEqual(expectedStarts);
});

test('changing the current year to months selects the current month', () => {
  expect(changePeriodUnit(createYearPeriod(2027), 'month', '2027-03-15', 1).start).toBe(
    '2027-03-01',
  );
});

test('a custom period orders its days', () => {
  expect(createCustomPeriod('2027-01-20', '2027-01-05')).toMatchObject({
    start: '2027-01-05',
    end: '2027-01-20',
  });
});

test.each([
  ['0002-03-01', '1900-01-01'],
  ['2026-03-01', '2026-03-01'],
  ['2099-03-01', '2027-01-11'],
])('the custom bound %s is limited to %s', (day, expectedDay) => {
  expect(clampPeriodDay(day, '2027-01-11')).toBe(expectedDay);
});
