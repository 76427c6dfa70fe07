import {randomUUID} from 'node:crypto';
import {inArray, sql} from 'drizzle-orm';

import {clinicScope} from '../../../shared/access/accessScope';
import {toTeam} from '../../../shared/events/audiences';
import type {Work} from '../../../shared/work/work';
import {conditions} from '../../chart/tables';
import {clinics} from '../../clinics/tables';
import {factsChanged} from '../../patients/hooks';
import {lockFacts} from '../../patients/lockFacts';
import {patients} from '../../patients/tables';
import {prescriptions} from '../../prescriptions/tables';
import {conditionsNotIn} from './readConditionCell';

/** Conditions as typed, by patient ID. */
export type ConditionsByPatient = Map<string, string[]>;

const toRows = (patientId: string, texts: string[]) =>
  texts.map(text => ({id: randomUUID(), patientId, text}));

/** A recheck costs several queries, so it is left out for a patient with no prescription. */
const announceCharts = async (work: Work, clinicId: string, ids: string[]) => {
  const scope = clinicScope(work, clinicId);
  await lockFacts(scope, inArray(patients.id, ids));
  const prescribed = await scope
    .select(prescriptions, inArray(prescriptions.patientId, ids), {id: prescriptions.patientId})
    .groupBy(prescriptions.patientId);
  const toRecheck = new Set(prescribed.map(({id}) => id));
  for (const id of ids) {
    if (toRecheck.has(id)) {
      await factsChanged.run(work, {id, clinicId});
    } else {
      work.emit('chart.changed', id, toTeam(clinicId));
    }
  }
};

/** A chart may have changed since the file was read, so it is compared again. */
export const saveConditions = async (
  work: Work,
  clinicId: string,
  ofNewcomers: ConditionsByPatient,
  ofRegistered: ConditionsByPatient,
) => {
  const stored = await clinicScope(work, clinicId).select(
    conditions,
    inArray(conditions.patientId, [...ofRegistered.keys()]),
  );
  const gained = [...ofRegistered].flatMap(([id, texts]) => {
    const known = stored.filter(({patientId}) => patientId === id).map(({text}) => text);
    return toRows(id, conditionsNotIn(texts, known));
  });
  const rows = [...[...ofNewcomers].flatMap(([id, texts]) => toRows(id, texts)), ...gained];

  // One JSON value carries the rows: building a statement for thousands would delay other requests.
  await work.unscopedDb.execute(sql`
    insert into ${conditions} (id, clinic_id, patient_id, text, at, date)
    select added.id, clinic.id, "patientId", text, ${work.at}::timestamptz,
      (${work.at}::timestamptz at time zone clinic.timezone)::date
    from json_to_recordset(${JSON.stringify(rows)}) as added(id uuid, "patientId" uuid, text text),
      ${clinics} clinic
    where clinic.id = ${clinicId}`);

  gained.forEach(row => work.audit('chart.conditionAdded', {...row, clinicId}, row.text));
  if (gained.length > 0) {
    await announceCharts(work, clinicId, [...new Set(gained.map(({patientId}) => patientId))]);
  }
};
