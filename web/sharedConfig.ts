import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import type {UserConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';
import svgr from 'vite-plugin-svgr';

import {pageTags} from './plugins/pageTags.ts';
import {refuseShims} from './plugins/refuseShims.ts';

const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** What the app's build and the link page's have in common. */
export const sharedConfig = (): UserConfig => ({
  root: fromHere('.'),
  base: '/app/',
  // Plugins take anything outside a node_modules folder for source, and would compile it again.
  cacheDir: join(process.env.DEV_CACHE_DIR ?? fromHere('../.cache/vite'), 'node_modules'),
  plugins: [svgr({include: '**/*.svg'}), rnw(), refuseShims(), pageTags()],
  build: {
    outDir: fromHere('../dist/web'),
    // No asset is inlined as a data URL, which the content security policy would refuse.
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1800,
  },
});
