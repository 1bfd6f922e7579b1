import { getDayPeriod } from './getDayPeriod';

test.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])('%s local time is %s', (time, expected) => {
  expect(getDayPeriod(Date.parse(`2027-01-11T${time}:00+09:00`), 'Asia/Tokyo')).toBe(expected);
});
