import {millisecondsInMinute} from 'date-fns/constants';
import {sql, type SQLWrapper} from 'drizzle-orm';

import {clockTimeAt, nextSitting} from '../../../../contract/rules/hours/sittings';
import type {DoctorHours} from '../../../../contract/schemas/hours';
import {clinicWide} from '../../shared/access/access';
import {type AccessScope, clinicScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import {isoText} from '../../shared/database/fragments';
import type {Params} from '../../shared/database/statements';
import type {ClinicCall} from '../../shared/http/call';
import {atClinicTime, clinicDay} from '../../shared/time/clinicTime';
import {later} from '../../shared/time/later';
import type {Work} from '../../shared/work/work';
import {members} from '../accounts/tables';
import {readHours} from '../hours/readHours';
import {waitEntries} from './tables';

const AT_WORK_MS = 10 * millisecondsInMinute;

/** When a doctor who is away returns, as SQL. The doctors are read once, however many rows ask. */
export const awayUntilOf = (scope: AccessScope, doctorId: SQLWrapper, at: SQLWrapper) => sql`(
  select jsonb_object_agg(id, ${isoText(sql`away_until`)}) from ${members}
  where ${scope.covers(clinicWide(members.clinicId))} and role = 'doctor' and away_until > ${at}
  ) ->> ${doctorId}::uuid::text`;

const selectAtWork = prepared((scope, {today, since}: Params<{today: string; since: string}>) =>
  scope.select(
    waitEntries,
    sql`date = ${today} and (status = 'in_consultation' or status = 'done' and closed_at > ${since})`,
    {doctorId: waitEntries.doctorId},
  ),
);

/**
 * The start of each doctor's next sitting today, for those who are between sittings. A doctor who
 * has begun early or is running over has none.
 */
export const findSittingStarts = async (
  work: Work,
  {id: clinicId, timezone}: {id: string; timezone: string},
  hours: Iterable<readonly [doctorId: string, hours: DoctorHours | undefined]>,
) => {
  const now = clockTimeAt(work.now, clinicDay(timezone, work.now).utcOffsetMin);
  const starts = new Map<string, string>();
  for (const [doctorId, own] of hours) {
    const sitting = nextSitting(own, now);
    if (sitting?.date === now.date && sitting.from > now.time) {
      starts.set(doctorId, atClinicTime(timezone, sitting.date, sitting.from).toISOString());
    }
  }
  if (starts.size > 0) {
    const since = later(work.now, -AT_WORK_MS);
    const atWork = await selectAtWork(clinicScope(work, clinicId), {today: now.date, since});
    atWork.forEach(({doctorId}) => starts.delete(doctorId));
  }
  return starts;
};

export const readSittingStarts = async (call: ClinicCall) => {
  const {clinicId: id, clinic} = call.actor;
  return clinic.hasHours
    ? findSittingStarts(
        call,
        {id, timezone: clinic.timezone},
        await readHours(call, id, call.today),
      )
    : undefined;
};

/** When the doctor can next call someone. Null means now. */
export const nextAvailable = (awayUntil: string | null, sittingStart?: string) =>
  sittingStart && sittingStart > (awayUntil ?? '') ? sittingStart : awayUntil;
