import type { Page } from '@playwright/test';

export function getQuestionField(page: Page) {
  return page.getByRole('textbox', { name: 'Ask about your money' });
}

export function getLatestReply(page: Page) {
  return page.getByTestId('chat-reply').last();
}

export async function askQuestion(page: Page, question: string) {
  await getQuestionField(page).fill(question);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
