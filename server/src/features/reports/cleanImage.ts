import {once} from 'node:events';
import {Mutex} from 'async-mutex';

import {forkBeside} from '../../shared/processes/forkBeside';
import {fromOutcome, type Outcome} from '../../shared/processes/outcome';

const GIVE_UP_MS = 60_000;

const askCleaner = async (bytes: Buffer) => {
  const cleaner = forkBeside(import.meta.url, 'imageCleaner', {
    // The picture goes by pipe, since a message would copy it.
    stdio: ['pipe', 'pipe', 'ignore', 'ipc'],
    timeout: GIVE_UP_MS,
  });
  let outcome: Outcome<{isRedrawn: boolean}> | undefined;
  cleaner.once('message', (message: typeof outcome) => (outcome = message));
  cleaner.stdin?.on('error', () => cleaner.kill()).end(bytes);
  const [chunks = [], [status, signal]] = await Promise.all([
    cleaner.stdout?.toArray(),
    once(cleaner, 'close'),
  ]);
  if (status !== 0 || !outcome) {
    throw new Error(`The image cleaner ended with ${signal ?? status}`);
  }
  return fromOutcome(outcome).isRedrawn ? Buffer.concat(chunks) : bytes;
};

const turns = new Mutex();

/**
 * Turns a photo upright and drops its tags. A decoded photo is large and the decoder's threads keep
 * that memory, so photos take turns, each in a process of its own.
 */
export const cleanImage = (bytes: Buffer) => turns.runExclusive(() => askCleaner(bytes));
