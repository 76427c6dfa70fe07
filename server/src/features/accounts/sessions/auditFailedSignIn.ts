import {eq, getTableColumns, type SQL} from 'drizzle-orm';

import type {AnyCall} from '../../../shared/http/call';
import type {Work} from '../../../shared/work/work';
import {auditAccess} from '../organisations';
import {members, users} from '../tables';
import {describeDevice} from './describeDevice';

/** A clinic that someone has left is told only if they can sign in nowhere else. */
export const auditFailedSignIn = async (work: Work & Pick<AnyCall, 'http'>, isUser: SQL) => {
  const all = await work.unscopedDb
    .select(getTableColumns(members))
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(isUser);
  const active = all.filter(({isActive}) => isActive);
  const device = describeDevice(work.http.req.header('user-agent')) ?? undefined;
  for (const member of active.length > 0 ? active : all) {
    const {id, userId, patientId} = member;
    const record = {id, patientId, actor: {userId, memberId: id}};
    await auditAccess(work, member, 'member.sign_in_failed', record, device);
  }
};
