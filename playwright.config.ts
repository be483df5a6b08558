import {defineConfig} from '@playwright/test';

import {getChromiumLaunchOptions} from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/e2e/*.spec.ts',
  outputDir: 'test-results/e2e',
  globalSetup: './e2e/support/previewServer.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    // Not Kuwait's zone, so that a time formatted in the phone's zone fails a test.
    timezoneId: 'America/New_York',
    viewport: {width: 390, height: 844},
  },
});
