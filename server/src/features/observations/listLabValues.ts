import {and, desc, eq, getTableColumns, isNull, sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';

import {judgeLabValue} from '../../../../contract/rules/chart/judgeLabValue';
import type {Person, TypedLabValue} from '../../../../contract/rules/chart/readLabValue';
import {dateInput, idInput, instantInput} from '../../../../contract/schemas/common';
import {type LabValueQuery, MAX_VALUES_AT_ONCE} from '../../../../contract/schemas/labValues';
import type {AccessScope} from '../../shared/access/accessScope';
import {prepared} from '../../shared/access/prepared';
import {readCursor, toPage} from '../../shared/database/paging';
import {byShape, type Params} from '../../shared/database/statements';
import type {Call} from '../../shared/http/call';
import {members} from '../accounts/tables';
import {safetyKnowledge} from '../medicines/catalogue';
import {readPatientRows} from '../patients/readPatientRows';
import {patients} from '../patients/tables';
import {isValidLabValue, labValues} from './tables';

const {takenOn, recordedAt, position, id} = labValues;
export const SORT_KEYS = [takenOn, recordedAt, sql`-${position}`, id];
const sortValues = z.tuple([
  dateInput,
  instantInput,
  z.coerce.number<string>().int().min(-MAX_VALUES_AT_ONCE).max(0),
  idInput,
]);

export const withJudgement = <Row extends TypedLabValue & {takenOn: string}>(
  row: Row,
  person: Person,
) => ({...row, ...judgeLabValue(row, person, safetyKnowledge)});

export const selectValues = (scope: AccessScope, where: SQL | undefined) =>
  scope
    .select(labValues, where, {
      ...getTableColumns(labValues),
      person: {dob: patients.dob, sex: patients.sex},
      markedByName: members.displayName,
    })
    .innerJoin(patients, eq(patients.id, labValues.patientId))
    .leftJoin(members, eq(members.id, labValues.markedById));

type Shape = {withErrors: boolean; isFirstPage: boolean};
type Values = {patientId: string; fetchCount: number} & Partial<
  Record<'cursorDate' | 'cursorAt' | 'cursorPosition' | 'cursorId', string | number>
>;

const selectPage = byShape(({withErrors, isFirstPage}: Shape) =>
  prepared((scope, page: Params<Values>) => {
    const after = [page.cursorDate, page.cursorAt, page.cursorPosition, page.cursorId];
    const isListed = and(
      eq(labValues.patientId, page.patientId),
      withErrors ? isNull(labValues.withdrawnAt) : isValidLabValue,
      isFirstPage ? undefined : sql`${SORT_KEYS} < ${after}`,
    );
    return selectValues(scope, isListed)
      .orderBy(...SORT_KEYS.map(key => desc(key)))
      .limit(page.fetchCount);
  }),
);

export const listLabValues = async (
  call: Call,
  {patientId, include, cursor, limit}: LabValueQuery,
) => {
  const [cursorDate, cursorAt, cursorPosition, cursorId] = readCursor(cursor, sortValues) ?? [];
  const withErrors = include === 'errors' && call.scope.access.level === 'clinic';
  const select = selectPage({withErrors, isFirstPage: !cursorId});
  const page = {cursorDate, cursorAt, cursorPosition, cursorId, fetchCount: limit + 1};
  const rows = await readPatientRows(call, patientId, ownerId =>
    select(call.scope, {patientId: ownerId, ...page}),
  );
  return toPage(
    rows.map(row => withJudgement(row, row.person)),
    limit,
    row => [row.takenOn, row.recordedAt, -row.position, row.id],
  );
};

export const listValuesOfReport = async ({scope}: Call, report: {id: string}) => {
  const isListed = and(eq(labValues.reportId, report.id), isValidLabValue);
  const rows = await selectValues(scope, isListed).orderBy(position);
  return {items: rows.map(row => withJudgement(row, row.person)), nextCursor: null};
};
