import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config.mts';

export default defineConfig({
  ...tests,
  testDir: '.',
  testMatch: 'screenshots.ts',
  globalSetup: '../support/global-setup.ts',
  timeout: 900_000,
});
