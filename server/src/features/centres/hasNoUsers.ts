import {sql, type SQL} from 'drizzle-orm';

import {members} from '../accounts/tables';

/** Nobody has joined the centre yet, so what is sent there goes unread. */
export const hasNoUsers = (centreId: SQL) => sql<boolean>`
  (select true from ${members} joined where joined.centre_id = ${centreId} limit 1) is null`;
