import { parseFixture, requireParsed } from '../testing/parseFixture';

function createCsv(dates, title = '') {
  return [title, 'Date;Description;Amount', ...dates.map((date) => `${date};Bakery;-1.00`)].join(
    '\n',
  );
}

async function parseDates(dates, { title, ...options } = {}) {
  const { transactions } = await requireParsed(createCsv(dates, title), options);
  return transactions.map(({ date }) => date);
}

test.each([
  '2026-03-25T23:59:00-08:00',
  '3/25/2026 11:59 PM',
  '25. 3. 2026',
  '25MAR26',
  '25-mar.-2026',
  'March 25th, 2026',
  '25 de março de 2026',
  '25. März 2026',
  '25 marca 2026',
  '2026年3月25日(水)',
  '25/03/2569',
  '25032026',
  '20260325235900',
])('reads %s', async (date) => {
  expect(await parseDates([date])).toEqual(['2026-03-25']);
});

test.each([
  ['US', '2026-03-04'],
  ['GB', '2026-04-03'],
])('the country %s decides the order of 03/04/2026', async (country, expected) => {
  expect(await parseDates(['03/04/2026'], { country })).toEqual([expected]);
});

test('asks for the order of 03/04/2026 in a country that writes the year first', async () => {
  expect(
    (await parseFixture(createCsv(['03/04/2026']), { country: 'JP' })).question.doubts,
  ).toEqual(['date-order']);
});

test('one day above 12 overrides the country', async () => {
  expect(await parseDates(['03/04/2026', '13/04/2026'])).toEqual(['2026-04-03', '2026-04-13']);
});

test("the statement's period overrides the country", async () => {
  expect(await parseDates(['03/04/2026'], { title: 'Period 01/04/2026 to 30/04/2026' })).toEqual([
    '2026-04-03',
  ]);
});

test('two-digit years come first when the other order would put the rows years apart', async () => {
  expect(await parseDates(['26-03-04', '26-03-20'], { country: 'DE' })).toEqual([
    '2026-03-04',
    '2026-03-20',
  ]);
});

test('1 January in a December statement is in the next year', async () => {
  expect(
    await parseDates(['30.12.', '01.01.'], { country: 'DE', title: 'Auszug Dezember 2026' }),
  ).toEqual(['2026-12-30', '2027-01-01']);
});

test('a statement for a whole year stays in that year', async () => {
  const dates = await parseDates(['Jan 3', 'Jun 15', 'Dec 28'], {
    title: 'January 1, 2025 to December 31, 2025',
  });

  expect(dates).toEqual(['2025-01-03', '2025-06-15', '2025-12-28']);
});

test('without any year in the file, dates are in the past twelve months', async () => {
  expect(await parseDates(['Dec 28', 'Jan 3'], { today: '2027-01-11' })).toEqual([
    '2026-12-28',
    '2027-01-03',
  ]);
});

test("asks when the rows are in order only against the country's date order", async () => {
  const result = await parseFixture(
    createCsv(['05/01/2026', '11/01/2026', '02/02/2026', '07/02/2026']),
  );

  expect(result.question.doubts).toEqual(['date-order']);
});
