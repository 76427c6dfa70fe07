import {register} from 'node:module';
import {defineConfig} from '@playwright/test';

register('./test/support/importJson.js', import.meta.url);

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/setUpPlaywright.ts',
  // The server's bundle is already compiled.
  build: {external: ['**/.cache/**']},
  workers: 2,
  timeout: 180_000,
  expect: {timeout: 15_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-IN',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
