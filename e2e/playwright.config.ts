import { defineConfig } from '@playwright/test';

import { findChromium } from '../dev/browser/preview';

export default defineConfig({
  testMatch: '*.e2e.ts',
  outputDir: '../test-results',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
});
