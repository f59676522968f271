import { defineConfig } from '@playwright/test';
import usual from './playwright.config';

/** The acceptance checks and the tablet's walks, on the page that the packaged bridge serves. */
export default defineConfig(usual, {
  globalSetup: './support/install-bridge.ts',
  testIgnore: [],
  grep: /@acceptance|@served/,
});
