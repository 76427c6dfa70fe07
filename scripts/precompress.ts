import {readdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, gzip} from 'node:zlib';

const COMPRESSIBLE = /\.(m?js|css|html|svg|wasm)$/;

/** Puts a Brotli and a gzip copy beside each file, for the server to choose from. */
export const precompress = async (folder: string) => {
  const names = (await readdir(folder, {recursive: true})).filter(name => COMPRESSIBLE.test(name));
  await Promise.all(
    names.map(async name => {
      const path = join(folder, name);
      const content = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${path}.gz`, await promisify(gzip)(content, {level: 9}));
    }),
  );
};
