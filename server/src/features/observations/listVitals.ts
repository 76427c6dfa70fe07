import {and, desc, eq, getTableColumns, sql} from 'drizzle-orm';

import type {VitalsQuery} from '../../../../contract/schemas/visits';
import {prepared} from '../../shared/access/prepared';
import {isPastCursor, newestFirst, type PageValues, toPage} from '../../shared/database/paging';
import type {Params} from '../../shared/database/statements';
import type {TeamCall} from '../../shared/http/call';
import {members} from '../accounts/tables';
import {readPatientRows} from '../patients/readPatientRows';
import {vitals} from './tables';

const WITH_NAME = {
  ...getTableColumns(vitals),
  markedByName: sql<
    string | null
  >`(select display_name from ${members} where id = vitals.marked_by_id)`,
};

type Values = PageValues & {patientId: string; withErrors: boolean};

const selectPage = prepared((scope, page: Params<Values>) =>
  scope
    .select(
      vitals,
      and(
        eq(vitals.patientId, page.patientId),
        sql`(${vitals.enteredInErrorAt} is null or ${page.withErrors})`,
        isPastCursor(vitals.takenAt, vitals.id, page),
      ),
      WITH_NAME,
    )
    .orderBy(desc(vitals.takenAt), desc(vitals.id))
    .limit(page.fetchCount),
);

export const listVitals = async (call: TeamCall, {patientId, include, ...page}: VitalsQuery) => {
  const rows = await readPatientRows(call, patientId, id =>
    selectPage(call.scope, {patientId: id, withErrors: include === 'errors', ...newestFirst(page)}),
  );
  return toPage(rows, page.limit, row => [row.takenAt, row.id]);
};
