import {defineConfig} from '@playwright/test';
import {register} from 'tsx/esm/api';

import {chromiumOptions} from './test/support/chromiumOptions';

// The server runs inside the tests, and imports JSON in a way that Playwright's own loader refuses.
register();

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/buildBrowserApp.ts',
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 15_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-IN',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
