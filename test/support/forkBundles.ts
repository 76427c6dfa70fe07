import {vi} from 'vitest';

// The server's child processes start from the run's bundle, as in production. From source, each
// takes seconds to load.
vi.mock('node:child_process', async importOriginal => {
  const original = await importOriginal();
  const fork = (module, options) => {
    const [, name] = /\/server\/src\/.*\/(\w+)\.ts$/.exec(module) ?? [];
    return name
      ? original.fork(`${process.env.TEST_BUNDLE_FOLDER}/src/${name}.js`, {
          ...options,
          execArgv: options.execArgv.filter(flag => !['--import', 'tsx'].includes(flag)),
        })
      : original.fork(module, options);
  };
  return {...original, fork};
});
