import { defineConfig } from '@playwright/test';
import { browserOptions } from './test-support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.flow.js',
  outputDir: 'e2e/output/runs',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: browserOptions(),
  },
});
