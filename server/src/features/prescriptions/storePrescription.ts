import {sql} from 'drizzle-orm';

import {preparedSql} from '../../shared/access/prepared';
import type {Call} from '../../shared/http/call';
import type {MedicineList} from '../chart/medicineLists';
import {medicineLists} from '../chart/tables';
import {doctorDoses} from '../groups/tables';
import {isRecent} from './readPrescribingRecord';
import {type PrescriptionRow, prescriptions} from './tables';

type Extras = {recentCount: number; sentStarterIds: string[]};
type JsonField = 'items' | 'signed' | 'confirmedWarnings' | 'heldWarnings';
type Values = Omit<PrescriptionRow, JsonField> &
  Record<JsonField | keyof MedicineList, string | null> &
  Extras;

const upsert = preparedSql<{createdAt: string}, Values>(
  (scope, params) => sql`
  with stored as (
    insert into ${prescriptions} (id, clinic_id, visit_id, patient_id, doctor_id, pharmacy_id, items,
      status, signed, confirmed_warnings, held_warnings, settled_keys, group_ids, created_at, sent_at)
    select ${params.id}, ${scope.access.clinicId}, ${params.visitId}, ${params.patientId},
      ${params.doctorId}, ${params.pharmacyId}, ${params.items}, ${params.status},
      ${params.signed}, ${params.confirmedWarnings}, ${params.heldWarnings},
      ${params.settledKeys}, ${params.groupIds}, ${params.createdAt}, ${params.sentAt}
    where ${params.recentCount} = (
      select count(*) from ${prescriptions}
      where patient_id = ${params.patientId} and ${scope.covers(prescriptions)} and ${isRecent(params.createdAt)})
    on conflict (id) do update set pharmacy_id = excluded.pharmacy_id, items = excluded.items,
      status = excluded.status, signed = excluded.signed, sent_at = excluded.sent_at,
      confirmed_warnings = excluded.confirmed_warnings, held_warnings = excluded.held_warnings,
      settled_keys = excluded.settled_keys, group_ids = excluded.group_ids
    where prescriptions.status = 'draft' and prescriptions.visit_id = excluded.visit_id
    returning clinic_id, patient_id, doctor_id, status, created_at
  ), listed as (
    insert into ${medicineLists} (patient_id, clinic_id, summary, last_days, supply_ends, supply_ends_on)
    select patient_id, clinic_id, ${params.summary}, ${params.lastDays},
      ${params.supplyEnds}, ${params.supplyEndsOn}
    from stored where status = 'sent'
    on conflict (patient_id) do update set summary = excluded.summary,
      last_days = excluded.last_days, supply_ends = excluded.supply_ends,
      supply_ends_on = excluded.supply_ends_on
  ), remembered as (
    insert into ${doctorDoses} (clinic_id, doctor_id, medicine_id, has_sent_starter)
    select distinct clinic_id, doctor_id, sent.id, true
    from stored, unnest(${params.sentStarterIds}::uuid[]) sent(id)
    where not exists (
      select from ${doctorDoses} known
      where known.doctor_id = stored.doctor_id and known.medicine_id = sent.id and has_sent_starter)
    on conflict (doctor_id, medicine_id) do update set has_sent_starter = true
  )
  select created_at as "createdAt" from stored`,
);

/** Null if this or another of the patient's prescriptions was sent since the record was read. */
export const storePrescription = async (
  {scope}: Call,
  row: PrescriptionRow & {list?: MedicineList},
  extras: Extras,
): Promise<PrescriptionRow | null> => {
  const {list} = row;
  const values = Object.assign({}, row, extras, {
    items: JSON.stringify(row.items),
    signed: row.signed && JSON.stringify(row.signed),
    confirmedWarnings: JSON.stringify(row.confirmedWarnings),
    heldWarnings: JSON.stringify(row.heldWarnings),
    summary: JSON.stringify(list?.summary ?? null),
    lastDays: JSON.stringify(list?.lastDays ?? {}),
    supplyEnds: JSON.stringify(list?.supplyEnds ?? {}),
    supplyEndsOn: list?.supplyEndsOn ?? null,
  });
  const [stored] = await upsert(scope, values);
  return stored ? {...row, ...stored} : null;
};
