import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';
import { E2E_DIR } from './e2e/support/builds';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `${E2E_DIR}/results`,
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
