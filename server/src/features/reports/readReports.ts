import {and, desc, eq, getTableColumns, isNull, not, or, type SQL, sql} from 'drizzle-orm';
import * as z from 'zod';

import type {Role} from '../../../../contract/schemas/accounts';
import {
  idInput,
  instantInput,
  type Page,
  type PageQuery,
} from '../../../../contract/schemas/common';
import type {ReportQuery} from '../../../../contract/schemas/reports';
import {preparedInReach, reach} from '../../shared/access/reach';
import type {Database} from '../../shared/database/connect';
import {isPastCursor, newestFirst, readCursor, toPage} from '../../shared/database/paging';
import {byShape, given} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {members} from '../accounts/tables';
import {centres} from '../centres/tables';
import {findOrder} from '../orders/readOrders';
import {patients} from '../patients/tables';
import {readPatientRows} from '../visits/readPatientRows';
import {presentReport} from './presentReport';
import {reports} from './tables';

const NEWEST_FIRST = [desc(reports.resultedAt), desc(reports.id)];
const urgentCursor = z.tuple([z.stringbool(), instantInput, idInput]);

const visibleTo = (db: Database, role: Role, where: SQL | undefined) =>
  db
    .select({...getTableColumns(reports), patientName: patients.name, centreName: centres.name})
    .from(reports)
    .innerJoin(patients, eq(patients.id, reports.patientId))
    .leftJoin(centres, eq(centres.id, reports.centreId))
    .where(and(role === 'patient' ? isNull(reports.withdrawnAt) : undefined, where));

const selectReports = ({db, actor}: Call, where: SQL | undefined) =>
  visibleTo(db, actor.role, and(reach(actor, reports), where));

const selectPage = byShape(({isOfPatient, isOfOrder}: {isOfPatient: boolean; isOfOrder: boolean}) =>
  preparedInReach((db, inReach, role) =>
    visibleTo(
      db,
      role,
      and(
        inReach(reports),
        isOfPatient ? eq(reports.patientId, given('patientId')) : undefined,
        isOfOrder ? eq(reports.orderId, given('orderId')) : undefined,
        isPastCursor(reports.resultedAt, reports.id),
      ),
    )
      .orderBy(...NEWEST_FIRST)
      .limit(sql.placeholder('fetchCount')),
  ),
);

/** Does not audit: pass the row through `presentReport`. */
export const findReport = async (call: Call, id: string) =>
  foundOrDenied(await selectReports(call, eq(reports.id, id)));

const presentPage = (call: Call, page: Page<Awaited<ReturnType<typeof findReport>>>) => ({
  ...page,
  items: page.items.map(row => presentReport(call, row)),
});

export const listReports = async (call: Call, {patientId, orderId, ...page}: ReportQuery) => {
  const statement = selectPage({isOfPatient: Boolean(patientId), isOfOrder: Boolean(orderId)});
  const select = (id?: string) => statement(call, {patientId: id, orderId, ...newestFirst(page)});
  const rows = await (patientId ? readPatientRows(call, patientId, select) : select());
  if (orderId && rows.length === 0) {
    await findOrder(call, orderId);
  }
  return presentPage(
    call,
    toPage(rows, page.limit, row => [row.resultedAt, row.id]),
  );
};

/** A doctor's own unseen results, and those that must not wait for one person: urgent, or nobody's. */
export const awaitsDoctor = (doctorId: string | SQL) =>
  and(
    not(reports.seenByDoctor),
    isNull(reports.withdrawnAt),
    or(
      eq(reports.doctorId, doctorId),
      reports.isUrgent,
      sql`not exists (select from ${members} doctor where doctor.id = reports.doctor_id and doctor.is_active)`,
    ),
  );

export const listUnseenReports = async (call: Call<'doctor'>, {cursor, limit}: PageQuery) => {
  const after = readCursor(cursor, urgentCursor);
  const isOnPage = after
    ? sql`(${reports.isUrgent}, ${reports.resultedAt}, ${reports.id}) < ${after}`
    : undefined;
  const rows = await selectReports(call, and(awaitsDoctor(call.actor.memberId), isOnPage))
    .orderBy(desc(reports.isUrgent), ...NEWEST_FIRST)
    .limit(limit + 1);
  return presentPage(
    call,
    toPage(rows, limit, row => [String(row.isUrgent), row.resultedAt, row.id]),
  );
};
