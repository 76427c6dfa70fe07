import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';
import svgr from 'vite-plugin-svgr';

import {offlineApp} from './plugins/offlineApp.ts';
import {refuseShims} from './plugins/refuseShims.ts';
import {worklets} from './plugins/worklets.ts';

const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// Each chunk includes its imports. With automatic splitting, a first screen needs about fifty files.
const FIRST_DOWNLOADS = [
  {name: 'start', tags: ['$initial' as const]},
  {name: 'visitor', test: /(Start|SignIn|TokenLink)Screen/},
  {name: 'member', test: /openMember/},
  {name: 'queue', test: /(Queue|Waitlist)Screen/},
];

export default defineConfig({
  root: fromHere('.'),
  base: '/app/',
  // Plugins take anything outside a node_modules folder for source, and would compile it again.
  cacheDir: join(process.env.DEV_CACHE_DIR ?? fromHere('../.cache/vite'), 'node_modules'),
  plugins: [svgr({include: '**/*.svg'}), rnw(), worklets(), refuseShims(), offlineApp()],
  optimizeDeps: {
    // Every source file is scanned at start, so no screen finds a new library and reloads the page.
    entries: [
      'index.html',
      '../src/**/*.{ts,tsx}',
      '!../src/shared/native/**',
      '!../src/**/*.d.ts',
    ],
    rolldownOptions: {plugins: [worklets()]},
  },
  build: {
    outDir: fromHere('../dist/web'),
    emptyOutDir: true,
    // No asset is inlined as a data URL, which the content security policy would refuse.
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1800,
    rolldownOptions: {output: {codeSplitting: {groups: FIRST_DOWNLOADS}}},
  },
});
