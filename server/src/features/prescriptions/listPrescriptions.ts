import {and, desc, eq, isNull, sql} from 'drizzle-orm';

import {
  PRESCRIPTION_STATUSES,
  type PrescriptionQuery,
} from '../../../../contract/schemas/prescriptions';
import {preparedInReach} from '../../shared/access/reach';
import {isPastCursor, newestFirst, toPage} from '../../shared/database/paging';
import {byShape, given, isOneOf} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/route';
import {isNamed, planSearch, type SearchWay} from '../patients/namedPatients';
import {readPatientRows} from '../patients/readPatientRows';
import {columnsFor, isFinalised, prescriptionOwners} from './findPrescription';
import {presentPrescription} from './presentPrescription';
import {prescriptions} from './tables';

type Shape = {statuses?: string[]; isOfPatient: boolean; search: SearchWay};

const isOwnDraft = and(
  eq(prescriptions.doctorId, given('memberId')),
  isNull(prescriptions.sentAt),
  sql`${prescriptions.items} <> '[]'`,
);

const selectPage = byShape(({statuses, isOfPatient, search}: Shape) => {
  const wantsDrafts = statuses?.every(wanted => wanted === 'draft');
  const orderedBy = wantsDrafts ? prescriptions.createdAt : prescriptions.sentAt;
  return preparedInReach((db, inReach, role) =>
    db
      .select(columnsFor(role))
      .from(prescriptions)
      .where(
        and(
          inReach(prescriptionOwners),
          wantsDrafts ? isOwnDraft : isFinalised,
          statuses && isOneOf(prescriptions.status, statuses),
          isOfPatient ? eq(prescriptions.patientId, given('patientId')) : undefined,
          isNamed(prescriptions.patientId, search),
          isPastCursor(orderedBy, prescriptions.id),
        ),
      )
      .orderBy(desc(orderedBy), desc(prescriptions.id))
      .limit(sql.placeholder('fetchCount')),
  );
});

export const listPrescriptions = async (call: Call, query: PrescriptionQuery) => {
  const {patientId, status, q, limit} = query;
  const search = await planSearch(call, q);
  const select = selectPage({
    statuses: status && PRESCRIPTION_STATUSES.filter(each => status.includes(each)),
    isOfPatient: Boolean(patientId),
    search: search.way,
  });
  const selectOf = (id?: string) =>
    select(call, {patientId: id, memberId: call.actor.memberId, ...search, ...newestFirst(query)});
  const rows = await (patientId ? readPatientRows(call, patientId, selectOf) : selectOf());
  const page = toPage(rows, limit, row => [row.sentAt ?? row.createdAt, row.id]);
  return {...page, items: page.items.map(row => presentPrescription(call, row))};
};
