import {and, eq, gte, inArray, lt, notInArray, or, sql, type SQL} from 'drizzle-orm';

import {shiftDate} from '../../../../contract/rules/calendar';
import type {AuditFilters} from '../../../../contract/schemas/audit';
import {type ActionType, VERBS_BY_TYPE} from '../../../../contract/schemas/auditActions';
import {auditLog} from '../../shared/audit/tables';
import type {Call, TeamCall} from '../../shared/http/call';
import {foundOrDenied} from '../../shared/refusals/Refusal';
import {atClinicTime} from '../../shared/time/clinicTime';
import {members} from '../accounts/tables';
import {medicines} from '../medicines/tables';
import {listMergedIds} from '../merges/listMerges';
import {isNotRefusal, isOfClinicOrItsCentres} from './outsiders';

const requireAny = async ({unscopedDb}: Call, proofs: SQL[]) => {
  const isProved = or(...proofs.map(proof => sql`exists (select from ${proof})`));
  foundOrDenied((await unscopedDb.execute(sql`select 1 where ${isProved}`)).rows);
};

// A refusal can name any ID at all, so it does not show that the ID is the clinic's.
const loggedIn = ({scope}: Call, isAbout: SQL) =>
  sql`${auditLog} where ${and(scope.covers(auditLog), isAbout, isNotRefusal)}`;

const aboutEntity = async (call: TeamCall, id: string) => {
  const isAbout = eq(auditLog.entityId, id);
  const tables = [members, medicines, ...call.services.recordKinds.map(({table}) => table)];
  await requireAny(call, [
    loggedIn(call, isAbout),
    ...tables.map(table => sql`${table} where ${and(eq(table.id, id), call.scope.covers(table))}`),
  ]);
  return isAbout;
};

const byMember = async (call: TeamCall, id: string) => {
  const isBy = eq(auditLog.memberId, id);
  await requireAny(call, [
    sql`${members} where ${and(eq(members.id, id), isOfClinicOrItsCentres(call.actor.clinicId))}`,
    loggedIn(call, isBy),
  ]);
  return isBy;
};

/** The log is never rewritten, so entries from before a merge still name the duplicate. */
const aboutPatient = async (call: TeamCall, patientId: string) => {
  const ids = await listMergedIds(call, patientId);
  return or(inArray(auditLog.patientId, ids), inArray(auditLog.entityId, ids));
};

const verb = sql`split_part(${auditLog.action}, '.', 2)`;

const isOfType = (type: ActionType) =>
  type === 'changes'
    ? notInArray(verb, Object.values(VERBS_BY_TYPE).flat())
    : inArray(verb, VERBS_BY_TYPE[type]);

/** The filters as one condition. An ID that is not the clinic's is refused. */
export const matchFilters = async (call: TeamCall, filters: AuditFilters) => {
  const {entityId, patientId, memberId, type, from, to} = filters;
  const startOf = (date: string) =>
    atClinicTime(call.actor.clinic.timezone, date, '00:00').toISOString();
  return and(
    entityId ? await aboutEntity(call, entityId) : undefined,
    patientId ? await aboutPatient(call, patientId) : undefined,
    memberId ? await byMember(call, memberId) : undefined,
    type ? isOfType(type) : undefined,
    from ? gte(auditLog.at, startOf(from)) : undefined,
    to ? lt(auditLog.at, startOf(shiftDate(to, 1))) : undefined,
    // An archive logs every record, so its entries show only under a record or a patient.
    entityId || patientId ? undefined : eq(auditLog.isFromArchive, false),
  );
};
