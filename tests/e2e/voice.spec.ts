import { buildAccount } from '../../src/domain/testing/ledgerBuilders';
import { expect, test } from './support/fixtures';
import { createSpeechSettings, finishRecording, submitTranscript } from './support/voice';

const documents = {
  accounts: [buildAccount({ id: 'checking', name: 'Checking', currency: 'USD' })],
};

test('a spoken monthly bill is saved to the calendar', async ({ app, page }) => {
  await app.open({
    documents,
    now: '2027-03-15T10:00',
    devSettings: createSpeechSettings('Rent is $1,450 on the first of every month'),
  });

  await page.getByRole('button', { name: 'Add by voice' }).click();
  await finishRecording(page);
  await page.getByRole('button', { name: 'Save event' }).click();

  await expect(page.getByRole('heading', { name: 'April', exact: true })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect
    .poll(() => app.readDocuments('calendarItems'))
    .toMatchObject([
      {
        kind: 'bill',
        title: 'Rent',
        start: '2027-04-01',
        amountMinor: 145_000,
        accountId: 'checking',
        rrule: 'FREQ=MONTHLY;BYMONTHDAY=1',
      },
    ]);
});

test('a spoken bill keeps the end of its repeat', async ({ app, page }) => {
  await app.open({
    documents,
    now: '2027-03-15T10:00',
    devSettings: createSpeechSettings('Car payment 385 a month on the 20th until December'),
  });

  await page.getByRole('button', { name: 'Add by voice' }).click();
  await finishRecording(page);
  await page.getByRole('button', { name: 'Save event' }).click();

  await expect
    .poll(() => app.readDocuments('calendarItems'))
    .toMatchObject([{ start: '2027-03-20', rrule: 'FREQ=MONTHLY;BYMONTHDAY=20;UNTIL=20271231' }]);
});

test('an expense in another currency converts into the chosen account', async ({ app, page }) => {
  await app.open({ documents, devSettings: createSpeechSettings('Spent 12 euros on lunch') });
  await page.getByRole('button', { name: 'Add by voice' }).click();
  await finishRecording(page);

  await page.getByRole('button', { name: 'Account, Cash in EUR' }).click();
  await page.getByRole('radio', { name: /Checking/ }).click();
  await expect(page.getByText('Saved as $13.20')).toBeVisible();
  await page.getByRole('button', { name: 'Save expense' }).click();

  await expect
    .poll(() => app.readDocuments('transactions'))
    .toMatchObject([
      {
        accountId: 'checking',
        amountMinor: -1320,
        original: { amountMinor: -1200, currency: 'EUR' },
      },
    ]);
});

test('an unrecognized sentence stays in the typed field, where it can be completed', async ({
  app,
  page,
}) => {
  await app.open({ documents, devSettings: createSpeechSettings('Coffee with a bagel') });
  await page.getByRole('button', { name: 'Add by voice' }).click();
  await finishRecording(page);

  await expect(page.getByRole('textbox')).toHaveValue('Coffee with a bagel');
  await submitTranscript(page, 'Coffee with a bagel, six fifty');

  await expect(page.getByRole('button', { name: 'Edit Coffee with a bagel, $6.50' })).toBeVisible();
  await expect(page.getByText('19 of 20 captures left')).toBeVisible();
});

test('a failed transcription offers another attempt and the typed field', async ({ app, page }) => {
  await app.open({ documents, devSettings: createSpeechSettings('', 'failure') });

  await page.getByRole('button', { name: 'Add by voice' }).click();
  await finishRecording(page);

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'What should we add?' })).toBeVisible();
  await expect(page.getByText('20 of 20 captures left')).toBeVisible();
});

test('offline, the sheet leads to the transaction editor', async ({ app, page }) => {
  await app.open({ documents });
  await app.goOffline();

  await page.getByRole('button', { name: 'Add by voice' }).click();
  await page.getByRole('button', { name: 'Add transaction' }).click();

  await expect(page.getByRole('dialog', { name: 'New transaction' })).toBeVisible();
});

test('at the plan limit the upgrade prompt opens before any recording', async ({ app, page }) => {
  await app.open({ documents });
  await app.writeDocuments({
    usageCounters: [
      { id: app.today.slice(0, 7), voiceUsed: 20, statementsUsed: 0, questionsUsed: 0 },
    ],
  });

  await page.getByRole('button', { name: 'Add by voice' }).click();

  await expect(page.getByRole('alertdialog')).toContainText('Upgrade for more voice captures');
});
