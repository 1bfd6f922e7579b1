import { answerQuestion } from './answerQuestion';
import { SAMPLE_AGGREGATES } from './testing/sampleAggregates';

function ask(question, aggregateFields = {}, previousQuestions = []) {
  return answerQuestion({
    question,
    previousQuestions,
    language: 'en',
    aggregates: { ...SAMPLE_AGGREGATES, ...aggregateFields },
  });
}

test('a figure carries the range and category of its transactions', () => {
  expect(ask('Food spending in January').figures).toEqual([
    {
      label: 'Food, January 2027',
      amountMinor: 23000,
      currency: 'USD',
      amountText: '$230.00',
      source: 'spending',
      range: { start: '2027-01-01', end: '2027-01-31' },
      categories: ['food'],
    },
  ]);
});

test('the running month is compared with the same days of the last one', () => {
  expect(ask('Am I spending more than last month?').text).toBe(
    'You spent $1,300.00 in total so far in February 2027. That is $215.00 more than in the period Jan 1 – Jan 10 ($1,085.00).',
  );
});

test('without those days, the running month gets no verdict', () => {
  expect(ask('Am I spending more than last month?', { dayRanges: undefined }).text).toContain(
    'February 2027 is not over yet',
  );
});

test('an average leaves out the running month and the months without data', () => {
  expect(ask('What is my average spending?').figures[0]).toMatchObject({
    label: 'Spending, 4-month average',
    amountMinor: 218500,
  });
});

test('a total for a partly covered year says so', () => {
  expect(ask('How much did I spend in 2026?').text).toContain('Some of those months have no data.');
});

test('a month without data is declined, not reported as zero', () => {
  expect(ask('How much did I spend in June?')).toMatchObject({
    type: 'unsupported',
    text: expect.stringContaining('I have no data for June 2026.'),
  });
});

test('this week uses its own total', () => {
  expect(ask('How much did I spend this week?').figures).toMatchObject([{ amountMinor: 2500 }]);
});

test('a question about coffee says that the figure is the whole category', () => {
  expect(ask('How much did I spend on coffee?').text).toMatch(/^I only see totals by category/);
});

test('net worth in several currencies is not added up without a total', () => {
  const netWorthByCurrency = [
    { currency: 'USD', assetsMinor: 5000, liabilitiesMinor: 1000 },
    { currency: 'EUR', assetsMinor: 2000, liabilitiesMinor: 0 },
  ];

  expect(ask('What is my net worth?', { netWorth: undefined, netWorthByCurrency }).text).toBe(
    'Your net worth is $40.00 and €20.00. One total across currencies comes with Elite and Business.',
  );
});

test('an exceeded budget states the excess', () => {
  expect(
    ask('How is my food budget?', { budgets: [{ category: 'food', limitMinor: 5000 }] }).text,
  ).toContain('You are $30.00 over your Food budget.');
});

test('overdue bills are in the total and are named', () => {
  const upcomingBills = [
    { date: '2027-01-28', amountMinor: 1000 },
    { date: '2027-02-12', amountMinor: 4500 },
  ];

  expect(ask('Which bills are coming?', { upcomingBills }).text).toContain(
    'add up to $55.00. That includes $10.00 overdue.',
  );
});

test('a price in another currency gets no verdict', () => {
  expect(ask('Can I afford 300 euros?').text).toContain('give me the price in USD');
});

test('a currency without a rate is named', () => {
  expect(ask('What did I spend?', { missingCurrencies: ['ARS'] }).text).toContain(
    'Amounts in ARS are left out',
  );
});

test('placeholders in a goal name stay text', () => {
  const goals = [{ name: '{amount} $&', targetMinor: 500, savedMinor: 0 }];

  expect(ask('How is my goal?', { goals }).text).toContain('“{amount} $&”');
});

test('a follow-up builds on an earlier follow-up', () => {
  expect(
    ask('and groceries?', {}, ['What did I spend on food?', 'and in December?']).figures,
  ).toMatchObject([{ amountMinor: 32000 }]);
});

test('an unrelated question does not inherit the previous topic', () => {
  expect(ask('and the weather in December?', {}, ['What did I spend on food?']).type).toBe(
    'unsupported',
  );
});
