import type { Page } from '@playwright/test';

import { createBankControls } from '../../../dev/banks/bankControls';
import { BANK_CONTROL_URL } from '../../../dev/stack/addresses';
import type { BankCountry } from '../../../src/domain/banks/bankCountries';
import type { TestApp } from './TestApp';

/** The test's bank customer has the user's id as their username. */
export function getBankControls(app: TestApp, country: BankCountry) {
  return createBankControls(BANK_CONTROL_URL, country, app.user.id);
}

export async function openConsentPage(page: Page) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue to your bank' }).click();
  return popup;
}

export async function allowAccess(app: TestApp) {
  const consentPage = await openConsentPage(app.page);
  await consentPage.getByRole('textbox').fill(app.user.id);
  await consentPage.getByRole('button', { name: /^(Allow|Autorizar)$/ }).click();
}

/** Goes from "Add account" to the explanation of what is shared. */
export async function chooseBank(app: TestApp, bankName: string) {
  await app.navigate('Accounts');
  await app.navigate('AddAccount');
  await app.page.getByRole('button', { name: 'Connect bank' }).click();
  await app.page.getByRole('button', { name: bankName }).click();
}
