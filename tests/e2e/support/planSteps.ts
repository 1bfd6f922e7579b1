import { expect, type Page } from '@playwright/test';

import { getMonth } from '../../../src/domain/dates/day';
import type { UsageCounter } from '../../../src/domain/usage/usageCounter';
import type { TestApp } from './TestApp';

export async function seedUsage(app: TestApp, counts: Partial<UsageCounter>) {
  const emptyCounter = {
    id: getMonth(app.today),
    voiceUsed: 0,
    statementsUsed: 0,
    questionsUsed: 0,
  };
  await app.writeDocuments({ usageCounters: [{ ...emptyCounter, ...counts }] });
}

/** Presses the app's button `name` and returns the provider's page that it opens. */
export async function openBillingPage(page: Page, name: string) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name, exact: true }).click();
  return popup;
}

export async function selectPlan(page: Page, planName: string) {
  await page.getByRole('radio', { name: new RegExp(`^\\W*${planName}`) }).click();
}

/** From Plans, subscribes a Free user to `planName` at the local checkout. */
export async function subscribe(page: Page, planName: string) {
  await selectPlan(page, planName);
  const checkoutPage = await openBillingPage(page, `Upgrade to ${planName}`);
  await checkoutPage.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByText(`You’re on ${planName}`)).toBeVisible();
}

/** From Plans, ends the subscription at once. */
export async function endSubscription(page: Page) {
  const managePage = await openBillingPage(page, 'Manage');
  await managePage.getByRole('button', { name: 'End now' }).click();
  await expect(page.getByText('You’re on Free')).toBeVisible();
}

/** Answers a callable with an error of the given code. */
export async function failCallable(page: Page, callableName: string, code: string) {
  await page.route(`**/${callableName}`, (route) =>
    route.fulfill({
      status: 400,
      headers: { 'access-control-allow-origin': '*' },
      json: {
        error: { status: 'FAILED_PRECONDITION', message: code, details: { code, details: {} } },
      },
    }),
  );
}
