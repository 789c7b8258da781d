import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/exportPreview.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  // The simulator runs in real time here, and losing a connection alone takes over 30 s.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
  },
  // Both run the same tests. `screenshots` also saves each state that they inspect.
  projects: [{ name: 'browser' }, { name: 'screenshots', use: { deviceScaleFactor: 2 } }],
});
