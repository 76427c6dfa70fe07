import {and, desc, eq, getTableColumns, inArray, like, or, type SQL, sql} from 'drizzle-orm';

import {ageOn} from '../../../../contract/rules/patients/age';
import {searchTermsOf} from '../../../../contract/rules/patients/searchKeys';
import type {Order, OrderQuery} from '../../../../contract/schemas/orders';
import {reach} from '../../shared/access/reach';
import {newestFirst, toPage} from '../../shared/database/paging';
import type {Call} from '../../shared/http/route';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import {members} from '../accounts/tables';
import {centreLinks, centres} from '../centres/tables';
import {clinics} from '../clinics/tables';
import {patients, patientSearchKeys} from '../patients/tables';
import {readPatientRows} from '../visits/readPatientRows';
import {orders} from './tables';

const {name, code, dob, dobIsEstimate, sex, phone} = patients;

export const readOrders = async (
  {db, actor, now}: Call,
  where: SQL | undefined,
  limit: number,
): Promise<Order[]> => {
  const rows = await db
    .select({
      ...getTableColumns(orders),
      patient: {name, code, dob, dobIsEstimate, sex, phone},
      doctorName: members.displayName,
      clinicName: clinics.name,
      timezone: clinics.timezone,
      centreName: centres.name,
      centreType: centres.type,
      linkedAt: centreLinks.createdAt,
    })
    .from(orders)
    .innerJoin(patients, eq(patients.id, orders.patientId))
    .innerJoin(members, eq(members.id, orders.doctorId))
    .innerJoin(clinics, eq(clinics.id, orders.clinicId))
    .innerJoin(centres, eq(centres.id, orders.centreId))
    .leftJoin(
      centreLinks,
      and(eq(centreLinks.centreId, orders.centreId), eq(centreLinks.clinicId, orders.clinicId)),
    )
    .where(and(reach(actor, orders), where))
    .orderBy(desc(orders.createdAt), desc(orders.id))
    .limit(limit);

  return rows.map(({patient, timezone, linkedAt, ...order}) => ({
    ...order,
    note: actor.role === 'patient' ? '' : order.note,
    isUnlinked: !linkedAt,
    patient: {
      ...patient,
      age: {
        ...ageOn(patient.dob, clinicDay(timezone, now).today),
        isEstimate: patient.dobIsEstimate,
      },
    },
  }));
};

export const findOrder = async (call: Call, id: string) =>
  foundOrDenied(await readOrders(call, eq(orders.id, id), 1));

const namesPatient = ({db, actor}: Call, q: string) => {
  const terms = searchTermsOf(q);
  const {clinicId, patientId, key, allKeys} = patientSearchKeys;
  const centreId = actor.role === 'centre' ? sql`${actor.centreId}::uuid` : undefined;
  const named = db
    .select({patientId})
    .from(patientSearchKeys)
    .where(
      and(
        reach(actor, {clinicId, patientId, centreId}),
        or(sql`false`, ...(terms[0] ?? []).map(start => like(key, `${start}%`))),
        sql`${allKeys} ~ all (${sql.param(terms.map(term => ` (${term.join('|')})`))})`,
      ),
    );
  return inArray(orders.patientId, named);
};

export const listOrders = async (call: Call, {status, patientId, q, ...page}: OrderQuery) => {
  const {cursorAt, cursorId, fetchCount} = newestFirst(page);
  const filter = and(
    status?.length ? inArray(orders.status, status) : undefined,
    q ? namesPatient(call, q) : undefined,
    sql`(${orders.createdAt}, ${orders.id}) < (${cursorAt}, ${cursorId})`,
  );
  const rows = await (patientId
    ? readPatientRows(call, patientId, id =>
        readOrders(call, and(filter, eq(orders.patientId, id)), fetchCount),
      )
    : readOrders(call, filter, fetchCount));
  return toPage(rows, page.limit, order => [order.createdAt, order.id]);
};
