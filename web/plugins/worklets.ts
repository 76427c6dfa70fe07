import {createHash} from 'node:crypto';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const SOURCE_FILE = /\.(m?js|tsx?)$/;
const OTHER_LIBRARY =
  /node_modules\/(?!@gorhom|react-native-(reanimated|worklets|gesture-handler))/;
const HAS_WORKLET =
  /['"]worklet['"]|\buse(Animated[A-Z]\w+|DerivedValue|FrameCallback|\w+Gesture)\(|\bGesture\./;

const CACHE = new URL('../../.cache/worklets/', import.meta.url);
const LOCKFILE = new URL('../../package-lock.json', import.meta.url);

// Vite's dependency scan hands over TypeScript before it is compiled.
const syntaxOf = (filename: string) => [
  ...(/\.tsx?$/.test(filename) ? ['typescript' as const] : []),
  ...(filename.endsWith('.ts') ? [] : ['jsx' as const]),
];

const compile = async (source: string, filename: string) => {
  const result = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: {plugins: syntaxOf(filename)},
    plugins: [
      ['react-native-worklets/plugin', {omitNativeOnlyData: true, disableSourceMaps: true}],
    ],
  });
  return result?.code ? {code: result.code, map: result.map} : null;
};

const toolsHash = createHash('sha256')
  .update(readFileSync(LOCKFILE))
  .update(readFileSync(new URL(import.meta.url)));

const compileOnce = async (source: string, filename: string): ReturnType<typeof compile> => {
  const saved = new URL(toolsHash.copy().update(filename).update(source).digest('hex'), CACHE);
  try {
    return JSON.parse(await readFile(saved, 'utf8'));
  } catch {
    const compiled = await compile(source, filename);
    mkdirSync(CACHE, {recursive: true});
    writeFileSync(saved, JSON.stringify(compiled));
    return compiled;
  }
};

/**
 * Animations learn what they depend on from the worklets Babel plugin, and silently do nothing
 * without it. Babel is slow, so it sees only the files that hold a worklet, and each of them once.
 */
export const worklets = (): Plugin => ({
  name: 'turnwell:worklets',
  transform: {
    filter: {id: {include: SOURCE_FILE, exclude: OTHER_LIBRARY}, code: HAS_WORKLET},
    handler: compileOnce,
  },
});
