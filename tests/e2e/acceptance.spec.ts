import { buildAccount } from '../../src/domain/testing/ledgerBuilders';
import { askQuestion, getQuestionField } from './support/assistantSteps';
import { addLunch, saveSheet } from './support/budgetSteps';
import { deleteAccount } from './support/deleteAccount';
import { expect, test } from './support/fixtures';
import { createSignUpEmail, signUp } from './support/signUp';
import { DECEMBER_CSV, uploadStatement } from './support/statementSteps';
import { finishRecording, submitTranscript } from './support/voice';

test('1. a new sign-up shows the empty-state buttons and no sample data', async ({ app, page }) => {
  await app.launch();

  await signUp(page, createSignUpEmail());
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByRole('button', { name: 'Add your first account' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add an event' })).toBeVisible();
  await expect(page.getByText(/\$\d/)).toHaveCount(0);
});

test('2. a Free user with 5 accounts is asked to upgrade and keeps 5', async ({ app, page }) => {
  const accounts = ['a', 'b', 'c', 'd', 'e'].map((id) => buildAccount({ id }));
  await app.open({ documents: { accounts } });
  await app.navigate('Accounts');

  await page.getByRole('button', { name: 'Add account' }).click();
  await page.getByRole('button', { name: 'Add by hand' }).click();

  await expect(page.getByRole('alertdialog')).toContainText('Upgrade to add more accounts');
  await expect(page.getByTestId('account-row')).toHaveCount(5);
  expect(await app.readDocuments('accounts')).toHaveLength(5);
});

test('3. a monthly bill due on the 10th shows every month and reminds on the 9th', async ({
  app,
  page,
}) => {
  await app.open({ now: '2027-03-02T10:00' });

  await page.getByRole('button', { name: 'Add an event' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Electricity');
  await page.getByRole('textbox', { name: 'Amount' }).fill('86.40');
  await page.getByRole('button', { name: /^Due/ }).click();
  await page.getByTestId('date-time-picker').fill('2027-03-10');
  await expect(page.getByRole('button', { name: 'Repeats, Monthly on day 10' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remind me, 1 day before' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('tab', { name: 'Calendar' }).click();
  for (const month of ['March', 'April', 'May']) {
    await expect(page.getByRole('radio', { name: `${month} 10, 1 event` })).toBeVisible();
    await page.getByRole('button', { name: 'Next month' }).click();
  }

  await expect.poll(() => app.listScheduledNotifications()).not.toEqual([]);
  await app.setClock('2027-03-08T23:00');
  expect(await app.listFiredNotifications()).toEqual([]);
  await app.setClock('2027-03-09T09:01');
  await expect
    .poll(() => app.listFiredNotifications())
    .toMatchObject([{ title: 'Electricity', body: 'Due tomorrow · $86.40' }]);

  await app.tapNotification((await app.listFiredNotifications())[0]);
  await expect(page.getByRole('dialog', { name: 'Electricity' })).toBeVisible();
});

test('4. after 3 questions a Free user has 0 left and cannot ask a 4th', async ({ app, page }) => {
  await app.open();
  await app.navigate('Assistant');

  for (const [index, concept] of ['inflation', 'a bond', 'a dividend'].entries()) {
    await askQuestion(page, `What is ${concept}?`);
    await expect(page.getByText(`${2 - index} of 3 questions left`)).toBeVisible();
  }

  await expect(getQuestionField(page)).toHaveCount(0);
  await page.getByRole('button', { name: 'Get more questions' }).click();
  await expect(page.getByText('Upgrade for more questions')).toBeVisible();
  expect(await app.readDocuments('usageCounters')).toMatchObject([{ questionsUsed: 3 }]);
});

test('5. the converter shows 100 USD as 500.00 BRL at the cached rate of 0.2', async ({
  app,
  page,
}) => {
  await app.open();
  await app.navigate('Converter');
  await expect(page.getByText('1 USD = 0.909091 EUR')).toBeVisible();
  await app.goOffline();

  await page.getByRole('button', { name: 'Convert to, EUR' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('BRL');
  await page.getByRole('radio', { name: 'Brazilian Real' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('textbox', { name: 'Amount' }).fill('100');

  await expect(page.getByTestId('conversion-result')).toContainText('100.00 USD = 500.00 BRL');
});

test('6. in airplane mode net worth has its cached total and the converter cannot refresh', async ({
  app,
  page,
}) => {
  const accounts = [
    buildAccount({ balanceMinor: 2_000_00 }),
    buildAccount({ id: 'brazil', country: 'BR', currency: 'BRL', balanceMinor: 5_000_00 }),
  ];
  await app.open({ user: { plan: 'elite' }, documents: { accounts } });
  await expect(page.getByTestId('net-worth-card')).toContainText('$3,000.00');
  await app.goOffline();
  await app.reload();

  await page.getByTestId('net-worth-card').click();
  await expect(page.getByTestId('net-worth-total')).toHaveText('$3,000.00');
  await expect(page.getByText(/^Offline · rates as of .*\d:\d\d/)).toBeVisible();

  await app.navigate('Converter');
  await expect(page.getByRole('button', { name: 'Refresh rates' })).toBeDisabled();
});

test('7. "spent 12 euros on lunch" is a draft that is saved on confirmation and counted once', async ({
  app,
  page,
}) => {
  await app.open({
    devSettings: { speechScript: { outcome: 'transcript', transcript: 'spent 12 euros on lunch' } },
  });

  await page.getByRole('button', { name: 'Or just say it' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await finishRecording(page);

  await expect(page.getByRole('button', { name: 'Edit Lunch, €12.00' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Category, Food' })).toBeVisible();
  expect(await app.readDocuments('transactions')).toEqual([]);

  await page.getByRole('button', { name: 'Save expense' }).click();

  await expect(page.getByRole('heading', { name: 'Transactions', exact: true })).toBeVisible();
  await expect
    .poll(() => app.readDocuments('transactions'))
    .toMatchObject([{ amountMinor: -1200, currency: 'EUR', category: 'food', source: 'voice' }]);
  expect(await app.readDocuments('usageCounters')).toMatchObject([{ voiceUsed: 1 }]);
});

test('8. a denied microphone shows a message and a typed field that works', async ({
  app,
  page,
}) => {
  await app.open({ devSettings: { microphonePermission: 'denied' } });

  await page.getByRole('button', { name: 'Or just say it' }).click();

  await expect(page.getByText('Kalends can’t use the microphone')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await submitTranscript(page, 'coffee 4.50');
  await expect(page.getByRole('button', { name: 'Edit Coffee, $4.50' })).toBeVisible();
});

test('9. a food budget of 200 alerts once at 165, and not again below the limit', async ({
  app,
  page,
}) => {
  await app.open({ now: '2027-03-15T10:00', documents: { accounts: [buildAccount()] } });
  await app.navigate('Alerts');
  await page.getByRole('button', { name: 'Add budget' }).click();
  await page.getByRole('button', { name: /^Category/ }).click();
  await page.getByRole('radio', { name: 'Food' }).click();
  await page.getByRole('textbox', { name: 'Monthly limit' }).fill('200');
  await expect(page.getByRole('radio', { name: '80%' })).toBeChecked();
  await saveSheet(page);

  await addLunch(app, page, '100');
  await addLunch(app, page, '65');
  await expect
    .poll(() => app.listFiredNotifications())
    .toMatchObject([
      { title: 'Food: 83% of budget', body: 'You’ve spent $165.00 of $200.00 in March.' },
    ]);

  await addLunch(app, page, '20');
  await expect.poll(() => app.readDocuments('transactions')).toHaveLength(3);
  await expect(page.getByTestId('alert-row')).toHaveCount(1);
  expect(await app.readDocuments('alerts')).toHaveLength(1);
  expect(await app.listFiredNotifications()).toHaveLength(1);
});

test('10. a Free user in the UK has no Connect bank option', async ({ app, page }) => {
  await app.open({ user: { plan: 'free', homeCountry: 'GB' } });

  await page.getByRole('button', { name: 'Add your first account' }).click();

  await expect(page.getByRole('button', { name: 'Add by hand' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Connect bank' })).toHaveCount(0);
});

test('10. a Pro user in Brazil has the Connect bank option', async ({ app, page }) => {
  await app.open({ user: { plan: 'pro', homeCountry: 'BR' } });

  await page.getByRole('button', { name: 'Add your first account' }).click();

  await expect(page.getByRole('button', { name: 'Connect bank' })).toBeVisible();
});

test('11. the same statement uploaded twice adds 0 transactions', async ({ app, page }) => {
  await app.open({ documents: { accounts: [buildAccount()] } });
  await uploadStatement(app, page, { content: DECEMBER_CSV });
  await page.getByRole('button', { name: 'Import 7 transactions' }).click();
  await expect(page.getByText('7 transactions added')).toBeVisible();

  await uploadStatement(app, page, { content: DECEMBER_CSV });
  await page.getByRole('button', { name: 'Finish without adding' }).click();

  await expect(page.getByText('0 transactions added')).toBeVisible();
  expect(await app.readDocuments('transactions')).toHaveLength(7);
});

test('12. deleting the account signs out, and signing in again finds no data', async ({
  app,
  page,
}) => {
  const { email } = await app.open({ documents: { accounts: [buildAccount()] } });

  await deleteAccount(page);
  await expect(page.getByText('Your account has been deleted')).toBeVisible({ timeout: 60_000 });
  await signUp(page, email);
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  expect(await app.readUser()).toBeUndefined();
  expect(await app.readDocuments('accounts')).toEqual([]);
});
