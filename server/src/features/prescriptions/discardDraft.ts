import {and, eq} from 'drizzle-orm';

import {toMember} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/route';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {auditPrescription} from './presentPrescription';
import {refuseInState} from './refuseInState';
import {prescriptions} from './tables';

export const discardDraft = async (call: Call<'doctor'>, id: string) => {
  const isOwn = and(eq(prescriptions.id, id), eq(prescriptions.doctorId, call.actor.memberId));
  const row = foundOrDenied(await call.db.select().from(prescriptions).where(isOwn).for('update'));
  if (row.status !== 'draft') {
    return refuseInState(call, row);
  }
  await call.db.delete(prescriptions).where(isOwn);
  auditPrescription(call, 'discarded', row);
  call.emit('prescription.changed', id, toMember(row.doctorId));
  return undefined;
};
