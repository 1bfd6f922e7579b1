import { listNextDue, listOverdue } from './dueBills';
import {
  createAppointment,
  createBill,
  createRef,
  editItems,
  payItems,
} from './testing/calendarFixtures';

function getDays(occurrences) {
  return occurrences.map(({ day }) => day);
}

test('a bill due on 15 January and paid early is next due on 15 February', () => {
  const items = payItems([createBill()], createRef('2027-01-15'));

  expect(getDays(listNextDue(items))).toEqual(['2027-02-15']);
});

test('unpaid occurrences since the creation of the bill are overdue', () => {
  const bill = createBill({ start: '2026-06-15', paidOccurrences: ['2027-02-15'] });

  expect(getDays(listOverdue([bill], '2027-04-01'))).toEqual(['2027-01-15', '2027-03-15']);
});

test('a bill is not overdue on its due day', () => {
  expect(listOverdue([createBill()], '2027-01-15')).toEqual([]);
});

test('a single bill entered after its due day is overdue', () => {
  const bill = createBill({ start: '2026-12-20', rrule: undefined });

  expect(getDays(listOverdue([bill], '2027-01-01'))).toEqual(['2026-12-20']);
});

test('a postponed occurrence is due on its new day', () => {
  const bill = createBill({ exceptions: { '2027-01-15': { start: '2027-01-25' } } });

  expect(getDays(listNextDue([bill]))).toEqual(['2027-01-25']);
});

test('paydays and appointments are never due', () => {
  expect(listNextDue([createBill({ kind: 'payday' }), createAppointment()])).toEqual([]);
});

test('an overdue bill comes before an upcoming one', () => {
  const upcoming = createBill({ id: 'gym', start: '2027-03-02', rrule: undefined });

  expect(getDays(listNextDue([upcoming, createBill()]))).toEqual(['2027-01-15', '2027-03-02']);
});

test('a split series is listed once', () => {
  const items = editItems([createBill()], createRef('2027-03-15'), 'future', { title: 'Flat' });

  expect(getDays(listNextDue(items))).toEqual(['2027-01-15']);
});
