import {and, eq, inArray, isNull, sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';

import {idInput} from '../../../../contract/schemas/common';
import type {RecallQuery} from '../../../../contract/schemas/recall';
import type {AccessScope} from '../../shared/access/accessScope';
import {auditRead} from '../../shared/audit/auditRead';
import {isOneOf, jsonList} from '../../shared/database/fragments';
import {readCursor, toPage} from '../../shared/database/paging';
import type {TeamCall} from '../../shared/http/call';
import {listActiveFollowUps} from '../followUps/readFollowUps';
import {patients} from '../patients/tables';
import {visits} from '../visits/tables';
import {activeConditions, planConditionFilter} from './conditionFilter';
import {planMedicineFilter} from './medicineFilter';

type Found = {total: number; keys: {id: string; seen: string; lastVisitDate: string | null}[]};

const cursorSchema = z.tuple([z.iso.date(), idInput]);

/** A patient's own date moves only when a visit is finished, and one left open was a visit too. */
const openVisits = (scope: AccessScope) =>
  scope
    .select(visits, isOneOf(visits.status, ['open']), {
      patientId: visits.patientId,
      date: sql`max(${visits.date})`.as('open_date'),
    })
    .groupBy(visits.patientId)
    .as('open_visits');

const lastVisit = sql`greatest(${patients.lastVisitDate}, open_date)`;

/** Someone with no visit sorts last. */
const seenOn = sql<string>`coalesce(${lastVisit}, '0001-01-01')`;

/** Someone with no visit counts from the day on which they were registered. */
const isNotSeenFor = ({today, actor}: TeamCall, months: number) => sql`
  coalesce(${lastVisit}, (${patients.createdAt} at time zone ${actor.clinic.timezone})::date)
    <= (${today}::date - make_interval(months => ${months}))::date`;

/** One pass gives both the count and the page. Those seen most recently are the likeliest to return. */
const findPage = async ({scope}: TeamCall, {cursor, limit}: RecallQuery, where?: SQL) => {
  const after = readCursor(cursor, cursorSchema);
  const open = openVisits(scope);
  const matched = scope
    .select(patients, where, {
      id: patients.id,
      seen: seenOn.as('seen'),
      lastVisitDate: lastVisit.as('lastVisitDate'),
    })
    .leftJoin(open, eq(open.patientId, patients.id));
  const {rows} = await scope.unscopedDb.execute<Found>(sql`
    with matched as ${matched}
    select count(*)::int as total, ${jsonList(sql`
      select * from matched where ${after ? sql`(seen, id) < (${after[0]}, ${after[1]})` : sql`true`}
      order by seen desc, id desc limit ${limit + 1}`)} as keys
    from matched`);
  const {total = 0, keys = []} = rows[0] ?? {};
  return {...toPage(keys, limit, ({seen, id}) => [seen, id]), total};
};

export const listRecall = async (call: TeamCall, query: RecallQuery) => {
  const byCondition = await planConditionFilter(call.scope, query.condition);
  const byMedicine = await planMedicineFilter(call, query);
  const page = await findPage(
    call,
    query,
    and(
      isNull(patients.diedOn),
      isNull(patients.mergedIntoId),
      byCondition.where,
      byMedicine?.where,
      query.notSeenMonths ? isNotSeenFor(call, query.notSeenMonths) : undefined,
    ),
  );

  const ids = page.items.map(({id}) => id);
  const [rows, followUps, medicines] = await Promise.all([
    call.scope.select(patients, inArray(patients.id, ids), {
      patient: patients,
      texts: activeConditions,
    }),
    listActiveFollowUps(call.scope, ids),
    byMedicine?.listReasons(ids),
  ]);
  const items = page.items
    .flatMap(({id, lastVisitDate}) =>
      rows.filter(({patient}) => patient.id === id).map(row => ({...row, lastVisitDate})),
    )
    .map(({patient, texts, lastVisitDate}) => ({
      ...patient,
      lastVisitDate,
      reasons: {
        conditions: [...new Set(texts)].filter(byCondition.isReason),
        pregnancyDueDate: byCondition.asksPregnancy ? patient.pregnancyDueDate : null,
        isBreastfeeding: byCondition.asksBreastfeeding && patient.isBreastfeeding,
        medicines: medicines?.get(patient.id) ?? [],
      },
      followUps: followUps.filter(({patientId}) => patientId === patient.id),
    }))
    // Where a derived list is behind, as after a medicine's composition is edited, the chart decides.
    .filter(({reasons}) => !byMedicine || reasons.medicines.length > 0);

  const detail = [query.condition, query.medicine].filter(Boolean).join(' · ');
  auditRead(call, 'recall', items, {detail: detail || undefined});
  return {...page, items, total: page.total - (rows.length - items.length), date: call.today};
};
