import fc from 'fast-check';
import ICAL from 'ical.js';

import { addDays } from '../dates/day';
import { expandRecurrence } from './expandRecurrence';
import { FREQUENCIES } from './recurrenceRule';
import { buildRrule } from './repeat';

function expandYear(rrule, start) {
  return expandRecurrence({ rrule, start, rangeStart: '2027-01-01', rangeEnd: '2027-12-31' });
}

test.each([
  ['FREQ=DAILY;INTERVAL=3;COUNT=3', '2027-02-26', ['2027-02-26', '2027-03-01', '2027-03-04']],
  ['FREQ=WEEKLY;BYDAY=FR,MO;COUNT=3', '2027-01-06', ['2027-01-08', '2027-01-11', '2027-01-15']],
  [
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,MO;COUNT=3',
    '2027-01-10',
    ['2027-01-10', '2027-01-18', '2027-01-24'],
  ],
  ['FREQ=MONTHLY;COUNT=3', '2027-01-31', ['2027-01-31', '2027-03-31', '2027-05-31']],
  ['FREQ=MONTHLY;BYMONTHDAY=31,-1;COUNT=2', '2027-01-31', ['2027-01-31', '2027-02-28']],
  ['FREQ=MONTHLY;UNTIL=20270215', '2027-01-15', ['2027-01-15', '2027-02-15']],
  ['FREQ=DAILY;UNTIL=20270102T085959', '2027-01-01T09:00', ['2027-01-01T09:00']],
  ['FREQ=DAILY;UNTIL=20270101T090000', '2027-01-01T09:00', ['2027-01-01T09:00']],
  ['FREQ=MONTHLY;COUNT=13', '2026-01-15', ['2027-01-15']],
  ['FREQ=YEARLY', '2024-02-29', []],
])('%s from %s follows RFC 5545', (rrule, start, expected) => {
  expect(expandYear(rrule, start)).toEqual(expected);
});

test.each([
  'FREQ=HOURLY',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=MONTHLY;BYDAY=2TU',
  'FREQ=MONTHLY;BYMONTHDAY=32',
  'FREQ=DAILY;UNTIL=20270231',
  '',
])('the unsupported rule "%s" throws instead of giving wrong days', (rrule) => {
  expect(() => expandYear(rrule, '2027-01-01')).toThrow(RangeError);
});

const dayArbitrary = fc.nat(1500).map((dayCount) => addDays('2024-01-01', dayCount));
const repeatArbitrary = fc.record({
  frequency: fc.constantFrom(...FREQUENCIES),
  interval: fc.integer({ min: 1, max: 5 }),
});

test('a range yields the same days as filtering the whole series', () => {
  fc.assert(
    fc.property(repeatArbitrary, dayArbitrary, dayArbitrary, (repeat, start, rangeStart) => {
      const query = { rrule: buildRrule(repeat, start), start, rangeEnd: addDays(rangeStart, 90) };
      const wholeSeries = expandRecurrence({ ...query, rangeStart: start });

      expect(expandRecurrence({ ...query, rangeStart })).toEqual(
        wholeSeries.filter((day) => day >= rangeStart),
      );
    }),
    { seed: 1 },
  );
});

test('rules without a fallback day expand as ical.js expands them', () => {
  const startArbitrary = dayArbitrary.filter((day) => day.slice(8) <= '28');
  fc.assert(
    fc.property(repeatArbitrary, startArbitrary, (repeat, start) => {
      const rrule = buildRrule(repeat, start);
      const iterator = ICAL.Recur.fromString(rrule).iterator(ICAL.Time.fromDateString(start));
      const expected = Array.from({ length: 12 }, () => iterator.next().toString());

      expect(
        expandRecurrence({ rrule, start, rangeStart: start, rangeEnd: '2199-12-31', limit: 12 }),
      ).toEqual(expected);
    }),
    { seed: 1 },
  );
});
