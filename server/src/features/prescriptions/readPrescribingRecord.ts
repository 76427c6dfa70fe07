import {sql} from 'drizzle-orm';

import {
  MAX_COURSE_DAYS,
  type PrescriptionItem,
  type SignedDetails,
} from '../../../../contract/schemas/prescriptions';
import {given, preparedSql} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/route';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {centreLinks, centres} from '../centres/tables';
import {vitals} from '../observations/tables';
import {patients} from '../patients/tables';
import {visits} from '../visits/tables';
import {type PrescriptionRow, prescriptions} from './tables';

export type PrescribingRecord = SignedDetails['patient'] & {
  patientId: string;
  isMerged: boolean;
  recent: {date: string; items: PrescriptionItem[]}[];
  recentCount: number;
  weighing: {weightKg: number; date: string} | null;
  existing: Pick<PrescriptionRow, 'status' | 'visitId'> | null;
  centre: {name: string; type: string} | null;
};

/** Prescriptions young enough to hold a course that still runs. */
export const isRecent = sql`
  sent_at > ${given('at')}::timestamptz - ${sql.raw(`interval '${MAX_COURSE_DAYS + 1} days'`)}`;

// Locking the patient orders this against a change of allergies: one that commits first is read
// here, and one that comes later finds the sent prescription and raises its alert.
const selectRecord = preparedSql<PrescribingRecord>(sql`
  select patient.id as "patientId", patient.merged_into_id is not null as "isMerged",
    patient.name, patient.code, patient.dob, patient.dob_is_estimate as "dobIsEstimate",
    patient.sex, patient.phone, patient.address, patient.language,
    patient.allergies, patient.allergies_asked as "allergiesAsked",
    past.recent, past.count as "recentCount",
    (select json_build_object('weightKg', weight_kg, 'date', date) from ${vitals}
      where patient_id = patient.id and weight_kg is not null
      order by taken_at desc, id desc limit 1) as weighing,
    (select json_build_object('status', status, 'visitId', visit_id)
      from ${prescriptions} where id = ${given('id')}) as existing,
    (select json_build_object('name', centre.name, 'type', centre.type)
      from ${centres} centre join ${centreLinks} link on link.centre_id = centre.id
      where centre.id = ${given('pharmacyId')} and link.clinic_id = visit.clinic_id) as centre
  from ${visits} visit
  join ${patients} patient on patient.id = visit.patient_id
  cross join lateral (
    select count(*)::int, coalesce(
      json_agg(json_build_object('date', signed ->> 'date', 'items', items)) filter (
        where status <> 'cancelled' and jsonb_path_exists(items, '$[*] ? (@.days > $age)',
          jsonb_build_object('age', ${given('today')}::date - (signed ->> 'date')::date))),
      '[]') as recent
    from ${prescriptions} where patient_id = visit.patient_id and ${isRecent}) past
  where visit.id = ${given('visitId')} and visit.doctor_id = ${given('doctorId')}
  for no key update of patient`);

type Subject = {id: string; visitId: string; pharmacyId: string | null; today: string};

/** Everything that saving needs to know, in one round trip. Only the visit's doctor reaches it. */
export const readPrescribingRecord = async ({db, actor, at}: Call<'doctor'>, subject: Subject) =>
  foundOrDenied(await selectRecord(db, {...subject, at, doctorId: actor.memberId}));
