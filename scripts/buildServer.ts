import {execFileSync} from 'node:child_process';
import {cp, writeFile} from 'node:fs/promises';
import {join, relative} from 'node:path';
import {fileURLToPath} from 'node:url';
import {build} from 'esbuild';

import manifest from '../server/package.json';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const DATA_FOLDERS = ['catalogue', 'migrations', 'templates'];
// Libraries name these as dependencies, but only a compiler reads them.
const COMPILE_TIME_ONLY = /node_modules[\\/](@types[\\/]|typescript$|undici-types$)/;

const listRuntimePackages = () =>
  execFileSync('npm', ['ls', '--all', '--parseable', '--omit=dev', '--workspace=server'], {
    cwd: ROOT,
    encoding: 'utf8',
  })
    .split('\n')
    .map(path => relative(ROOT, path))
    .filter(path => path.includes('node_modules') && !path.endsWith(manifest.name))
    .filter(path => !COMPILE_TIME_ONLY.test(path));

/** Puts the server in `folder` with the exact packages that it was tested with. Returns its sources. */
export const buildServer = async (folder: string) => {
  const {metafile} = await build({
    absWorkingDir: ROOT,
    entryPoints: [
      'server/src/main.ts',
      'server/src/createClinicCommand.ts',
      'server/src/features/imports/importReader.ts',
    ],
    entryNames: '[name]',
    outdir: join(folder, 'src'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    metafile: true,
  });
  await Promise.all([
    ...DATA_FOLDERS.map(name =>
      cp(join(ROOT, 'server', name), join(folder, name), {recursive: true}),
    ),
    writeFile(
      join(folder, 'package.json'),
      JSON.stringify(
        {
          ...manifest,
          scripts: {serve: 'node src/main.js', 'create-clinic': 'node src/createClinicCommand.js'},
        },
        null,
        2,
      ),
    ),
  ]);
  for (const path of listRuntimePackages()) {
    await cp(join(ROOT, path), join(folder, path.slice(path.indexOf('node_modules'))), {
      recursive: true,
    });
  }
  return Object.keys(metafile.inputs);
};
