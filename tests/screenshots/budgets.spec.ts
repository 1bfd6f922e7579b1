import { buildBudget } from '../../src/domain/budgets/testing/buildBudget';
import { buildGoal } from '../../src/domain/goals/testing/buildGoal';
import { expect, test } from './support/fixtures';

const now = '2027-03-15T10:00';

test('budgets and alerts', async ({ app, page, capture }) => {
  const budgets = [buildBudget({ category: 'housing', monthlyLimitMinor: 1_600_00 })];
  await app.open({ now, user: { plan: 'elite' }, hasSampleData: true, documents: { budgets } });
  await app.navigate('Spending');
  await expect(page.getByText(/of budget/).first()).toBeVisible();
  await capture('spending-budget-badge');

  await app.navigate('Budgets');
  await expect(page.getByTestId('budget-card')).toHaveCount(5);
  await capture('budgets');
  await page.getByRole('button', { name: /of \$1,600.00/ }).click();
  await capture('budgets-expanded');

  await app.navigate('Alerts');
  await expect(page.getByTestId('alert-row').first()).toBeVisible();
  await capture('alerts');

  await app.navigate('BudgetEditor', { category: 'food' });
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('budget-editor');
});

test('goals', async ({ app, page, capture }) => {
  const goals = [
    buildGoal({
      id: 'laptop',
      name: 'Laptop',
      deadline: '2027-04-30',
      manualProgressMinor: 250_00,
    }),
    buildGoal({ id: 'bike', name: 'Bike', manualProgressMinor: 1_200_00 }),
  ];
  await app.open({ now, user: { plan: 'elite' }, hasSampleData: true, documents: { goals } });
  await app.navigate('Finance');
  await capture('finance-budget-tiles');

  await app.navigate('Goals');
  await expect(page.getByTestId('goal-card')).toHaveCount(4);
  await capture('goals');
  await page.getByRole('button', { name: 'Update progress' }).first().click();
  await capture('goal-progress');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await app.navigate('GoalEditor', { goalId: 'trip' });
  await expect(page.getByRole('dialog', { name: 'Edit goal' })).toBeVisible();
  await capture('goal-editor');
});

test('without budgets, goals or alerts', async ({ app, page, capture }) => {
  await app.open({ now, devSettings: { notificationPermission: 'denied' } });
  for (const route of ['Budgets', 'Goals', 'Alerts'] as const) {
    await app.navigate(route);
    await capture(`${route.toLowerCase()}-empty`);
  }

  await app.navigate('BudgetEditor');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Choose a category.')).toBeVisible();
  await capture('budget-editor-errors');
});
