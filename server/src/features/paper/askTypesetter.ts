import {inChildProcess} from '../../shared/processes/inChildProcess';
import type {createTypesetter} from './createTypesetter';

type Typeset = ReturnType<typeof createTypesetter>;

/** Renders in a child process, since one page takes as long as dozens of other requests. */
export const askTypesetter = inChildProcess<Typeset>(import.meta.url, 'typesetter', {
  timeoutMs: 30_000,
  isReused: true,
  execArgv: ['--optimize-for-size', '--v8-pool-size=1'],
  env: {
    ...process.env,
    // By default glibc raises this threshold and then keeps the memory that a page has freed.
    MALLOC_MMAP_THRESHOLD_: String(128 * 1024),
    // More threads draw a page no sooner, and each keeps memory of its own.
    MALLOC_ARENA_MAX: '1',
    RAYON_NUM_THREADS: '1',
  },
});
