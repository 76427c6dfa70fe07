import {execFileSync} from 'node:child_process';
import {cp, writeFile} from 'node:fs/promises';
import {join, relative} from 'node:path';
import {fileURLToPath} from 'node:url';
import {build} from 'esbuild';

import manifest from '../server/package.json';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const ENTRY_POINTS = [
  'server/src/main.ts',
  'server/src/createClinicCommand.ts',
  'server/src/moveFilesCommand.ts',
  'server/src/resetTwoStepCommand.ts',
];
// The server starts these in processes of their own, and looks for them beside itself.
const CHILD_PROCESSES = [
  'server/src/features/cashBook/workbookWriter.ts',
  'server/src/features/imports/importReader.ts',
  'server/src/features/paper/pictureFitter.ts',
  'server/src/features/paper/typesetter.ts',
  'server/src/features/reports/imageCleaner.ts',
];
// These come as hundreds of modules, and the few that are used load faster and take less memory.
const BUNDLED = /^(@hono\/.*|hono|date-fns.*|drizzle-orm|hucre|libphonenumber-js|uuid|zod)$/;
/** Node's defaults suit a larger program: more heap and helper threads buy no speed here. */
export const SERVER_FLAGS = [
  '--max-semi-space-size=8',
  '--heap-growing-percent=50',
  '--v8-pool-size=1',
];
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

/** Bundles the entry points into `folder`, beside the data that they read. Returns their sources. */
export const bundleServer = async (folder: string, entryPoints: string[]) => {
  const {metafile} = await build({
    absWorkingDir: ROOT,
    entryPoints: [...entryPoints, ...CHILD_PROCESSES],
    entryNames: '[name]',
    outdir: join(folder, 'src'),
    bundle: true,
    splitting: true,
    external: Object.keys(manifest.dependencies).filter(name => !BUNDLED.test(name)),
    platform: 'node',
    target: 'node20',
    format: 'esm',
    metafile: true,
  });
  for (const name of DATA_FOLDERS) {
    await cp(join(ROOT, 'server', name), join(folder, name), {recursive: true});
  }
  return Object.keys(metafile.inputs);
};

/** Puts the server in `folder` with the exact packages that it was tested with. Returns its sources. */
export const buildServer = async (folder: string) => {
  const sources = await bundleServer(folder, ENTRY_POINTS);
  const scripts = {
    serve: `node ${SERVER_FLAGS.join(' ')} src/main.js`,
    'create-clinic': 'node src/createClinicCommand.js',
    'move-files': 'node src/moveFilesCommand.js',
    'reset-two-step': 'node src/resetTwoStepCommand.js',
  };
  await writeFile(join(folder, 'package.json'), JSON.stringify({...manifest, scripts}, null, 2));
  for (const path of listRuntimePackages()) {
    await cp(join(ROOT, path), join(folder, path.slice(path.indexOf('node_modules'))), {
      recursive: true,
    });
  }
  return sources;
};
