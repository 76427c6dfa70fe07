import {and, desc, eq, getTableColumns, type SQL, sql} from 'drizzle-orm';

import type {PageQuery} from '../../../../../contract/schemas/common';
import {newestFirst, toPage} from '../../../shared/database/paging';
import type {Call} from '../../../shared/http/call';
import {workingAt} from '../places';
import {members, users} from '../tables';

export const selectColleagues = ({db, actor}: Call, where?: SQL) =>
  db
    .select({...getTableColumns(members), email: users.email})
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(workingAt(members, actor), where));

export const listColleagues = async (call: Call, query: PageQuery) => {
  const {cursorAt, cursorId, fetchCount} = newestFirst(query);
  const rows = await selectColleagues(
    call,
    sql`(${members.createdAt}, ${members.id}) < (${cursorAt}, ${cursorId})`,
  )
    .orderBy(desc(members.createdAt), desc(members.id))
    .limit(fetchCount);
  return toPage(rows, query.limit, row => [row.createdAt, row.id]);
};
