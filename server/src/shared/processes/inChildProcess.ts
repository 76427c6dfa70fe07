import {type ChildProcess, fork, type ForkOptions} from 'node:child_process';
import {on} from 'node:events';
import {extname} from 'node:path';
import {Semaphore} from 'async-mutex';

import {Refusal} from '../refusals/Refusal';
import type {ChildMessage, Task} from './messages';

type Options = Pick<ForkOptions, 'execArgv' | 'env'> & {
  timeoutMs: number;
  concurrency?: number;
  /** Keeps the process for the next call. By default each call gets a new one. */
  isReused?: boolean;
  /** What to throw when the process runs out of time or memory. */
  killedError?: () => Error;
};

type Callbacks = Record<string, (argument: unknown) => unknown>;

/** Calls the task served by the module `name`, which is beside its caller in source and build alike. */
export const inChildProcess = <Served extends Task>(
  callerUrl: string,
  name: string,
  {timeoutMs, concurrency = 1, isReused, killedError, execArgv = [], env}: Options,
) => {
  const slots = new Semaphore(concurrency);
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

  const run = async (input: unknown, callbacks: Callbacks = {}) => {
    const reused = idle.pop();
    const child = reused?.connected ? reused : start();
    const deadline = setTimeout(() => child.kill('SIGKILL'), timeoutMs);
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
      if (isReused) {
        idle.push(child);
      } else {
        child.kill();
      }
    }
  };

  return (...[input, callbacks]: Parameters<Served>) =>
    slots.runExclusive(() => run(input, callbacks));
};
