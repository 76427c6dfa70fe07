import {fork, type ForkOptions} from 'node:child_process';
import {extname} from 'node:path';

/** Starts the module `name`, which lies beside its caller both as source and in the build. */
export const forkBeside = (callerUrl: string, name: string, options: ForkOptions = {}) => {
  const extension = extname(callerUrl);
  const loader = extension === '.ts' ? ['--import', 'tsx'] : [];
  return fork(new URL(`./${name}${extension}`, callerUrl), {
    serialization: 'advanced',
    stdio: 'ignore',
    ...options,
    execArgv: [...loader, ...(options.execArgv ?? [])],
  });
};
