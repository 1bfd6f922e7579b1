import { createSpeechSettings, finishRecording, submitTranscript } from '../e2e/support/voice';
import { expect, test } from './support/fixtures';

test('voice capture', async ({ app, page, capture }) => {
  await app.open({ user: { plan: 'pro' }, hasSampleData: true });
  await capture('voice-home');

  await page.getByRole('button', { name: 'Add by voice' }).click();
  await expect(page.getByText('The audio is never stored')).toBeVisible();
  await capture('voice-intro');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('timer')).toHaveText(/^0:0[2-9]/);
  await capture('voice-recording');

  await finishRecording(page);
  await expect(page.getByRole('button', { name: 'Save expense' })).toBeVisible();
  await capture('voice-expense');

  await page.getByRole('button', { name: /^Edit Lunch/ }).click();
  await capture('voice-expense-editing');

  await page.getByRole('button', { name: /^Edit what you said/ }).click();
  await submitTranscript(page, 'Rent is $1,450 on the first of every month');
  await expect(page.getByRole('button', { name: 'Save event' })).toBeVisible();
  await capture('voice-bill');

  await page.getByRole('button', { name: /^Edit what you said/ }).click();
  await submitTranscript(page, 'Dentist tomorrow at 3:30');
  await expect(page.getByRole('button', { name: 'Edit Dentist' })).toBeVisible();
  await capture('voice-appointment');
});

test('voice capture failures', async ({ app, page, capture }) => {
  await app.open({ devSettings: { microphonePermission: 'denied' } });
  await capture('voice-home-empty');

  await page.getByRole('button', { name: 'Or just say it' }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await capture('voice-denied');

  await app.updateDevSettings(createSpeechSettings('', 'silence'));
  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await finishRecording(page);
  await expect(page.getByText('We didn’t hear anything')).toBeVisible();
  await capture('voice-silence');

  await page.getByRole('button', { name: 'Close' }).click();
  await app.goOffline();
  await page.getByRole('button', { name: 'Or just say it' }).click();
  await expect(page.getByText('Voice capture needs a connection')).toBeVisible();
  await capture('voice-offline');
});
