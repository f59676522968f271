import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumLaunch, DEVICES } from '@companion/testing/browser';

export default defineConfig({
  outputDir: 'test-results',
  // Those take minutes, and are left to served.config.ts.
  testIgnore: 'served/**',
  fullyParallel: true,
  workers: Number(
    process.env.BROWSER_WORKERS ?? Math.min(4, Math.max(2, availableParallelism() - 1)),
  ),
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: !!process.env.CI,
  reporter: [['list'], ['./support/tally.ts']],
  use: {
    viewport: DEVICES.phone,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunch(),
  },
});
