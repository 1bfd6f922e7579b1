import fc from 'fast-check';
import { expandRecurringEvent, sync as ical } from 'node-ical';

import { listOccurrences } from '../../../src/domain/calendar/occurrences';
import { buildRrule } from '../../../src/domain/calendar/repeat';
import {
  createAppointment,
  createBill,
  createRef,
  editItems,
  payItems,
} from '../../../src/domain/calendar/testing/calendarFixtures';
import { addDays, createDay } from '../../../src/domain/dates/day';
import { getLocalDateTime } from '../../../src/domain/dates/timeZone';
import { formatCalendar } from './formatCalendar';

const LAST_DAY = '2029-06-30';

/** node-ical gives an all-day time as midnight in the zone of the process. */
function formatParsedTime(date, isFullDay, dayOffset = 0) {
  if (!isFullDay) return getLocalDateTime(date.getTime(), 'UTC');
  return addDays(createDay(date.getFullYear(), date.getMonth() + 1, date.getDate()), dayOffset);
}

/** Expands the text with node-ical, which shares no code with the writer or with the calendar. */
function expandExport(items) {
  return Object.values(ical.parseICS(formatCalendar(items, 0)))
    .filter(({ type }) => type === 'VEVENT')
    .flatMap((event) =>
      expandRecurringEvent(event, { from: new Date('2026-01-01'), to: new Date('2029-12-31') }),
    )
    .map(
      ({ start, end, summary, isFullDay }) =>
        `${formatParsedTime(start, isFullDay)} ${formatParsedTime(end, isFullDay, -1)} ${summary}`,
    )
    .filter((line) => line.slice(0, 10) <= LAST_DAY)
    .sort();
}

function expandCalendar(items) {
  return listOccurrences({ items, rangeStart: '2026-01-01', rangeEnd: LAST_DAY, timeZone: 'UTC' })
    .map(
      ({ localStart, localEnd, content }) =>
        `${localStart} ${localEnd ?? localStart} ${content.title}`,
    )
    .sort();
}

function listLines(items, propertyName) {
  return formatCalendar(items, 0)
    .split('\r\n')
    .filter((line) => line.startsWith(propertyName));
}

const weeklyAppointment = createAppointment({ rrule: 'FREQ=WEEKLY;BYDAY=FR' });
const marchRef = createRef('2027-03-15');

test.each([
  ['a single appointment', [createAppointment()]],
  ['an all-day item of three days', [createBill({ rrule: undefined, end: '2027-01-17' })]],
  ['a weekly appointment across daylight saving', [weeklyAppointment]],
  [
    'an evening series whose last day ends after midnight UTC',
    [
      createAppointment({
        start: '2027-01-15T22:00',
        end: '2027-01-15T23:00',
        rrule: 'FREQ=DAILY;UNTIL=20270120T235959',
      }),
    ],
  ],
  ['a zone stored under an alias', [{ ...weeklyAppointment, timeZone: 'Asia/Calcutta' }]],
  ['a rule with a count', [createBill({ rrule: 'FREQ=MONTHLY;BYMONTHDAY=15;COUNT=3' })]],
  ['a start that does not match the rule', [createBill({ start: '2027-01-03' })]],
  [
    'a bill on the 30th',
    [createBill({ start: '2027-01-30', rrule: 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1' })],
  ],
  [
    'a bill on the 31st',
    [createBill({ start: '2027-01-31', rrule: 'FREQ=MONTHLY;BYMONTHDAY=28,29,30,31;BYSETPOS=-1' })],
  ],
  [
    'a yearly 29 February',
    [
      createBill({
        start: '2028-02-29',
        rrule: 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28,29;BYSETPOS=-1',
      }),
    ],
  ],
  ['a deleted occurrence', [createBill({ exceptions: { '2027-02-15': { isDeleted: true } } })]],
  [
    'a deleted timed occurrence',
    [{ ...weeklyAppointment, exceptions: { '2027-03-19': { isDeleted: true } } }],
  ],
  [
    'a moved and renamed occurrence',
    editItems([createBill()], marchRef, 'single', { start: '2027-04-02', title: 'Late rent' }),
  ],
  [
    'a moved timed occurrence',
    editItems([weeklyAppointment], createRef('2027-03-19', 'dentist'), 'single', {
      start: '2027-03-20T14:00',
      end: '2027-03-20T14:30',
    }),
  ],
  ['a paid occurrence', payItems([createBill()], marchRef)],
  [
    'a split series',
    editItems([createBill()], marchRef, 'future', { start: '2027-03-20', title: 'New rent' }),
  ],
  [
    'a series whose first item another device left unended',
    [
      createBill(),
      createBill({
        id: 'next',
        seriesId: 'rent',
        splitDate: '2027-03-15',
        start: '2027-03-15',
        title: 'New rent',
      }),
    ],
  ],
  [
    'a title with separators and accents',
    [createBill({ title: `Água, luz; gás \\ ${'é'.repeat(80)}` })],
  ],
])('%s expands to the same occurrences as the calendar', (_name, items) => {
  expect(expandCalendar(items)).not.toEqual([]);
  expect(expandExport(items)).toEqual(expandCalendar(items));
});

test('any rule that the editor builds expands to the same occurrences as the calendar', () => {
  const repeatArbitrary = fc.record({
    frequency: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
    interval: fc.integer({ min: 1, max: 5 }),
    weekdays: fc.option(fc.uniqueArray(fc.nat(6), { minLength: 1 }), { nil: undefined }),
    monthDays: fc.constantFrom(undefined, [-1], [1, 15], [15, -1]),
    endDay: fc.constantFrom('2028-02-29', '2028-07-31'),
  });

  fc.assert(
    fc.property(repeatArbitrary, fc.nat(400), fc.boolean(), (repeat, dayOffset, allDay) => {
      const day = addDays('2027-01-01', dayOffset);
      const item = allDay
        ? createBill({ start: day })
        : createAppointment({ start: `${day}T21:00`, end: `${day}T22:00` });
      const items = [{ ...item, rrule: buildRrule(repeat, item.start) }];

      expect(expandExport(items)).toEqual(expandCalendar(items));
    }),
    { seed: 8, numRuns: 40 },
  );
});

test('the 31st is written as the last day of the month', () => {
  const bill = createBill({
    start: '2027-01-31',
    rrule: 'FREQ=MONTHLY;BYMONTHDAY=28,29,30,31;BYSETPOS=-1',
  });

  expect(listLines([bill], 'RRULE')).toEqual(['RRULE:FREQ=MONTHLY;BYMONTHDAY=-1']);
});

test('a time zone in use is defined under its stored name', () => {
  expect(listLines([createAppointment({ timeZone: 'Asia/Calcutta' })], 'TZID')).toEqual([
    'TZID:Asia/Calcutta',
  ]);
});

test('the reminders of an all-day item fire at 09:00', () => {
  expect(listLines([createBill({ reminderOffsets: [0, 1440, 4320] })], 'TRIGGER')).toEqual([
    'TRIGGER:PT540M',
    'TRIGGER:-P0DT900M',
    'TRIGGER:-P2DT900M',
  ]);
});

test('the reminders of a timed item count back from its start', () => {
  expect(listLines([createAppointment({ reminderOffsets: [30, 1440] })], 'TRIGGER')).toEqual([
    'TRIGGER:-P0DT30M',
    'TRIGGER:-P1DT0M',
  ]);
});

test('a paid occurrence has no reminder', () => {
  const bill = createBill({
    rrule: undefined,
    reminderOffsets: [0],
    paidOccurrences: ['2027-01-15'],
  });

  expect(listLines([bill], 'TRIGGER')).toEqual([]);
});

test('a line break in a note cannot start a property', () => {
  expect(listLines([createBill({ note: 'a\r\nSUMMARY:b' })], 'DESCRIPTION')).toEqual([
    'DESCRIPTION:900.00 USD\\na\\nSUMMARY:b',
  ]);
});
