import {type SQL, sql} from 'drizzle-orm';

import {MAX_CONSULT_MIN} from '../../../../contract/schemas/clinicSettings';
import type {Figures} from '../../../../contract/schemas/summary';
import {given, preparedSql} from '../../shared/database/prepared';
import {members} from '../accounts/tables';
import {followUps} from '../followUps/tables';
import {orders} from '../orders/tables';
import {waitEntries} from '../queue/tables';
import {reports} from '../reports/tables';
import {visits} from '../visits/tables';

type Row = Figures & {
  /** An hour of the day, or a day of the month. */
  slot: number | null;
  doctorId: string | null;
  displayName: string | null;
};

const isInClinic = (clinicId = sql`clinic_id`) => sql`${clinicId} = ${given('clinicId')}`;
const isInPeriod = (date: SQL) => sql`${date} between ${given('from')} and ${given('to')}`;
const onClinicClock = (instant: SQL) => sql`(${instant} at time zone ${given('timezone')})`;
const minutes = (interval: SQL) => sql`extract(epoch from ${interval})::float8 / 60`;

const count = (...kinds: string[]) => sql`count(*) filter (where kind in ${kinds})::int`;
const median = (kind: string) =>
  sql`percentile_cont(0.5) within group (order by minutes) filter (where kind = ${kind})`;

/**
 * One row for the period, one for each slot and one for each doctor. Every table is read through
 * an index on clinic and date, so earlier years cost nothing.
 */
export const selectFigures = preparedSql<Row>(sql`
  with entries as (
    select * from ${waitEntries} where ${isInClinic()} and ${isInPeriod(sql`date`)}
  ), facts (kind, doctor_id, date, at, minutes) as (
    select 'seen', doctor_id, date, created_at, null::float8
    from ${visits} where ${isInClinic()} and ${isInPeriod(sql`date`)} and status = 'done'
    union all
    select 'wait', doctor_id, date, called_at, greatest(${minutes(sql`called_at - arrived_at`)}, 0)
    from entries where status in ('in_consultation', 'done') and called_at is not null
    union all
    select 'consultation', doctor_id, date, called_at, ${minutes(sql`closed_at - called_at`)}
    from entries where status = 'done' and closed_at > called_at
      and closed_at <= called_at + make_interval(mins => ${MAX_CONSULT_MIN})
    union all
    select status, doctor_id, date, coalesce(called_at, closed_at, joined_at), null
    from entries where status in ('done', 'no_show')
    union all
    select case when status = 'completed' then 'kept' else 'missed' end, doctor_id, due_date, null, null
    from ${followUps} where ${isInClinic()} and ${isInPeriod(sql`due_date`)}
      and status <> 'cancelled' and (status = 'completed' or due_date < ${given('today')})
    union all
    select 'result', test.doctor_id, ${onClinicClock(sql`report.resulted_at`)}::date,
      report.resulted_at, ${minutes(sql`report.resulted_at - test.created_at`)}
    from ${reports} report join ${orders} test on test.id = report.order_id
    where ${isInClinic(sql`report.clinic_id`)}
      and report.resulted_at >= ${given('startsAt')} and report.resulted_at < ${given('endsAt')}
      and report.id = (
        select id from ${reports} where order_id = report.order_id and withdrawn_at is null
        order by resulted_at, id limit 1)
  ), slotted as (
    select *, case when ${given('period')} = 'day' then extract(hour from ${onClinicClock(sql`at`)})
      else extract(day from date) end::int as slot
    from facts
  )
  select slot, doctor_id as "doctorId",
    (select display_name from ${members} where id = doctor_id) as "displayName",
    ${count('seen')} as seen,
    ${median('wait')} as "waitMin",
    max(minutes) filter (where kind = 'wait') as "longestWaitMin",
    ${median('consultation')} as "consultMin",
    ${count('done', 'no_show')} as tokens,
    ${count('no_show')} as "noShows",
    ${count('kept', 'missed')} as "followUpsDue",
    ${count('kept')} as "followUpsKept",
    ${count('result')} as results,
    ${median('result')} as "turnaroundMin"
  from slotted
  group by grouping sets ((), slot, doctor_id)
  -- A follow-up has no hour.
  having slot is not null or grouping(slot) = 1
  order by seen desc, "displayName"`);
