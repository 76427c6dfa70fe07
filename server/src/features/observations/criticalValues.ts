import {and, desc, gte, sql} from 'drizzle-orm';

import {shiftDate} from '../../../../contract/rules/calendar';
import {CRITICAL_DAYS, listCriticalValues} from '../../../../contract/rules/chart/labSeries';
import {oldestOpenDate} from '../../../../contract/rules/queue/queueDay';
import {prepared} from '../../shared/access/prepared';
import {auditRead} from '../../shared/audit/auditRead';
import {isOnOrAfter} from '../../shared/database/fragments';
import type {Params} from '../../shared/database/statements';
import type {TeamCall} from '../../shared/http/call';
import {clinicDay} from '../../shared/time/clinicTime';
import {waitEntries} from '../queue/tables';
import {selectValues, SORT_KEYS, withJudgement} from './listLabValues';
import {isValidLabValue, labValues} from './tables';

const selectOfQueued = prepared((scope, {from, since}: Params<{from: string; since: string}>) => {
  const isQueued = sql`${labValues.patientId} = any(array(
    select patient_id from ${waitEntries}
    where ${scope.covers(waitEntries)} and ${isOnOrAfter(waitEntries.date, from)} and status <> 'done'))`;
  const isRecent = gte(labValues.takenOn, since);
  return selectValues(scope, and(isQueued, isRecent, isValidLabValue)).orderBy(
    ...SORT_KEYS.map(key => desc(key)),
  );
});

/** The critical values that still stand for those in today's queue who have not been seen. */
export const listCriticalInQueue = async (call: TeamCall) => {
  const {scope, actor, now} = call;
  const from = oldestOpenDate(now, clinicDay(actor.clinic.timezone, now).utcOffsetMin);
  const rows = await selectOfQueued(scope, {from, since: shiftDate(from, -CRITICAL_DAYS)});
  const judged = rows.map(row => withJudgement(row, row.person));
  const critical = [...new Set(judged.map(({patientId}) => patientId))].flatMap(id =>
    listCriticalValues(
      judged.filter(({patientId}) => patientId === id),
      from,
    ),
  );
  auditRead(call, 'labValue', critical);
  return critical;
};
