import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { askQuestion, getLatestReply, getQuestionField } from './support/assistantSteps';
import { expect, test } from './support/fixtures';

const NOW = '2027-03-15T10:00';
const documents = {
  accounts: [buildAccount({ name: 'Everyday 99887766' })],
  transactions: [
    buildTransaction({ date: '2027-03-02', amountMinor: -1250, description: 'Noodle bar' }),
    buildTransaction({ date: '2027-02-10', amountMinor: -4000, description: 'Taco stand' }),
  ],
};

test('an answer and its follow-up cite figures that open their transactions', async ({
  app,
  page,
}) => {
  await app.open({ now: NOW, documents });
  await page.getByRole('button', { name: 'Ask the assistant' }).click();

  await askQuestion(page, 'How much did I spend on food?');
  await expect(getLatestReply(page)).toContainText(
    'You spent $12.50 on food so far in March 2027.',
  );
  await askQuestion(page, 'and last month?');
  await page.getByRole('button', { name: /Food, February 2027.*\$40\.00/ }).click();

  await expect(page.getByText('Taco stand').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Noodle bar').filter({ visible: true })).toHaveCount(0);
});

test('the request holds no account, transaction or typed card number', async ({ app, page }) => {
  await app.open({ now: NOW, documents });
  await app.navigate('Assistant');
  const request = page.waitForRequest(
    (candidate) => candidate.url().endsWith('/assistant') && candidate.method() === 'POST',
  );

  await askQuestion(page, 'My card is 4111 1111 1111 1111. What did I spend?');

  const body = (await request).postData();
  expect(body).toContain('"food":1250');
  expect(body).not.toMatch(/4111 |99887766|Everyday|Chase|Noodle|Taco/);
});

test('advice is refused and not counted', async ({ app, page }) => {
  await app.open();
  await app.navigate('Assistant');

  await askQuestion(page, 'Should I sell my Tesla shares?');

  await expect(getLatestReply(page)).toContainText('licensed professional');
  await expect(page.getByText('3 of 3 questions left')).toBeVisible();
});

test('a failed question is kept, and a retry answers and counts it once', async ({ app, page }) => {
  await app.open();
  await app.navigate('Assistant');
  await page.route('**/assistant', (route) => route.abort());
  await askQuestion(page, 'What is inflation?');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await page.unroute('**/assistant');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getLatestReply(page)).toContainText('general rise in prices');
  await expect(page.getByTestId('chat-question')).toHaveCount(1);
  await expect(page.getByText('2 of 3 questions left')).toBeVisible();
});

test('offline, the history stays and nothing can be sent', async ({ app, page }) => {
  await app.open();
  await app.navigate('Assistant');
  await page.getByRole('button', { name: 'What is compound interest?' }).click();
  await expect(getLatestReply(page)).toBeVisible();

  await app.goOffline();
  await getQuestionField(page).fill('What is a bond?');

  await expect(page.getByText('The assistant needs a connection.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  await expect(getLatestReply(page)).toContainText('Compound interest is');
});

test('clearing the history deletes the messages and keeps the count', async ({ app, page }) => {
  await app.open();
  await app.navigate('Assistant');
  await askQuestion(page, 'What is a bond?');

  await page.getByRole('button', { name: 'Clear history' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Clear history' }).click();

  await expect(page.getByText('Answers from your own figures')).toBeVisible();
  await expect(page.getByText('2 of 3 questions left')).toBeVisible();
});
