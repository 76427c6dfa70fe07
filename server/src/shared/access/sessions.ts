import type {SQL} from 'drizzle-orm';

import {
  CLINICAL_SESSION_MS,
  IDLE_LIMIT_MS,
  PATIENT_SESSION_MS,
  timesOutWhenIdle,
} from '../../../../contract/rules/sessionLimits';
import type {Role} from '../../../../contract/schemas/accounts';
import {toSession} from '../events/audiences';
import {later} from '../time/later';
import type {Work} from '../work/work';
import {digest, newSecret} from './secrets';
import {sessions} from './tables';

type NewSession = Pick<typeof sessions.$inferInsert, 'userId' | 'provedBy' | 'deviceName'> & {
  member: {id: string; role: Role} | null;
};

export const openSession = async (
  {unscopedDb, now}: Pick<Work, 'unscopedDb' | 'now'>,
  {member, ...session}: NewSession,
) => {
  const token = newSecret();
  const timesOut = timesOutWhenIdle(member?.role);
  const endsAt = later(now, timesOut ? CLINICAL_SESSION_MS : PATIENT_SESSION_MS);
  await unscopedDb.insert(sessions).values({
    ...session,
    memberId: member?.id,
    tokenHash: digest(token),
    createdAt: now.toISOString(),
    expiresAt: timesOut ? later(now, IDLE_LIMIT_MS) : endsAt,
    endsAt,
  });
  return {token, endsAt};
};

/** Ends the matching sessions, and closes their event streams on every server. */
export const endSessions = async (work: Work, where: SQL) => {
  const ended = await work.unscopedDb.delete(sessions).where(where).returning({id: sessions.id});
  ended.forEach(({id}) => work.closeStreams(toSession(id)));
  return ended;
};
