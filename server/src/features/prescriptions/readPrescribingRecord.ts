import {type Placeholder, sql} from 'drizzle-orm';

import {MAX_COURSE_DAYS} from '../../../../contract/schemas/prescriptions';
import {preparedSql} from '../../shared/access/prepared';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {hasNoUsers} from '../centres/hasNoUsers';
import {centreLinks, centres} from '../centres/tables';
import {patients} from '../patients/tables';
import {visits} from '../visits/tables';
import {factColumns, type PatientFacts} from './patientFacts';
import {type PrescriptionRow, prescriptions} from './tables';

export type EarlierPrescription = {date: string} & Pick<
  PrescriptionRow,
  'id' | 'status' | 'pharmacyId' | 'items' | 'notSupplied'
>;

export type PrescribingRecord = PatientFacts & {
  patientId: string;
  isStale: boolean;
  /** Those that are running or owed. */
  earlier: EarlierPrescription[];
  recentCount: number;
  existing: Pick<PrescriptionRow, 'status' | 'visitId'> | null;
  centre: {name: string; type: string; hasNoUsers: boolean} | null;
};

/** Prescriptions recent enough for a course to be running still. */
export const isRecent = (at: string | Placeholder) => sql`
  sent_at > ${at}::timestamptz - ${sql.raw(`interval '${MAX_COURSE_DAYS + 1} days'`)}`;

/** Its pharmacy has something left to hand over. */
export const isOwed = sql`(
  pharmacy_id is not null and (status = 'sent' or status = 'dispensed' and not_supplied <> '{}'))`;

type Ids = {id: string; visitId: string; pharmacyId: string | null};
type Values = Ids & Record<'doctorId' | 'today' | 'at', string>;

// Locking the patient orders this against a change of facts, which finds the sent prescription if it
// comes later. One that commits during the wait is missed by the subqueries, and sets `isStale`.
const selectRecord = preparedSql<PrescribingRecord, Values>(
  (scope, params) => sql`
  select patient.id as "patientId",
    patient.xmin <> (select seen.xmin from ${patients} seen where seen.id = visit.patient_id) as "isStale",
    ${factColumns}, past.earlier, past.count as "recentCount",
    (select json_build_object('status', status, 'visitId', visit_id)
      from ${prescriptions} where id = ${params.id}) as existing,
    (select json_build_object('name', centre.name, 'type', centre.type,
        'hasNoUsers', ${hasNoUsers(sql`centre.id`)})
      from ${centres} centre join ${centreLinks} link on link.centre_id = centre.id
      where centre.id = ${params.pharmacyId} and link.clinic_id = visit.clinic_id) as centre
  from ${visits} visit
  join ${patients} patient on patient.id = visit.patient_id
  cross join lateral (
    select (count(*) filter (where ${isRecent(params.at)}))::int, coalesce(
      json_agg(json_build_object('id', id, 'status', status, 'pharmacyId', pharmacy_id,
        'date', signed ->> 'date', 'items', items, 'notSupplied', not_supplied)) filter (
        where ${isOwed} or status <> 'cancelled' and jsonb_path_exists(items, '$[*] ? (@.days > $age)',
          jsonb_build_object('age', ${params.today}::date - (signed ->> 'date')::date))),
      '[]') as earlier
    from ${prescriptions}
    where patient_id = visit.patient_id and (${isRecent(params.at)} or ${isOwed})) past
  where visit.id = ${params.visitId} and visit.doctor_id = ${params.doctorId}
    and ${scope.covers({clinicId: sql`visit.clinic_id`})}
  for no key update of patient`,
);

/** Everything that saving needs to know, in one round trip. Only for the visit's doctor. */
export const readPrescribingRecord = async (
  call: Call<'doctor'>,
  ids: Ids,
): Promise<PrescribingRecord> => {
  const {scope, actor, today, at} = call;
  const values = {...ids, today, at, doctorId: actor.memberId};
  const record = foundOrDenied(await selectRecord(scope, values));
  return record.isStale ? readPrescribingRecord(call, ids) : record;
};
