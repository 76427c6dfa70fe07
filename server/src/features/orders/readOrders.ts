import {and, desc, eq, getTableColumns, sql} from 'drizzle-orm';

import {statedAge} from '../../../../contract/rules/patients/age';
import {type Order, ORDER_STATUSES, type OrderQuery} from '../../../../contract/schemas/orders';
import {preparedInReach} from '../../shared/access/reach';
import type {Database} from '../../shared/database/connect';
import {isPastCursor, newestFirst, toPage} from '../../shared/database/paging';
import {byShape, given, isOneOf, unseen} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import {members} from '../accounts/tables';
import {centreLinks, centres} from '../centres/tables';
import {clinics} from '../clinics/tables';
import {isNamed, planSearch, type SearchWay} from '../patients/namedPatients';
import {patients} from '../patients/tables';
import {readPatientRows} from '../visits/readPatientRows';
import {orders} from './tables';

const {name, code, dob, dobIsEstimate, sex, phone} = patients;

const withNames = (db: Database) =>
  db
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
    );

const present = ({actor, now}: Call, rows: Awaited<ReturnType<typeof withNames>>): Order[] =>
  rows.map(({patient, timezone, linkedAt, ...order}) => ({
    ...order,
    note: actor.role === 'patient' ? '' : order.note,
    isUnlinked: !linkedAt,
    patient: {
      ...patient,
      age: statedAge(patient, clinicDay(timezone, now).today),
    },
  }));

const selectSeveral = preparedInReach((db, inReach) =>
  withNames(db).where(and(inReach(orders), sql`${orders.id} = any(${unseen('ids', 'uuid[]')})`)),
);

export const readOrders = async (call: Call, ids: string[]) =>
  present(call, await selectSeveral(call, {ids}));

const selectOne = preparedInReach((db, inReach) =>
  withNames(db).where(and(inReach(orders), eq(orders.id, given('id')))),
);

export const findOrder = async (call: Call, id: string) =>
  foundOrDenied(present(call, await selectOne(call, {id})));

type Shape = {statuses: string[]; isOfPatient: boolean; search: SearchWay};

const selectPage = byShape(({statuses, isOfPatient, search}: Shape) =>
  preparedInReach((db, inReach) =>
    withNames(db)
      .where(
        and(
          inReach(orders),
          statuses.length > 0 ? isOneOf(orders.status, statuses) : undefined,
          isOfPatient ? eq(orders.patientId, given('patientId')) : undefined,
          isNamed(orders.patientId, search),
          isPastCursor(orders.createdAt, orders.id),
        ),
      )
      .orderBy(desc(orders.createdAt), desc(orders.id))
      .limit(sql.placeholder('fetchCount')),
  ),
);

export const listOrders = async (call: Call, {status, patientId, q, ...page}: OrderQuery) => {
  const search = await planSearch(call, q);
  const select = selectPage({
    statuses: ORDER_STATUSES.filter(each => status?.includes(each)),
    isOfPatient: Boolean(patientId),
    search: search.way,
  });
  const selectOf = (id?: string) => select(call, {patientId: id, ...search, ...newestFirst(page)});
  const rows = await (patientId ? readPatientRows(call, patientId, selectOf) : selectOf());
  return toPage(present(call, rows), page.limit, order => [order.createdAt, order.id]);
};
