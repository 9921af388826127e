import { defineConfig } from '@playwright/test';

import { APP_URL, STATE_DIRECTORY } from './support/stack';

const STARTUP_TIMEOUT_MS = 400_000;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: `${STATE_DIRECTORY}/results`,
  // Workers share the database, so each test signs in as a new member.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
  webServer: {
    command: 'tsx support/startStack.mts',
    url: APP_URL,
    timeout: STARTUP_TIMEOUT_MS,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
