import { matchEntries } from './matchEntries';

const LUNCH = { date: '2027-01-08', amountMinor: -1200 };

test('a Friday entry matches the same amount on Monday', () => {
  const row = { date: '2027-01-11', amountMinor: -1200 };

  expect(matchEntries([row], [LUNCH]).get(row)).toBe(LUNCH);
});

test.each([
  ['8 days later', { date: '2027-01-16', amountMinor: -1200 }],
  ['with another amount', { date: '2027-01-08', amountMinor: -1201 }],
])('a row %s does not match', (_name, row) => {
  expect(matchEntries([row], [LUNCH]).size).toBe(0);
});

test('one entry matches only the closest of two rows', () => {
  const rows = [
    { date: '2027-01-13', amountMinor: -1200 },
    { date: '2027-01-09', amountMinor: -1200 },
  ];

  expect([...matchEntries(rows, [LUNCH]).keys()]).toEqual([rows[1]]);
});

test('a daily fare that posts two days late matches every entry', () => {
  const createFares = (firstDay) =>
    Array.from({ length: 10 }, (_, index) => ({
      date: `2027-01-${firstDay + index}`,
      amountMinor: -290,
    }));

  expect(matchEntries(createFares(12), createFares(10)).size).toBe(10);
});
