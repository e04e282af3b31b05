import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './dev/chromium';

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.scenes.ts',
      timeout: 600_000,
    },
  ],
});
