import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import {build as buildBrowserApp} from 'vite';

import {buildServer} from './buildServer';
import {precompress} from './precompress';

const FOLDER = 'dist';

await rm(FOLDER, {recursive: true, force: true});
await Promise.all([
  buildServer(FOLDER),
  buildBrowserApp({configFile: 'web/vite.config.ts', logLevel: 'warn'}),
]);

await precompress(join(FOLDER, 'web'));
console.log(`Built into ${FOLDER}/. Run it with: node ${FOLDER}/src/main.js`);
