import {and, desc, eq, getTableColumns, type Placeholder, sql, type SQL} from 'drizzle-orm';

import type {VisitQuery} from '../../../../contract/schemas/visits';
import {prepared} from '../../shared/access/prepared';
import {isPastCursor, newestFirst, type PageValues, toPage} from '../../shared/database/paging';
import type {Params} from '../../shared/database/statements';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {members} from '../accounts/tables';
import {letters} from '../letters/tables';
import {readPatientRows} from '../patients/readPatientRows';
import {patients} from '../patients/tables';
import {visits} from './tables';

const WITH_NAMES = {
  ...getTableColumns(visits),
  doctorName: sql<string>`(select display_name from ${members} where id = visits.doctor_id)`,
  patientName: sql<string>`(select name from ${patients} where id = visits.patient_id)`,
  hasLetters: sql<boolean>`(select true from ${letters} where visit_id = visits.id limit 1) is true`,
};

const preparePage = (isListed: (id: Placeholder) => SQL) =>
  prepared((scope, page: Params<PageValues & {id: string}>) =>
    scope
      .select(
        visits,
        and(isListed(page.id), isPastCursor(visits.createdAt, visits.id, page)),
        WITH_NAMES,
      )
      .orderBy(desc(visits.createdAt), desc(visits.id))
      .limit(page.fetchCount),
  );

const selectOfPatient = preparePage(id => eq(visits.patientId, id));
const selectOpenOfDoctor = preparePage(
  id => sql`${visits.doctorId} = ${id} and ${visits.status} = 'open'`,
);

export const listVisits = async (call: TeamCall, {patientId, ...page}: VisitQuery) => {
  const rows = patientId
    ? await readPatientRows(call, patientId, id =>
        selectOfPatient(call.scope, {id, ...newestFirst(page)}),
      )
    : await selectOpenOfDoctor(call.scope, {id: call.actor.memberId, ...newestFirst(page)});
  return toPage(rows, page.limit, row => [row.createdAt, row.id]);
};

export const readVisit = async ({scope}: TeamCall, id: string) =>
  foundOrDenied(await scope.select(visits, eq(visits.id, id), WITH_NAMES));
