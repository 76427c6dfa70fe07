import {clockTimeAt, mayJoinFromHome} from '../../../../contract/rules/hours/sittings';
import type {ClinicCall} from '../../shared/http/call';
import {Refusal} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import {readHours} from '../hours/readHours';

/** Where a doctor has hours or leave, a patient joins from home only for a sitting. */
export const requireSitting = async (call: ClinicCall, doctorId: string) => {
  const {clinicId, clinic} = call.actor;
  if (!clinic.hasHours) {
    return;
  }
  const now = clockTimeAt(call.now, clinicDay(clinic.timezone, call.now).utcOffsetMin);
  const hours = await readHours(call, clinicId, now.date);
  if (!mayJoinFromHome(hours.get(doctorId), now)) {
    throw new Refusal(409, 'no_sitting_now');
  }
};
