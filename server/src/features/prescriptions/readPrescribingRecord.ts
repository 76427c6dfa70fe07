import {type Placeholder, sql} from 'drizzle-orm';

import {preparedSql} from '../../shared/access/prepared';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {hasNoUsers} from '../centres/hasNoUsers';
import {centreLinks, centres} from '../centres/tables';
import {type CheckedChart, checkedChartColumns} from '../chart/chartColumns';
import {patients} from '../patients/tables';
import {visits} from '../visits/tables';
import {factColumns, type PatientFacts} from './patientFacts';
import {type PrescriptionRow, prescriptions} from './tables';

export type PrescribingRecord = PatientFacts &
  CheckedChart & {
    patientId: string;
    isStale: boolean;
    recentCount: number;
    existing: Pick<PrescriptionRow, 'status' | 'visitId'> | null;
    centre: {name: string; type: string; hasNoUsers: boolean} | null;
  };

/** Counting these before and after shows whether another was sent in between. */
export const isRecent = (at: Placeholder) => sql`sent_at > ${at}::timestamptz - interval '1 day'`;

type Ids = {id: string; visitId: string; pharmacyId: string | null};
type Values = Ids & Record<'doctorId' | 'at', string>;

// Locking the patient orders this against a change of facts, which finds the sent prescription if it
// comes later. One that commits during the wait is missed by the subqueries, and sets `isStale`.
const selectRecord = preparedSql<PrescribingRecord, Values>(
  (scope, params) => sql`
  select patient.id as "patientId",
    patient.xmin <> (select seen.xmin from ${patients} seen where seen.id = visit.patient_id) as "isStale",
    ${factColumns}, ${checkedChartColumns(params.at)},
    json_build_object('text', visit.diagnosis, 'date', visit.date) as diagnosis,
    (select count(*)::int from ${prescriptions}
      where patient_id = patient.id and ${isRecent(params.at)}) as "recentCount",
    (select json_build_object('status', status, 'visitId', visit_id)
      from ${prescriptions} where id = ${params.id}) as existing,
    (select json_build_object('name', centre.name, 'type', centre.type,
        'hasNoUsers', ${hasNoUsers(sql`centre.id`)})
      from ${centres} centre join ${centreLinks} link on link.centre_id = centre.id
      where centre.id = ${params.pharmacyId} and link.clinic_id = visit.clinic_id) as centre
  from ${visits} visit
  join ${patients} patient on patient.id = visit.patient_id
  where visit.id = ${params.visitId} and visit.doctor_id = ${params.doctorId}
    and ${scope.covers({clinicId: sql`visit.clinic_id`})}
  for no key update of patient`,
);

/** Everything that saving needs to know, in one round trip. Only for the visit's doctor. */
export const readPrescribingRecord = async (
  call: Call<'doctor'>,
  ids: Ids,
): Promise<PrescribingRecord> => {
  const {scope, actor, at} = call;
  const values = {...ids, at, doctorId: actor.memberId};
  const record = foundOrDenied(await selectRecord(scope, values));
  return record.isStale ? readPrescribingRecord(call, ids) : record;
};
