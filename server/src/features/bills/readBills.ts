import {and, desc, eq, getTableColumns, lt, sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';

import type {BillQuery, Payment} from '../../../../contract/schemas/bills';
import {dateInput, idInput, instantInput} from '../../../../contract/schemas/common';
import type {AccessScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import {isoText, jsonList, selection} from '../../shared/database/fragments';
import {readCursor, toPage} from '../../shared/database/paging';
import type {Params} from '../../shared/database/statements';
import type {ClinicCall, TeamCall} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {members} from '../accounts/tables';
import {findPatient} from '../patients/findPatient';
import {patients} from '../patients/tables';
import {queueDates} from '../queue/entries';
import {bills, IS_UNSETTLED, payments} from './tables';

const PAYMENT_FIELDS = selection({
  ...getTableColumns(payments),
  takenAt: isoText(payments.takenAt),
  takenByName: sql`(select display_name from ${members} taker where taker.id = ${payments.takenById})`,
});

const BILL_FIELDS = {
  ...getTableColumns(bills),
  due: sql`${bills.total} - ${bills.paid}`.mapWith(Number),
  patientName: patients.name,
  patientCode: patients.code,
  doctorName: members.displayName,
  payments: sql<Payment[]>`${jsonList(sql`
    select ${PAYMENT_FIELDS} from ${payments}
    where ${payments.billId} = ${bills.id} order by ${payments.receiptNumber}`)}`,
};

const cursorSchema = z.tuple([dateInput, instantInput, idInput]);

/** Newest first. */
export const selectBills = (scope: AccessScope, where?: SQL) =>
  scope
    .select(bills, where, BILL_FIELDS)
    .innerJoin(patients, eq(patients.id, bills.patientId))
    .innerJoin(members, eq(members.id, bills.doctorId))
    .orderBy(desc(bills.date), desc(bills.createdAt), desc(bills.id));

const selectOne = prepared((scope, {id}: Params<{id: string}>) =>
  selectBills(scope, eq(bills.id, id)),
);

export const findBill = async ({scope}: ClinicCall, id: string) =>
  foundOrDenied(await selectOne(scope, {id}));

export const listBills = async (call: ClinicCall, {patientId, view, cursor, limit}: BillQuery) => {
  const after = readCursor(cursor, cursorSchema);
  const where = and(
    patientId ? eq(bills.patientId, (await findPatient(call, patientId)).id) : undefined,
    view === 'dues' ? and(IS_UNSETTLED, lt(bills.date, call.today)) : undefined,
    after ? sql`(${bills.date}, ${bills.createdAt}, ${bills.id}) < ${after}` : undefined,
  );
  const rows = await selectBills(call.scope, where).limit(limit + 1);
  return toPage(rows, limit, bill => [bill.date, bill.createdAt, bill.id]);
};

const selectTodays = prepared((scope, {openFrom, today}: Params<ReturnType<typeof queueDates>>) => {
  const isToday = sql`date between ${openFrom} and ${today}`;
  const ids = sql`
    with todays as (select id, patient_id from ${bills} where ${scope.covers(bills)} and ${isToday})
    select id from todays
    union select unnest(array(
      select id from ${bills} where patient_id = todays.patient_id and ${IS_UNSETTLED})) from todays
    union select bill_id from ${payments} where ${scope.covers(payments)} and ${isToday}`;
  return selectBills(scope, sql`${bills.id} = any(array(${ids}))`);
});

/** Today runs to 04:00, as it does for the queue. */
export const listTodaysBills = async ({scope, actor, now}: TeamCall) => ({
  items: await selectTodays(scope, queueDates(actor.clinic.timezone, now)),
  nextCursor: null,
});
