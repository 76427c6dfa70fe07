import {execFile} from 'node:child_process';
import {mkdir, readFile, rm, stat} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import {promisify} from 'node:util';

import {findBundleFaults} from './findBundleFaults';

const PLATFORMS = ['android', 'ios'];
const OUTPUT = 'dist/native';
const HERMESC: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const run = (command: string, args: string[]) =>
  promisify(execFile)(command, args, {
    env: {API_URL: 'https://turnwell.example', ...process.env},
    maxBuffer: Infinity,
  });

const bundle = async (platform: string) => {
  const folder = `${OUTPUT}/${platform}`;
  const [script, map, bytecode] = [
    `${folder}/index.bundle`,
    `${folder}/index.bundle.map`,
    `${folder}/index.hbc`,
  ];
  await mkdir(folder, {recursive: true});

  // The same options as the Gradle and Xcode builds, which leave minifying to Hermes.
  await run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${map}`,
    `--assets-dest=${folder}`,
    `--max-workers=${Math.ceil(availableParallelism() / PLATFORMS.length)}`,
  ]);

  const sourceMap = JSON.parse(await readFile(map, 'utf8'));
  const faults = findBundleFaults(await readFile(script, 'utf8'), sourceMap);
  if (faults.length > 0) {
    throw new Error(`The ${platform} bundle cannot ship:\n  ${faults.join('\n  ')}`);
  }

  await run(`node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecode}`,
    script,
  ]);
  const megabytes = (await stat(bytecode)).size / 1024 ** 2;
  console.log(
    `${platform}: ${sourceMap.sources.length} modules, ${megabytes.toFixed(1)} MB of bytecode in ${bytecode}`,
  );
};

await rm(OUTPUT, {recursive: true, force: true});
await Promise.all(
  PLATFORMS.map(platform =>
    bundle(platform).catch(error => {
      console.error(error.message);
      process.exitCode = 1;
    }),
  ),
);
