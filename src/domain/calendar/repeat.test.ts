import fc from 'fast-check';

import { addDays, getMonth, listMonths } from '../dates/day';
import { FREQUENCIES } from './recurrenceRule';
import { buildRrule, LAST_DAY_OF_MONTH, moveRrule, readRrule } from './repeat';
import { listScheduledDays } from './schedule';

function listFirstDays(repeat, start, limit) {
  return listScheduledDays({ start, rrule: buildRrule(repeat, start) }, { limit });
}

test.each([
  ['monthly', '2027-01-31', 'FREQ=MONTHLY;BYMONTHDAY=28,29,30,31;BYSETPOS=-1'],
  ['monthly', '2027-01-30', 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1'],
  ['yearly', '2028-02-29', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28,29;BYSETPOS=-1'],
])('%s from %s is stored as %s', (frequency, start, expected) => {
  expect(buildRrule({ frequency }, start)).toBe(expected);
});

test.each([
  ['monthly', '2027-01-31', ['2027-01-31', '2027-02-28', '2027-03-31']],
  ['monthly', '2027-01-30', ['2027-01-30', '2027-02-28', '2027-03-30']],
  ['yearly', '2028-02-29', ['2028-02-29', '2029-02-28', '2030-02-28']],
])('%s from %s falls on the last day of a shorter February', (frequency, start, expected) => {
  expect(listFirstDays({ frequency }, start, 3)).toEqual(expected);
});

test.each([
  [{ frequency: 'weekly', interval: 2 }, ['2027-01-15', '2027-01-29', '2027-02-12', '2027-02-26']],
  [
    { frequency: 'weekly', weekdays: [5, 1] },
    ['2027-01-15', '2027-01-18', '2027-01-22', '2027-01-25'],
  ],
  [
    { frequency: 'monthly', monthDays: [LAST_DAY_OF_MONTH] },
    ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'],
  ],
  [
    { frequency: 'monthly', monthDays: [15, 30] },
    ['2027-01-15', '2027-01-30', '2027-02-15', '2027-02-28'],
  ],
  [{ frequency: 'daily', endDay: '2027-01-16' }, ['2027-01-15', '2027-01-16']],
])('the payday pattern %j gives its days', (repeat, expected) => {
  expect(listFirstDays(repeat, '2027-01-15', 4)).toEqual(expected);
});

test('the end day of a timed series includes that day', () => {
  expect(buildRrule({ frequency: 'daily', endDay: '2027-01-16' }, '2027-01-15T18:00')).toBe(
    'FREQ=DAILY;UNTIL=20270116T235959',
  );
});

test('a COUNT reads as the day of the last occurrence', () => {
  expect(readRrule('FREQ=MONTHLY;COUNT=3', '2027-01-15').endDay).toBe('2027-03-15');
});

test('a single day of the month follows a moved start', () => {
  expect(moveRrule('FREQ=MONTHLY;BYMONTHDAY=15', '2027-01-15', '2027-01-20')).toBe(
    'FREQ=MONTHLY;BYMONTHDAY=20',
  );
});

test('several weekdays stay when the start moves', () => {
  expect(moveRrule('FREQ=WEEKLY;BYDAY=MO,FR', '2027-01-15', '2027-01-18')).toBe(
    'FREQ=WEEKLY;BYDAY=MO,FR',
  );
});

const dayArbitrary = fc.nat(1500).map((dayCount) => addDays('2024-01-01', dayCount));

test('a monthly item occurs exactly once in every month, whatever its start', () => {
  fc.assert(
    fc.property(dayArbitrary, (start) => {
      const months = listFirstDays({ frequency: 'monthly' }, start, 26).map(getMonth);

      expect(months).toEqual(listMonths(getMonth(start), months[25]));
    }),
    { seed: 1 },
  );
});

test('reading a rule and building it again gives the same rule', () => {
  const secondDayArbitrary = fc.constantFrom(20, 28, 29, 30, 31, LAST_DAY_OF_MONTH);
  const repeatArbitrary = fc.record(
    {
      frequency: fc.constantFrom(...FREQUENCIES),
      interval: fc.integer({ min: 1, max: 12 }),
      weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1 }),
      monthDays: fc.tuple(fc.integer({ min: 1, max: 19 }), secondDayArbitrary),
      endDay: dayArbitrary,
    },
    { requiredKeys: ['frequency'] },
  );
  fc.assert(
    fc.property(repeatArbitrary, dayArbitrary, (repeat, start) => {
      const rrule = buildRrule(repeat, start);

      expect(buildRrule(readRrule(rrule, start), start)).toBe(rrule);
    }),
    { seed: 1 },
  );
});
