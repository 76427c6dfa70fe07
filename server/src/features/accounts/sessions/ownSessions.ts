import {and, desc, eq, gt, ne, sql, type SQL} from 'drizzle-orm';

import {isClinical} from '../../../../../contract/rules/needsPasswordToSwitch';
import type {PageQuery} from '../../../../../contract/schemas/common';
import type {Caller} from '../../../shared/access/actor';
import {endSessions} from '../../../shared/access/sessions';
import {sessions} from '../../../shared/access/tables';
import {isPastCursor, newestFirst, toPage} from '../../../shared/database/paging';
import type {SignedInCall} from '../../../shared/http/call';
import {foundOrDenied} from '../../../shared/refusals/Refusal';
import {readUser} from '../findUser';
import {auditAccess} from '../organisations';
import {unlockKeyStore} from '../userKeys';

/** A family's phone is shared, so it gives no access to the password account that verified it. */
const isPhoneOnly = ({provedBy, role}: Caller) => provedBy === 'phone' && !isClinical(role);

const ownedBy = (caller: Caller) =>
  isPhoneOnly(caller)
    ? sql`${sessions.userId} = ${caller.userId} and ${sessions.provedBy} = 'phone'`
    : eq(sessions.userId, caller.userId);

export const readAccount = async (call: SignedInCall) => {
  const {email, phone, totpSecret, recoveryCodeHashes} = await readUser(call, call.actor.userId);
  return isPhoneOnly(call.actor)
    ? {email: null, phone, twoStep: null}
    : {email, phone, twoStep: totpSecret ? {recoveryCodesLeft: recoveryCodeHashes.length} : null};
};

export const listOwnSessions = async ({unscopedDb, actor, at}: SignedInCall, query: PageQuery) => {
  const page = newestFirst(query);
  const {id, deviceName, createdAt, expiresAt} = sessions;
  const rows = await unscopedDb
    .select({id, deviceName, createdAt, isCurrent: sql<boolean>`${id} = ${actor.sessionId}`})
    .from(sessions)
    .where(and(ownedBy(actor), gt(expiresAt, at), isPastCursor(createdAt, id, page)))
    .orderBy(desc(createdAt), desc(id))
    .limit(page.fetchCount);
  return toPage(rows, query.limit, row => [row.createdAt, row.id]);
};

const endAndAudit = async (
  call: SignedInCall,
  verb: 'signed_out' | 'sessions_ended',
  where: SQL,
) => {
  const {actor} = call;
  const ended = await endSessions(call, sql`${ownedBy(actor)} and ${where}`);
  if (verb === 'sessions_ended' && !isPhoneOnly(actor)) {
    await unlockKeyStore.clear(call, actor.userId);
  }
  if (actor.memberId) {
    const patientId = actor.role === 'patient' ? actor.patientId : null;
    await auditAccess(call, actor, `member.${verb}`, {id: actor.memberId, patientId});
  }
  return ended;
};

export const signOut = (call: SignedInCall) =>
  endAndAudit(call, 'signed_out', eq(sessions.id, call.actor.sessionId));

export const endOwnSession = async (call: SignedInCall, id: string) =>
  foundOrDenied(await endAndAudit(call, 'sessions_ended', eq(sessions.id, id)));

export const endOtherSessions = (call: SignedInCall) =>
  endAndAudit(call, 'sessions_ended', ne(sessions.id, call.actor.sessionId));
