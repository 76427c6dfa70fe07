import {millisecondsInMinute} from 'date-fns/constants';
import {eq, sql} from 'drizzle-orm';

import {clinicScope} from '../../shared/access/accessScope';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {later} from '../../shared/time/later';
import type {Work} from '../../shared/work/work';
import {members} from '../accounts/tables';
import {clinics} from '../clinics/tables';
import {patientTexts} from '../notices/tables';
import {textPatient} from '../notices/textPatient';
import {patients} from '../patients/tables';
import type {TokenKeys} from './entries';

const LIFETIME_MS = 10 * millisecondsInMinute;

/** The patient joined from home, has a sign-in or had their token texted. Others are in the room. */
export const MAY_WAIT_ELSEWHERE = sql<boolean>`(wait_entries.arrived_at is null
  or exists (
    select from ${members} link where link.patient_id = wait_entries.patient_id and link.is_active)
  or exists (select from ${patientTexts} sent where sent.subject_id = wait_entries.id))`;

export const textTurnNear = async (work: Work, {id, clinicId, patientId, token}: TokenKeys) => {
  const {patient, clinic} = foundOrDenied(
    await clinicScope(work, clinicId)
      .select(patients, eq(patients.id, patientId), {patient: patients, clinic: clinics.name})
      .innerJoin(clinics, eq(clinics.id, patients.clinicId)),
  );
  await textPatient(work, {
    patient,
    subjectId: id,
    template: 'turnNear',
    values: {clinic, token},
    expiresAt: later(work.now, LIFETIME_MS),
  });
};
