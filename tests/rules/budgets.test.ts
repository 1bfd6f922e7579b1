import { buildBudget } from '../../src/domain/budgets/testing/buildBudget';
import { buildGoal } from '../../src/domain/goals/testing/buildGoal';
import { assertFails, assertSucceeds, setUpRulesEnvironment } from './rulesEnvironment';

const rules = setUpRulesEnvironment();
const BUDGET_PATH = 'budgets/food';
const GOAL_PATH = 'goals/trip';
const ALERT_PATH = 'alerts/food_2027-01_80';

const { id: _budgetId, ...budget } = buildBudget();
const { id: _goalId, ...goal } = buildGoal({ deadline: '2027-12-31', accountId: 'savings' });
const alert = {
  kind: 'budget',
  category: 'food',
  month: '2027-01',
  thresholdPercent: 80,
  spentMinor: 165_00,
  limitMinor: 200_00,
  currency: 'USD',
  createdAtMs: 1,
};
const serverAlert = { kind: 'server', title: 'Reconnect', body: 'Expired', createdAtMs: 1 };

describe.each([
  [BUDGET_PATH, budget],
  [GOAL_PATH, goal],
  [ALERT_PATH, alert],
])('%s', (path, fields) => {
  test('is created and read by its owner', async () => {
    const { owner } = await rules.createUser();

    await assertSucceeds(owner.set(path, fields));
    await assertSucceeds(owner.get(path));
  });

  test.each(['otherUser', 'signedOut'])('is closed to %s', async (client) => {
    const clients = await rules.createUser();

    await assertFails(clients[client].set(path, fields));
    await assertFails(clients[client].get(path));
  });

  test('is refused with an unknown field', async () => {
    const { owner } = await rules.createUser();

    await assertFails(owner.set(path, { ...fields, plan: 'elite' }));
  });
});

test.each([
  [BUDGET_PATH, budget],
  [GOAL_PATH, goal],
])('%s can be deleted and created again', async (path, fields) => {
  const { owner } = await rules.createUser({ documents: { [path]: fields } });

  await assertSucceeds(owner.set(path, { isDeleted: true }));
  await assertSucceeds(owner.set(path, fields));
});

test.each([
  ['a budget under another category', 'budgets/travel', budget],
  ['a budget for income', 'budgets/income', { ...budget, category: 'income' }],
  ['a limit of zero', BUDGET_PATH, { ...budget, monthlyLimitMinor: 0 }],
  ['a threshold above 100', BUDGET_PATH, { ...budget, alertAtPercent: 101 }],
  ['a goal without a name', GOAL_PATH, { ...goal, name: '' }],
  ['a fractional target', GOAL_PATH, { ...goal, targetMinor: 1.5 }],
  ['negative progress', GOAL_PATH, { ...goal, manualProgressMinor: -1 }],
  ['a malformed deadline', GOAL_PATH, { ...goal, deadline: 'June' }],
  ['an alert under another id', 'alerts/food_2027-01_100', alert],
  ['a server alert', 'alerts/bank', serverAlert],
])('the owner cannot write %s', async (_name, path, fields) => {
  const { owner } = await rules.createUser();

  await assertFails(owner.set(path, fields));
});

describe('an existing alert', () => {
  const documents = { [ALERT_PATH]: { ...alert, isRead: true }, 'alerts/bank': serverAlert };

  test('can be marked as raised and read', async () => {
    const { owner } = await rules.createUser({ documents });

    await assertSucceeds(owner.update('alerts/bank', { isRaised: true }));
    await assertSucceeds(owner.update('alerts/bank', { isRead: true }));
  });

  test.each([
    ['marked as unread', (owner) => owner.update(ALERT_PATH, { isRead: false })],
    ['created again', (owner) => owner.set(ALERT_PATH, { ...alert, createdAtMs: 2 })],
    ['reworded', (owner) => owner.update('alerts/bank', { title: 'Changed' })],
    ['replaced by a tombstone', (owner) => owner.set(ALERT_PATH, { isDeleted: true })],
    ['removed', (owner) => owner.remove(ALERT_PATH)],
  ])('cannot be %s', async (_name, write) => {
    const { owner } = await rules.createUser({ documents });

    await assertFails(write(owner));
  });
});
