import { findOccurrence, listOccurrences, listOccurrencesByDay } from './occurrences';
import { createAppointment, createBill, createRef } from './testing/calendarFixtures';

function listStarts(item, rangeStart, rangeEnd, timeZone = 'America/New_York') {
  return listOccurrences({ items: [item], rangeStart, rangeEnd, timeZone }).map(
    ({ localStart }) => localStart,
  );
}

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('a bill keeps its day in %s', (timeZone) => {
  expect(listStarts(createBill(), '2027-01-01', '2027-01-31', timeZone)).toEqual(['2027-01-15']);
});

test('a weekly 09:00 appointment stays at 09:00 across daylight saving', () => {
  const item = createAppointment({ rrule: 'FREQ=WEEKLY' });

  expect(listStarts(item, '2027-03-08', '2027-03-21')).toEqual([
    '2027-03-12T09:00',
    '2027-03-19T09:00',
  ]);
});

test('an appointment shows at the local time of a viewer in another zone', () => {
  const item = createAppointment({ start: '2027-01-15T20:00', end: undefined });

  expect(listStarts(item, '2027-01-16', '2027-01-16', 'Asia/Tokyo')).toEqual(['2027-01-16T10:00']);
});

test('a moved occurrence shows only in the month to which it moved', () => {
  const item = createBill({ exceptions: { '2027-01-15': { start: '2027-02-02' } } });

  expect(listStarts(item, '2027-01-01', '2027-01-31')).toEqual([]);
  expect(listStarts(item, '2027-02-01', '2027-02-28')).toEqual(['2027-02-02', '2027-02-15']);
});

test.each([
  ['an all-day end is inclusive', '2027-01-14', '2027-01-16', ['2027-01-15', '2027-01-16']],
  ['a night spans two days', '2027-01-15T22:00', '2027-01-16T02:00', ['2027-01-15', '2027-01-16']],
  ['midnight ends the day before', '2027-01-15T22:00', '2027-01-16T00:00', ['2027-01-15']],
])('%s', (_name, start, end, expected) => {
  const occurrencesByDay = listOccurrencesByDay({
    items: [createAppointment({ start, end, allDay: start.length === 10 })],
    rangeStart: '2027-01-15',
    rangeEnd: '2027-01-31',
    timeZone: 'America/New_York',
  });

  expect([...occurrencesByDay.keys()]).toEqual(expected);
});

test('a deleted occurrence is not found', () => {
  const item = createBill({ exceptions: { '2027-01-15': { isDeleted: true } } });

  expect(findOccurrence([item], createRef('2027-01-15'), 'UTC')).toBeUndefined();
});
