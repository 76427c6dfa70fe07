import {defineConfig, mergeConfig} from 'vite';

import {OLDEST_BROWSERS} from './browsers.ts';
import {FIRST_DOWNLOADS} from './firstDownloads.ts';
import {compileEagerly} from './plugins/compileEagerly.ts';
import {linkPage} from './plugins/linkPage.ts';
import {offlineApp} from './plugins/offlineApp.ts';
import {worklets} from './plugins/worklets.ts';
import {sharedConfig} from './sharedConfig.ts';

export default mergeConfig(
  sharedConfig(),
  defineConfig({
    plugins: [worklets(), compileEagerly(/^(index|member|queue)$/), linkPage(), offlineApp()],
    optimizeDeps: {
      // Every source file is scanned at start, so no screen finds a new library and reloads the page.
      entries: ['*.html', '../src/**/*.{ts,tsx}', '!../src/shared/native/**', '!../src/**/*.d.ts'],
      rolldownOptions: {plugins: [worklets()]},
    },
    build: {
      target: OLDEST_BROWSERS.app,
      emptyOutDir: true,
      rolldownOptions: {output: {codeSplitting: {groups: FIRST_DOWNLOADS}}},
    },
  }),
);
