import {and, desc, eq} from 'drizzle-orm';

import {readConditions} from '../../../../contract/rules/chart/readConditions';
import {
  type AddConditionInput,
  type ConditionQuery,
  type ConditionStatus,
  MAX_ACTIVE_CONDITIONS,
} from '../../../../contract/schemas/chart';
import {prepared} from '../../shared/access/prepared';
import {isPastCursor, newestFirst, type PageValues, toPage} from '../../shared/database/paging';
import type {Params} from '../../shared/database/statements';
import type {TeamCall} from '../../shared/http/call';
import {foundOrDenied, Refusal} from '../../shared/refusals/Refusal';
import {dayDone} from '../../shared/time/dayDone';
import {safetyKnowledge} from '../medicines/catalogue';
import {findPatient} from '../patients/findPatient';
import {factsChanged} from '../patients/hooks';
import {readPatientRows} from '../patients/readPatientRows';
import {conditions} from './tables';

type ConditionRow = typeof conditions.$inferSelect;

const VERBS = {
  active: 'conditionReopened',
  resolved: 'conditionResolved',
  entered_in_error: 'conditionInError',
} as const;

const present = (row: ConditionRow) => ({
  ...row,
  isRecognised: readConditions(row.text, safetyKnowledge).isRecognised,
});

const selectPage = prepared((scope, page: Params<PageValues & {patientId: string}>) =>
  scope
    .select(
      conditions,
      and(
        eq(conditions.patientId, page.patientId),
        isPastCursor(conditions.at, conditions.id, page),
      ),
    )
    .orderBy(desc(conditions.at), desc(conditions.id))
    .limit(page.fetchCount),
);

export const listConditions = async (call: TeamCall, {patientId, ...page}: ConditionQuery) => {
  const rows = await readPatientRows(call, patientId, id =>
    selectPage(call.scope, {patientId: id, ...newestFirst(page)}),
  );
  return toPage(rows.map(present), page.limit, row => [row.at, row.id]);
};

const announce = async (
  call: TeamCall,
  verb: 'conditionAdded' | (typeof VERBS)[ConditionStatus],
  row: ConditionRow,
) => {
  const isActive = and(eq(conditions.patientId, row.patientId), eq(conditions.status, 'active'));
  const limit = MAX_ACTIVE_CONDITIONS;
  if (row.status === 'active' && (await call.scope.count(conditions, isActive)) > limit) {
    throw new Refusal(400, 'too_many', {field: 'text', values: {limit}});
  }
  call.audit(`chart.${verb}`, row, row.text);
  await factsChanged.run(call, {id: row.patientId, clinicId: row.clinicId});
  return present(row);
};

export const addCondition = async (call: TeamCall, input: AddConditionInput) => {
  const {id: patientId} = await findPatient(call, input.patientId);
  const entry = {patientId, memberId: call.actor.memberId, date: dayDone(call), at: call.doneAt};
  const row = foundOrDenied(await call.scope.insert(conditions, {...input, ...entry}).returning());
  return announce(call, 'conditionAdded', row);
};

export const changeCondition = async (call: TeamCall, id: string, status: ConditionStatus) => {
  const row = await call.scope.lock(conditions, id);
  if (row.status === status) {
    return present(row);
  }
  await call.scope.update(conditions, id, {status});
  return announce(call, VERBS[status], {...row, status});
};
