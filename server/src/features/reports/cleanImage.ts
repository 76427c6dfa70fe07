import type {Tenant} from '../../shared/fairness/tenant';
import {inChildProcess} from '../../shared/processes/inChildProcess';
import type {redrawImage} from './redrawImage';

// A decoded photo is large and the decoder's threads keep that memory, so each gets a new process.
const redrawInChild = inChildProcess<typeof redrawImage>(import.meta.url, 'imageCleaner', {
  timeoutMs: 60_000,
});

/** Turns a photo upright and drops its tags. */
export const cleanImage = async (tenant: Tenant, bytes: Buffer) =>
  (await redrawInChild({tenant}, bytes)) ?? bytes;
