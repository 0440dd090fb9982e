import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  // Each worker runs a server and a browser, and opens its own database connections, of which
  // PostgreSQL allows 100 by default.
  workers: Math.min(availableParallelism(), 6),
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Upper bounds for a slow machine. No test waits for one to pass.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // Workers load this file after the global setup has set the variable.
    baseURL: process.env.E2E_APP_URL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
