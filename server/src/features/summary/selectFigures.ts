import {sql, type SQL} from 'drizzle-orm';

import type {Figures} from '../../../../contract/schemas/summary';
import type {AccessScope} from '../../shared/access/accessScope';
import {preparedSql} from '../../shared/access/prepared';
import type {Params} from '../../shared/database/statements';
import {members} from '../accounts/tables';
import {bills, payments} from '../bills/tables';
import {followUps} from '../followUps/tables';
import {orders} from '../orders/tables';
import {consultationMinutes, isTimedConsultation, minutes} from '../queue/consultationTime';
import {waitEntries} from '../queue/tables';
import {reports} from '../reports/tables';
import {visits} from '../visits/tables';

type Row = Figures & {
  /** An hour of the day, or a day of the month. */
  slot: number | null;
  doctorId: string | null;
  displayName: string | null;
};

type Values = Record<'period' | 'timezone' | 'today' | 'from' | 'to', string> &
  Record<'startsAt' | 'endsAt', Date>;
type Range = Params<Values>;

const isInPeriod = (range: Range, date: SQL) => sql`${date} between ${range.from} and ${range.to}`;
const onClinicClock = (range: Range, instant: SQL) =>
  sql`(${instant} at time zone ${range.timezone})`;
const slotOf = (range: Range, date: SQL, instant: SQL) => sql`
  case when ${range.period} = 'day' then date_part('hour', ${onClinicClock(range, instant)})::int
    else ${date}::date - ${range.from}::date + 1 end`;

const count = (...kinds: string[]) =>
  sql`coalesce(sum(amount) filter (where kind in ${kinds}), 0)::int`;
const median = (column: SQL) => sql`percentile_cont(0.5) within group (order by ${column})`;

const doctorOfPayment = sql`(select doctor_id from ${bills} where id = bill_id)`;

/** Every table is read through an index on clinic and date, so earlier years cost nothing. */
const withFacts = (scope: AccessScope, range: Range, paidDoctor: SQL) => sql`
  with facts (kind, doctor_id, slot, amount, wait, consultation, turnaround) as (
    select status, doctor_id, ${slotOf(range, sql`date`, sql`coalesce(called_at, closed_at, joined_at)`)}, 1,
      case when status <> 'no_show' and called_at is not null
        then greatest(${minutes(sql`called_at - arrived_at`)}, 0) end,
      case when ${isTimedConsultation} then ${consultationMinutes} end,
      null::float8
    from ${waitEntries} where ${scope.covers(waitEntries)} and ${isInPeriod(range, sql`date`)}
      and (status in ('done', 'no_show') or status = 'in_consultation' and called_at is not null)
    union all
    select 'seen', doctor_id, ${slotOf(range, sql`date`, sql`created_at`)} as slot, count(*)::int,
      null, null, null
    from ${visits} where ${scope.covers(visits)} and ${isInPeriod(range, sql`date`)} and status = 'done'
    group by doctor_id, slot
    union all
    select case when status = 'completed' then 'kept' else 'missed' end as kind, doctor_id,
      ${slotOf(range, sql`due_date`, sql`null::timestamptz`)} as slot, count(*)::int, null, null, null
    from ${followUps} where ${scope.covers(followUps)} and ${isInPeriod(range, sql`due_date`)}
      and status <> 'cancelled' and (status = 'completed' or due_date < ${range.today})
    group by kind, doctor_id, slot
    union all
    select 'result', test.doctor_id,
      ${slotOf(range, onClinicClock(range, sql`report.resulted_at`), sql`report.resulted_at`)}, 1,
      null, null, ${minutes(sql`report.resulted_at - test.created_at`)}
    from ${reports} report join ${orders} test on test.id = report.order_id and test.centre_id is not null
    where ${scope.covers({clinicId: sql`report.clinic_id`})}
      and report.resulted_at >= ${range.startsAt} and report.resulted_at < ${range.endsAt}
      and report.id = (
        select id from ${reports} where order_id = report.order_id and withdrawn_at is null
        order by resulted_at, id limit 1)
    union all
    select kind, doctor_id, slot, amount, null, null, null
    from (
      select ${paidDoctor} as doctor_id, ${slotOf(range, sql`date`, sql`taken_at`)} as slot,
        sum(amount)::bigint as takings, count(*) as receipts
      from ${payments} where ${scope.covers(payments)} and ${isInPeriod(range, sql`date`)}
      group by doctor_id, slot
    ) paid, lateral (values ('takings', takings), ('receipts', receipts)) figure (kind, amount)
  )`;

const FIGURES = sql`
    ${count('seen')} as seen,
    ${median(sql`wait`)} as "waitMin",
    max(wait) as "longestWaitMin",
    ${median(sql`consultation`)} as "consultMin",
    ${count('done', 'no_show')} as tokens,
    ${count('no_show')} as "noShows",
    ${count('kept', 'missed')} as "followUpsDue",
    ${count('kept')} as "followUpsKept",
    ${count('result')} as results,
    ${median(sql`turnaround`)} as "turnaroundMin",
    coalesce(sum(amount) filter (where kind = 'takings'), 0)::float8 as takings,
    ${count('receipts')} as receipts`;

/** The period's own row, at a fraction of the cost of them all. */
export const selectTotal = preparedSql<Figures, Values>(
  (scope, range) => sql`${withFacts(scope, range, sql`null::uuid`)} select ${FIGURES} from facts`,
);

/** One row for the period, one for each slot and one for each doctor. */
export const selectFigures = preparedSql<Row, Values>(
  (scope, range) => sql`
  ${withFacts(scope, range, doctorOfPayment)}
  select slot, doctor_id as "doctorId",
    (select display_name from ${members} where id = doctor_id) as "displayName", ${FIGURES}
  from facts
  group by grouping sets ((), slot, doctor_id)
  -- A follow-up has no hour.
  having slot is not null or grouping(slot) = 1
  order by seen desc, "displayName"`,
);
