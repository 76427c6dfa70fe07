import {and, eq, notInArray, sql} from 'drizzle-orm';

import {endSessions} from '../../../shared/access/sessions';
import {sessions} from '../../../shared/access/tables';
import type {Call} from '../../../shared/http/call';
import {auditForUser} from '../members/auditForUser';
import {listMemberships} from '../sessions/listMemberships';
import {readAccount} from '../sessions/ownSessions';
import {members, users} from '../tables';
import {findPhone, readTypedPhone} from './findPhone';
import {redeemCode, wrongCode} from './phoneCodes';

export const readOwnPhone = async (call: Call, text: string) =>
  call.actor.role === 'centre'
    ? (await findPhone(call, text)).phone
    : (await readTypedPhone(call, text, call.actor.clinic.country))[0];

/** Sessions that the earlier number opened end with it. */
export const setPhone = async (call: Call, userId: string, phone: string | null) => {
  await call.unscopedDb.update(users).set({phone}).where(eq(users.id, userId));
  await endSessions(
    call,
    sql`${sessions.userId} = ${userId} and ${sessions.provedBy} = 'phone' and ${sessions.id} <> ${call.actor.sessionId}`,
  );
  await auditForUser(call, userId, phone ? 'member.phone_verified' : 'member.phone_removed', {
    isOwnAct: userId === call.actor.userId,
  });
};

/** Records that were linked to the phone alone stay with the phone. */
const adoptRecords = async (call: Call, fromUserId: string) => {
  const {userId} = call.actor;
  const ownIds = (await listMemberships(call, userId)).flatMap(({patientId}) => patientId ?? []);
  await call.unscopedDb
    .update(members)
    .set({userId})
    .where(and(eq(members.userId, fromUserId), notInArray(members.patientId, ownIds)));
};

export const verifyOwnPhone = async (call: Call, phone: string, code: string) => {
  if (!(await redeemCode(call, phone, code))) {
    return wrongCode(403);
  }
  const [owner] = await call.unscopedDb
    .select()
    .from(users)
    .where(eq(users.phone, phone))
    .for('update');
  if (owner && owner.id !== call.actor.userId) {
    if (!owner.email) {
      await adoptRecords(call, owner.id);
    }
    await setPhone(call, owner.id, null);
  }
  await setPhone(call, call.actor.userId, phone);
  return readAccount(call);
};
