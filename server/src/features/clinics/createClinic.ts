import {randomUUID} from 'node:crypto';

import type {NewClinicInput} from '../../../../contract/schemas/clinicSettings';
import type {Work} from '../../shared/work/work';
import {sendInvite} from '../accounts/invites/sendInvite';
import {requireTimezone} from './requireTimezone';
import {clinics} from './tables';

/** Makes an empty clinic and mails its owner the admin invite, whose link it returns. */
export const createClinic = async (
  work: Work,
  {ownerEmail, ownerRole, ...profile}: NewClinicInput,
) => {
  requireTimezone(profile.timezone);
  const clinicId = randomUUID();
  await work.unscopedDb.insert(clinics).values({...profile, id: clinicId, createdAt: work.at});
  work.audit('clinic.created', {id: clinicId, clinicId});
  const {link} = await sendInvite(work, {
    clinicId,
    email: ownerEmail,
    role: ownerRole,
    isAdmin: true,
  });
  return link;
};
