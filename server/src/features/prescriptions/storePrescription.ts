import {sql} from 'drizzle-orm';

import {given, preparedSql} from '../../shared/database/prepared';
import type {Work} from '../../shared/work/work';
import {doctorDoses} from '../groups/tables';
import {isRecent} from './readPrescribingRecord';
import {type PrescriptionRow, prescriptions} from './tables';

const upsert = preparedSql<{createdAt: string}>(sql`
  with stored as (
    insert into ${prescriptions} (id, clinic_id, visit_id, patient_id, doctor_id, pharmacy_id, items,
      status, signed, confirmed_warnings, held_warnings, group_ids, created_at, sent_at)
    select ${given('id')}, ${given('clinicId')}, ${given('visitId')}, ${given('patientId')},
      ${given('doctorId')}, ${given('pharmacyId')}, ${given('items')}, ${given('status')},
      ${given('signed')}, ${given('confirmedWarnings')}, ${given('heldWarnings')},
      ${given('groupIds')}, ${given('at')}, ${given('sentAt')}
    where ${given('recentCount')} = (
      select count(*) from ${prescriptions} where patient_id = ${given('patientId')} and ${isRecent})
    on conflict (id) do update set pharmacy_id = excluded.pharmacy_id, items = excluded.items,
      status = excluded.status, signed = excluded.signed, sent_at = excluded.sent_at,
      confirmed_warnings = excluded.confirmed_warnings, held_warnings = excluded.held_warnings,
      group_ids = excluded.group_ids
    where prescriptions.status = 'draft' and prescriptions.visit_id = excluded.visit_id
    returning clinic_id, doctor_id, created_at
  ), remembered as (
    insert into ${doctorDoses} (clinic_id, doctor_id, medicine_id, has_sent_starter)
    select distinct clinic_id, doctor_id, sent.id, true
    from stored, unnest(${given('sentStarterIds')}::uuid[]) sent(id)
    where not exists (
      select from ${doctorDoses} known
      where known.doctor_id = stored.doctor_id and known.medicine_id = sent.id and has_sent_starter)
    on conflict (doctor_id, medicine_id) do update set has_sent_starter = true
  )
  select created_at as "createdAt" from stored`);

type Beside = {recentCount: number; sentStarterIds: string[]};

/** Null if this or another of the patient's prescriptions was sent since the record was read. */
export const storePrescription = async ({db, at}: Work, row: PrescriptionRow, beside: Beside) => {
  const [stored] = await upsert(db, {
    ...row,
    ...beside,
    at,
    items: JSON.stringify(row.items),
    signed: row.signed && JSON.stringify(row.signed),
    confirmedWarnings: JSON.stringify(row.confirmedWarnings),
    heldWarnings: JSON.stringify(row.heldWarnings),
  });
  return stored ? {...row, ...stored} : null;
};
