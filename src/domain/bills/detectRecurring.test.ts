import { applyItemWrites, createBill } from '../calendar/testing/calendarFixtures';
import { addDays } from '../dates/day';
import { buildSource } from '../projection/testing/buildSource';
import { buildTransaction } from '../testing/ledgerBuilders';
import { analyzeBills } from './analyzeBills';
import { createAcceptWrites } from './recurringSuggestion';
import { US_PROFILE } from './testing/householdProfiles';
import { BRAZIL_PROFILE, GERMANY_PROFILE, JAPAN_PROFILE } from './testing/internationalProfiles';
import { runSteps } from './testing/runSteps';
import { scoreHouseholds } from './testing/scoreHouseholds';

const MONTHLY_DAYS = ['2026-10-05', '2026-11-05', '2026-12-07', '2027-01-05'];
const SALARY = { description: 'ACME PAYROLL', amountMinor: 200_000, category: 'income' };

function buildSeries(days, fields = {}, getFields = () => ({})) {
  const defaults = {
    description: 'NETFLIX.COM',
    amountMinor: -1549,
    category: 'subscriptions',
    source: 'statement',
  };
  return days.map((date, index) =>
    buildTransaction({ date, ...defaults, ...fields, ...getFields(index) }),
  );
}

function listSuggestions(transactions, fields = {}) {
  return runSteps(analyzeBills(buildSource({ transactions, ...fields }))).suggestions;
}

function listContents(...suggestionArguments) {
  return listSuggestions(...suggestionArguments).map(({ content }) => content);
}

test.each([
  ['FREQ=MONTHLY;BYMONTHDAY=5', MONTHLY_DAYS],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', ['2026-09-30', '2026-10-30', '2026-11-30', '2026-12-31']],
  [
    'FREQ=MONTHLY;BYMONTHDAY=15,-1',
    ['2026-10-15', '2026-10-30', '2026-11-13', '2026-11-30', '2026-12-15', '2026-12-31'],
  ],
  [
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=FR',
    ['2026-11-13', '2026-11-27', '2026-12-11', '2026-12-24', '2027-01-08'],
  ],
  ['FREQ=MONTHLY;INTERVAL=3;BYMONTHDAY=2', ['2026-06-02', '2026-09-02', '2026-12-02']],
  ['FREQ=YEARLY', ['2025-03-10', '2026-03-10']],
])('finds the rule %s', (rrule, days) => {
  const latestPurchase = buildTransaction({ date: '2027-01-08' });

  expect(listContents([...buildSeries(days, SALARY), latestPurchase])).toMatchObject([
    { kind: 'payday', rrule },
  ]);
});

test('a subscription is suggested at its risen price', () => {
  const transactions = buildSeries(MONTHLY_DAYS, {}, (index) =>
    index === 3 ? { amountMinor: -1799 } : {},
  );

  expect(listContents(transactions)).toMatchObject([
    { kind: 'subscription', title: 'Netflix', amountMinor: 1799 },
  ]);
});

test('a variable bill with changing references is suggested at its typical amount', () => {
  const transactions = buildSeries(MONTHLY_DAYS, { category: 'utilities' }, (index) => ({
    description: `CON EDISON 88${index}13`,
    amountMinor: [-7000, -9000, -8200, -11_000][index],
  }));

  expect(listContents(transactions)).toMatchObject([
    { kind: 'bill', title: 'Con Edison', amountMinor: 9000 },
  ]);
});

test('two subscriptions of one payee are two suggestions', () => {
  const transactions = [
    ...buildSeries(MONTHLY_DAYS),
    ...buildSeries(
      MONTHLY_DAYS.map((day) => addDays(day, -15)),
      { amountMinor: -299 },
    ),
  ];

  expect(listContents(transactions)).toMatchObject([{ amountMinor: 1549 }, { amountMinor: 299 }]);
});

test('a card payment is suggested although its description names no payee', () => {
  const transactions = buildSeries(MONTHLY_DAYS, {
    description: 'Card payment',
    category: 'transfer',
  });

  expect(listContents(transactions)).toMatchObject([
    { title: 'Card payment', category: 'transfer' },
  ]);
});

test('instalments end with the last one', () => {
  const transactions = buildSeries(MONTHLY_DAYS, { category: 'shopping' }, (index) => ({
    description: `MAGALU PARCELA ${index + 1}/6`,
  }));

  expect(listContents(transactions)[0].rrule).toBe('FREQ=MONTHLY;BYMONTHDAY=5;UNTIL=20270305');
});

test('a single statement suggests its subscriptions but not its purchases', () => {
  const transactions = [
    ...buildSeries(['2026-12-07']),
    ...buildSeries(['2026-12-09'], { description: 'CHIPOTLE', category: 'food' }),
  ];

  expect(listContents(transactions)).toMatchObject([{ title: 'Netflix' }]);
});

test('a weekly grocery run is not a series', () => {
  const days = Array.from({ length: 10 }, (_, index) => addDays('2026-11-07', index * 7));

  expect(
    listContents(
      buildSeries(days, { category: 'groceries' }, (index) => ({
        amountMinor: -8000 - index * 137,
      })),
    ),
  ).toEqual([]);
});

test('a cancelled subscription is not suggested', () => {
  const transactions = [
    ...buildSeries(['2026-09-05', '2026-10-05', '2026-11-05']),
    buildTransaction({ date: '2027-01-08' }),
  ];

  expect(listContents(transactions)).toEqual([]);
});

test('a bill that is on the calendar under its own title is not suggested', () => {
  const transactions = buildSeries(['2026-11-16', '2026-12-15', '2027-01-15'], {
    description: 'OAKWOOD',
    amountMinor: -90_000,
    category: 'housing',
  });

  expect(listContents(transactions, { items: [createBill()], today: '2027-01-20' })).toEqual([]);
});

test('a dismissed series stays dismissed after a price rise', () => {
  const [{ dismissalId }] = listSuggestions(buildSeries(MONTHLY_DAYS));
  const transactions = buildSeries(['2027-02-05', '2027-03-05', '2027-04-05'], {
    amountMinor: -1799,
  });

  expect(listContents(transactions, { dismissalIds: [dismissalId], today: '2027-04-10' })).toEqual(
    [],
  );
});

test('an accepted suggestion keeps its transactions as payment history', () => {
  const [suggestion] = listSuggestions(buildSeries(MONTHLY_DAYS));
  const writes = createAcceptWrites(suggestion, {
    nowMs: 1,
    today: '2027-01-11',
    billReminderOffsets: undefined,
  });

  expect(applyItemWrites([], writes)).toMatchObject([
    { paidOccurrences: ['2026-10-05', '2026-11-05', '2026-12-05', '2027-01-05'] },
  ]);
});

describe.each([US_PROFILE, BRAZIL_PROFILE, GERMANY_PROFILE, JAPAN_PROFILE])(
  'on generated $country households with three months of statements',
  (profile) => {
    const score = scoreHouseholds(5000, 30, 3, profile);

    test('at least 95% of the suggestions are right', () => {
      expect(score.foundCount / score.suggestionCount).toBeGreaterThanOrEqual(0.95);
    });

    test('at least 90% of the series are found', () => {
      expect(score.foundCount / score.seriesCount).toBeGreaterThanOrEqual(0.9);
    });

    test('no bill is wrongly marked paid in the fourth month', () => {
      expect(score.clearCount).toBeGreaterThan(0);
      expect(score.wrongMatches).toEqual([]);
    });
  },
);
