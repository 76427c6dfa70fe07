import {and, desc, eq, getTableColumns, isNull, sql, type SQL} from 'drizzle-orm';

import type {AccessScope} from '../../shared/access/accessScope';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {findPatient} from '../patients/findPatient';
import {patients} from '../patients/tables';
import {patientMerges} from './tables';

const selectMerges = ({scope}: TeamCall, where: SQL | undefined) =>
  scope
    .select(patientMerges, where, {...getTableColumns(patientMerges), duplicate: patients})
    .innerJoin(patients, eq(patients.id, patientMerges.duplicateId))
    .orderBy(desc(patients.revision));

export const findMerge = async (call: TeamCall, id: string) =>
  foundOrDenied(await selectMerges(call, eq(patientMerges.id, id)));

/** The merges into this patient that have not been undone, newest first. */
export const listMerges = async (call: TeamCall, patientId: string) => {
  const {id} = await findPatient(call, patientId);
  const items = await selectMerges(
    call,
    and(eq(patientMerges.keptId, id), isNull(patientMerges.undoneAt)),
  );
  return {items, nextCursor: null};
};

/** The patient's ID and those merged into it, which append-only tables still name. */
export const listMergedIds = async ({scope}: {scope: AccessScope}, patientId: string) => {
  const patient = await findPatient({scope}, patientId);
  const {rows} = await scope.unscopedDb.execute<{id: string}>(sql`
    with recursive same_person(id) as (
      select ${patient.id}::uuid
      union
      select duplicate_id from ${patientMerges} join same_person on kept_id = same_person.id
      where ${scope.covers(patientMerges)} and undone_at is null)
    select id from same_person`);
  return rows.map(({id}) => id);
};
