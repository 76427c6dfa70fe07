import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['test/{rules,server}/**/*.test.ts'],
    globalSetup: 'test/support/setUpVitest.ts',
    setupFiles: ['test/support/setClock.ts', 'test/support/forkBundles.ts'],
    // Files share loaded modules, which is most of their start-up time; each has its own database.
    isolate: false,
    experimental: {fsModuleCache: true, fsModuleCachePath: '.cache/vitest/modules'},
    // More would come near PostgreSQL's default limit of 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
    // A line that a library logs while a worker is closing would otherwise fail the run.
    disableConsoleIntercept: true,
    retry: process.env.CI ? 1 : 0,
    testTimeout: 90_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 30_000}},
  },
});
