import {sql, type SQL} from 'drizzle-orm';

import {members} from '../../features/accounts/tables';
import {toMember} from '../events/audiences';
import type {Work} from '../work/work';

/** These members' devices delete every saved copy: at once if connected, else on their next reply. */
export const expireCaches = async (work: Work, where: SQL) => {
  const expired = await work.unscopedDb
    .update(members)
    .set({cacheVersion: sql`gen_random_uuid()`})
    .where(where)
    .returning({id: members.id, cacheVersion: members.cacheVersion});
  expired.forEach(({id, cacheVersion}) => work.emit('cache.expired', cacheVersion, toMember(id)));
};
