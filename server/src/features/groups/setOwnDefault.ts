import type {TypedDirections} from '../../../../contract/schemas/prescriptions';
import {toMember} from '../../shared/events/audiences';
import type {Call} from '../../shared/http/call';
import {lookUpMedicines} from '../medicines/lookUpMedicines';
import {requireMedicines} from '../prescriptions/requireMedicines';
import {doctorDoses} from './tables';

/** Null goes back to the medicine's own default. */
export const setOwnDefault = async (
  call: Call<'doctor'>,
  medicineId: string,
  ownDefault: TypedDirections | null,
) => {
  const doctorId = call.actor.memberId;
  requireMedicines([{medicineId}], await lookUpMedicines(call.scope, [medicineId]));
  await call.scope.insert(doctorDoses, {doctorId, medicineId, ownDefault}).onConflictDoUpdate({
    target: [doctorDoses.doctorId, doctorDoses.medicineId],
    set: {ownDefault},
  });
  call.emit('group.changed', medicineId, toMember(doctorId));
};
