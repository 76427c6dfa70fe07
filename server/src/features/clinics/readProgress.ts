import {sql} from 'drizzle-orm';

import {shiftDate} from '../../../../contract/rules/calendar';
import type {ClinicProgress} from '../../../../contract/schemas/clinicSettings';
import {preparedSql} from '../../shared/access/prepared';
import {opaque} from '../../shared/database/fragments';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {invites, members} from '../accounts/tables';
import {centreLinks} from '../centres/tables';
import {patients} from '../patients/tables';
import {consultationMinutes, isTimedConsultation} from '../queue/consultationTime';
import {waitEntries} from '../queue/tables';
import {visits} from '../visits/tables';

const MEASURED_DAYS = 30;
const MIN_MEASURED_COUNT = 5;
const MAX_MEASURED_COUNT = sql.raw('500');

type Row = {median: number | null; count: number} & Record<
  'team' | 'patient' | 'centre' | 'visit',
  boolean
>;

// Asking for the newest uses an index, where `exists` may read through every other clinic's rows.
const selectProgress = preparedSql<Row, {since: string; today: string}>(
  ({access}, {since, today}) => {
    const inClinic = sql`clinic_id = ${opaque(sql`${access.clinicId}`, 'uuid')}`;
    return sql`
  select
    percentile_cont(0.5) within group (order by minutes) as median,
    count(*)::int as count,
    (select count(*) > 1 from ${members} where ${inClinic} and role in ('doctor', 'staff'))
      or exists (select from ${invites} where ${inClinic} and role in ('doctor', 'staff')) as team,
    (select max(revision) from ${patients} where ${inClinic}) is not null as patient,
    exists (select from ${centreLinks} where ${inClinic}) as centre,
    (select max(date) from ${visits} where ${inClinic} and status = 'done') is not null as visit
  from (
    select ${consultationMinutes} as minutes from ${waitEntries}
    where ${inClinic} and ${isTimedConsultation}
      and date > ${opaque(since, 'date')} and date <= ${opaque(today, 'date')}
    order by date desc, closed_at desc limit ${MAX_MEASURED_COUNT}) latest`;
  },
);

export const readProgress = async ({scope, today, actor}: TeamCall): Promise<ClinicProgress> => {
  const {clinic} = actor;
  const since = shiftDate(today, -MEASURED_DAYS);
  const {median, count, ...steps} = foundOrDenied(await selectProgress(scope, {since, today}));
  return {
    measuredConsultMin:
      median !== null && count >= MIN_MEASURED_COUNT ? Math.max(1, Math.round(median)) : null,
    measuredCount: count,
    checklist: {profile: Boolean(clinic.address && clinic.phone), ...steps},
    isChecklistHidden: clinic.isChecklistHidden,
  };
};
