import { defineConfig } from '@playwright/test';

import { APP_URL } from './dev/stack/addresses';
import { findChromium } from './dev/stack/prerequisites';

export default defineConfig({
  // The emulators, Chromium and one worker already saturate two cores.
  workers: 1,
  // The first call of each Cloud Function starts a Node process.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['microphone'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
