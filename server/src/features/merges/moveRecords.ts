import {and, eq, getTableName, sql} from 'drizzle-orm';

import {toTeam} from '../../shared/events/audiences';
import type {TeamCall} from '../../shared/http/call';
import {keyColumns} from '../../shared/records/recordKind';
import type {PatientRow} from '../patients/tables';

/** Moves all of a patient's records, or those with `onlyIds`. Returns their IDs by table. */
export const moveRecords = async (
  call: TeamCall,
  from: PatientRow,
  to: PatientRow,
  onlyIds?: string[],
) => {
  const moved: Record<string, string[]> = {};
  for (const kind of call.services.recordKinds) {
    const {table, event} = kind;
    if (!table.patientId) {
      continue;
    }
    const isChosen = onlyIds && sql`${table.id} = any (${sql.param(onlyIds)}::uuid[])`;
    const rows = await call.scope
      .update(table, and(eq(table.patientId, from.id), isChosen), {patientId: to.id})
      .returning({id: keyColumns(kind).id});
    moved[getTableName(table)] = rows.map(row => row.id);
    if (event) {
      rows.forEach(row => call.emit(event, row.id, toTeam(to.clinicId)));
    }
  }
  call.emit('record.withdrawn', from.id, toTeam(from.clinicId));
  return moved;
};
