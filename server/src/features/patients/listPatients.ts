import {and, desc, isNull, lt} from 'drizzle-orm';
import * as z from 'zod';

import type {PatientQuery} from '../../../../contract/schemas/patients';
import {readCursor, toPage} from '../../shared/database/paging';
import type {TeamCall} from '../../shared/http/call';
import {findMatches} from './findMatches';
import {findSimilar, readNamed} from './findSimilar';
import {patients} from './tables';

const count = z.coerce.number().int().min(0);
const revisionCursor = z.tuple([count]);
const searchCursor = z.tuple([count, count]);

const listRecent = async ({scope}: TeamCall, {limit, cursor}: PatientQuery) => {
  const [after = Number.MAX_SAFE_INTEGER] = readCursor(cursor, revisionCursor) ?? [];
  const rows = await scope
    .select(patients, and(lt(patients.revision, after), isNull(patients.mergedIntoId)))
    .orderBy(desc(patients.revision))
    .limit(limit + 1);
  return toPage(rows, limit, row => [row.revision]);
};

const search = async (call: TeamCall, {q, limit, cursor}: PatientQuery) => {
  const [exactSeen = 0, similarSeen = 0] = readCursor(cursor, searchCursor) ?? [];
  const findingExact = findMatches(call, q, exactSeen, limit + 1);
  const findOthers = () =>
    findSimilar(call.scope, q, async () => exactSeen + (await findingExact).length > 0);

  // Two words seldom fill a page, so their similar names are sought at the same time.
  const [exact, others] = await Promise.all([findingExact, q.includes(' ') && findOthers()]);
  const room = limit + 1 - exact.length;
  const named = room > 0 ? others || (await findOthers()) : [];
  const similar = await readNamed(call.scope, named.slice(similarSeen, similarSeen + room));

  const rows = [
    ...exact.map(row => Object.assign(row, {match: 'exact' as const})),
    ...similar.map(row => Object.assign(row, {match: 'similar' as const})),
  ];
  const exactShown = Math.min(exact.length, limit);
  return toPage(rows, limit, () => [exactSeen + exactShown, similarSeen + limit - exactShown]);
};

/** Exact matches and then similar names. Without a search, the most recently active come first. */
export const listPatients = (call: TeamCall, query: PatientQuery) =>
  query.q ? search(call, query) : listRecent(call, query);
