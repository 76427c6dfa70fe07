import {readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {build as buildBrowserApp} from 'vite';

import {buildServer} from './buildServer';

const FOLDER = 'dist';
const WEB_FOLDER = join(FOLDER, 'web');
const COMPRESSIBLE = /\.(m?js|css|html|svg|wasm)$/;

await rm(FOLDER, {recursive: true, force: true});
await Promise.all([
  buildServer(FOLDER),
  buildBrowserApp({configFile: 'web/vite.config.ts', logLevel: 'warn'}),
]);

for (const name of await readdir(WEB_FOLDER, {recursive: true})) {
  if (COMPRESSIBLE.test(name)) {
    const path = join(WEB_FOLDER, name);
    await writeFile(`${path}.gz`, gzipSync(await readFile(path), {level: 9}));
  }
}
console.log(`Built into ${FOLDER}/. Run it with: node ${FOLDER}/src/main.js`);
