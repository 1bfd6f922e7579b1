import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

// These rules concern the HTML document and its tab order, which the phone app does not have.
const DOCUMENT_RULES = ['document-title', 'html-has-lang', 'meta-viewport', 'aria-hidden-focus'];

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(DOCUMENT_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('the Welcome screen has no WCAG A or AA violation', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();

  expect(await listViolations(page)).toEqual([]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Home has no WCAG A or AA violation in the ${colorScheme} theme`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await app.open({ user: { plan: 'elite' }, hasSampleData: true });
    await expect(page.getByText('Net worth').first()).toBeVisible();

    expect(await listViolations(page)).toEqual([]);
  });
}

test('Plans has no WCAG A or AA violation', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open({ user: { plan: 'pro' } });
  await app.navigate('Plans');
  await expect(page.getByRole('button', { name: 'Upgrade to Elite' })).toBeEnabled();

  expect(await listViolations(page)).toEqual([]);
});
