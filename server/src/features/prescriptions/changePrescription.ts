import type {ChangePrescriptionInput} from '../../../../contract/schemas/prescriptions';
import type {Call} from '../../shared/http/call';
import {accessDenied} from '../../shared/refusals/Refusal';
import {cancelPrescription} from './cancelPrescription';
import {changeSupply} from './changeSupply';

const isByDoctor = (call: Call): call is Call<'doctor'> => call.actor.role === 'doctor';

/** A doctor cancels; the pharmacy dispenses or marks items. */
export const changePrescription = (
  call: Call<'doctor' | 'centre'>,
  id: string,
  change: ChangePrescriptionInput,
) => {
  const isDoctor = isByDoctor(call);
  const hasMarks = Boolean(change.notSupplied ?? change.supplied);
  if (isDoctor !== (change.status === 'cancelled') || (isDoctor && hasMarks)) {
    throw accessDenied();
  }
  return isDoctor ? cancelPrescription(call, id, change) : changeSupply(call, id, change);
};
