import {and, desc, eq, inArray, isNull, sql} from 'drizzle-orm';

import {searchTermsOf} from '../../../../contract/rules/patients/searchKeys';
import type {PrescriptionQuery} from '../../../../contract/schemas/prescriptions';
import {preparedInReach, reach} from '../../shared/access/reach';
import {newestFirst, toPage} from '../../shared/database/paging';
import {given} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/route';
import {patients} from '../patients/tables';
import {readPatientRows} from '../visits/readPatientRows';
import {columnsFor, isFinalised, prescriptionOwners} from './findPrescription';
import {presentPrescription} from './presentPrescription';
import {prescriptions} from './tables';

const selectHistory = preparedInReach((db, inReach, role) =>
  db
    .select(columnsFor(role))
    .from(prescriptions)
    .where(
      and(
        eq(prescriptions.patientId, given('patientId')),
        inReach(prescriptionOwners),
        isFinalised,
        sql`(${prescriptions.sentAt}, ${prescriptions.id}) < (${given('cursorAt')}, ${given('cursorId')})`,
      ),
    )
    .orderBy(desc(prescriptions.sentAt), desc(prescriptions.id))
    .limit(sql.placeholder('fetchCount')),
);

const namesPatient = (q: string) => {
  const patterns = searchTermsOf(q).map(term => ` (${term.join('|')})`);
  return sql`exists (
    select from ${patients} patient
    where patient.id = prescriptions.patient_id and patient.search_keys ~ all (${sql.param(patterns)}))`;
};

const selectFiltered = ({db, actor}: Call, {patientId, status, q, ...page}: PrescriptionQuery) => {
  const {cursorAt, cursorId, fetchCount} = newestFirst(page);
  const wantsDrafts = status?.every(wanted => wanted === 'draft');
  const isOwnDraft = and(
    eq(prescriptions.doctorId, actor.memberId),
    isNull(prescriptions.sentAt),
    sql`${prescriptions.items} <> '[]'`,
  );
  const orderedBy = wantsDrafts ? prescriptions.createdAt : prescriptions.sentAt;
  return db
    .select(columnsFor(actor.role))
    .from(prescriptions)
    .where(
      and(
        reach(actor, prescriptionOwners),
        wantsDrafts ? isOwnDraft : isFinalised,
        status && inArray(prescriptions.status, status),
        patientId ? eq(prescriptions.patientId, patientId) : undefined,
        q ? namesPatient(q) : undefined,
        sql`(${orderedBy}, ${prescriptions.id}) < (${cursorAt}, ${cursorId})`,
      ),
    )
    .orderBy(desc(orderedBy), desc(prescriptions.id))
    .limit(fetchCount);
};

export const listPrescriptions = async (call: Call, query: PrescriptionQuery) => {
  const {patientId, status, q, limit} = query;
  const selectOf = (id: string) =>
    status || q
      ? selectFiltered(call, {...query, patientId: id})
      : selectHistory(call, {patientId: id, ...newestFirst(query)});
  const rows = await (patientId
    ? readPatientRows(call, patientId, selectOf)
    : selectFiltered(call, query));
  const page = toPage(rows, limit, row => [row.sentAt ?? row.createdAt, row.id]);
  return {...page, items: page.items.map(row => presentPrescription(call, row))};
};
