import { test as baseTest, expect } from '@playwright/test';

import { TestApp } from './TestApp';

export const test = baseTest.extend<{ app: TestApp }>({
  app: async ({ page, timezoneId }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));

    await use(new TestApp(page, timezoneId ?? 'UTC'));

    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
