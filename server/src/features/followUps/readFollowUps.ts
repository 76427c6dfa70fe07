import {and, eq, getTableColumns, gte, lt, type SQL, sql} from 'drizzle-orm';
import * as z from 'zod';

import {dateInput, idInput} from '../../../../contract/schemas/common';
import type {FollowUpQuery} from '../../../../contract/schemas/followUps';
import type {TeamRole} from '../../shared/access/actor';
import {reach} from '../../shared/access/reach';
import {readCursor, toPage} from '../../shared/database/paging';
import type {Call} from '../../shared/http/route';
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

const selectFollowUps = ({db, actor}: Reader, ...conditions: (SQL | undefined)[]) =>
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
    .where(and(reach(actor, followUps), ...conditions));

export const holdFollowUp = async (call: Reader, id: string) =>
  foundOrDenied(
    await selectFollowUps(call, eq(followUps.id, id)).for('no key update', {of: followUps}),
  );

export const listFollowUps = async (
  call: Reader,
  {view, patientId, cursor, limit}: FollowUpQuery,
) => {
  const {today} = clinicDay(call.actor.clinic.timezone, call.now);
  const inView = {
    all: undefined,
    active: isActive,
    upcoming: and(isActive, gte(followUps.dueDate, today)),
    overdue: and(isActive, lt(followUps.dueDate, today)),
  }[view];
  const patient = patientId ? await findPatient(call, patientId) : undefined;
  const after = readCursor(cursor, cursorSchema);
  // The most recently missed are the ones still worth a call.
  const [direction, comparison] = view === 'overdue' ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
  const rows = await selectFollowUps(
    call,
    inView,
    patient && eq(followUps.patientId, patient.id),
    after
      ? sql`(${followUps.dueDate}, ${followUps.id}) ${comparison} (${after[0]}, ${after[1]})`
      : undefined,
  )
    .orderBy(sql`${followUps.dueDate} ${direction}`, sql`${followUps.id} ${direction}`)
    .limit(limit + 1);
  return toPage(rows, limit, row => [row.dueDate, row.id]);
};
