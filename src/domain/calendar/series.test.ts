import { createDeleteWrites } from './editWrites';
import { createMarkPaidWrites, createMarkUnpaidWrites } from './paymentWrites';
import {
  applyItemWrites,
  createBill,
  createRef,
  describeOccurrences,
  listEditWrites,
} from './testing/calendarFixtures';

const items = [createBill()];
const JANUARY = createRef('2027-01-15');
const FEBRUARY = createRef('2027-02-15');
const MARCH = createRef('2027-03-15');

describe.each([
  ['device A first', (writesA, writesB) => applyItemWrites(items, [...writesA, ...writesB])],
  ['device B first', (writesA, writesB) => applyItemWrites(items, [...writesB, ...writesA])],
])('concurrent edits that reach the server with %s', (_order, mergeWrites) => {
  const payFebruary = createMarkPaidWrites({ items, ref: FEBRUARY, nowMs: 1 });
  const renameFromJanuary = listEditWrites(items, JANUARY, 'future', { title: 'Flat' });
  const renameFromFebruary = listEditWrites(items, FEBRUARY, 'future', { title: 'Flat' });

  test('a payment and a rename both survive', () => {
    expect(describeOccurrences(mergeWrites(payFebruary, renameFromJanuary), '2027-02-28')).toEqual([
      '2027-01-15 Flat 90000',
      '2027-02-15 Flat 90000 paid',
    ]);
  });

  test('a payment survives a rename that splits the series', () => {
    expect(describeOccurrences(mergeWrites(payFebruary, renameFromFebruary), '2027-02-28')).toEqual(
      ['2027-01-15 Rent 90000', '2027-02-15 Flat 90000 paid'],
    );
  });

  test('a payment that crossed a split can be cleared', () => {
    const mergedItems = mergeWrites(payFebruary, renameFromFebruary);
    const unpaidItems = applyItemWrites(mergedItems, createMarkUnpaidWrites(mergedItems, FEBRUARY));

    expect(describeOccurrences(unpaidItems, '2027-02-28')[1]).toBe('2027-02-15 Flat 90000');
  });

  test.each([
    ['its first occurrence', JANUARY, '2027-01-20', ['2027-01-20 Rent 90000']],
    ['the paid occurrence', FEBRUARY, '2027-02-20', ['2027-01-15 Rent 90000']],
  ])('a payment survives a move of the series from %s', (_name, ref, start, expectedJanuary) => {
    const moveSeries = listEditWrites(items, ref, 'future', { start });

    expect(describeOccurrences(mergeWrites(payFebruary, moveSeries), '2027-03-31')).toEqual([
      ...expectedJanuary,
      '2027-02-15 Rent 90000 paid',
      '2027-03-20 Rent 90000',
    ]);
  });

  test('a payment that crossed a move can be cleared', () => {
    const moveSeries = listEditWrites(items, JANUARY, 'future', { start: '2027-01-20' });
    const mergedItems = mergeWrites(payFebruary, moveSeries);
    const writes = createMarkUnpaidWrites(mergedItems, createRef('2027-02-20'));

    expect(describeOccurrences(applyItemWrites(mergedItems, writes), '2027-02-28')).toEqual([
      '2027-01-20 Rent 90000',
      '2027-02-15 Rent 90000',
    ]);
  });

  test('a payment of a deleted occurrence does not pay an earlier one', () => {
    const deleteFromFebruary = createDeleteWrites(items, FEBRUARY, 'future');

    expect(describeOccurrences(mergeWrites(payFebruary, deleteFromFebruary), '2027-03-31')).toEqual(
      ['2027-01-15 Rent 90000'],
    );
  });

  test('two splits do not duplicate any occurrence', () => {
    const raiseFromMarch = listEditWrites(items, MARCH, 'future', { amountMinor: 95_000 });

    expect(
      describeOccurrences(mergeWrites(renameFromFebruary, raiseFromMarch), '2027-03-31'),
    ).toEqual(['2027-01-15 Rent 90000', '2027-02-15 Flat 90000', '2027-03-15 Rent 95000']);
  });

  test('deleting the future after two splits on one day deletes both', () => {
    const raiseFromFebruary = listEditWrites(items, FEBRUARY, 'future', { amountMinor: 95_000 });
    const mergedItems = mergeWrites(renameFromFebruary, raiseFromFebruary);
    const writes = createDeleteWrites(mergedItems, FEBRUARY, 'future');

    expect(describeOccurrences(applyItemWrites(mergedItems, writes), '2027-03-31')).toEqual([
      '2027-01-15 Rent 90000',
    ]);
  });
});

test('a single bill that is paid while another device moves it stays paid', () => {
  const singleBill = [createBill({ rrule: undefined })];
  const writes = [
    ...createMarkPaidWrites({ items: singleBill, ref: JANUARY, nowMs: 1 }),
    ...listEditWrites(singleBill, JANUARY, 'future', { start: '2027-01-20' }),
  ];

  expect(describeOccurrences(applyItemWrites(singleBill, writes), '2027-01-31')).toEqual([
    '2027-01-20 Rent 90000 paid',
  ]);
});
