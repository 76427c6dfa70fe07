import {and, eq, getTableName, or, type SQL, sql} from 'drizzle-orm';
import type {AnyPgColumn, PgTable} from 'drizzle-orm/pg-core';

import type {EventType} from '../../../../contract/schemas/events';
import {toTeam} from '../../shared/events/audiences';
import type {Work} from '../../shared/work/work';
import {followUps} from '../followUps/tables';
import {patientTexts} from '../notices/tables';
import {orders} from '../orders/tables';
import type {PatientRow} from '../patients/findPatient';
import {prescriptions} from '../prescriptions/tables';
import {waitEntries} from '../queue/tables';
import {reports} from '../reports/tables';
import {visits, vitals} from '../visits/tables';

type Moved = Record<string, string[]>;
type PatientTable = PgTable & Record<'id' | 'patientId', AnyPgColumn>;
type RecordKind = {table: PatientTable; event?: EventType; parent?: [AnyPgColumn, PatientTable]};

/** Everything that belongs to a patient, parents first. */
export const RECORD_KINDS: RecordKind[] = [
  {table: visits, event: 'visit.changed'},
  {table: vitals},
  {table: prescriptions, event: 'prescription.changed', parent: [prescriptions.visitId, visits]},
  {table: orders, event: 'order.changed', parent: [orders.visitId, visits]},
  {table: reports, parent: [reports.orderId, orders]},
  {table: followUps, event: 'followup.changed', parent: [followUps.visitId, visits]},
  {table: waitEntries, event: 'waitlist.changed', parent: [waitEntries.visitId, visits]},
  {table: patientTexts},
];

/** With `only`, moves those rows and whatever has since been added under them, such as a result. */
export const moveRecords = async (work: Work, from: PatientRow, to: PatientRow, only?: Moved) => {
  const moved: Moved = {};
  const isAmong = (column: AnyPgColumn, ids: Moved, table: PgTable): SQL =>
    sql`${column} = any (${sql.param(ids[getTableName(table)] ?? [])}::uuid[])`;

  for (const {table, event, parent} of RECORD_KINDS) {
    const isChosen =
      only && or(isAmong(table.id, only, table), parent && isAmong(parent[0], moved, parent[1]));
    const {rows} = await work.db.execute<{id: string}>(
      sql`update ${table} set patient_id = ${to.id} where ${and(eq(table.patientId, from.id), isChosen)} returning id`,
    );
    moved[getTableName(table)] = rows.map(row => row.id);
    if (event) {
      rows.forEach(row => work.emit(event, row.id, toTeam(to.clinicId)));
    }
  }
  return moved;
};
