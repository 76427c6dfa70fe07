import {and, desc, eq} from 'drizzle-orm';

import type {VitalsQuery} from '../../../../contract/schemas/visits';
import {prepared} from '../../shared/access/prepared';
import {isPastCursor, newestFirst, type PageValues, toPage} from '../../shared/database/paging';
import type {Params} from '../../shared/database/statements';
import type {TeamCall} from '../../shared/http/call';
import {readPatientRows} from '../patients/readPatientRows';
import {vitals} from './tables';

const selectPage = prepared((scope, page: Params<PageValues & {patientId: string}>) =>
  scope
    .select(
      vitals,
      and(eq(vitals.patientId, page.patientId), isPastCursor(vitals.takenAt, vitals.id, page)),
    )
    .orderBy(desc(vitals.takenAt), desc(vitals.id))
    .limit(page.fetchCount),
);

export const listVitals = async (call: TeamCall, {patientId, ...page}: VitalsQuery) => {
  const rows = await readPatientRows(call, patientId, id =>
    selectPage(call.scope, {patientId: id, ...newestFirst(page)}),
  );
  return toPage(rows, page.limit, row => [row.takenAt, row.id]);
};
