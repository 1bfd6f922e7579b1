import { prepareRows } from './prepareRows';

const COFFEE = { date: '2026-12-10', amountMinor: -450, description: 'Coffee' };
const LUNCH = { date: '2026-12-28', amountMinor: -1200, description: 'Lunch' };

function createInstalment(date, number) {
  return {
    date,
    amountMinor: -10_000,
    description: `Shop ${number}/6`,
    instalment: { number, count: 6 },
  };
}

function listDates(transactions, fields = {}) {
  return prepareRows({ transactions, ...fields }, '2027-01-11').map(({ date }) => date);
}

test('instalments 1/6 and 2/6 with one date count in consecutive months', () => {
  expect(listDates([createInstalment('2026-10-31', 1), createInstalment('2026-10-31', 2)])).toEqual(
    ['2026-10-31', '2026-11-30'],
  );
});

test('an instalment printed under its purchase date moves to the month that bills it', () => {
  expect(listDates([createInstalment('2026-09-15', 4), COFFEE, LUNCH])[0]).toBe('2026-12-15');
});

test('an instalment printed under its billing date stays there', () => {
  expect(listDates([COFFEE, createInstalment('2026-12-15', 4), LUNCH])[1]).toBe('2026-12-15');
});

test('an instalment is never dated after the closing balance that includes it', () => {
  expect(
    listDates([createInstalment('2026-09-30', 4), COFFEE], { closingBalanceDate: '2026-12-28' })[0],
  ).toBe('2026-12-28');
});

test('a description is truncated to 200 characters', () => {
  expect(
    prepareRows({ transactions: [{ ...COFFEE, description: 'x'.repeat(300) }] }, '2027-01-11')[0]
      .description,
  ).toHaveLength(200);
});

test('a second instalment printed on the first day of the billing cycle stays there', () => {
  expect(listDates([createInstalment('2026-12-09', 2), COFFEE, LUNCH])[0]).toBe('2026-12-09');
});

test('instalments that are prepaid on one day stay on that day', () => {
  expect(
    listDates([createInstalment('2026-12-15', 4), createInstalment('2026-12-15', 5), COFFEE]),
  ).toEqual(['2026-12-15', '2026-12-15', '2026-12-10']);
});
