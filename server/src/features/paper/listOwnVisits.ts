import {and, desc, sql} from 'drizzle-orm';

import type {PageQuery} from '../../../../contract/schemas/common';
import {isPastCursor, newestFirst, toPage} from '../../shared/database/paging';
import type {Call} from '../../shared/http/call';
import {members} from '../accounts/tables';
import {prescriptions} from '../prescriptions/tables';
import {visits} from '../visits/tables';

const isSigned = sql`(visits.status = 'done' or exists (
  select from ${prescriptions} sent where sent.visit_id = visits.id and sent.status <> 'draft'))`;

export const listOwnVisits = async ({scope}: Call<'patient'>, query: PageQuery) => {
  const page = newestFirst(query);
  const {id, clinicId, patientId, date, createdAt} = visits;
  const rows = await scope
    .select(visits, and(isSigned, isPastCursor(createdAt, id, page)), {
      id,
      clinicId,
      patientId,
      date,
      createdAt,
      doctorName: sql<string>`(select display_name from ${members} where id = visits.doctor_id)`,
      diagnosis: sql<string>`case when prints_diagnosis then diagnosis else '' end`,
    })
    .orderBy(desc(createdAt), desc(id))
    .limit(page.fetchCount);
  return toPage(rows, query.limit, row => [row.createdAt, row.id]);
};
