import {and, desc, eq, sql} from 'drizzle-orm';

import type {VitalsQuery} from '../../../../contract/schemas/visits';
import type {TeamRole} from '../../shared/access/actor';
import {preparedInReach} from '../../shared/access/reach';
import {isPastCursor, newestFirst, toPage} from '../../shared/database/paging';
import {given} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/call';
import {readPatientRows} from './readPatientRows';
import {vitals} from './tables';

const selectPage = preparedInReach((db, inReach) =>
  db
    .select()
    .from(vitals)
    .where(
      and(
        eq(vitals.patientId, given('patientId')),
        inReach(vitals),
        isPastCursor(vitals.takenAt, vitals.id),
      ),
    )
    .orderBy(desc(vitals.takenAt), desc(vitals.id))
    .limit(sql.placeholder('fetchCount')),
);

export const listVitals = async (call: Call<TeamRole>, {patientId, ...page}: VitalsQuery) => {
  const rows = await readPatientRows(call, patientId, id =>
    selectPage(call, {patientId: id, ...newestFirst(page)}),
  );
  return toPage(rows, page.limit, row => [row.takenAt, row.id]);
};
