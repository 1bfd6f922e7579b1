import { buildBudget } from '../../src/domain/budgets/testing/buildBudget';
import { buildGoal } from '../../src/domain/goals/testing/buildGoal';
import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { addLunch, saveSheet } from './support/budgetSteps';
import { expect, test } from './support/fixtures';

const now = '2027-03-15T10:00';
const accounts = [buildAccount({ balanceMinor: 1_500_00 })];

test('a budget crossed offline alerts once, through a restart and a reconnection', async ({
  app,
  page,
}) => {
  await app.open({ now, documents: { accounts, budgets: [buildBudget()] } });
  await app.navigate('Budgets');
  await expect(page.getByTestId('budget-card')).toContainText('$200.00 left');
  await app.goOffline();

  await addLunch(app, page, '230');
  await expect.poll(() => app.listFiredNotifications()).toHaveLength(1);
  await app.reload();
  await app.goOnline();

  await expect.poll(() => app.readDocuments('alerts')).toMatchObject([{ thresholdPercent: 100 }]);
  const notifications = await app.listFiredNotifications();
  expect(notifications).toMatchObject([{ title: 'Food: over budget' }]);
  await app.tapNotification(notifications[0]);
  await expect(page.getByTestId('budget-card')).toContainText('$30.00 over');
});

test('the hub, Spending and Budgets agree on a budget', async ({ app, page }) => {
  const transactions = [buildTransaction({ date: '2027-03-02', amountMinor: -165_00 })];
  await app.open({ now, documents: { accounts, transactions, budgets: [buildBudget()] } });
  await page.getByRole('tab', { name: 'Finance' }).click();

  await page.getByRole('button', { name: /^Spending,/ }).click();
  await expect(page.getByText('83% of budget')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Budgets, 1 near limit' }).click();
  await page.getByRole('button', { name: /\$165.00 of \$200.00/ }).click();

  await expect(page.getByTestId('budget-card').getByTestId('transaction-row')).toContainText(
    'Lunch',
  );
});

test('a budget can be edited, and its deletion undone', async ({ app, page }) => {
  await app.open({ now, documents: { budgets: [buildBudget()] } });
  await app.navigate('Budgets');

  await page.getByRole('button', { name: 'Edit Food budget' }).click();
  await page.getByRole('textbox', { name: 'Monthly limit' }).fill('300');
  await page.getByRole('radio', { name: '90%' }).click();
  await saveSheet(page);
  await page.getByRole('button', { name: 'Edit Food budget' }).click();
  await page.getByRole('button', { name: 'Delete budget' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByTestId('budget-card')).toContainText('of $300.00');
  await expect.poll(() => app.readDocuments('budgets')).toMatchObject([{ alertAtPercent: 90 }]);
});

test('a goal kept by hand shows what is needed each month', async ({ app, page }) => {
  await app.open({ now });
  await app.navigate('Goals');

  await page.getByRole('button', { name: 'Set a goal' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bike');
  await page.getByRole('textbox', { name: 'Target' }).fill('1200');
  await page.getByRole('button', { name: /^Deadline/ }).click();
  await page.getByTestId('date-time-picker').fill('2027-09-15');
  await saveSheet(page);
  await expect(page.getByTestId('goal-card')).toContainText('Needed a month$200.00');
  await page.getByRole('button', { name: 'Update progress' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('300');
  await saveSheet(page);

  await expect(page.getByTestId('goal-card')).toContainText('Needed a month$150.00');
  await expect
    .poll(() => app.readDocuments('goals'))
    .toMatchObject([{ manualProgressMinor: 300_00, deadline: '2027-09-15' }]);
});

test('a goal linked to an account gets what the earlier goal leaves', async ({ app, page }) => {
  const goals = [
    buildGoal({ accountId: 'checking', deadline: '2027-06-30' }),
    buildGoal({ id: 'car', name: 'Car' }),
  ];
  await app.open({ now, documents: { accounts, goals } });
  await app.navigate('Goals');

  await page.getByRole('button', { name: 'Edit Car' }).click();
  await page.getByRole('button', { name: /^Linked account/ }).click();
  await page.getByRole('radio', { name: 'Checking' }).click();
  await saveSheet(page);

  await expect(page.getByTestId('goal-card')).toContainText([/Reached/, /\$300.00of \$1,200.00/]);
});

test('a server alert is raised, listed and then read', async ({ app, page }) => {
  await app.open({ now });
  const alert = { id: 'bank', kind: 'server', title: 'Reconnect', body: 'Expired', createdAtMs: 1 };

  await app.writeDocuments({ alerts: [alert] });
  await expect.poll(() => app.listFiredNotifications()).toMatchObject([{ title: 'Reconnect' }]);
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: /1 new alert/ }).click();
  await expect(page.getByTestId('alert-row')).toContainText('Expired');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect
    .poll(() => app.readDocuments('alerts'))
    .toMatchObject([{ isRaised: true, isRead: true }]);
});

test('a new bill starts with the default reminders', async ({ app, page }) => {
  await app.open({ now });
  await app.navigate('Alerts');

  await page.getByRole('button', { name: 'Bill reminders, 1 day before' }).click();
  await page.getByRole('checkbox', { name: '3 days before' }).click();
  await expect(page.getByRole('checkbox', { name: '3 days before' })).toBeChecked();
  await page.getByRole('checkbox', { name: '1 day before' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await app.navigate('ItemEditor');

  await expect(page.getByRole('button', { name: 'Remind me, 3 days before' })).toBeVisible();
});
