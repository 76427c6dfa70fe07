import {and, desc, eq, isNull, type Placeholder, sql} from 'drizzle-orm';

import {
  PRESCRIPTION_STATUSES,
  type PrescriptionQuery,
} from '../../../../contract/schemas/prescriptions';
import {prepared} from '../../shared/access/prepared';
import {isOneOf} from '../../shared/database/fragments';
import {isPastCursor, newestFirst, type PageValues, toPage} from '../../shared/database/paging';
import {byShape, type Params} from '../../shared/database/statements';
import type {Call} from '../../shared/http/call';
import {planSearch, type SearchStrategy, type SearchValues} from '../patients/patientFilter';
import {readPatientRows} from '../patients/readPatientRows';
import {isAmongNewest, isFinalised, selectPrescriptions} from './findPrescription';
import {presentPrescription} from './presentPrescription';
import {matchesPatient} from './signedSearchKeys';
import {prescriptions} from './tables';

type Shape = {statuses?: string[]; isOfPatient: boolean; search: SearchStrategy};
type Values = PageValues & SearchValues & {patientId?: string; memberId: string};

const isDraftOf = (doctorId: Placeholder) =>
  and(
    eq(prescriptions.doctorId, doctorId),
    isNull(prescriptions.sentAt),
    sql`${prescriptions.items} <> '[]'`,
  );

const selectPage = byShape(({statuses, isOfPatient, search}: Shape) => {
  const wantsDrafts = statuses?.every(wanted => wanted === 'draft');
  const orderedBy = wantsDrafts ? prescriptions.createdAt : prescriptions.sentAt;
  return prepared((scope, page: Params<Values>) => {
    const matches = and(
      wantsDrafts ? isDraftOf(page.memberId) : isFinalised,
      statuses && isOneOf(prescriptions.status, statuses),
      isOfPatient ? eq(prescriptions.patientId, page.patientId) : undefined,
      matchesPatient(search, page),
      isPastCursor(orderedBy, prescriptions.id, page),
    );
    const where = isOfPatient ? matches : isAmongNewest(scope, matches, orderedBy, page.fetchCount);
    return selectPrescriptions(scope, where)
      .orderBy(desc(orderedBy), desc(prescriptions.id))
      .limit(page.fetchCount);
  });
});

export const listPrescriptions = async (call: Call, query: PrescriptionQuery) => {
  const {patientId, status, q, limit} = query;
  const search = await planSearch(call, q);
  const select = selectPage({
    statuses: status && PRESCRIPTION_STATUSES.filter(each => status.includes(each)),
    isOfPatient: Boolean(patientId),
    search: search.strategy,
  });
  const values = {memberId: call.actor.memberId, ...search, ...newestFirst(query)};
  const selectOf = (id?: string) => select(call.scope, {...values, patientId: id});
  const rows = await (patientId ? readPatientRows(call, patientId, selectOf) : selectOf());
  const page = toPage(rows, limit, row => [row.sentAt ?? row.createdAt, row.id]);
  return {...page, items: page.items.map(row => presentPrescription(call, row))};
};
