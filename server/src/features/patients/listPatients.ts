import {and, desc, isNull, lt, sql} from 'drizzle-orm';
import * as z from 'zod';

import type {PatientQuery} from '../../../../contract/schemas/patients';
import type {TeamRole} from '../../shared/access/actor';
import {preparedInReach} from '../../shared/access/reach';
import {readCursor, toPage} from '../../shared/database/paging';
import {given} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/call';
import {findMatches} from './findMatches';
import {patients} from './tables';

const numberCursor = z.tuple([z.coerce.number().int().min(0)]);

const selectRecent = preparedInReach((db, inReach) =>
  db
    .select()
    .from(patients)
    .where(
      and(inReach(patients), lt(patients.revision, given('before')), isNull(patients.mergedIntoId)),
    )
    .orderBy(desc(patients.revision))
    .limit(sql.placeholder('fetchCount')),
);

/** Without a search, the most recently active come first. */
export const listPatients = async (call: Call<TeamRole>, {q, limit, cursor}: PatientQuery) => {
  const [after] = readCursor(cursor, numberCursor) ?? [];
  const fetchCount = limit + 1;
  if (!q) {
    const rows = await selectRecent(call, {before: after ?? Number.MAX_SAFE_INTEGER, fetchCount});
    return toPage(rows, limit, row => [row.revision]);
  }
  const skip = after ?? 0;
  return toPage(await findMatches(call, q, skip, fetchCount), limit, () => [skip + limit]);
};
