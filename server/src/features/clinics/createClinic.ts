import {randomUUID} from 'node:crypto';
import {v5 as nameBasedUuid} from 'uuid';

import type {NewClinicInput} from '../../../../contract/schemas/clinicSettings';
import {Refusal} from '../../shared/refusals/Refusal';
import type {Work} from '../../shared/work/work';
import {revokeFirstInvite} from '../accounts/invites/revokeFirstInvite';
import {sendInvite} from '../accounts/invites/sendInvite';
import {requireTimezone} from './requireTimezone';
import {clinics} from './tables';

/** Makes an empty clinic and mails its owner the admin invite, whose link it returns. */
export const createClinic = async (
  work: Work,
  {ownerEmail, ownerRole, signUpKey = randomUUID(), ...profile}: NewClinicInput,
) => {
  requireTimezone(profile.timezone);
  // A hash of the key, so the ID in a misaddressed link does not give the key away.
  const clinicId = nameBasedUuid(signUpKey, nameBasedUuid.URL);
  if (!(await revokeFirstInvite(work, {clinicId}))) {
    throw new Refusal(409, 'clinic_taken');
  }
  await work.unscopedDb
    .insert(clinics)
    .values({...profile, id: clinicId, createdAt: work.at})
    .onConflictDoUpdate({target: clinics.id, set: profile});
  work.audit('clinic.created', {id: clinicId, clinicId});
  const {link} = await sendInvite(work, {
    clinicId,
    email: ownerEmail,
    role: ownerRole,
    isAdmin: true,
  });
  return link;
};
