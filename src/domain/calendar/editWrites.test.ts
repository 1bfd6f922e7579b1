import fc from 'fast-check';

import { addDays } from '../dates/day';
import { createDeleteWrites } from './editWrites';
import { buildRrule } from './repeat';
import {
  applyItemWrites,
  createAppointment,
  createBill,
  createRef,
  describeOccurrences,
  editItems,
  listOccurrencesUntil,
  payItems,
} from './testing/calendarFixtures';

const JANUARY = createRef('2027-01-15');
const FEBRUARY = createRef('2027-02-15');
const MARCH = createRef('2027-03-15');

function describeQuarter(items) {
  return describeOccurrences(items, '2027-03-31');
}

describe('editing one occurrence', () => {
  test('stores an exception and leaves the others', () => {
    const items = editItems([createBill()], FEBRUARY, 'single', { start: '2027-02-18' });

    expect(items).toHaveLength(1);
    expect(describeQuarter(items)).toEqual([
      '2027-01-15 Rent 90000',
      '2027-02-18 Rent 90000',
      '2027-03-15 Rent 90000',
    ]);
  });

  test('can remove a field that the series has', () => {
    const changes = { amountMinor: undefined, currency: undefined };
    const items = editItems([createBill()], JANUARY, 'single', changes);

    expect(describeQuarter(items)[0]).toBe('2027-01-15 Rent');
  });

  test('corrects the amount of a paid occurrence', () => {
    const paidItems = payItems([createBill()], JANUARY);
    const items = editItems(paidItems, JANUARY, 'single', { amountMinor: 91_000 });

    expect(describeQuarter(items)[0]).toBe('2027-01-15 Rent 91000 paid');
  });
});

describe('editing all future occurrences', () => {
  test('splits the series and keeps the date and amount of a past paid occurrence', () => {
    const paidItems = payItems([createBill()], JANUARY);
    const changes = { start: '2027-02-20', amountMinor: 95_000 };
    const items = editItems(paidItems, FEBRUARY, 'future', changes);

    expect(items).toHaveLength(2);
    expect(describeQuarter(items)).toEqual([
      '2027-01-15 Rent 90000 paid',
      '2027-02-20 Rent 95000',
      '2027-03-20 Rent 95000',
    ]);
  });

  test('does not make an occurrence that was paid early due again', () => {
    const paidItems = payItems([createBill()], FEBRUARY);
    const changes = { start: '2027-01-20', amountMinor: 95_000 };

    expect(describeQuarter(editItems(paidItems, JANUARY, 'future', changes))).toEqual([
      '2027-01-20 Rent 95000',
      '2027-02-15 Rent 90000 paid',
      '2027-03-20 Rent 95000',
    ]);
  });

  test('keeps a paid occurrence after the new end of the series', () => {
    const paidItems = payItems([createBill()], MARCH);

    expect(describeQuarter(editItems(paidItems, JANUARY, 'future', { rrule: undefined }))).toEqual([
      '2027-01-15 Rent 90000',
      '2027-03-15 Rent 90000 paid',
    ]);
  });

  test('keeps the 31st when the split is on 28 February', () => {
    const rrule = buildRrule({ frequency: 'monthly' }, '2027-01-31');
    const bill = createBill({ start: '2027-01-31', rrule });
    const items = editItems([bill], createRef('2027-02-28'), 'future', { title: 'Flat' });

    expect(describeQuarter(items)[2]).toBe('2027-03-31 Flat 90000');
  });

  test('keeps the total number of occurrences of a COUNT rule', () => {
    const bill = createBill({ rrule: 'FREQ=MONTHLY;COUNT=3' });
    const items = editItems([bill], FEBRUARY, 'future', { title: 'Flat' });

    expect(listOccurrencesUntil(items, '2028-12-31')).toHaveLength(3);
  });

  test('from a moved occurrence does not move the series', () => {
    const movedItems = editItems([createBill()], FEBRUARY, 'single', { start: '2027-02-18' });

    expect(describeQuarter(editItems(movedItems, FEBRUARY, 'future', { title: 'Flat' }))).toEqual([
      '2027-01-15 Rent 90000',
      '2027-02-18 Flat 90000',
      '2027-03-15 Flat 90000',
    ]);
  });

  test('reaches past an earlier split without undoing its price change', () => {
    const splitItems = editItems([createBill()], MARCH, 'future', { amountMinor: 95_000 });

    expect(describeQuarter(editItems(splitItems, FEBRUARY, 'future', { title: 'Flat' }))).toEqual([
      '2027-01-15 Rent 90000',
      '2027-02-15 Flat 90000',
      '2027-03-15 Flat 95000',
    ]);
  });

  test('ends a split series on a new end day', () => {
    const splitItems = editItems([createBill()], MARCH, 'future', { amountMinor: 95_000 });
    const rrule = 'FREQ=MONTHLY;BYMONTHDAY=15;UNTIL=20270220';

    expect(describeQuarter(editItems(splitItems, JANUARY, 'future', { rrule }))).toEqual([
      '2027-01-15 Rent 90000',
      '2027-02-15 Rent 90000',
    ]);
  });

  test('changes the time of a weekly appointment', () => {
    const appointment = createAppointment({ rrule: 'FREQ=WEEKLY' });
    const changes = { start: '2027-01-22T14:00', end: '2027-01-22T15:00' };
    const items = editItems([appointment], createRef('2027-01-22', 'dentist'), 'future', changes);

    expect(describeOccurrences(items, '2027-01-31')).toEqual([
      '2027-01-15T09:00 Dentist',
      '2027-01-22T14:00 Dentist',
      '2027-01-29T14:00 Dentist',
    ]);
  });

  test('drops the business flag from the new item outside the Business plan', () => {
    const bill = createBill({ isBusiness: true });
    const items = editItems([bill], FEBRUARY, 'future', { title: 'Office' });

    expect(items.map(({ isBusiness }) => isBusiness)).toEqual([true, undefined]);
  });
});

test('a paid single bill stays paid when its day changes', () => {
  const paidItems = payItems([createBill({ rrule: undefined })], JANUARY);
  const items = editItems(paidItems, JANUARY, 'future', { start: '2027-01-18' });

  expect(describeQuarter(items)).toEqual(['2027-01-18 Rent 90000 paid']);
});

test.each([
  ['single', FEBRUARY, ['2027-01-15 Rent 90000', '2027-03-15 Flat 90000']],
  ['future', FEBRUARY, ['2027-01-15 Rent 90000']],
  ['future', JANUARY, []],
])('deleting with scope %s at %j applies across a split', (scope, ref, expected) => {
  const items = editItems([createBill()], MARCH, 'future', { title: 'Flat' });
  const remainingItems = applyItemWrites(items, createDeleteWrites(items, ref, scope));

  expect(describeQuarter(remainingItems)).toEqual(expected);
});

test('no sequence of "all future" edits changes the date or amount of a paid occurrence', () => {
  const stepArbitrary = fc.record({
    paidIndex: fc.nat(5),
    editedIndex: fc.nat(5),
    dayShift: fc.integer({ min: -10, max: 10 }),
    amountMinor: fc.integer({ min: 1, max: 100_000 }),
    frequency: fc.constantFrom(undefined, 'weekly', 'monthly'),
  });
  const listAll = (items) => listOccurrencesUntil(items, '2028-03-31');
  const listPaid = (items) =>
    describeOccurrences(items, '2028-03-31')
      .filter((line) => line.endsWith('paid'))
      .sort();

  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 5 }), (steps) => {
      let items = [createBill()];
      for (const { paidIndex, editedIndex, dayShift, amountMinor, frequency } of steps) {
        items = payItems(items, listAll(items)[paidIndex]);
        const expected = listPaid(items);
        const edited = listAll(items).filter(({ item }) => item.rrule)[editedIndex];
        const start = addDays(edited.day, dayShift);
        const pattern = frequency ? { rrule: buildRrule({ frequency }, start) } : {};
        items = editItems(items, edited, 'future', { start, amountMinor, ...pattern });

        expect(listPaid(items)).toEqual(expected);
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});
