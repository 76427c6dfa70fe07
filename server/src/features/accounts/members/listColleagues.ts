import {and, desc, eq, getTableColumns, isNotNull, type SQL} from 'drizzle-orm';

import type {PageQuery} from '../../../../../contract/schemas/common';
import {isPastCursor, newestFirst, toPage} from '../../../shared/database/paging';
import type {Call} from '../../../shared/http/call';
import {workingAt} from '../organisations';
import {members, users} from '../tables';

export const selectColleagues = ({unscopedDb, actor}: Call, where?: SQL) =>
  unscopedDb
    .select({
      ...getTableColumns(members),
      email: users.email,
      hasTwoStep: isNotNull(users.totpSecret).mapWith(Boolean),
    })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(workingAt(members, actor), where));

export const listColleagues = async (call: Call, query: PageQuery) => {
  const page = newestFirst(query);
  const rows = await selectColleagues(call, isPastCursor(members.createdAt, members.id, page))
    .orderBy(desc(members.createdAt), desc(members.id))
    .limit(page.fetchCount);
  return toPage(rows, query.limit, row => [row.createdAt, row.id]);
};
