import {and, eq, getTableColumns, gte, lt, type SQL, sql} from 'drizzle-orm';
import * as z from 'zod';

import {dateInput, idInput} from '../../../../contract/schemas/common';
import type {FollowUpQuery, FollowUpView} from '../../../../contract/schemas/followUps';
import type {TeamRole} from '../../shared/access/actor';
import {preparedInReach} from '../../shared/access/reach';
import type {Database} from '../../shared/database/connect';
import {readCursor, toPage} from '../../shared/database/paging';
import {byShape, given} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import {members} from '../accounts/tables';
import {patientTexts} from '../notices/tables';
import {findPatient} from '../patients/findPatient';
import {patients} from '../patients/tables';
import {followUps} from './tables';

type Reader = Call<TeamRole | 'patient'>;

const cursorSchema = z.tuple([dateInput, idInput]);

export const isActive = sql`${followUps.status} in ('scheduled', 'rescheduled')`;

const smsFailed = sql<boolean>`(
  select latest.status = 'failed' from ${patientTexts} latest
  where latest.subject_id = ${followUps.id} order by latest.created_at desc limit 1) is true`;

const selectFollowUps = (db: Database, ...conditions: (SQL | undefined)[]) =>
  db
    .select({
      ...getTableColumns(followUps),
      patientName: patients.name,
      patientPhone: patients.phone,
      doctorName: members.displayName,
      smsFailed,
    })
    .from(followUps)
    .innerJoin(patients, eq(patients.id, followUps.patientId))
    .innerJoin(members, eq(members.id, followUps.doctorId))
    .where(and(...conditions));

const selectHeld = preparedInReach((db, inReach) =>
  selectFollowUps(db, inReach(followUps), eq(followUps.id, given('id'))).for('no key update', {
    of: followUps,
  }),
);

export const holdFollowUp = async (call: Reader, id: string) =>
  foundOrDenied(await selectHeld(call, {id}));

const IN_VIEW = {
  all: undefined,
  active: isActive,
  upcoming: and(isActive, gte(followUps.dueDate, given('today'))),
  overdue: and(isActive, lt(followUps.dueDate, given('today'))),
};

type Shape = {view: FollowUpView; isOfPatient: boolean; isFirstPage: boolean};

const selectPage = byShape(({view, isOfPatient, isFirstPage}: Shape) => {
  // The most recently missed are the ones still worth a call.
  const [direction, comparison] = view === 'overdue' ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
  const last = sql`(${given('cursorDate')}, ${given('cursorId')})`;
  return preparedInReach((db, inReach) =>
    selectFollowUps(
      db,
      inReach(followUps),
      IN_VIEW[view],
      isOfPatient ? eq(followUps.patientId, given('patientId')) : undefined,
      isFirstPage ? undefined : sql`(${followUps.dueDate}, ${followUps.id}) ${comparison} ${last}`,
    )
      .orderBy(sql`${followUps.dueDate} ${direction}`, sql`${followUps.id} ${direction}`)
      .limit(sql.placeholder('fetchCount')),
  );
});

export const listFollowUps = async (
  call: Reader,
  {view, patientId, cursor, limit}: FollowUpQuery,
) => {
  const {today} = clinicDay(call.actor.clinic.timezone, call.now);
  const patient = patientId ? await findPatient(call, patientId) : undefined;
  const [cursorDate, cursorId] = readCursor(cursor, cursorSchema) ?? [];
  const select = selectPage({view, isOfPatient: Boolean(patient), isFirstPage: !cursorId});
  const rows = await select(call, {
    today,
    patientId: patient?.id,
    cursorDate,
    cursorId,
    fetchCount: limit + 1,
  });
  return toPage(rows, limit, row => [row.dueDate, row.id]);
};
