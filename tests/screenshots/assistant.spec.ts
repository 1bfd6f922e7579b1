import { askQuestion, getLatestReply } from '../e2e/support/assistantSteps';
import { expect, test } from './support/fixtures';

test('assistant conversation', async ({ app, page, capture }) => {
  await app.open({ user: { plan: 'pro' }, hasSampleData: true });
  await app.navigate('Assistant');
  await expect(page.getByRole('button', { name: 'Which bills are coming?' })).toBeVisible();
  await capture('assistant-empty');

  await askQuestion(page, 'Am I spending more on food than usual?');
  await expect(page.getByText('49 of 50 questions left')).toBeVisible();
  await capture('assistant-answer');

  await page.getByRole('button', { name: 'Which bills are coming?' }).click();
  await expect(page.getByText('48 of 50 questions left')).toBeVisible();
  await capture('assistant-bills');

  await askQuestion(page, 'Should I buy Tesla stock?');
  await expect(getLatestReply(page)).toContainText('licensed professional');
  await page.route('**/assistant', (route) => route.abort());
  await askQuestion(page, 'Can I afford 300?');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('assistant-error');

  await app.goOffline();
  await capture('assistant-offline');
});

test('assistant at the limit', async ({ app, page, capture }) => {
  await app.open({ hasSampleData: true });
  await app.writeDocuments({
    usageCounters: [
      { id: app.today.slice(0, 7), voiceUsed: 0, statementsUsed: 0, questionsUsed: 2 },
    ],
  });
  await app.navigate('Assistant');
  await askQuestion(page, 'What is my net worth?');
  await expect(page.getByText('0 of 3 questions left')).toBeVisible();
  await capture('assistant-limit');
});

const LOCALIZED_CONVERSATIONS = [
  {
    user: { language: 'de', homeCountry: 'DE' },
    questions: ['Wofür ging letzten Monat das meiste Geld drauf?', 'Lohnt sich Gold gerade?'],
  },
  {
    user: { language: 'ja', homeCountry: 'JP' },
    questions: ['いつもより外食に使っている？', '給料日までの支払いは？'],
  },
] as const;

for (const { user, questions } of LOCALIZED_CONVERSATIONS) {
  test(`assistant replies in ${user.language}`, async ({ app, page, capture }) => {
    await app.open({ user: { ...user, plan: 'pro' }, hasSampleData: true });
    await app.navigate('Assistant');

    for (const [index, question] of questions.entries()) {
      await page.getByRole('textbox').fill(question);
      await page.getByRole('button', { name: /^(Senden|送信)$/ }).click();
      await expect(page.getByTestId('chat-reply')).toHaveCount(index + 1);
      await capture(`assistant-${user.language}-reply-${index + 1}`);
    }
  });
}
