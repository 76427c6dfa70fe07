import {and, eq, gt, not, type Placeholder, sql, type SQLWrapper} from 'drizzle-orm';

import {members} from '../../features/accounts/tables';
import {clinics} from '../../features/clinics/tables';
import type {Database} from '../database/connect';
import {opaque} from '../database/fragments';
import {type Params, preparedUnscoped, rawRows} from '../database/statements';
import {IS_RESTORED} from '../restore/databaseMark';
import type {Caller} from './actor';
import {sessions} from './tables';

type LiveSession = Pick<Caller, 'sessionId' | 'version' | 'expiresAt'>;

const isLive = (now: string | Placeholder) =>
  and(gt(sessions.expiresAt, now), sql`${members.isActive} is not false`, not(IS_RESTORED));

/** The matching session with its member and clinic. The limit keeps this a look-up, never a join over all. */
export const fromLiveSession = (isSought: SQLWrapper, now: Placeholder) => sql`
  from ${sessions}
  left join ${members} on ${eq(members.id, sessions.memberId)}
  left join ${clinics} on ${eq(clinics.id, members.clinicId)}
  where ${and(isSought, isLive(now))}
  limit 1`;

/** Changes with anything that a `Caller` holds, but for `expiresAt`. Every update gives a row a new `xmin`. */
export const CALLER_VERSION = sql`concat_ws(' ',
  ${sessions.memberId}, date_part('epoch', ${sessions.endsAt}), ${members}.xmin, ${clinics}.xmin)`;

/** Whether the caller is still signed in and unchanged. */
export const isCallerCurrent = (sessionId: Placeholder, version: Placeholder, now: Placeholder) =>
  sql`${version} = (select ${CALLER_VERSION} ${fromLiveSession(eq(sessions.id, sessionId), now)})`;

const selectLive = preparedUnscoped(
  (db, {ids, now}: Params<{ids: readonly string[]; now: string}>) =>
    rawRows<LiveSession>(
      db,
      sql`
        select asked.id as "sessionId", live.* from unnest(${opaque(ids, 'uuid[]')}) as asked(id), lateral (
          select ${CALLER_VERSION} as version, ${sessions.expiresAt} as "expiresAt"
          ${fromLiveSession(eq(sessions.id, sql`asked.id`), now)}) live`,
    ),
);

export const findLiveSessions = async (db: Database, now: Date, ids: readonly string[]) => {
  const live = await selectLive(db, {ids, now: now.toISOString()});
  return new Map(live.map(session => [session.sessionId, session]));
};

/** For thousands at once, where one join is quicker than a look-up for each. */
export const findLiveSessionIds = async (db: Database, now: Date, ids: string[]) => {
  const live = await db
    .select({id: sessions.id})
    .from(sessions)
    .leftJoin(members, eq(members.id, sessions.memberId))
    .where(and(sql`${sessions.id} = any(${sql.param(ids)})`, isLive(now.toISOString())));
  return new Set(live.map(session => session.id));
};
