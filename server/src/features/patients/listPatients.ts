import {and, desc, isNull, lt} from 'drizzle-orm';
import * as z from 'zod';

import type {PatientQuery} from '../../../../contract/schemas/patients';
import {readCursor, toPage} from '../../shared/database/paging';
import type {TeamCall} from '../../shared/http/call';
import {findMatches} from './findMatches';
import {patients} from './tables';

const numberCursor = z.tuple([z.coerce.number().int().min(0)]);

/** Without a search, the most recently active come first. */
export const listPatients = async (call: TeamCall, {q, limit, cursor}: PatientQuery) => {
  const [after] = readCursor(cursor, numberCursor) ?? [];
  const fetchCount = limit + 1;
  if (!q) {
    const isOnPage = lt(patients.revision, after ?? Number.MAX_SAFE_INTEGER);
    const rows = await call.scope
      .select(patients, and(isOnPage, isNull(patients.mergedIntoId)))
      .orderBy(desc(patients.revision))
      .limit(fetchCount);
    return toPage(rows, limit, row => [row.revision]);
  }
  const skip = after ?? 0;
  return toPage(await findMatches(call, q, skip, fetchCount), limit, () => [skip + limit]);
};
