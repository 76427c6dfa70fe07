import {sql, type SQLWrapper} from 'drizzle-orm';

import {searchTermsOf} from '../../../../contract/rules/patients/searchKeys';
import {clinicWide} from '../../shared/access/access';
import {preparedSql} from '../../shared/access/prepared';
import {opaque} from '../../shared/database/fragments';
import type {Params} from '../../shared/database/statements';
import type {Call} from '../../shared/http/call';
import {clinics} from '../clinics/tables';
import {toRegex} from './findMatches';
import {patients, patientSearchKeys} from './tables';

const MAX_IDS = 1000;

const selectMatches = preparedSql<
  {id: string},
  {starts: string[]; patterns: string[]; fetchCount: number}
>(
  (scope, {starts, patterns, fetchCount}) => sql`
    select found.id from ${clinics}, unnest(${opaque(starts, 'text[]')}) as start, lateral (
      select patient_id as id from ${patientSearchKeys}
      where clinic_id = ${clinics.id} and key >= start and key < start || chr(1114111)
        and all_keys ~ all (${opaque(patterns, 'text[]')})
      order by key limit ${opaque(fetchCount, 'int')}) found
    where ${scope.covers(clinicWide(clinics.id))}
    limit ${opaque(fetchCount, 'int')}`,
);

export type SearchStrategy = 'byIds' | 'rowByRow' | undefined;
export type SearchValues = {matchedIds?: string[]; patterns?: string[]};

/**
 * How to narrow a list to the patients that `q` matches. A few are looked up first. Where there
 * are many, checking the newest rows one by one soon fills a page.
 */
export const planSearch = async (
  {scope}: Call,
  q: string | undefined,
): Promise<SearchValues & {strategy?: SearchStrategy}> => {
  if (!q) {
    return {};
  }
  const terms = searchTermsOf(q);
  const patterns = terms.map(toRegex);
  const matches = await selectMatches(scope, {
    starts: terms[0]?.starts ?? [],
    patterns,
    fetchCount: MAX_IDS + 1,
  });
  return matches.length > MAX_IDS
    ? {strategy: 'rowByRow', patterns}
    : {strategy: 'byIds', patterns, matchedIds: matches.map(({id}) => id)};
};

export const matchesSearch = (
  patientId: SQLWrapper,
  strategy: SearchStrategy,
  {matchedIds, patterns}: Params<SearchValues>,
) =>
  strategy &&
  {
    byIds: sql`${patientId} = any(${matchedIds})`,
    rowByRow: sql`(
      select named.search_keys ~ all (${patterns}) from ${patients} named where named.id = ${patientId})`,
  }[strategy];
