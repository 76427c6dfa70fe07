import {and, eq} from 'drizzle-orm';

import {toMember} from '../../shared/events/audiences';
import {ofPatient} from '../../shared/events/changed';
import type {Call} from '../../shared/http/call';
import {refuseInState} from './refuseInState';
import {prescriptions} from './tables';

export const discardDraft = async (call: Call<'doctor'>, id: string) => {
  const isOwn = and(eq(prescriptions.id, id), eq(prescriptions.doctorId, call.actor.memberId));
  const row = await call.scope.lock(prescriptions, isOwn);
  if (row.status !== 'draft') {
    return refuseInState(call, row);
  }
  await call.scope.delete(prescriptions, isOwn);
  call.audit('prescription.discarded', row);
  call.emit('prescription.changed', ofPatient(row), toMember(row.doctorId));
  return undefined;
};
