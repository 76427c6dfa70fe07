import {millisecondsInMinute} from 'date-fns/constants';
import {eq, sql} from 'drizzle-orm';

import {clockTimeAt} from '../../../../contract/rules/hours/sittings';
import {describeTime} from '../../../../contract/rules/paper/pageWords';
import {clinicScope} from '../../shared/access/accessScope';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import {later} from '../../shared/time/later';
import type {Work} from '../../shared/work/work';
import {members} from '../accounts/tables';
import {clinics} from '../clinics/tables';
import {readHours} from '../hours/readHours';
import {patientTexts} from '../notices/tables';
import {textPatient} from '../notices/textPatient';
import {patients} from '../patients/tables';
import {findSittingStarts, nextAvailable} from './availability';
import type {TokenKeys} from './entries';

const LIFETIME_MS = 10 * millisecondsInMinute;

/** The patient joined from home, has a sign-in or had their token texted. Others are in the room. */
export const MAY_WAIT_ELSEWHERE = sql<boolean>`(wait_entries.arrived_at is null
  or exists (
    select from ${members} link where link.patient_id = wait_entries.patient_id and link.is_active)
  or exists (select from ${patientTexts} sent where sent.subject_id = wait_entries.id))`;

export const textTurnNear = async (work: Work, entry: TokenKeys) => {
  const {id: subjectId, clinicId, patientId, doctorId, token} = entry;
  const {patient, clinic, awayUntil} = foundOrDenied(
    await clinicScope(work, clinicId)
      .select(patients, eq(patients.id, patientId), {
        patient: patients,
        clinic: {
          id: clinics.id,
          name: clinics.name,
          timezone: clinics.timezone,
          hasHours: clinics.hasHours,
        },
        awayUntil: members.awayUntil,
      })
      .innerJoin(clinics, eq(clinics.id, patients.clinicId))
      .innerJoin(members, eq(members.id, doctorId)),
  );
  const {today, utcOffsetMin} = clinicDay(clinic.timezone, work.now);
  const hours = clinic.hasHours ? await readHours(work, clinicId, today) : [];
  const sittingStart = (await findSittingStarts(work, clinic, hours)).get(doctorId);
  const availableAt = nextAvailable(awayUntil, sittingStart);

  const text = {patient, subjectId, expiresAt: later(work.now, LIFETIME_MS)};
  const values = {clinic: clinic.name, token};
  if (availableAt && availableAt > later(work.now, LIFETIME_MS)) {
    const time = describeTime(clockTimeAt(availableAt, utcOffsetMin).time);
    return textPatient(work, {...text, template: 'turnNearLater', values: {...values, time}});
  }
  return textPatient(work, {...text, template: 'turnNear', values});
};
