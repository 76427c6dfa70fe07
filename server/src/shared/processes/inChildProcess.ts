import {type ChildProcess, fork, type ForkOptions} from 'node:child_process';
import {on} from 'node:events';
import {extname} from 'node:path';

import {type Claim, createFairShare} from '../fairness/fairShare';
import {Refusal} from '../refusals/Refusal';
import type {ChildMessage, Task} from './messages';

type Options = Pick<ForkOptions, 'execArgv' | 'env'> & {
  timeoutMs: number;
  /** Two by default, of which a tenant gets one. */
  concurrency?: number;
  /** Keeps the process for the next call. By default each call gets a new one. */
  isReused?: boolean;
  /** What to throw when the process runs out of time or memory, or the claim's signal ends it. */
  killedError?: () => Error;
};

type Callbacks = Record<string, (argument: unknown) => unknown>;

// A call outwaits one that runs to its time limit.
const EXTRA_WAIT_MS = 10_000;

/** Calls the task served by the module `name`, which is beside its caller in source and build alike. */
export const inChildProcess = <Served extends Task>(
  callerUrl: string,
  name: string,
  {timeoutMs, concurrency = 2, isReused, killedError, execArgv = [], env}: Options,
) => {
  const slots = createFairShare({capacity: concurrency, maxWaitMs: timeoutMs + EXTRA_WAIT_MS});
  const idle: ChildProcess[] = [];

  const start = () => {
    const extension = extname(callerUrl);
    const child = fork(new URL(`./${name}${extension}`, callerUrl), {
      serialization: 'advanced',
      stdio: 'ignore',
      env,
      execArgv: extension === '.ts' ? ['--import', 'tsx', ...execArgv] : execArgv,
    });
    // An idle child must neither keep the server running nor crash it.
    child.on('error', () => {}).unref();
    child.channel?.unref();
    return child;
  };

  const run = async ({signal}: Claim, input: unknown, callbacks: Callbacks = {}) => {
    const reused = idle.pop();
    const child = reused?.connected ? reused : start();
    const kill = () => child.kill('SIGKILL');
    const deadline = setTimeout(kill, timeoutMs);
    signal?.addEventListener('abort', kill);
    try {
      child.send({input, callbackNames: Object.keys(callbacks)});
      const inbox = on(child, 'message', {close: ['exit']}) as AsyncIterable<[ChildMessage]>;
      for await (const [message] of inbox) {
        if ('result' in message) {
          return message.result as Awaited<ReturnType<Served>>;
        }
        if ('error' in message) {
          throw message.error;
        }
        if ('refusal' in message) {
          const {status, code, values} = message.refusal;
          throw new Refusal(status, code, {field: 'file', values});
        }
        child.send({result: await callbacks[message.callback]?.(message.argument)});
      }
      throw child.signalCode && killedError
        ? killedError()
        : new Error(`${name} ended with ${child.signalCode ?? child.exitCode}`);
    } finally {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', kill);
      if (isReused) {
        idle.push(child);
      } else {
        child.kill();
      }
    }
  };

  return (claim: Claim, ...[input, callbacks]: Parameters<Served>) =>
    slots.run(claim, () => run(claim, input, callbacks));
};
