import {and, eq} from 'drizzle-orm';

import {clinicScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import type {ClinicCall} from '../../shared/http/call';
import {closeEntriesBefore} from './closeOvernight';
import {IS_ACTIVE, queueDates} from './entries';
import {waitEntries} from './tables';

export const selectActive = prepared((scope, {doctorId}: Params<{doctorId: string}>) =>
  scope
    .select(waitEntries, and(eq(waitEntries.doctorId, doctorId), IS_ACTIVE))
    .orderBy(waitEntries.orderKey),
);

/** A locked queue's active entries in order, other patients' too. Closes any left from last night. */
export const readActiveEntries = async (call: ClinicCall, doctorId: string) => {
  const {clinicId, clinic} = call.actor;
  const {openFrom} = queueDates(clinic.timezone, call.now);
  const entries = await selectActive(clinicScope(call, clinicId), {doctorId});
  if (entries.some(entry => entry.date < openFrom)) {
    await closeEntriesBefore(call, openFrom, {clinicId, doctorId});
  }
  return entries.filter(entry => entry.date >= openFrom);
};
