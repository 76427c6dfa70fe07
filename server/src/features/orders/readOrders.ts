import {and, desc, eq, getTableColumns, isNotNull, sql, type SQL} from 'drizzle-orm';

import {statedAge} from '../../../../contract/rules/patients/age';
import {type Order, ORDER_STATUSES, type OrderQuery} from '../../../../contract/schemas/orders';
import type {AccessScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import {isOneOf, opaque} from '../../shared/database/fragments';
import {isPastCursor, newestFirst, type PageValues, toPage} from '../../shared/database/paging';
import {byShape, type Params} from '../../shared/database/statements';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import {members} from '../accounts/tables';
import {hasNoUsers} from '../centres/hasNoUsers';
import {centreLinks, centres} from '../centres/tables';
import {clinics} from '../clinics/tables';
import {
  matchesSearch,
  planSearch,
  type SearchStrategy,
  type SearchValues,
} from '../patients/patientFilter';
import {readPatientRows} from '../patients/readPatientRows';
import {patients} from '../patients/tables';
import {orders} from './tables';

const {name, code, dob, dobIsEstimate, sex, phone} = patients;

const withNames = (scope: AccessScope, where?: SQL) =>
  scope
    .select(orders, where, {
      ...getTableColumns(orders),
      patient: {name, code, dob, dobIsEstimate, sex, phone},
      doctorName: members.displayName,
      clinicName: clinics.name,
      timezone: clinics.timezone,
      centreName: centres.name,
      centreType: centres.type,
      linkedAt: centreLinks.createdAt,
      hasNoUsers: sql<boolean>`orders.status = 'ordered' and orders.centre_id is not null
        and ${hasNoUsers(sql`orders.centre_id`)}`,
    })
    .innerJoin(patients, eq(patients.id, orders.patientId))
    .innerJoin(members, eq(members.id, orders.doctorId))
    .innerJoin(clinics, eq(clinics.id, orders.clinicId))
    .leftJoin(centres, eq(centres.id, orders.centreId))
    .leftJoin(
      centreLinks,
      and(eq(centreLinks.centreId, orders.centreId), eq(centreLinks.clinicId, orders.clinicId)),
    );

const present = ({actor, now}: Call, rows: Awaited<ReturnType<typeof withNames>>): Order[] =>
  rows.map(({patient, timezone, linkedAt, ...order}) => ({
    ...order,
    note: actor.role === 'patient' ? '' : order.note,
    isUnlinked: order.centreId !== null && !linkedAt,
    patient: {
      ...patient,
      age: statedAge(patient, clinicDay(timezone, now).today),
    },
  }));

const selectSeveral = prepared((scope, {ids}: Params<{ids: string[]}>) =>
  withNames(scope, sql`${orders.id} = any(${opaque(ids, 'uuid[]')})`),
);

export const readOrders = async (call: Call, ids: string[]) =>
  present(call, await selectSeveral(call.scope, {ids}));

const selectOne = prepared((scope, {id}: Params<{id: string}>) =>
  withNames(scope, eq(orders.id, id)),
);

export const findOrder = async (call: Call, id: string) =>
  foundOrDenied(present(call, await selectOne(call.scope, {id})));

type Shape = Pick<OrderQuery, 'sort'> & {
  statuses: string[];
  isOfPatient: boolean;
  search: SearchStrategy;
};

const selectPage = byShape(({statuses, isOfPatient, search, sort}: Shape) =>
  prepared((scope, page: Params<PageValues & SearchValues & {patientId?: string}>) =>
    withNames(
      scope,
      and(
        statuses.length > 0 ? isOneOf(orders.status, statuses) : undefined,
        isOfPatient ? eq(orders.patientId, page.patientId) : undefined,
        matchesSearch(orders.patientId, search, page),
        isNotNull(orders[sort]),
        isPastCursor(orders[sort], orders.id, page),
      ),
    )
      .orderBy(desc(orders[sort]), desc(orders.id))
      .limit(page.fetchCount),
  ),
);

export const listOrders = async (call: Call, {status, patientId, q, sort, ...page}: OrderQuery) => {
  const search = await planSearch(call, q);
  const select = selectPage({
    statuses: ORDER_STATUSES.filter(each => status?.includes(each)),
    isOfPatient: Boolean(patientId),
    search: search.strategy,
    sort,
  });
  const selectOf = (id?: string) =>
    select(call.scope, {patientId: id, ...search, ...newestFirst(page)});
  const rows = await (patientId ? readPatientRows(call, patientId, selectOf) : selectOf());
  return toPage(present(call, rows), page.limit, order => [
    order[sort] ?? order.createdAt,
    order.id,
  ]);
};
