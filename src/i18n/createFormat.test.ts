import { createFormat, type FormatOptions } from './createFormat';

function buildFormat(options: Partial<FormatOptions> = {}) {
  return createFormat({
    language: 'en',
    country: 'US',
    today: '2027-01-11',
    timeZone: 'America/New_York',
    ...options,
  });
}

/** ICU versions differ in which space character they put before a symbol or a day period. */
function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

test.each([
  ['2027-01-10', 'Yesterday'],
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-14', 'Thu, Jan 14'],
  ['2026-12-31', 'Thu, Dec 31, 2026'],
])('the relative day of %s is %s', (day, expected) => {
  expect(buildFormat().formatRelativeDay(day)).toBe(expected);
});

test('a relative day is in the language of the format', () => {
  expect(buildFormat({ language: 'pt', country: 'BR' }).formatRelativeDay('2027-01-12')).toBe(
    'Amanhã',
  );
});

test('a day does not move with the time zone', () => {
  expect(buildFormat({ timeZone: 'Pacific/Kiritimati' }).formatDay('2027-01-31', 'short')).toBe(
    'Jan 31',
  );
});

test.each([
  ['en', 'US', '2026-12-01', '2026-12-11', 'Dec 1–11'],
  ['en', 'GB', '2026-12-01', '2026-12-11', '1–11 Dec'],
  ['ja', 'JP', '2026-12-01', '2026-12-11', '12月1–11日'],
  ['en', 'US', '2027-01-25', '2027-02-03', 'Jan 25 – Feb 3'],
  ['en', 'US', '2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
  ['en', 'US', '2025-03-01', '2025-03-31', 'Mar 1, 2025 – Mar 31, 2025'],
] as const)('%s-%s formats the range %s to %s as %s', (language, country, start, end, expected) => {
  expect(buildFormat({ language, country }).formatDayRange({ start, end })).toBe(expected);
});

test('a month outside the current year names its year', () => {
  expect(buildFormat().formatMonth('2026-12')).toBe('December 2026');
});

test.each([
  ['US', '3:05 PM'],
  ['GB', '15:05'],
])('the clock follows the country %s', (country, expected) => {
  expect(normalizeSpaces(buildFormat({ country }).formatTime('15:05'))).toBe(expected);
});

test('an instant on an earlier local day includes that day', () => {
  const text = buildFormat().formatInstant(Date.UTC(2027, 0, 11, 2, 30));

  expect(normalizeSpaces(text)).toBe('Jan 10, 9:30 PM');
});

test.each([
  ['US', 0],
  ['DE', 1],
  ['EG', 6],
])('the week in %s starts on weekday %d', (country, expected) => {
  expect(buildFormat({ country }).firstDayOfWeek).toBe(expected);
});

test('a chosen first day of the week overrides the country', () => {
  expect(buildFormat({ country: 'DE', firstDayOfWeek: 0 }).firstDayOfWeek).toBe(0);
});

test.each([
  ['en', 'US', 128_640, 'USD', '$1,286'],
  ['en', 'US', 4_461_280, 'USD', '$44.6K'],
  ['en', 'US', -99_999_900, 'USD', '−$1M'],
  ['en', 'US', 123_456_789_000, 'IDR', 'IDR 1.2B'],
  ['de', 'DE', 4_461_280, 'EUR', '44,6 Tsd. €'],
  ['ja', 'JP', 4_461_280, 'JPY', '￥446万'],
] as const)(
  '%s-%s abbreviates %d minor units of %s as %s',
  (language, country, amountMinor, currency, expected) => {
    expect(
      normalizeSpaces(buildFormat({ language, country }).formatCompactMoney(amountMinor, currency)),
    ).toBe(expected);
  },
);

test.each([
  ['en', 'US', true, '00:05'],
  ['en', 'US', undefined, '12:05 AM'],
  ['en', 'GB', false, '12:05 am'],
])(
  'in %s-%s with uses24HourClock %s, five past midnight is %s',
  (language, country, uses24HourClock, expected) => {
    const format = buildFormat({ language, country, uses24HourClock });

    expect(normalizeSpaces(format.formatTime('00:05'))).toBe(expected);
  },
);
