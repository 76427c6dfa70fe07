import {millisecondsInHour} from 'date-fns/constants';

import {rateLimit} from '../../../shared/access/rateLimit';
import type {TeamCall} from '../../../shared/http/call';
import {Refusal} from '../../../shared/refusals/Refusal';

const STALLED_MS = 5000;
const exportingClinics = new Set<string>();

// Each archive adds an audit entry for every prescription and report.
const archivesPerClinic = rateLimit('archive', {max: 10, windowMs: millisecondsInHour});

/** Cuts a download that has stopped reading, but only when another clinic is waiting for its slot. */
const giveWayIfStalled = ({http, services}: TeamCall) => {
  const {outgoing} = http.env;
  let lastSentBytes: number | undefined;
  return setInterval(() => {
    const sentBytes = outgoing.socket?.bytesWritten;
    const isStalled = outgoing.writableNeedDrain && sentBytes === lastSentBytes;
    lastSentBytes = sentBytes;
    if (isStalled && services.archiveSlots.hasWaiting()) {
      outgoing.destroy();
    }
  }, STALLED_MS);
};

/** Gives the function that frees the slot. Only an archive that starts counts against the hourly limit. */
export const takeArchiveSlot = async (call: TeamCall) => {
  const {archiveSlots, tenant} = call.services;
  const {clinicId} = call.actor;
  if (exportingClinics.has(clinicId)) {
    throw new Refusal(409, 'export_running');
  }
  let freeSlot: (() => void) | undefined;
  const watch = giveWayIfStalled(call);
  const release = () => {
    clearInterval(watch);
    exportingClinics.delete(clinicId);
    freeSlot?.();
  };
  exportingClinics.add(clinicId);
  try {
    freeSlot = await archiveSlots.take({tenant, signal: call.http.req.raw.signal});
    await archivesPerClinic.spend(call, clinicId);
    return release;
  } catch (error) {
    release();
    throw error;
  }
};
