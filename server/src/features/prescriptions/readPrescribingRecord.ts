import {type Placeholder, sql} from 'drizzle-orm';

import {
  MAX_COURSE_DAYS,
  type PrescriptionItem,
  type SignedDetails,
} from '../../../../contract/schemas/prescriptions';
import {preparedSql} from '../../shared/access/prepared';
import type {Call} from '../../shared/http/call';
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

/** Prescriptions recent enough for a course to be running still. */
export const isRecent = (at: string | Placeholder) => sql`
  sent_at > ${at}::timestamptz - ${sql.raw(`interval '${MAX_COURSE_DAYS + 1} days'`)}`;

type Ids = {id: string; visitId: string; pharmacyId: string | null};
type Values = Ids & Record<'doctorId' | 'today' | 'at', string>;

// Locking the patient orders this against a change of allergies: one that commits first is read
// here, and one that comes later finds the sent prescription and raises its alert.
const selectRecord = preparedSql<PrescribingRecord, Values>(
  (scope, params) => sql`
  select patient.id as "patientId", patient.merged_into_id is not null as "isMerged",
    patient.name, patient.code, patient.dob, patient.dob_is_estimate as "dobIsEstimate",
    patient.sex, patient.phone, patient.address, patient.language,
    patient.allergies, patient.allergies_asked as "allergiesAsked",
    past.recent, past.count as "recentCount",
    (select json_build_object('weightKg', weight_kg, 'date', date) from ${vitals}
      where patient_id = patient.id and weight_kg is not null
      order by taken_at desc, id desc limit 1) as weighing,
    (select json_build_object('status', status, 'visitId', visit_id)
      from ${prescriptions} where id = ${params.id}) as existing,
    (select json_build_object('name', centre.name, 'type', centre.type)
      from ${centres} centre join ${centreLinks} link on link.centre_id = centre.id
      where centre.id = ${params.pharmacyId} and link.clinic_id = visit.clinic_id) as centre
  from ${visits} visit
  join ${patients} patient on patient.id = visit.patient_id
  cross join lateral (
    select count(*)::int, coalesce(
      json_agg(json_build_object('date', signed ->> 'date', 'items', items)) filter (
        where status <> 'cancelled' and jsonb_path_exists(items, '$[*] ? (@.days > $age)',
          jsonb_build_object('age', ${params.today}::date - (signed ->> 'date')::date))),
      '[]') as recent
    from ${prescriptions} where patient_id = visit.patient_id and ${isRecent(params.at)}) past
  where visit.id = ${params.visitId} and visit.doctor_id = ${params.doctorId}
    and ${scope.covers({clinicId: sql`visit.clinic_id`})}
  for no key update of patient`,
);

/** Everything that saving needs to know, in one round trip. Only for the visit's doctor. */
export const readPrescribingRecord = async ({scope, actor, today, at}: Call<'doctor'>, ids: Ids) =>
  foundOrDenied(await selectRecord(scope, {...ids, today, at, doctorId: actor.memberId}));
