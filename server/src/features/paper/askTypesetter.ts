import {inChildProcess} from '../../shared/processes/inChildProcess';
import type {createTypesetter} from './createTypesetter';

type Typeset = ReturnType<typeof createTypesetter>;

/** Renders in a child process, since one page takes as long as dozens of other requests. */
export const askTypesetter = inChildProcess<Typeset>(import.meta.url, 'typesetter', {
  timeoutMs: 30_000,
  isReused: true,
  execArgv: ['--optimize-for-size'],
  // By default glibc raises this threshold and then keeps the memory that a page has freed.
  env: {...process.env, MALLOC_MMAP_THRESHOLD_: String(128 * 1024)},
});
