import {register} from 'node:module';
import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';

register('./test/support/importJson.js', import.meta.url);

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/support/setUpPlaywright.ts',
  // The server's bundle is already compiled.
  build: {external: ['**/.cache/**']},
  fullyParallel: true,
  // Each has a server with up to 16 of PostgreSQL's 100 connections, and keeps over a core busy.
  workers: Math.min(3, availableParallelism()),
  timeout: 180_000,
  expect: {timeout: 30_000},
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only when tried again is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-IN',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
