import {
  and,
  desc,
  eq,
  getTableColumns,
  isNull,
  not,
  or,
  type Placeholder,
  sql,
  type SQL,
} from 'drizzle-orm';
import * as z from 'zod';

import {
  idInput,
  instantInput,
  type Page,
  type PageQuery,
} from '../../../../contract/schemas/common';
import type {ReportQuery} from '../../../../contract/schemas/reports';
import type {AccessScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import {
  isPastCursor,
  newestFirst,
  type PageValues,
  readCursor,
  toPage,
} from '../../shared/database/paging';
import {byShape, type Params} from '../../shared/database/statements';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {members} from '../accounts/tables';
import {centres} from '../centres/tables';
import {findOrder} from '../orders/readOrders';
import {readPatientRows} from '../patients/readPatientRows';
import {patients} from '../patients/tables';
import {presentReport} from './presentReport';
import {reports} from './tables';

const NEWEST_FIRST = [desc(reports.resultedAt), desc(reports.id)];
const urgentCursor = z.tuple([z.stringbool(), instantInput, idInput]);

const WITH_NAMES = {
  ...getTableColumns(reports),
  patientName: patients.name,
  centreName: centres.name,
};

const selectReports = (scope: AccessScope, where: SQL | undefined) => {
  const isVisible = scope.access.level === 'patient' ? isNull(reports.withdrawnAt) : undefined;
  return scope
    .select(reports, and(isVisible, where), WITH_NAMES)
    .innerJoin(patients, eq(patients.id, reports.patientId))
    .leftJoin(centres, eq(centres.id, reports.centreId));
};

const selectPage = byShape(({isOfPatient, isOfOrder}: {isOfPatient: boolean; isOfOrder: boolean}) =>
  prepared((scope, page: Params<PageValues & {patientId?: string; orderId?: string}>) =>
    selectReports(
      scope,
      and(
        isOfPatient ? eq(reports.patientId, page.patientId) : undefined,
        isOfOrder ? eq(reports.orderId, page.orderId) : undefined,
        isPastCursor(reports.resultedAt, reports.id, page),
      ),
    )
      .orderBy(...NEWEST_FIRST)
      .limit(page.fetchCount),
  ),
);

/** Does not audit: pass the row through `presentReport`. */
export const findReport = async (call: Call, id: string) =>
  foundOrDenied(await selectReports(call.scope, eq(reports.id, id)));

const presentPage = (call: Call, page: Page<Awaited<ReturnType<typeof findReport>>>) => ({
  ...page,
  items: page.items.map(row => presentReport(call, row)),
});

export const listReports = async (call: Call, {patientId, orderId, ...page}: ReportQuery) => {
  const statement = selectPage({isOfPatient: Boolean(patientId), isOfOrder: Boolean(orderId)});
  const select = (id?: string) =>
    statement(call.scope, {patientId: id, orderId, ...newestFirst(page)});
  const rows = await (patientId ? readPatientRows(call, patientId, select) : select());
  if (orderId && rows.length === 0) {
    await findOrder(call, orderId);
  }
  return presentPage(
    call,
    toPage(rows, page.limit, row => [row.resultedAt, row.id]),
  );
};

/** Unseen results that are this doctor's, urgent, or without an active doctor. */
export const awaitsDoctor = (doctorId: string | Placeholder) =>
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
  const rows = await selectReports(call.scope, and(awaitsDoctor(call.actor.memberId), isOnPage))
    .orderBy(desc(reports.isUrgent), ...NEWEST_FIRST)
    .limit(limit + 1);
  return presentPage(
    call,
    toPage(rows, limit, row => [String(row.isUrgent), row.resultedAt, row.id]),
  );
};
