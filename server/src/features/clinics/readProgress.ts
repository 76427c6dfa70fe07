import {sql} from 'drizzle-orm';

import {type ClinicProgress, MAX_CONSULT_MIN} from '../../../../contract/schemas/clinicSettings';
import type {TeamRole} from '../../shared/access/actor';
import {given, preparedSql} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/route';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {clinicDay} from '../../shared/time/clinicTime';
import {invites, members} from '../accounts/tables';
import {centreLinks} from '../centres/tables';
import {patients} from '../patients/tables';
import {waitEntries} from '../queue/tables';
import {visits} from '../visits/tables';

const MEASURED_DAYS = 30;
const MIN_MEASURED_COUNT = 5;

type Row = {median: number | null; count: number} & Record<
  'team' | 'patient' | 'centre' | 'visit',
  boolean
>;

const inClinic = sql`clinic_id = ${given('clinicId')}`;

const selectProgress = preparedSql<Row>(sql`
  select
    percentile_cont(0.5) within group (order by extract(epoch from closed_at - called_at) / 60) as median,
    count(*)::int as count,
    (select count(*) > 1 from ${members} where ${inClinic} and role in ('doctor', 'staff'))
      or exists (select from ${invites} where ${inClinic} and role in ('doctor', 'staff')) as team,
    exists (select from ${patients} where ${inClinic}) as patient,
    exists (select from ${centreLinks} where ${inClinic}) as centre,
    exists (select from ${visits} where ${inClinic} and status = 'done') as visit
  from ${waitEntries}
  where doctor_id in (select id from ${members} where ${inClinic} and role = 'doctor')
    and date > ${given('today')}::date - ${MEASURED_DAYS}::int
    and status = 'done' and closed_at > called_at
    -- An entry that was left open for hours says nothing of how long a consultation takes.
    and closed_at <= called_at + make_interval(mins => ${MAX_CONSULT_MIN})`);

export const readProgress = async ({
  db,
  now,
  actor: {clinicId, clinic},
}: Call<TeamRole>): Promise<ClinicProgress> => {
  const {today} = clinicDay(clinic.timezone, now);
  const {median, count, ...steps} = foundOrDenied(await selectProgress(db, {clinicId, today}));
  return {
    measuredConsultMin:
      median !== null && count >= MIN_MEASURED_COUNT ? Math.max(1, Math.round(median)) : null,
    measuredCount: count,
    checklist: {profile: Boolean(clinic.address && clinic.phone), ...steps},
    isChecklistHidden: clinic.isChecklistHidden,
  };
};
