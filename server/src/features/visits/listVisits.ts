import {and, desc, eq, getTableColumns, type SQL, sql} from 'drizzle-orm';

import type {VisitQuery} from '../../../../contract/schemas/visits';
import type {TeamRole} from '../../shared/access/actor';
import {preparedInReach} from '../../shared/access/reach';
import type {Database} from '../../shared/database/connect';
import {isPastCursor, newestFirst, toPage} from '../../shared/database/paging';
import {given} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {members} from '../accounts/tables';
import {patients} from '../patients/tables';
import {readPatientRows} from './readPatientRows';
import {visits} from './tables';

const withNames = (db: Database) =>
  db
    .select({
      ...getTableColumns(visits),
      doctorName: sql<string>`(select display_name from ${members} where id = visits.doctor_id)`,
      patientName: sql<string>`(select name from ${patients} where id = visits.patient_id)`,
    })
    .from(visits);

const pageWhere = (condition: SQL) =>
  preparedInReach((db, inReach) =>
    withNames(db)
      .where(and(condition, inReach(visits), isPastCursor(visits.createdAt, visits.id)))
      .orderBy(desc(visits.createdAt), desc(visits.id))
      .limit(sql.placeholder('fetchCount')),
  );

const selectOfPatient = pageWhere(eq(visits.patientId, given('patientId')));
const selectOpen = pageWhere(
  sql`${visits.doctorId} = ${given('doctorId')} and ${visits.status} = 'open'`,
);
const selectOne = preparedInReach((db, inReach) =>
  withNames(db).where(and(eq(visits.id, given('id')), inReach(visits))),
);

export const listVisits = async (call: Call<TeamRole>, {patientId, ...page}: VisitQuery) => {
  const rows = patientId
    ? await readPatientRows(call, patientId, id =>
        selectOfPatient(call, {patientId: id, ...newestFirst(page)}),
      )
    : await selectOpen(call, {doctorId: call.actor.memberId, ...newestFirst(page)});
  return toPage(rows, page.limit, row => [row.createdAt, row.id]);
};

export const readVisit = async (call: Call<TeamRole>, id: string) =>
  foundOrDenied(await selectOne(call, {id}));
