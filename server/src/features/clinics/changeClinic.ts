import {eq} from 'drizzle-orm';

import {
  type ClinicChangeInput,
  queueSettingFields,
} from '../../../../contract/schemas/clinicSettings';
import {toTeam, toWaitingRoom} from '../../shared/events/audiences';
import type {TeamCall} from '../../shared/http/call';
import {accessDenied} from '../../shared/refusals/Refusal';
import {toStoredPhone} from '../../shared/refusals/toStoredPhone';
import {readClinic} from '../accounts/readClinic';
import {countryChanging} from './hooks';
import {requireTimezone} from './requireTimezone';
import {clinics} from './tables';

export const changeClinic = async (call: TeamCall, change: ClinicChangeInput) => {
  const {clinicId, clinic: before, isAdmin} = call.actor;
  const everyone = [toTeam(clinicId), toWaitingRoom(clinicId)];
  const fields = Object.keys(change);
  if (!isAdmin && !fields.every(field => field in queueSettingFields)) {
    throw accessDenied();
  }
  if (change.timezone) {
    requireTimezone(change.timezone);
  }
  if (change.country) {
    await countryChanging.run(call, {country: change.country});
  }
  if (fields.length > 0) {
    const phone =
      change.phone === undefined
        ? undefined
        : toStoredPhone(change.phone, change.country ?? before.country);
    await call.unscopedDb
      .update(clinics)
      .set({...change, phone})
      .where(eq(clinics.id, clinicId));
    call.audit('clinic.edited', {id: clinicId}, fields.join(', '));
    call.emit('clinic.changed', clinicId, ...everyone);
  }
  const clinic = await readClinic(call, clinicId);
  if (clinic.avgConsultMin !== before.avgConsultMin) {
    // Every estimated wait has just changed.
    clinic.doctors.forEach(({id}) => call.emit('waitlist.changed', id, ...everyone));
  }
  return clinic;
};
