import {sql} from 'drizzle-orm';

import type {Habits} from '../../../../contract/schemas/groups';
import {preparedSql} from '../../shared/access/prepared';
import type {Call} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {prescriptions} from '../prescriptions/tables';
import {visits} from '../visits/tables';
import {adviceLines, doctorDoses} from './tables';

// A fixed window keeps the cost flat as the clinic ages, and lets habits follow the season.
const RECENT_PRESCRIPTIONS = sql.raw('300');
const FREQUENT_MEDICINES = sql.raw('24');
const DIAGNOSES = sql.raw('60');

const selectHabits = preparedSql<Habits, {doctorId: string}>(
  (scope, {doctorId}) => sql`
  with recent as (
    select items, group_ids, sent_at, (select diagnosis from ${visits} where id = visit_id) as written
    from ${prescriptions}
    where doctor_id = ${doctorId} and ${scope.covers(prescriptions)}
      and sent_at is not null and status <> 'cancelled'
    order by sent_at desc limit ${RECENT_PRESCRIPTIONS}
  ), doses as (
    select * from ${doctorDoses} where doctor_id = ${doctorId} and ${scope.covers(doctorDoses)}
  )
  select
    array(
      select item ->> 'medicineId' from recent, jsonb_array_elements(items) item
      group by 1 order by count(*) desc, max(sent_at) desc, 1 limit ${FREQUENT_MEDICINES}
    ) as "frequentMedicineIds",
    array(
      select own_default || jsonb_build_object('medicineId', medicine_id) from doses
      where own_default is not null order by medicine_id
    ) as "ownDefaults",
    array(select medicine_id::text from doses where has_sent_starter order by 1) as "sentStarterIds",
    array(
      select jsonb_build_object(
        'diagnosis', min(diagnosis), 'groupIds', array_remove(array_agg(distinct group_id), null))
      from recent
      cross join regexp_split_to_table(written, ' *; *') diagnosis
      left join unnest(group_ids) group_id on true
      where diagnosis <> ''
      group by lower(diagnosis)
      order by count(*) desc, lower(diagnosis) limit ${DIAGNOSES}
    ) as diagnoses,
    array(
      select line from ${adviceLines} where doctor_id = ${doctorId} and ${scope.covers(adviceLines)}
      order by saved_at, line
    ) as "adviceLines"`,
);

export const readHabits = async ({scope, actor}: Call<'doctor'>) =>
  foundOrDenied(await selectHabits(scope, {doctorId: actor.memberId}));
