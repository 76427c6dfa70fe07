import {createFairShare} from '../fairness/fairShare';
import type {Tenant} from '../fairness/tenant';
import type {Http} from './call';

const MIB = 1024 ** 2;

// An upload that waits is not read, so it takes no memory.
const uploadMemory = createFairShare({capacity: 200 * MIB, maxWaiting: 16});
const SMALLEST_SLOT_BYTES = 2 * MIB;

/**
 * Allocates the buffer for an uploaded file, which must not be used after `run` has ended. A
 * resizable buffer goes back to the system at once, where a plain one waits for the collector.
 */
export const inUploadSlot = (
  tenant: Tenant,
  http: Http,
  maxBytes: number,
  run: (memory: ArrayBuffer) => Promise<Response>,
) => {
  const declaredBytes = Number(http.env.incoming.headers['content-length'] ?? maxBytes);
  const weight = Math.max(SMALLEST_SLOT_BYTES, Math.min(declaredBytes, maxBytes));
  return uploadMemory.run({tenant, weight}, async () => {
    const memory = new ArrayBuffer(0, {maxByteLength: maxBytes});
    try {
      return await run(memory);
    } finally {
      memory.resize(0);
    }
  });
};
