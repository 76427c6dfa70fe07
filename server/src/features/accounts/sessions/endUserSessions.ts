import {sql} from 'drizzle-orm';

import {endSessions} from '../../../shared/access/sessions';
import {sessions} from '../../../shared/access/tables';
import type {Work} from '../../../shared/work/work';
import {unlockKeyStore} from '../userKeys';

/** Ends the user's sessions but the one named. Their locked screens then need a two-step code too. */
export const endUserSessions = async (work: Work, userId: string, keptSessionId?: string) => {
  await unlockKeyStore.clear(work, userId);
  await endSessions(
    work,
    sql`${sessions.userId} = ${userId} and ${sessions.id} is distinct from ${keptSessionId ?? null}`,
  );
};
