import { getWarningTimeMs } from './getWarningTimeMs';

test.each([
  ['2027-01-05T10:00Z', '2027-01-12T09:00Z'],
  ['2027-01-13T10:00Z', '2027-01-14T09:00Z'],
  ['2027-01-14T10:00Z', '2027-01-15T09:00Z'],
])('at %s, a shortfall on 15 January is announced at %s', (now, expected) => {
  expect(getWarningTimeMs('2027-01-15', Date.parse(now), 'UTC')).toBe(Date.parse(expected));
});

test('no warning is left after the morning of the shortfall', () => {
  expect(getWarningTimeMs('2027-01-15', Date.parse('2027-01-15T09:01Z'), 'UTC')).toBeUndefined();
});

test('a dismissed shortfall gets no later warning', () => {
  const nowMs = Date.parse('2027-01-13T10:00Z');

  expect(getWarningTimeMs('2027-01-15', nowMs, 'UTC', { isDismissed: true })).toBeUndefined();
});
