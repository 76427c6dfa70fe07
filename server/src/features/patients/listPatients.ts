import {and, desc, eq, isNull, lt, sql} from 'drizzle-orm';
import * as z from 'zod';

import {type SearchTerm, searchTermsOf} from '../../../../contract/rules/patients/searchKeys';
import type {PatientQuery} from '../../../../contract/schemas/patients';
import type {TeamRole} from '../../shared/access/actor';
import {preparedInReach} from '../../shared/access/reach';
import {readCursor, toPage} from '../../shared/database/paging';
import {given, unseen} from '../../shared/database/prepared';
import type {Call} from '../../shared/http/route';
import {clinics} from '../clinics/tables';
import {patients, patientSearchKeys} from './tables';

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

const selectMatches = preparedInReach((db, inReach) => {
  const earlierKeys = sql`left(all_keys, strpos(all_keys || ' ', ' ' || key || ' '))`;
  const hits = sql`(
    select found.* from unnest(${unseen('starts', 'text[]')}) as start, lateral (
      select key, all_keys, patient_id from ${patientSearchKeys}
      where clinic_id = (select id from ${clinics} where ${inReach({clinicId: clinics.id})})
        and key >= start and key < start || chr(1114111)
        and all_keys like all (${unseen('words', 'text[]')})
        and all_keys ~ all (${unseen('choices', 'text[]')})
        and ${earlierKeys} not like all (${unseen('leads', 'text[]')})
      order by key, all_keys limit ${unseen('end', 'int')}) found
    order by key, all_keys offset ${unseen('skip', 'int')} limit ${unseen('fetchCount', 'int')}) hit`;
  // The limit keeps this a look-up for each hit, never a join over the clinic's patients.
  const patient = db
    .select()
    .from(patients)
    .where(eq(patients.id, sql`hit.patient_id`))
    .limit(1)
    .as('patient');
  return db
    .select()
    .from(hits)
    .crossJoinLateral(patient)
    .orderBy(sql`hit.key, hit.all_keys`);
});

// Keys hold only letters, digits and marks that mean nothing in a pattern.
const toLike = (start: string) => `% ${start}%`;
export const toRegex = (term: SearchTerm) => ` (${term.join('|')})`;

/** Without a search, the most recently active come first. */
export const listPatients = async (call: Call<TeamRole>, {q, limit, cursor}: PatientQuery) => {
  const [after] = readCursor(cursor, numberCursor) ?? [];
  const fetchCount = limit + 1;
  if (!q) {
    const rows = await selectRecent(call, {before: after ?? Number.MAX_SAFE_INTEGER, fetchCount});
    return toPage(rows, limit, row => [row.revision]);
  }
  const skip = after ?? 0;
  const [starts = [], ...others] = searchTermsOf(q);
  const rows = await selectMatches(call, {
    starts,
    leads: starts.map(toLike),
    words: others
      .filter(term => term.length === 1)
      .flat()
      .map(toLike),
    choices: others.filter(term => term.length > 1).map(toRegex),
    skip,
    fetchCount,
    end: skip + fetchCount,
  });
  return toPage(
    rows.map(row => row.patient),
    limit,
    () => [skip + limit],
  );
};
