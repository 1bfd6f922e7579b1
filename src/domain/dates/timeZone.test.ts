import { getLocalDay, toEpochMs } from './timeZone';

test('21:00 on 31 January in UTC-5 is still 31 January', () => {
  expect(getLocalDay(Date.parse('2027-02-01T02:00:00Z'), 'America/New_York')).toBe('2027-01-31');
});

test.each([
  ['in winter', '2027-01-11T09:00', '2027-01-11T14:00:00Z'],
  ['on the first day of summer time', '2027-03-14T09:00', '2027-03-14T13:00:00Z'],
  ['that is skipped', '2027-03-14T02:30', '2027-03-14T07:30:00Z'],
  ['that occurs twice', '2027-11-07T01:30', '2027-11-07T05:30:00Z'],
])('a New York time %s resolves to its instant', (_name, localDateTime, expected) => {
  expect(toEpochMs(localDateTime, 'America/New_York')).toBe(Date.parse(expected));
});

test('an unknown zone throws instead of giving a day', () => {
  expect(() => getLocalDay(0, 'Nowhere/City')).toThrow('common/invalid-input');
});
