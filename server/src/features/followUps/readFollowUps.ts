import {
  and,
  eq,
  getTableColumns,
  gte,
  inArray,
  lt,
  type Placeholder,
  sql,
  type SQL,
} from 'drizzle-orm';
import * as z from 'zod';

import {dateInput, idInput} from '../../../../contract/schemas/common';
import type {FollowUpQuery, FollowUpView} from '../../../../contract/schemas/followUps';
import type {AccessScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import {readCursor, toPage} from '../../shared/database/paging';
import {byShape, type Params} from '../../shared/database/statements';
import type {ClinicCall} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {members} from '../accounts/tables';
import {hasTextFailed} from '../notices/hasTextFailed';
import {readPatientRows} from '../patients/readPatientRows';
import {patients} from '../patients/tables';
import {followUpTime} from './followUpTime';
import {followUps, IS_ACTIVE} from './tables';

const cursorSchema = z.tuple([dateInput, idInput]);

const WITH_NAMES = {
  ...getTableColumns(followUps),
  patientName: patients.name,
  patientPhone: patients.phone,
  doctorName: members.displayName,
  time: followUpTime,
  smsFailed: hasTextFailed(followUps.id),
};

const selectFollowUps = (scope: AccessScope, ...conditions: (SQL | undefined)[]) =>
  scope
    .select(followUps, and(...conditions), WITH_NAMES)
    .innerJoin(patients, eq(patients.id, followUps.patientId))
    .innerJoin(members, eq(members.id, followUps.doctorId));

const selectOne = prepared((scope, {id}: Params<{id: string}>) =>
  selectFollowUps(scope, eq(followUps.id, id)),
);

export const findFollowUp = async ({scope}: ClinicCall, id: string) =>
  foundOrDenied(await selectOne(scope, {id}));

export const listActiveFollowUps = (scope: AccessScope, patientIds: string[]) =>
  selectFollowUps(scope, IS_ACTIVE, inArray(followUps.patientId, patientIds)).orderBy(
    followUps.dueDate,
    followUps.id,
  );

export const listUpcomingFollowUps = (scope: AccessScope, today: string, doctorIds: string[]) =>
  selectFollowUps(
    scope,
    isInView('upcoming', today),
    inArray(followUps.doctorId, doctorIds),
  ).orderBy(followUps.dueDate, followUps.id);

const isInView = (view: FollowUpView, today: Placeholder | string) =>
  ({
    all: undefined,
    active: IS_ACTIVE,
    upcoming: and(IS_ACTIVE, gte(followUps.dueDate, today)),
    overdue: and(IS_ACTIVE, lt(followUps.dueDate, today)),
  })[view];

type Shape = {view: FollowUpView; isOfPatient: boolean; isFirstPage: boolean};
type Values = {today: string; fetchCount: number} & Partial<
  Record<'patientId' | 'cursorDate' | 'cursorId', string>
>;

const selectPage = byShape(({view, isOfPatient, isFirstPage}: Shape) =>
  prepared((scope, {today, patientId, cursorDate, cursorId, fetchCount}: Params<Values>) => {
    // The most recently missed are the ones still worth a call.
    const [direction, comparison] = view === 'overdue' ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
    const isOnPage = sql`(${followUps.dueDate}, ${followUps.id}) ${comparison} (${cursorDate}, ${cursorId})`;
    return selectFollowUps(
      scope,
      isInView(view, today),
      isOfPatient ? eq(followUps.patientId, patientId) : undefined,
      isFirstPage ? undefined : isOnPage,
    )
      .orderBy(sql`${followUps.dueDate} ${direction}`, sql`${followUps.id} ${direction}`)
      .limit(fetchCount);
  }),
);

export const listFollowUps = async (
  call: ClinicCall,
  {view, patientId, cursor, limit}: FollowUpQuery,
) => {
  const [cursorDate, cursorId] = readCursor(cursor, cursorSchema) ?? [];
  const select = selectPage({view, isOfPatient: Boolean(patientId), isFirstPage: !cursorId});
  const values = {today: call.today, cursorDate, cursorId, fetchCount: limit + 1};
  const selectOf = (id?: string) => select(call.scope, {patientId: id, ...values});
  const rows = await (patientId ? readPatientRows(call, patientId, selectOf) : selectOf());
  return toPage(rows, limit, row => [row.dueDate, row.id]);
};
