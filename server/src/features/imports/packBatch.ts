import {constants, deflateSync, inflateSync} from 'node:zlib';

import type {Batch} from './plan';

/** The server holds every batch until the import starts, and unpacked they are ten times the file. */
export const packBatch = (batch: Batch): Uint8Array =>
  deflateSync(JSON.stringify(batch), {level: constants.Z_BEST_SPEED});

export const unpackBatch = (packed: Uint8Array): Batch => JSON.parse(String(inflateSync(packed)));
