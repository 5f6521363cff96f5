import { defineConfig } from '@playwright/test';
import browserTests from '../playwright.config';

/** These tests make their own exports, and need PostgreSQL at `TEST_DATABASE_URL`. */
export default defineConfig({
  ...browserTests,
  globalSetup: undefined,
  testIgnore: [],
  outputDir: '../.output/release-results',
  workers: 1,
  timeout: 1_200_000,
});
