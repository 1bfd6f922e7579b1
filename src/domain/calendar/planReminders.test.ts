import { getLocalDateTime, toEpochMs } from '../dates/timeZone';
import { planReminders } from './planReminders';
import { createAppointment, createBill, createRef, payItems } from './testing/calendarFixtures';

function listFireTimes(items, { now = '2027-01-01T12:00', timeZone = 'America/New_York', limit }) {
  return planReminders({ items, nowMs: toEpochMs(now, timeZone), timeZone, limit }).map(
    ({ fireAtMs }) => getLocalDateTime(fireAtMs, timeZone),
  );
}

test('one day before 15 March is 14 March at 09:00, the day daylight saving starts', () => {
  const bill = createBill({ start: '2027-03-15', reminderOffsets: [1440] });

  expect(listFireTimes([bill], { limit: 1 })).toEqual(['2027-03-14T09:00']);
});

test('an all-day reminder fires at 09:00 wherever the user is', () => {
  const bill = createBill({ reminderOffsets: [0] });

  expect(listFireTimes([bill], { timeZone: 'Asia/Tokyo', limit: 1 })).toEqual(['2027-01-15T09:00']);
});

test('a timed reminder follows the zone of its appointment', () => {
  const appointment = createAppointment({ reminderOffsets: [30] });

  expect(listFireTimes([appointment], { timeZone: 'Europe/London', limit: 5 })).toEqual([
    '2027-01-15T13:30',
  ]);
});

test('marking an occurrence paid cancels only its reminders', () => {
  const items = payItems([createBill({ reminderOffsets: [0, 1440] })], createRef('2027-01-15'));

  expect(listFireTimes(items, { limit: 2 })).toEqual(['2027-02-14T09:00', '2027-02-15T09:00']);
});

test('a reminder whose time has passed is not planned', () => {
  const bill = createBill({ reminderOffsets: [0, 1440] });

  expect(listFireTimes([bill], { now: '2027-01-14T09:00', limit: 1 })).toEqual([
    '2027-01-15T09:00',
  ]);
});

test('an early reminder for a distant bill precedes later reminders for nearer ones', () => {
  const distant = createBill({
    start: '2027-01-30',
    rrule: undefined,
    reminderOffsets: [28 * 1440],
  });
  const near = createAppointment({
    start: '2027-01-03T10:00',
    end: undefined,
    reminderOffsets: [0],
  });

  expect(listFireTimes([near, distant], { limit: 1 })).toEqual(['2027-01-02T09:00']);
});

test('offsets that fall on the same time give one reminder', () => {
  const bill = createBill({ rrule: undefined, reminderOffsets: [0, 60] });

  expect(listFireTimes([bill], { limit: 5 })).toEqual(['2027-01-15T09:00']);
});
