import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openSampleApp, visitRoutes } from './support/routeSteps';
import { DECEMBER_CSV, uploadStatement } from './support/statementSteps';

// These rules concern the HTML document and its tab order, which the phone app does not have.
const DOCUMENT_RULES = ['document-title', 'html-has-lang', 'meta-viewport', 'aria-hidden-focus'];
const ALL_ROUTES_TIMEOUT_MS = 600_000;
const TEXT_COLORS = { light: 'rgb(18, 18, 18)', dark: 'rgb(250, 249, 246)' };

/** Waits for the theme to render, so that axe never reads a mix of both themes' colours. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  const heading = page.getByRole('heading', { includeHidden: true }).first();
  await expect(heading).toHaveCSS('color', TEXT_COLORS[colorScheme]);
}

/** Runs the WCAG A and AA rules in the light theme, and the contrast rule again in the dark one. */
async function listViolations(page: Page) {
  // Legacy mode skips the extra page that axe opens to merge the results of iframes.
  const createBuilder = () => new AxeBuilder({ page }).setLegacyMode();
  const light = await createBuilder()
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(DOCUMENT_RULES)
    .analyze();
  await setColorScheme(page, 'dark');
  const dark = await createBuilder().withRules('color-contrast').analyze();
  await setColorScheme(page, 'light');

  return [...light.violations, ...dark.violations].flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

test('the Welcome screen has no WCAG A or AA violation', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();

  expect(await listViolations(page)).toEqual([]);
});

for (const kind of ['tab', 'screen', 'sheet'] as const) {
  test(`no ${kind} has a WCAG A or AA violation`, async ({ app, page }) => {
    test.setTimeout(ALL_ROUTES_TIMEOUT_MS);
    await openSampleApp(app);

    await visitRoutes(app, kind, async (routeName) => {
      expect.soft(await listViolations(page), routeName).toEqual([]);
    });
  });
}

test('the review of a statement has no WCAG A or AA violation', async ({ app, page }) => {
  await openSampleApp(app);
  await uploadStatement(app, page, { accountId: 'us-checking', content: DECEMBER_CSV });
  await expect(page.getByRole('button', { name: /^Import \d+ transactions/ })).toBeVisible();

  expect(await listViolations(page)).toEqual([]);
});

test('Plans with loaded prices has no WCAG A or AA violation', async ({ app, page }) => {
  await app.open({ user: { plan: 'pro' } });
  await app.navigate('Plans');
  await expect(page.getByRole('button', { name: 'Upgrade to Elite' })).toBeEnabled();

  expect(await listViolations(page)).toEqual([]);
});
