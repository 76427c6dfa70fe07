import {and, desc, eq, getTableColumns, isNull, type SQL} from 'drizzle-orm';

import type {TeamRole} from '../../shared/access/actor';
import {reach} from '../../shared/access/reach';
import type {Call} from '../../shared/http/call';
import {findPatient} from '../patients/findPatient';
import {patients} from '../patients/tables';
import {patientMerges} from './tables';

export const selectMerges = ({db, actor}: Call<TeamRole>, where: SQL | undefined) =>
  db
    .select({...getTableColumns(patientMerges), duplicate: patients})
    .from(patientMerges)
    .innerJoin(patients, eq(patients.id, patientMerges.duplicateId))
    .where(and(where, reach(actor, patientMerges)))
    .orderBy(desc(patients.revision));

/** The merges into this patient that still stand, newest first. */
export const listMerges = async (call: Call<TeamRole>, patientId: string) => {
  const {id} = await findPatient(call, patientId);
  const items = await selectMerges(
    call,
    and(eq(patientMerges.keptId, id), isNull(patientMerges.undoneAt)),
  );
  return {items, nextCursor: null};
};
