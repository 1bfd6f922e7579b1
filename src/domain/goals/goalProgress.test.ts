import fc from 'fast-check';

import { sumAmounts } from '../money/sumAmounts';
import { buildSpendingSource } from '../spending/testing/buildSpendingSource';
import { buildAccount } from '../testing/ledgerBuilders';
import { listGoalProgress } from './goalProgress';
import { buildGoal } from './testing/buildGoal';
import { updateBaseline } from './updateBaseline';

function buildSource(overrides = {}) {
  return { ...buildSpendingSource([]), balances: { checking: 1_500_00 }, ...overrides };
}

function getProgress(fields, overrides = {}) {
  return listGoalProgress([buildGoal(fields)], buildSource(overrides))[0];
}

describe('a goal of 1,200 set on 2027-01-11', () => {
  test.each([
    ['2028-01-11', 100_00],
    ['2027-12-31', 100_00],
    ['2027-08-11', 171_43],
    ['2027-01-20', 1_200_00],
    ['2027-01-11', 1_200_00],
  ])('with the deadline %s needs %i a month', (deadline, neededPerMonthMinor) => {
    expect(getProgress({ deadline })).toMatchObject({ status: 'on-track', neededPerMonthMinor });
  });

  test.each([
    ['2027-02-10', 0, 'on-track', 0],
    ['2027-02-11', 0, 'behind', 100_00],
    ['2027-04-20', 300_00, 'on-track', 0],
    ['2027-04-20', 250_00, 'behind', 50_00],
    ['2028-01-12', 1_199_99, 'overdue', 0],
    ['2028-01-12', 1_200_00, 'reached', 0],
  ])('due in a year, on %s with %i saved is %s', (today, savedMinor, status, shortfallMinor) => {
    const goal = { deadline: '2028-01-11', manualProgressMinor: savedMinor };

    expect(getProgress(goal, { today })).toMatchObject({ status, shortfallMinor });
  });

  test('without a deadline has no monthly amount', () => {
    expect(getProgress({})).toMatchObject({ status: 'no-deadline', neededPerMonthMinor: null });
  });

  test('shows 100 percent only when it is reached', () => {
    expect(getProgress({ manualProgressMinor: 1_199_99 }).savedPercent).toBe(99);
  });
});

describe('goals with a linked account', () => {
  test('share its balance, earliest deadline first', () => {
    const goals = [
      buildGoal({ id: 'someday', accountId: 'checking' }),
      buildGoal({ id: 'later', accountId: 'checking', deadline: '2027-12-31' }),
      buildGoal({ id: 'sooner', accountId: 'checking', deadline: '2027-06-30' }),
    ];

    expect(listGoalProgress(goals, buildSource())).toMatchObject([
      { goal: { id: 'sooner' }, savedMinor: 1_200_00, status: 'reached' },
      { goal: { id: 'later' }, savedMinor: 300_00 },
      { goal: { id: 'someday' }, savedMinor: 0 },
    ]);
  });

  test('convert the balance at the latest rate', () => {
    const progress = getProgress({ accountId: 'brazil' }, { balances: { brazil: 1_000_00 } });

    expect(progress.savedMinor).toBe(180_00);
  });

  test('are unknown, as are the goals after them, when a rate is missing', () => {
    const goals = [
      buildGoal({ id: 'a', accountId: 'checking', currency: 'GBP' }),
      buildGoal({ id: 'b', accountId: 'checking' }),
    ];

    expect(listGoalProgress(goals, buildSource())).toMatchObject([
      { reason: 'no-rate' },
      { reason: 'no-rate' },
    ]);
  });

  test.each([
    ['deleted', { accounts: {} }],
    ['archived', { accounts: { checking: buildAccount({ isArchived: true }) } }],
    ['without a balance', { balances: {} }],
  ])('are unknown when the account is %s', (_name, overrides) => {
    expect(getProgress({ accountId: 'checking' }, overrides).reason).toBe('no-balance');
  });

  test('together hold the balance, up to the sum of their targets and never below zero', () => {
    const targetsArbitrary = fc.array(fc.integer({ min: 1, max: 1e6 }));
    const balanceArbitrary = fc.integer({ min: -1e6, max: 5e6 });
    const property = fc.property(targetsArbitrary, balanceArbitrary, (targets, checking) => {
      const goals = targets.map((targetMinor, index) =>
        buildGoal({ id: `goal-${index}`, targetMinor, accountId: 'checking' }),
      );
      const progress = listGoalProgress(goals, buildSource({ balances: { checking } }));

      expect(sumAmounts(progress.map(({ savedMinor }) => savedMinor))).toBe(
        Math.min(Math.max(0, checking), sumAmounts(targets)),
      );
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('the schedule', () => {
  const source = buildSource({ today: '2027-05-01' });

  test('of a new goal starts from its share of the account', () => {
    const earlierGoal = buildGoal({ id: 'earlier', accountId: 'checking', deadline: '2027-06-30' });

    expect(
      updateBaseline(buildGoal({ accountId: 'checking' }), [earlierGoal], source).baseline,
    ).toEqual({
      date: '2027-05-01',
      savedMinor: 300_00,
    });
  });

  test('restarts when the deadline changes', () => {
    const goal = updateBaseline(buildGoal({ deadline: '2028-01-01' }), [buildGoal()], source);

    expect(goal.baseline.date).toBe('2027-05-01');
  });

  test('is kept when the goal is renamed', () => {
    const goal = updateBaseline(buildGoal({ name: 'Japan' }), [buildGoal()], source);

    expect(goal.baseline.date).toBe('2027-01-11');
  });
});
