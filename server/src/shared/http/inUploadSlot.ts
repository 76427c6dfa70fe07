import {Refusal} from '../refusals/Refusal';

const MAX_UPLOADS_AT_ONCE = 16;
let uploadCount = 0;

/**
 * Allocates the buffer for an uploaded file, which must not be used after `run` has ended. A
 * resizable buffer goes back to the system at once, where a plain one waits for the collector.
 */
export const inUploadSlot = async (
  maxBytes: number,
  run: (memory: ArrayBuffer) => Promise<Response>,
) => {
  if (uploadCount >= MAX_UPLOADS_AT_ONCE) {
    throw new Refusal(503, 'server_busy');
  }
  const memory = new ArrayBuffer(0, {maxByteLength: maxBytes});
  uploadCount++;
  try {
    return await run(memory);
  } finally {
    uploadCount--;
    memory.resize(0);
  }
};
