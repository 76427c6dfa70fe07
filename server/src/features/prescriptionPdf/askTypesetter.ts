import {once} from 'node:events';
import {Mutex} from 'async-mutex';

import {forkBeside} from '../../shared/processes/forkBeside';
import type {TypesetterAnswer} from './typesetter';

const GIVE_UP_MS = 30_000;

const start = () => {
  const child = forkBeside(import.meta.url, 'typesetter', {
    execArgv: ['--optimize-for-size'],
    // Left to itself, glibc raises this threshold and then keeps the blocks that a page has freed.
    env: {...process.env, MALLOC_MMAP_THRESHOLD_: String(128 * 1024)},
  });
  const ended = new AbortController();
  child.on('exit', () => ended.abort()).on('error', () => ended.abort());
  // It ends when the server does, and must not keep the server from ending.
  child.unref();
  child.channel?.unref();
  return {child, signal: ended.signal};
};

const turns = new Mutex();
let typesetter: ReturnType<typeof start> | undefined;

/** Draws in a process of its own, since one page takes as long as dozens of other requests. */
export const askTypesetter = (sheet: object) =>
  turns.runExclusive(async () => {
    if (!typesetter || typesetter.signal.aborted) {
      typesetter = start();
    }
    const {child, signal} = typesetter;
    const deadline = setTimeout(() => child.kill('SIGKILL'), GIVE_UP_MS);
    child.send(sheet);
    const [answer] = (await once(child, 'message', {signal}).finally(() =>
      clearTimeout(deadline),
    )) as [TypesetterAnswer];
    if ('fault' in answer) {
      throw answer.fault;
    }
    return answer.pdf;
  });
